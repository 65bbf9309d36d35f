import { useLiveQuery } from '@/db/use-notebook';
import { wholeMinute } from '@/time/calendar';
import { useClockValue } from '@/time/use-now';
import { isOverdue } from './due';
import { readDueTimes } from './follow-up-reading';

const DUE_TIMES = { key: ['due-times'], read: readDueTimes, topics: ['roster'] } as const;

export function useHasUpcoming(): boolean {
  const { data = [] } = useLiveQuery(DUE_TIMES);
  return useOverdueCount() < data.length;
}

export function useOverdueCount(): number {
  const { data = [] } = useLiveQuery(DUE_TIMES);
  return useClockValue((now) => {
    const minute = new Date(wholeMinute(now));
    return data.filter(({ dueAt }) => isOverdue(dueAt, minute)).length;
  });
}
