import type { OwnRow, PatientTableDeclaration, TableDeclaration } from './declaration';
import { followUpTable } from './follow-up-table';
import { handoverTable } from './handover-table';
import { listedCellsTable, listLayoutTable } from './list-tables';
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
import { resultTable } from './result-table';

const SPECIFIED = { note: noteTable, followUp: followUpTable, handover: handoverTable };
const OWNED = { ...SPECIFIED, result: resultTable };

/** Every table that is backed up, in a file's order. The format puts tables that were added later after `template`. */
export const TABLES = {
  area: areaTable,
  patient: patientTable,
  ...SPECIFIED,
  template: templateTable,
  ...OWNED,
  earlierVersion: earlierVersionTable,
  deletedId: deletedIdTable,
  idAlias: idAliasTable,
  listLayout: listLayoutTable,
  listedCells: listedCellsTable,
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
