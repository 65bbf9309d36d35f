import { Tabs } from 'expo-router/js-tabs';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useOverdueCount } from '@/follow-ups/use-follow-ups';
import { useWords } from '@/i18n/use-words';
import { Concealable } from '@/ui/Concealable';
import { TabBar, type Tab } from '@/ui/TabBar';
import { usePalette } from '@/ui/theme';

/** A tab in the background keeps its state, but can't take focus. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  return (
    <Concealable concealed={!focused} className="flex-1">
      {children}
    </Concealable>
  );
}

export function TabsLayout(): ReactNode {
  const { common, followUps } = useWords();
  const labels = common.tabs;
  const { page } = usePalette();
  const overdue = useOverdueCount();
  const badge = overdue > 0 ? { count: overdue, spoken: followUps.overdue(overdue) } : undefined;
  const tabs: Tab[] = [
    { name: 'index', label: labels.areas, icon: LayoutGrid },
    { name: 'follow-ups', label: labels.followUps, icon: ListChecks, badge },
    { name: 'search', label: labels.search, icon: Search },
    { name: 'settings', label: labels.settings, icon: Settings },
  ];
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: page } }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={({ state, navigation }) => (
        <TabBar tabs={tabs} current={state.routes[state.index]?.name} onSelect={(name) => navigation.navigate(name)} />
      )}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
