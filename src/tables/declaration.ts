import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { ZodMiniType } from 'zod/mini';
import type { Patient } from '@/db/schema';
import type { RowRules } from './row-rules';
import type { MergedFields, Versioned } from './versions';

/** All that backup, restore and the companion know of a table. */
export interface TableDeclaration<Row> {
  stored: SQLiteTable;
  /** A rule for each field in a file. A column that isn't named here is neither written nor read. */
  row(rules: RowRules): { [Field in keyof Row]-?: ZodMiniType<Row[Field]> };
  /** Columns that are worked out again, or that belong to the device. */
  notBackedUp?: readonly string[];
  /** Whether it goes into share files. A function gives the row as it goes there. */
  shared: boolean | ((row: Row) => Row);
  /** Fills in what a row of an earlier schema leaves to be worked out. */
  complete?(row: Row, file: FileFacts): void;
}

export interface FileFacts {
  schema: number;
  /** By the id of each discharged patient that has been read so far. */
  dischargedAt: Map<string, string>;
}

export type Side = 'mine' | 'theirs';

/** The patient here to whom a file's row is going, as they will be after the import. */
export interface RowOwner extends Pick<Patient, 'id' | 'areaId' | 'status'> {
  /** Whose stay goes on. */
  stay: Side | 'same';
}

export type OwnRow = Versioned & { id: string; patientId: string };

/** A table whose rows belong to a patient, and are merged one by one. */
export interface PatientTableDeclaration<Row extends OwnRow> extends TableDeclaration<Row> {
  stored: SQLiteTable & Record<'id' | 'patientId', SQLiteColumn>;
  fields: MergedFields<Row>;
  /** Fields that Replace leaves to ancestry. */
  neverReplaced?: readonly string[];
  /** Two of a patient's rows that agree in these columns are one, whatever their ids. */
  likeness: readonly (keyof Row & string)[];
  /** Rows that are cleared belong to their stay, and never enter a later one. */
  onReadmission: 'keep' | 'clear';
  /** The words by which a preview names a row. */
  gist(row: Row): string;
  /** Settles the columns that are in no field. `mine` is absent for a row that is new here. */
  fit?(merged: Row, sides: { mine?: Row; theirs: Row }, owner: RowOwner): Row;
}
