import { passesFilter, type PatientFilter } from '@/patients/list-scope';
import type { RosterEntry } from '@/patients/roster';

/** The list's filters, as they travel in a route. */
export type RoundFilter = PatientFilter & { unseen?: string };

/** A place on a patient's page. */
export type PageSpot = { section?: string; itemId?: string };

/** The patient who was tapped, where their page opens, and the filter that the round then follows. */
export type RoundStart = RoundFilter & PageSpot & { patientId: string };

export function isInRound(patient: RosterEntry, filter: RoundFilter, seenIds: ReadonlySet<string>): boolean {
  return passesFilter(patient, filter) && !(filter.unseen && seenIds.has(patient.id));
}
