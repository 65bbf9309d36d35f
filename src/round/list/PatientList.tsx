import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { createStore } from 'zustand';
import { useWords } from '@/i18n/use-words';
import { ImportUndoBanner } from '@/list-import/ImportUndoBanner';
import { ALL_AREAS } from '@/patients/list-scope';
import { useViews } from '@/preferences/use-settings';
import { BarButton } from '@/ui/BarButton';
import { IconButton } from '@/ui/Button';
import { Header } from '@/ui/Header';
import { useIsShort } from '@/ui/layout';
import { SwipeArea } from '@/ui/lists/SwipeRows';
import { openMenu } from '@/ui/overlays/menu';
import { ScreenFooter } from '@/ui/Screen';
import { EmptyList } from './EmptyList';
import { FilteredRows, type RowsProps } from './FilteredRows';
import type { ListFilter } from './list-lines';
import { ListTools } from './ListTools';
import { ReorderPatients } from './ReorderPatients';
import { useListActions } from './use-list-actions';

export function PatientList({ onBack, ...rows }: RowsProps & { onBack(): void }): ReactNode {
  const { areaId, rosters, seenIds } = rows;
  const words = useWords();
  const { list, form } = words.patients;
  const { listDetail = false } = useViews();
  // A phone on its side has no height for a footer.
  const short = useIsShort();
  // A store, so that a key in the search field redraws the rows and nothing around them.
  const [filter] = useState(() => createStore<ListFilter>(() => ({ query: '' })));
  const [reordering, setReordering] = useState<{ areaId: string; id?: string } | null>(null);
  const actions = useListActions(areaId, rosters, filter, (id) => setReordering({ areaId: id }));

  const reordered = rosters.find(({ area }) => area.id === reordering?.areaId);
  if (reordered)
    return <ReorderPatients roster={reordered} startId={reordering?.id} onDone={() => setReordering(null)} />;

  const title = areaId === ALL_AREAS ? words.areas.allPatients : rosters[0]!.area.name;
  const patients = rosters.flatMap(({ entries }) => entries);
  const seen = patients.filter(({ id }) => seenIds.has(id)).length;
  const showOptions = (): Promise<void> =>
    openMenu({ title, actions: [...(short ? actions.daily : []), ...actions.occasional] });
  return (
    <>
      <Header
        title={title}
        eyebrow={patients.length > 0 ? list.progress(seen, patients.length) : words.areas.patients(0)}
        onBack={onBack}
        actions={
          <>
            <IconButton icon={Ellipsis} label={list.options} onPress={showOptions} />
            <IconButton look="primary" icon={Plus} label={form.newTitle} onPress={actions.addPatient} />
          </>
        }
      />
      {rosters.map(({ area }) => (
        <ImportUndoBanner key={area.id} areaId={area.id} />
      ))}
      {patients.length === 0 ? (
        <EmptyList onImport={actions.daily[0]!.run} onAdd={actions.addPatient} />
      ) : (
        <>
          <ListTools rosters={rosters} filter={filter} detailed={listDetail} />
          <SwipeArea>
            <FilteredRows {...rows} filter={filter} detailed={listDetail} onReorder={setReordering} />
          </SwipeArea>
          {!short && (
            <ScreenFooter>
              {actions.daily.map(({ testID, label, icon, run }) => (
                <BarButton key={label} quiet testID={testID} label={label} icon={icon} onPress={run} />
              ))}
            </ScreenFooter>
          )}
        </>
      )}
    </>
  );
}
