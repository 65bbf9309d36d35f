import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLiveQuery, useNotebook, useReadAhead, type LiveQuery } from '@/db/use-notebook';
import { SETTINGS_QUERY } from '@/preferences/use-settings';
import type { PatientSummary } from './roster';
import { readSeenIds, setSeen } from './seen';
import { ROSTERS_QUERY } from './use-patient';

const NOBODY: ReadonlySet<string> = new Set();
const asSet = (ids: string[]): ReadonlySet<string> => new Set(ids);

const SEEN_QUERY: LiveQuery<string[]> = { key: ['seen'], read: readSeenIds, topics: ['ticks'] };

export function useSeenIds(): ReadonlySet<string> {
  return useLiveQuery({ ...SEEN_QUERY, select: asSet }).data ?? NOBODY;
}

/** Has the lists in the cache by the time that one is opened. */
export function useReadListsAhead(wanted: boolean): void {
  const readAhead = useReadAhead();
  useEffect(() => {
    if (wanted) void Promise.all([readAhead(SETTINGS_QUERY), readAhead(SEEN_QUERY), readAhead(ROSTERS_QUERY)]);
  }, [readAhead, wanted]);
}

/** Shows a tick without waiting for the disk, and takes it back if it can't be stored. */
export function useTick(): (patient: Pick<PatientSummary, 'id'>, seen: boolean) => Promise<void> {
  const notebook = useNotebook();
  const cache = useQueryClient();
  return async ({ id }, seen) => {
    const queryKey = SEEN_QUERY.key;
    // A read that began before this tick would put the old state back for a moment.
    void cache.cancelQueries({ queryKey });
    const before = cache.getQueryData<string[]>(queryKey) ?? [];
    cache.setQueryData(queryKey, seen ? [...before, id] : before.filter((each) => each !== id));
    try {
      await setSeen(notebook, id, seen);
    } catch (error) {
      cache.setQueryData(queryKey, before);
      void cache.invalidateQueries({ queryKey });
      throw error;
    }
  };
}
