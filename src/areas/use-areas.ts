import type { UseQueryResult } from '@tanstack/react-query';
import type { Area } from '@/db/schema';
import { useLiveQuery } from '@/db/use-notebook';
import { readAreas } from './area-queries';

export function useAreas(): UseQueryResult<Area[]> {
  return useLiveQuery({ key: ['areas'], read: readAreas, topics: ['roster'] });
}
