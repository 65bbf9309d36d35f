import type { BackupRow } from '@/backup-file/rows';
import type { Way } from './choices';
import type { EntryTable } from './merge-entries';
import type { Arrival, Brief } from './preview';

/** The patient here that a patient in the file has become, which is where their entries go. */
export interface Landing extends Pick<Brief, 'id' | 'areaId' | 'status'>, Pick<Arrival, 'theirs' | 'match'> {
  fate: Way | 'add';
  undelete?: boolean;
}

/** By the patient's id in the file. A patient who is left out has none. */
export type Landings = Map<string, Landing>;

export const isAdded = ({ fate }: Landing): boolean => fate === 'add' || fate === 'keepBoth';
const isReplaced = ({ fate }: Landing): boolean => fate === 'replace';
export const hasOtherId = ({ id, theirs }: Landing): boolean => id !== theirs.id;

const hasNewStatus = (landing: Landing): boolean => !isAdded(landing) && landing.status !== landing.match?.mine.status;

export const isDischarged = (landing: Landing): boolean => hasNewStatus(landing) && landing.status === 'discharged';

export function isUpdated(landing: Landing): boolean {
  return (landing.fate === 'merge' && !!landing.match?.changes) || isReplaced(landing) || hasNewStatus(landing);
}

/** Whether the file's entries take the place of those here. A readmission clears the last stay's handover. */
export function yieldsToFile(landing: Landing, table: EntryTable): boolean {
  return isReplaced(landing) || (table === 'handover' && hasNewStatus(landing) && landing.status === 'active');
}

/** A follow-up as it should stand where the file and the notebook disagree on whether its patient has left. */
export function fitFollowUp(
  row: BackupRow<'followUp'>,
  { status, theirs }: Landing,
  at: string,
): BackupRow<'followUp'> {
  if (status === theirs.status) return row;
  if (status === 'discharged') return { ...row, status: 'done', doneAt: row.doneAt ?? at };
  // Nobody did this job: it was closed by a discharge that the user hasn't accepted.
  return row.doneAt === theirs.dischargedAt ? { ...row, status: 'open', doneAt: null } : row;
}
