import { useLiveQuery } from '@/db/use-notebook';
import { readSeenIds } from './seen';

const NOBODY: ReadonlySet<string> = new Set();
const asSet = (ids: string[]): ReadonlySet<string> => new Set(ids);

export function useSeenIds(areaId: string): ReadonlySet<string> {
  const { data } = useLiveQuery({
    key: ['seen', areaId],
    read: (reader) => readSeenIds(reader, areaId),
    topics: ['ticks'],
    select: asSet,
  });
  return data ?? NOBODY;
}
