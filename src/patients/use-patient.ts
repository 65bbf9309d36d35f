import type { UseQueryResult } from '@tanstack/react-query';
import type { Patient } from '@/db/schema';
import { useLiveQuery, type LiveQuery } from '@/db/use-notebook';
import { readPatient } from './patient-row';
import { readRoster, type Roster } from './roster';

/** The tick and the place in the round are left out: they change often, and have reads of their own. */
export type PatientRecord = Omit<Patient, 'seenOn' | 'roundPosition'>;

export function usePatient(id: string): UseQueryResult<PatientRecord | null> {
  return useLiveQuery({ key: ['patient', id], read: (reader) => readPatient(reader, id), topics: [`record:${id}`] });
}

export function rosterQuery(areaId: string): LiveQuery<Roster | null> {
  return { key: ['roster', areaId], read: (reader) => readRoster(reader, areaId), topics: ['roster'] };
}

export function useRoster(areaId: string): UseQueryResult<Roster | null> {
  return useLiveQuery(rosterQuery(areaId));
}
