import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Area } from '@/db/schema';
import { useWords } from '@/i18n/use-words';
import { matchesSearch, searchTerms } from '@/search/search-key';
import { useToday } from '@/time/use-now';
import { EmptyState } from '@/ui/EmptyState';
import { NarrowingList } from '@/ui/NarrowingList';
import { SwipeArea } from '@/ui/SwipeRows';
import type { RosterEntry } from '../roster';
import { ListTools, type ListFilter } from './ListTools';
import { PatientRow, SeenIdsContext } from './PatientRow';

export interface RowsProps {
  area: Area;
  sorted: RosterEntry[];
  seenIds: ReadonlySet<string>;
  selectedId: string | null;
  onOpen(id: string): void;
  onReorder(id: string): void;
}

export function FilteredRows(props: RowsProps): ReactNode {
  // A store, so that a key in the search field redraws the rows and nothing around them.
  const [filter] = useState(() =>
    createStore<ListFilter>(() => ({ query: '', unseenOnly: false, searchesDropped: 0 })),
  );

  // A search that is left on would hide whoever has just been added.
  const listed = props.sorted.length;
  const listedBefore = useRef(listed);
  useEffect(() => {
    const { query, searchesDropped } = filter.getState();
    if (query && listed > listedBefore.current) filter.setState({ query: '', searchesDropped: searchesDropped + 1 });
    listedBefore.current = listed;
  }, [filter, listed]);

  return (
    <>
      <ListTools area={props.area} filter={filter} />
      <SwipeArea>
        <SeenIdsContext value={props.seenIds}>
          <MatchingRows {...props} filter={filter} />
        </SeenIdsContext>
      </SwipeArea>
    </>
  );
}

function MatchingRows({
  sorted,
  seenIds,
  selectedId,
  onOpen,
  onReorder,
  filter,
}: RowsProps & { filter: StoreApi<ListFilter> }): ReactNode {
  const words = useWords();
  const today = useToday();
  const { query, unseenOnly } = useStore(filter);
  const shown = useMemo(() => {
    const terms = searchTerms(query);
    // A search looks past the filter: "no one matches" must never be said of a patient who is on the list.
    if (terms.length > 0) return sorted.filter(({ searchKey }) => matchesSearch(searchKey, terms));
    return unseenOnly ? sorted.filter(({ id }) => !seenIds.has(id)) : sorted;
  }, [sorted, query, unseenOnly, seenIds]);

  const renderRow = useCallback(
    (patient: RosterEntry) => (
      <PatientRow
        patient={patient}
        today={today}
        selected={patient.id === selectedId}
        onOpen={onOpen}
        onReorder={onReorder}
      />
    ),
    [today, selectedId, onOpen, onReorder],
  );

  return (
    <NarrowingList
      items={sorted}
      shown={shown}
      filterKey={`${unseenOnly} ${query}`}
      selectedId={selectedId}
      rowTestID="patient-row"
      renderRow={renderRow}
      empty={
        query.trim() ? (
          <EmptyState icon={SearchX} {...words.search.noMatch} />
        ) : (
          <EmptyState icon={CircleCheck} {...words.patients.list.everyoneSeen} />
        )
      }
    />
  );
}
