import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAreas } from '@/areas/use-areas';
import { useLiveQuery, useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { ALL_AREAS } from '@/patients/list-scope';
import { changeViews } from '@/preferences/settings-queries';
import { useViews } from '@/preferences/use-settings';
import { IconButton } from '@/ui/Button';
import { Chip, ChipStrip, Choices } from '@/ui/forms/Choices';
import { SearchField } from '@/ui/forms/SearchField';
import { Header } from '@/ui/Header';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { isOpen, readCurrentFollowUps, readDoneFollowUps } from '../follow-up-reading';
import type { TabFilter, TabView } from './tab-lines';
import { TabList } from './TabList';

const VIEWS: readonly TabView[] = ['byTime', 'byPatient', 'done'];
const UNFILTERED: TabFilter = { text: '', areaId: ALL_AREAS };

function Filters({ filter, onChange }: { filter: TabFilter; onChange(changes: Partial<TabFilter>): void }): ReactNode {
  const { followUps } = useWords();
  const areas = useAreas().data ?? [];
  return (
    <>
      <View className="px-gutter pb-2">
        <SearchField testID="follow-up-search" label={followUps.search} onSearch={(text) => onChange({ text })} />
      </View>
      {areas.length > 1 && (
        <ChipStrip>
          {areas.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              selected={id === filter.areaId}
              onPress={() => onChange({ areaId: id === filter.areaId ? ALL_AREAS : id })}
            />
          ))}
        </ChipStrip>
      )}
    </>
  );
}

export function FollowUpsScreen(): ReactNode {
  const { followUps } = useWords();
  const notebook = useNotebook();
  const { followUpsByPatient } = useViews();
  const [showingDone, setShowingDone] = useState(false);
  const [filter, setFilter] = useState<TabFilter | null>(null);
  const current = useLiveQuery({ key: ['current-follow-ups'], read: readCurrentFollowUps, topics: ['roster'] });
  const done = useLiveQuery({
    key: ['done-follow-ups'],
    read: (reader) => readDoneFollowUps(reader),
    topics: ['roster'],
    enabled: showingDone,
  });
  const view = showingDone ? 'done' : followUpsByPatient ? 'byPatient' : 'byTime';

  async function show(chosen: TabView): Promise<void> {
    if (chosen !== 'done') await changeViews(notebook, () => ({ followUpsByPatient: chosen === 'byPatient' }));
    setShowingDone(chosen === 'done');
  }

  return (
    <Screen>
      <Header
        eyebrow={followUps.scope(current.data?.filter(isOpen).length ?? 0)}
        title={followUps.title}
        // Hiding the filters drops them, so none is ever on unseen.
        actions={
          <IconButton
            look={filter ? 'primary' : 'secondary'}
            icon={ListFilter}
            label={followUps.filter}
            aria-expanded={!!filter}
            onPress={() => setFilter(filter ? null : UNFILTERED)}
          />
        }
      />
      <View className="px-gutter pb-2">
        <Choices
          fill
          label={followUps.view}
          options={VIEWS.map((value) => ({ value, label: followUps.views[value] }))}
          value={view}
          onChange={show}
        />
      </View>
      {filter && <Filters filter={filter} onChange={(changes) => setFilter({ ...filter, ...changes })} />}
      <Loaded query={showingDone ? done : current}>
        {(items) => <TabList view={view} items={items} filter={filter ?? UNFILTERED} />}
      </Loaded>
    </Screen>
  );
}
