import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useStore, type StoreApi } from 'zustand';
import { FurtherMatches } from '@/finding/FurtherMatches';
import { countOverdue } from '@/follow-ups/due';
import { useWords } from '@/i18n/use-words';
import { ALL_AREAS } from '@/patients/list-scope';
import { sortPatients } from '@/patients/order';
import type { Roster, RosterEntry } from '@/patients/roster';
import { useTick } from '@/patients/use-seen';
import { isolate } from '@/text/direction';
import { isBlank } from '@/text/typed-text';
import { calendarDate } from '@/time/calendar';
import { useMinute } from '@/time/use-now';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/lists/List';
import { SectionLabel } from '@/ui/lists/Rows';
import { showToast } from '@/ui/overlays/toast';
import { Text } from '@/ui/Text';
import type { PageSpot, RoundStart } from '../round-start';
import { listLines, type ListFilter } from './list-lines';
import { PatientRow } from './PatientRow';

export interface RowsProps {
  /** An area's, or `ALL_AREAS`. */
  areaId: string;
  rosters: Roster[];
  seenIds: ReadonlySet<string>;
  selectedId: string | undefined;
  onOpen(start: RoundStart): void;
}

interface Props extends RowsProps {
  filter: StoreApi<ListFilter>;
  detailed: boolean;
  onReorder(patient: RosterEntry): void;
}

export function FilteredRows({
  areaId,
  rosters,
  seenIds,
  selectedId,
  onOpen,
  onReorder,
  filter,
  detailed,
}: Props): ReactNode {
  const words = useWords();
  const { list } = words.patients;
  const now = useMinute();
  const today = calendarDate(now);
  const { query, ...roundFilter } = useStore(filter);
  const sorted = useMemo(
    () => rosters.map(({ area, entries }) => ({ area, entries: sortPatients(entries, area.sort) })),
    [rosters],
  );

  const patientIds = rosters.flatMap(({ entries }) => entries.map(({ id }) => id));

  const tick = useTick();
  const open = useLatestCallback((patientId: string, spot?: PageSpot) =>
    onOpen({ ...roundFilter, ...spot, patientId }),
  );
  const tickRow = useLatestCallback(async (patient: RosterEntry, seen: boolean) => {
    await tick(patient, seen);
    // The row has gone, so a slip can't be put right with a second tap.
    if (seen && roundFilter.unseen)
      showToast(words.patients.seenLabel(isolate(patient.name, words.direction)), { undo: () => tick(patient, false) });
  });

  const lines = listLines(sorted, { query, ...roundFilter }, seenIds, areaId === ALL_AREAS);
  return (
    <List
      data={lines}
      filterKey={JSON.stringify([query, roundFilter])}
      selectedId={selectedId}
      initialNumToRender={detailed ? 5 : 10}
      renderItem={({ item }) =>
        'area' in item ? (
          <View
            testID="area-heading"
            className="flex-row flex-wrap items-baseline justify-between gap-x-2 px-1 pb-1.5 pt-2.5"
          >
            <SectionLabel>{item.area.name}</SectionLabel>
            <Text variant="caption" tone="soft">
              {list.progress(item.seen, item.all)}
            </Text>
          </View>
        ) : (
          <PatientRow
            patient={item.patient}
            first={item.first}
            last={item.last}
            today={today}
            overdue={countOverdue(item.patient.dueTimes, now)}
            detailed={detailed}
            seen={seenIds.has(item.id)}
            selected={item.id === selectedId}
            onOpen={open}
            onTick={tickRow}
            onReorder={onReorder}
          />
        )
      }
      ListFooterComponent={
        <FurtherMatches query={query} patientIds={patientIds} shownIds={lines.map(({ id }) => id)} onOpen={open} />
      }
      ListEmptyComponent={
        !isBlank(query) ? null : (
          <EmptyState
            icon={CircleCheck}
            {...(roundFilter.label || roundFilter.leavingBy ? list.nobodyPasses : list.everyoneSeen)}
          />
        )
      }
    />
  );
}
