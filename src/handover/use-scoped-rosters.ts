import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLiveQuery } from '@/db/use-notebook';
import { sortPatients } from '@/patients/order';
import type { Roster } from '@/patients/roster';
import { useRosters } from '@/patients/use-patient';
import { isFlagged, readEscalatedIds, type Scope } from './handover-queries';

/** The lists in scope, each in its own order. `query` is the read that the filter needs. */
export function useScopedRosters({ areaIds, flaggedOnly }: Scope): {
  rosters: Roster[];
  query: UseQueryResult<string[]>;
} {
  const all = useRosters().data;
  // It names no topic, since any patient's severity can change who passes the filter.
  const query = useLiveQuery({ key: ['escalated'], read: readEscalatedIds, enabled: flaggedOnly });
  const escalatedIds = query.data;
  const rosters = useMemo(
    () =>
      areaIds
        .flatMap((id) => all?.find(({ area }) => area.id === id) ?? [])
        .map(({ area, entries }) => {
          const shown = entries.filter((entry) => !flaggedOnly || isFlagged(entry, escalatedIds ?? []));
          return { area, entries: sortPatients(shown, area.sort) };
        }),
    [all, areaIds, flaggedOnly, escalatedIds],
  );
  return { rosters, query };
}
