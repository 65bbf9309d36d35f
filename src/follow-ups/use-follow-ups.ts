import { useMemo } from 'react';
import { useLiveQuery } from '@/db/use-notebook';
import { useClockValue } from '@/time/use-now';
import { isOverdue } from './due';
import { wholeMinute } from './due-choices';
import { readDueTimes } from './follow-up-queries';

/** The start of the current minute, by which every screen judges what is overdue. */
export function useMinute(): Date {
  const minute = useClockValue(wholeMinute);
  return useMemo(() => new Date(minute), [minute]);
}

export function useOverdueCount(): number {
  const { data = [] } = useLiveQuery({ key: ['due-times'], read: readDueTimes, topics: ['roster'] });
  return useClockValue((now) => {
    const minute = new Date(wholeMinute(now));
    return data.filter(({ dueAt }) => isOverdue(dueAt, minute)).length;
  });
}
