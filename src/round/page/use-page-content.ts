import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { EarlierVersion, Note } from '@/db/schema';
import { useLiveQuery, useReadAhead, type LiveQuery } from '@/db/use-notebook';
import { readEarlierVersions } from '@/earlier-versions/version-queries';
import { readPatientFollowUps, type OpenFollowUp } from '@/follow-ups/follow-up-queries';
import { readNotes } from '@/notes/note-queries';
import { readPatient } from '@/patients/patient-row';
import type { PatientRecord } from '@/patients/use-patient';

export interface PageContent {
  patient: PatientRecord;
  notes: Note[];
  followUps: OpenFollowUp[];
  versions: EarlierVersion[];
}

/** One read, so that a page arrives whole and nothing on it moves afterwards. */
const pageQuery = (id: string): LiveQuery<PageContent | null> => ({
  key: ['page', id],
  topics: ['roster', `record:${id}`, `notes:${id}`],
  async read(reader) {
    const [patient, notes, followUps, versions] = await Promise.all([
      readPatient(reader, id),
      readNotes(reader, id),
      readPatientFollowUps(reader, id),
      readEarlierVersions(reader, [id]),
    ]);
    return patient && { patient, notes, followUps, versions };
  },
});

export function usePageContent(id: string): UseQueryResult<PageContent | null> {
  return useLiveQuery(pageQuery(id));
}

export function useReadPagesAhead(): (ids: readonly string[]) => Promise<void> {
  const readAhead = useReadAhead();
  return useCallback(
    async (ids) => {
      // One at a time, so that whatever the user does next waits for one read at most.
      for (const id of ids) await readAhead(pageQuery(id));
    },
    [readAhead],
  );
}
