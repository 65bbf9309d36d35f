import type { UseQueryResult } from '@tanstack/react-query';
import { useLiveQuery, useReadAhead, type LiveQuery } from '@/db/use-notebook';
import { readPatientFollowUps, type OwnFollowUps } from '@/follow-ups/follow-up-reading';
import { readNewestNotes, type NewestNotes } from '@/notes/note-queries';
import { readPatient } from '@/patients/patient-row';
import type { PatientRecord } from '@/patients/use-patient';
import type { ShownResult } from '@/results/latest';
import { readTableResults } from '@/results/result-queries';
import { allOf, type Loadable } from '@/ui/Loaded';

export interface OpenRecord {
  patient: PatientRecord;
  followUps: OwnFollowUps;
  results: ShownResult[];
}

export type PageContent = OpenRecord & { notes: NewestNotes };

const recordQuery = (id: string): LiveQuery<OpenRecord | null> => ({
  key: ['record', id],
  topics: [`record:${id}`],
  async read(reader) {
    const [patient, followUps, results] = await Promise.all([
      readPatient(reader, id),
      readPatientFollowUps(reader, id),
      readTableResults(reader, id),
    ]);
    return patient && { patient, followUps, results };
  },
});

const notesQuery = (id: string): LiveQuery<NewestNotes> => ({
  key: ['newest-notes', id],
  topics: [`notes:${id}`],
  read: (reader) => readNewestNotes(reader, id),
});

export function useRecord(id: string): UseQueryResult<OpenRecord | null> {
  return useLiveQuery(recordQuery(id));
}

/** Two reads, so that typing a note rereads no record. A page waits for both, and so arrives whole. */
export function usePageContent(id: string): Loadable<PageContent> {
  const { data, ...state } = allOf({ record: useRecord(id), notes: useLiveQuery(notesQuery(id)) });
  return { ...state, data: data && { ...data.record, notes: data.notes } };
}

export function useReadPagesAhead(): (ids: readonly string[]) => Promise<void> {
  const readAhead = useReadAhead();
  return async (ids) => {
    // One at a time, so that whatever the user does next waits for one page at most.
    for (const id of ids) await Promise.all([readAhead(recordQuery(id)), readAhead(notesQuery(id))]);
  };
}
