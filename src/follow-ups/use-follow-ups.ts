import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLiveQuery } from '@/db/use-notebook';
import { useClockValue } from '@/time/use-now';
import { isOverdue } from './due';
import { wholeMinute } from './due-choices';
import { readDueTimes, readPatientFollowUps, type OpenFollowUp } from './follow-up-queries';

export function usePatientFollowUps(patientId: string): UseQueryResult<OpenFollowUp[]> {
  return useLiveQuery({
    key: ['follow-ups', patientId],
    read: (reader) => readPatientFollowUps(reader, patientId),
    topics: ['roster'],
  });
}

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
