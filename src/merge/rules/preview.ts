import type { BackupKind } from '@/backup-file/header';
import type { BackupRow } from '@/backup-file/rows';
import type { Area } from '@/db/schema';
import type { Identity, Match } from '@/patients/matching';
import { SAFETY_FIELDS } from '@/tables/patient-fields';
import type { PatientRow, Vital } from './merge-patient';

/** As much of a patient as the preview needs, so that a large file's records aren't all held at once. */
export type Brief = Identity &
  Pick<
    PatientRow,
    'id' | 'areaId' | 'roundPosition' | 'bed' | 'sex' | 'status' | 'dischargedAt' | 'carriedOver' | Vital
  > & { neverRecorded: Vital[] };

export function briefOf(row: PatientRow): Brief {
  const { id, areaId, roundPosition, name, mrn, bed, dob, ageYears, sex, status, dischargedAt } = row;
  const { carriedOver, allergies, resusStatus } = row;
  const neverRecorded = SAFETY_FIELDS.filter((vital) => !row[vital] && !row.editTimes[vital]);
  return {
    id,
    areaId,
    roundPosition,
    name,
    mrn,
    bed,
    dob,
    ageYears,
    sex,
    status,
    dischargedAt,
    carriedOver,
    allergies,
    resusStatus,
    neverRecorded,
  };
}

export type EntryCounts = Record<'note' | 'followUp', number>;

export interface Pairing extends Match {
  mine: Brief;
  /** Whether a merge would write anything. */
  changes: boolean;
  /** The file has the later word on which area the patient is in. */
  movedLater: boolean;
  /** What Replace would delete. */
  onlyHere: EntryCounts;
  /** The file's notes and follow-ups that were deleted here. */
  deletedEntries: number;
  /** Another active patient has the MRN, which rules out a readmission. */
  mrnTaken: boolean;
}

/** A patient in the file. */
export interface Arrival {
  theirs: Brief;
  match: Pairing | null;
  deleted: boolean;
}

export interface IncomingArea {
  row: Area;
  patients: number;
  /** The area here that stands for it, or null for a new one. */
  suggested: string | null;
  /** The user says where its patients go. Otherwise it keeps its identity. */
  choosable: boolean;
}

/** What a file holds, set against the notebook. */
export interface Preview {
  kind: BackupKind;
  areas: IncomingArea[];
  arrivals: Arrival[];
  entries: EntryCounts;
  templates: BackupRow<'template'>[];
  deletedTemplates: number;
}

export type Group = 'new' | 'matched' | 'unchanged' | 'deleted';

export function groupOf({ match, deleted }: Arrival): Group {
  if (deleted) return 'deleted';
  if (!match) return 'new';
  return match.changes ? 'matched' : 'unchanged';
}
