import { useMemo } from 'react';
import { useLiveQuery } from '@/db/use-notebook';
import { useClockValue } from '@/time/use-now';
import { isOverdue } from './due';
import { wholeMinute } from './due-choices';
import { readDueTimes } from './follow-up-reading';

/** The start of the current minute, by which every screen judges what is overdue. */
export function useMinute(): Date {
  const minute = useClockValue(wholeMinute);
  return useMemo(() => new Date(minute), [minute]);
}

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
