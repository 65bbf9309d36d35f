import type { UseQueryResult } from '@tanstack/react-query';
import type { Patient } from '@/db/schema';
import { useLiveQuery, type LiveQuery } from '@/db/use-notebook';
import { readPatient } from './patient-row';
import { readRosters, type Roster } from './roster';

/** The tick and the place in the round are left out: they change often, and have reads of their own. */
export type PatientRecord = Omit<Patient, 'seenOn' | 'roundPosition'>;

export function usePatient(id: string): UseQueryResult<PatientRecord | null> {
  return useLiveQuery({ key: ['patient', id], read: (reader) => readPatient(reader, id), topics: [`record:${id}`] });
}

export const ROSTERS_QUERY: LiveQuery<Roster[]> = { key: ['rosters'], read: readRosters, topics: ['roster'] };

export function useRosters(): UseQueryResult<Roster[]> {
  return useLiveQuery(ROSTERS_QUERY);
}
