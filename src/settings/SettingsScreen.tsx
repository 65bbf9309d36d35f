import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { LockNowButton } from '@/lock/LockNowButton';
import { useSettings } from '@/preferences/use-settings';
import { classes } from '@/ui/classes';
import { Header } from '@/ui/Header';
import { useIsWide } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { Screen, ScreenBody } from '@/ui/Screen';
import { AboutRows } from './AboutRows';
import { DeleteAllRow } from './DeleteAllRow';
import { NotebookRows } from './NotebookRows';
import { PreferenceRows } from './PreferenceRows';
import { SecurityRows } from './SecurityRows';

export function SettingsScreen(): ReactNode {
  const { common } = useWords();
  const query = useSettings();
  const wide = useIsWide();
  const column = classes('gap-5', wide && 'flex-1');
  return (
    <Screen width="wide">
      <Header eyebrow={common.appName} title={common.tabs.settings} actions={<LockNowButton />} />
      <Loaded query={query}>
        {(settings) => (
          <ScreenBody underTabs>
            <View className={classes('gap-5', wide && 'flex-row')}>
              <View className={column}>
                <NotebookRows settings={settings} />
                <SecurityRows settings={settings} />
              </View>
              <View className={column}>
                <PreferenceRows settings={settings} />
                <AboutRows settings={settings} />
                <DeleteAllRow settings={settings} />
              </View>
            </View>
          </ScreenBody>
        )}
      </Loaded>
    </Screen>
  );
}
