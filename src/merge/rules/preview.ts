import type { BackupKind } from '@/backup-file/header';
import type { Area, Patient, Template } from '@/db/schema';
import type { Match } from '@/patients/matching';
import type { BackupTable, PatientTable } from '@/tables';
import type { PlainPatient } from '@/tables/patient-table';
import type { Clash } from './merge-fields';
import type { StatusOffer } from './stays';

const OUTLINE = [
  'id',
  'areaId',
  'roundPosition',
  'name',
  'mrn',
  'bed',
  'dob',
  'ageYears',
  'infantAge',
  'sex',
  'status',
  'dischargedAt',
] as const;

/** As much of a patient as the preview needs, so that a large file's records aren't all held at once. */
export type PatientOutline = Pick<Patient, (typeof OUTLINE)[number]>;

export function outlineOf(row: PlainPatient): PatientOutline {
  return Object.fromEntries(OUTLINE.map((column) => [column, row[column]])) as PatientOutline;
}

export type RowCounts = Partial<Record<PatientTable, number>>;

/** Something that happens to one row only with a tick. */
export interface RowOffer {
  key: string;
  kind: 'delete' | 'undelete' | 'reopen';
  table: PatientTable;
  id: string;
  gist: string;
  /** When the row was last edited. */
  at: string | undefined;
}

export const offerKey = (kind: RowOffer['kind'], id: string): string => `${kind} ${id}`;

/** A patient here, compared with their record in the file. */
export interface Comparison extends Match {
  mine: PatientOutline;
  /** What a merge changes without asking. */
  changes: { fields: string[]; added: RowCounts; changed: RowCounts; done: number };
  clashes: Clash[];
  status: StatusOffer | null;
  /** Another active patient has the MRN, which rules out a readmission. */
  mrnTaken: boolean;
  offers: RowOffer[];
  /** What Replace would overwrite and delete. */
  atStake: { fields: string[]; overwritten: RowCounts; onlyHere: RowCounts };
}

export interface IncomingPatient {
  theirs: PatientOutline;
  match: Comparison | null;
  /** A record here has their id, although the user says that they are nobody here. */
  idTaken: boolean;
  /** They were joined here to a record that another patient of the file has matched. */
  joined: boolean;
  deleted: boolean;
}

export interface IncomingArea {
  row: Area;
  patients: number;
  /** The area here that stands for it, or null for a new one. */
  suggested: string | null;
  /** The user says where its patients go. Otherwise it keeps its identity. */
  choosable: boolean;
  deleted: boolean;
}

/** The record that the user says each of these patients of the file is, or null for nobody here. */
export type ChosenRecords = ReadonlyMap<string, string | null>;

/** What a file holds, set against the notebook. */
export interface Preview {
  kind: BackupKind;
  counts: Partial<Record<BackupTable, number>>;
  areas: IncomingArea[];
  patients: IncomingPatient[];
  /** A share file's discharged patients who match nobody. */
  skipped: PatientOutline[];
  /** Records that have been joined here to another of the file's. They are merged in a turn of their own, after it. */
  later: PatientOutline[];
  chosenRecords: ChosenRecords;
  templates: Template[];
  deletedTemplates: number;
}

export type Group = 'new' | 'matched' | 'unchanged' | 'deleted';

export function groupOf({ match, deleted }: IncomingPatient): Group {
  if (deleted) return 'deleted';
  if (!match) return 'new';
  const { fields, added, changed, done } = match.changes;
  const open = match.clashes.filter(({ preselected }) => preselected !== 'mine');
  const news = [fields, Object.keys({ ...added, ...changed }), open].flat().length + done;
  // A new match is itself a change, since it will be remembered.
  const changes =
    news > 0 || match.by !== 'id' || match.status?.madeThere || match.offers.some(({ kind }) => kind === 'delete');
  return changes ? 'matched' : 'unchanged';
}
