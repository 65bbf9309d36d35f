import type { Details } from '@/patients/details';
import type { TextField } from '@/tables/patient-fields';
import type { Doubt, Role } from '../table';

/** Only what the list gives: a blank cell leaves its field out. */
export type ListedValues = { name: string } & Partial<
  { [Field in Exclude<keyof Details, 'areaId' | 'infantAge'>]: NonNullable<Details[Field]> } & Record<TextField, string>
>;

export type ListedField = keyof ListedValues;

export type RemarkCause =
  | 'unreadable'
  | 'tooLong'
  | 'inTheFuture'
  | 'beforeBirth'
  | 'hijri'
  | 'rounded'
  | 'monthsOrMale'
  | 'infant'
  | 'ageDisagrees'
  | 'maybeSwapped'
  | 'maybeAdmission'
  | 'mrnTaken'
  | 'repeated';

/** A value that isn't stored as it is written, or that deserves a second look. */
export interface Remark {
  role: Role;
  written: string;
  cause: RemarkCause;
}

export interface ListedPatient {
  line: number;
  values: ListedValues;
  /** Empty if the list names none. */
  ward: string;
  jobs: string[];
  remarks: Remark[];
  doubt?: Doubt;
  /** The whole row as it is written. */
  text: string;
}
