import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Reader } from '@/db/notebook';
import { useLiveQuery } from '@/db/use-notebook';
import { sortPatients } from '@/patients/order';
import { readRoster, type Roster } from '@/patients/roster';
import { isFlagged, readEscalatedIds, type Scope } from './handover-queries';

/** What the filters need beyond the first area's list. */
interface Extras {
  rosters: Roster[];
  escalatedIds: string[];
}

async function readExtras(reader: Reader, addedIds: readonly string[]): Promise<Extras> {
  const rosters: Roster[] = [];
  for (const id of addedIds) {
    const roster = await readRoster(reader, id);
    if (roster) rosters.push(roster);
  }
  return { rosters, escalatedIds: await readEscalatedIds(reader) };
}

/** The lists in scope, each in its own order. The first area's is the one that its screen has already read. */
export function useScopedRosters(own: Roster, scope: Scope): { rosters: Roster[]; query: UseQueryResult<Extras> } {
  const addedIds = scope.areaIds.slice(1);
  const { flaggedOnly } = scope;
  const enabled = addedIds.length > 0 || flaggedOnly;
  const query = useLiveQuery({
    key: ['handover-scope', addedIds, flaggedOnly],
    read: (reader) => readExtras(reader, addedIds),
    // Any patient's severity can change who passes the filter.
    topics: flaggedOnly ? undefined : ['roster'],
    enabled,
    keepPrevious: enabled,
  });
  const { data } = query;
  const rosters = useMemo(
    () =>
      [own, ...(data?.rosters ?? [])].map(({ area, entries }) => {
        const shown = flaggedOnly ? entries.filter((entry) => isFlagged(entry, data?.escalatedIds ?? [])) : entries;
        return { area, entries: sortPatients(shown, area.sort) };
      }),
    [own, data, flaggedOnly],
  );
  return { rosters, query };
}
