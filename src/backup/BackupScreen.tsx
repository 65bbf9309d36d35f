import { router } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import FileLock from 'lucide-react-native/icons/file-lock';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Monitor from 'lucide-react-native/icons/monitor';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { useSettings } from '@/settings/use-settings';
import { describeTime } from '@/time/describe-time';
import { useToday } from '@/time/use-now';
import { Banner } from '@/ui/Banner';
import { Header } from '@/ui/Header';
import { goBack } from '@/ui/navigation';
import { Row, RowGroup } from '@/ui/Rows';
import { Screen, ScreenBody } from '@/ui/Screen';
import { Points } from './create/Points';
import { useBackupDue } from './create/use-backup-due';

export function BackupScreen(): ReactNode {
  const words = useWords();
  const { title, home, full, share, notKeptHere } = words.backup;
  const today = useToday();
  const due = useBackupDue();
  const settings = useSettings().data;
  const last = settings?.lastBackupAt;

  return (
    <Screen>
      <Header title={title} onBack={() => goBack('/settings')} />
      <ScreenBody>
        {settings && (
          <Banner
            tint={last && !due ? 'accent' : 'warn'}
            icon={last && !due ? ShieldCheck : ShieldAlert}
            title={last ? home.last(describeTime(last, today, words)) : home.never}
          />
        )}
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
        <RowGroup title={home.incoming}>
          <Row testID="backup-import" icon={FileInput} {...home.import} onPress={() => router.push('/backup/import')} />
        </RowGroup>
        <Points
          points={[
            [HardDrive, notKeptHere],
            [Monitor, home.companion],
          ]}
        />
      </ScreenBody>
    </Screen>
  );
}
