import { useQueryClient } from '@tanstack/react-query';
import { useLiveQuery, useNotebook, type LiveQuery } from '@/db/use-notebook';
import type { PatientSummary } from './roster';
import { readSeenIds, setSeen } from './seen';

const NOBODY: ReadonlySet<string> = new Set();
const asSet = (ids: string[]): ReadonlySet<string> => new Set(ids);

export function seenQuery(areaId: string): LiveQuery<string[]> {
  return { key: ['seen', areaId], read: (reader) => readSeenIds(reader, areaId), topics: ['ticks'] };
}

export function useSeenIds(areaId: string): ReadonlySet<string> {
  return useLiveQuery({ ...seenQuery(areaId), select: asSet }).data ?? NOBODY;
}

/** Shows a tick without waiting for the disk, and takes it back if it can't be stored. */
export function useTick(): (patient: Pick<PatientSummary, 'id' | 'areaId'>, seen: boolean) => Promise<void> {
  const notebook = useNotebook();
  const cache = useQueryClient();
  return async ({ id, areaId }, seen) => {
    const queryKey = seenQuery(areaId).key;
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
