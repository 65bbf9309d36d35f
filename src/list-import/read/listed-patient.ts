import type { Details } from '@/patients/details';
import type { TextField } from '@/tables/patient-fields';
import { LIMITS } from '@/text/limits';
import type { Doubt, Role, Written } from '../table';

/** Only what the list gives: a blank cell leaves its field out. */
export type ListedValues = { name: string } & Partial<
  { [Field in Exclude<keyof Details, 'areaId'>]: NonNullable<Details[Field]> } & Record<
    TextField | 'labels' | 'expectedDischargeOn',
    string
  >
>;

/** An infant's age goes with `ageYears`. */
export type ListedField = Exclude<keyof ListedValues, 'infantAge'>;

export type RemarkCause =
  | 'unreadable'
  | 'tooLong'
  | 'inTheFuture'
  | 'beforeBirth'
  | 'hijri'
  | 'rounded'
  | 'becameDate'
  | 'monthsOrMale'
  | 'ageDisagrees'
  | 'maybeSwapped'
  | 'maybeAdmission'
  | 'maybeHeading'
  | 'maybeTwin'
  | 'mentionsAllergy'
  | 'mentionsResus'
  | 'mrnTaken'
  | 'repeated'
  | 'struck'
  | 'ticked'
  | 'guessed'
  | 'carriedOn'
  | 'fromAbove';

/** A value that isn't stored as it is written, or that deserves a second look. */
export interface Remark {
  role?: Role;
  written: string;
  cause: RemarkCause;
}

/** Where in the list something comes from. */
export interface Source {
  line: number;
  /** Its own line, and those of the rows that are joined to it. */
  lines: number[];
  /** The whole of them as they are written. */
  text: string;
  written: Written;
}

/** One cell's results, or those of one date within it. */
export interface ListedResults {
  text: string;
  /** With its date, as the list writes it. */
  written: string;
  takenAt?: string;
}

export interface ListedPatient extends Source {
  values: ListedValues;
  /** Empty if the list names none. */
  ward: string;
  jobs: string[];
  results: ListedResults[];
  /** Cells that the user has made notes, and text that fits no field. */
  notes: { text: string; unplaced: boolean }[];
  remarks: Remark[];
  doubt?: Doubt;
}

const ROLE_LIMITS: Partial<Record<Role, number>> = {
  mrn: LIMITS.mrn,
  bed: LIMITS.bed,
  diagnosis: LIMITS.diagnosis,
  ward: LIMITS.areaName,
  jobs: LIMITS.followUp,
  labels: LIMITS.labels,
  results: LIMITS.resultsEntry,
  // The two may share one note.
  note: LIMITS.longText / 4,
  unplaced: LIMITS.longText / 4,
};

export const limitOf = (role?: Role): number => (role && ROLE_LIMITS[role]) ?? LIMITS.longText;
