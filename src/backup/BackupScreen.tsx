import { router } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import FileLock from 'lucide-react-native/icons/file-lock';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Monitor from 'lucide-react-native/icons/monitor';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Settings } from '@/db/schema';
import { useWords } from '@/i18n/use-words';
import { useLastBackup } from '@/preferences/use-last-backup';
import { useSettings } from '@/preferences/use-settings';
import { Banner } from '@/ui/Banner';
import { Header } from '@/ui/Header';
import { useIsWide } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/lists/Rows';
import { goBack } from '@/ui/navigation';
import { PointList } from '@/ui/PointList';
import { Screen, ScreenBody } from '@/ui/Screen';
import { useBackupDue } from './create/use-backup-due';

function LastBackup({ settings }: { settings: Settings }): ReactNode {
  const upToDate = !useBackupDue() && settings.lastBackupAt !== null;
  return (
    <Banner
      tint={upToDate ? 'accent' : 'warn'}
      icon={upToDate ? ShieldCheck : ShieldAlert}
      title={useLastBackup(settings)}
    />
  );
}

export function BackupScreen(): ReactNode {
  const { title, home, full, share, notKeptHere } = useWords().backup;
  const settings = useSettings().data;
  const wide = useIsWide();
  const column = wide ? 'flex-1' : undefined;

  return (
    <Screen width="wide">
      <Header title={title} onBack={() => goBack('/settings')} />
      <ScreenBody>
        {settings && <LastBackup settings={settings} />}
        <View className={wide ? 'flex-row gap-5' : 'gap-4'}>
          <View className={column}>
            <RowGroup title={home.outgoing}>
              <Row
                testID="backup-full"
                icon={FileLock}
                label={full.title}
                detail={full.summary}
                onPress={() => router.push('/backup/full')}
              />
              <Row
                testID="backup-share"
                icon={Users}
                label={share.title}
                detail={share.summary}
                onPress={() => router.push('/backup/share')}
              />
            </RowGroup>
          </View>
          <View className={column}>
            <RowGroup title={home.incoming}>
              <Row
                testID="backup-import"
                icon={FileInput}
                {...home.import}
                onPress={() => router.push('/backup/import')}
              />
            </RowGroup>
          </View>
        </View>
        <PointList
          points={[
            { icon: HardDrive, message: notKeptHere },
            { icon: Monitor, message: home.companion },
          ]}
        />
      </ScreenBody>
    </Screen>
  );
}
