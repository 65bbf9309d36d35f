import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useWords } from '@/i18n/use-words';
import { sortPatients } from '@/patients/order';
import type { Roster, RosterEntry } from '@/patients/roster';
import { useTick } from '@/patients/use-seen';
import { isolate } from '@/text/direction';
import { matchesSearch, searchTerms } from '@/text/search-key';
import { useToday } from '@/time/use-now';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/lists/List';
import { SwipeArea } from '@/ui/lists/SwipeRows';
import { showToast } from '@/ui/overlays/toast';
import { ListTools, type ListFilter } from './ListTools';
import { PatientRow } from './PatientRow';

/** The patient who was tapped, and the filter that the round then follows. */
export interface RoundStart {
  patientId: string;
  unseenOnly?: boolean;
}

export interface RowsProps {
  roster: Roster;
  seenIds: ReadonlySet<string>;
  selectedId: string | undefined;
  onOpen(start: RoundStart): void;
  onReorder(id: string): void;
}

export function FilteredRows(props: RowsProps): ReactNode {
  // A store, so that a key in the search field redraws the rows and nothing around them.
  const [filter] = useState(() =>
    createStore<ListFilter>(() => ({ query: '', unseenOnly: false, searchesDropped: 0 })),
  );

  // A search that is left on would hide whoever has just been added.
  const listed = props.roster.entries.length;
  const listedBefore = useRef(listed);
  useEffect(() => {
    const { query, searchesDropped } = filter.getState();
    if (query && listed > listedBefore.current) filter.setState({ query: '', searchesDropped: searchesDropped + 1 });
    listedBefore.current = listed;
  }, [filter, listed]);

  return (
    <>
      <ListTools area={props.roster.area} filter={filter} />
      <SwipeArea>
        <MatchingRows {...props} filter={filter} />
      </SwipeArea>
    </>
  );
}

function MatchingRows({
  roster: { area, entries },
  seenIds,
  selectedId,
  onOpen,
  onReorder,
  filter,
}: RowsProps & { filter: StoreApi<ListFilter> }): ReactNode {
  const words = useWords();
  const today = useToday();
  const { query, unseenOnly } = useStore(filter);
  const sorted = useMemo(() => sortPatients(entries, area.sort), [entries, area.sort]);
  const shown = useMemo(() => {
    const terms = searchTerms(query);
    // A search looks past the filter: "no one matches" must never be said of a patient who is on the list.
    if (terms.length > 0) return sorted.filter(({ searchKey }) => matchesSearch(searchKey, terms));
    return unseenOnly ? sorted.filter(({ id }) => !seenIds.has(id)) : sorted;
  }, [sorted, query, unseenOnly, seenIds]);

  const tick = useTick();
  const open = useLatestCallback((patientId: string) => onOpen({ patientId, unseenOnly }));
  const tickRow = useLatestCallback(async (patient: RosterEntry, seen: boolean) => {
    await tick(patient, seen);
    // The row has gone, so a slip can't be put right with a second tap.
    if (seen && unseenOnly)
      showToast(words.patients.seenLabel(isolate(patient.name, words.direction)), { undo: () => tick(patient, false) });
  });

  return (
    <List
      data={shown}
      filterKey={`${unseenOnly} ${query}`}
      selectedId={selectedId}
      renderItem={({ item }) => (
        <PatientRow
          patient={item}
          today={today}
          seen={seenIds.has(item.id)}
          selected={item.id === selectedId}
          onOpen={open}
          onTick={tickRow}
          onReorder={onReorder}
        />
      )}
      ListEmptyComponent={
        query.trim() ? (
          <EmptyState icon={SearchX} {...words.search.noMatch} />
        ) : (
          <EmptyState icon={CircleCheck} {...words.patients.list.everyoneSeen} />
        )
      }
    />
  );
}
