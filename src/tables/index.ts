import type { OwnRow, PatientTableDeclaration, TableDeclaration } from './declaration';
import { followUpTable } from './follow-up-table';
import { handoverTable } from './handover-table';
import { noteTable } from './note-table';
import {
  areaTable,
  deletedIdTable,
  earlierVersionTable,
  idAliasTable,
  settingsTable,
  templateTable,
} from './notebook-tables';
import { patientTable } from './patient-table';

const OWNED = { note: noteTable, followUp: followUpTable, handover: handoverTable };

/** Every table that is backed up, in a file's order. */
export const TABLES = {
  area: areaTable,
  patient: patientTable,
  ...OWNED,
  template: templateTable,
  earlierVersion: earlierVersionTable,
  deletedId: deletedIdTable,
  idAlias: idAliasTable,
  settings: settingsTable,
};

export type BackupTable = keyof typeof TABLES;
export type PatientTable = keyof typeof OWNED;
export type BackupRow<Name extends BackupTable> = Parameters<NonNullable<(typeof TABLES)[Name]['complete']>>[0];

export const BACKUP_TABLES = Object.keys(TABLES) as BackupTable[];
export const PATIENT_TABLES = Object.keys(OWNED) as PatientTable[];

/** For code that treats every table alike. */
export function declarationOf(name: BackupTable): TableDeclaration<object> {
  return TABLES[name] as TableDeclaration<object>;
}

export function patientTableOf(name: PatientTable): PatientTableDeclaration<OwnRow> {
  return OWNED[name] as unknown as PatientTableDeclaration<OwnRow>;
}
