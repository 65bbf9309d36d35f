import type { Note } from '@/db/schema';
import { useLiveQuery } from '@/db/use-notebook';
import { useToday } from '@/time/use-now';
import { readRecentEvents } from './note-queries';

export function useRecentEvents(patientId: string): Note[] {
  const today = useToday();
  const { data = [] } = useLiveQuery({
    key: ['recent-events', patientId, today],
    read: (reader) => readRecentEvents(reader, patientId),
    topics: [`notes:${patientId}`],
  });
  return data;
}
