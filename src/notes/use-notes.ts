import type { UseQueryResult } from '@tanstack/react-query';
import type { Note } from '@/db/schema';
import { useLiveQuery } from '@/db/use-notebook';
import { readNotes } from './note-queries';

export function useNotes(patientId: string): UseQueryResult<Note[]> {
  return useLiveQuery({
    key: ['notes', patientId],
    read: (reader) => readNotes(reader, patientId),
    topics: [`notes:${patientId}`],
  });
}
