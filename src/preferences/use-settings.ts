import type { UseQueryResult } from '@tanstack/react-query';
import type { Settings } from '@/db/schema';
import { useLiveQuery } from '@/db/use-notebook';
import { readSettings } from './settings-queries';

export function useSettings(): UseQueryResult<Settings> {
  return useLiveQuery({ key: ['settings'], read: readSettings, topics: ['settings'] });
}
