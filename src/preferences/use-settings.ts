import type { UseQueryResult } from '@tanstack/react-query';
import type { Settings, Views } from '@/db/schema';
import { useLiveQuery, type LiveQuery } from '@/db/use-notebook';
import { readSettings } from './settings-queries';

export const SETTINGS_QUERY: LiveQuery<Settings> = { key: ['settings'], read: readSettings, topics: ['settings'] };

export function useSettings(): UseQueryResult<Settings> {
  return useLiveQuery(SETTINGS_QUERY);
}

export function useViews(): Views {
  return useSettings().data?.views ?? {};
}
