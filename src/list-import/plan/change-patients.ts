import { isAmong } from '@/db/batches';
import type { Writer } from '@/db/notebook';
import { patient, type Patient } from '@/db/schema';
import { BLANK_PATIENT, changePatients, type PatientChanges } from '@/patients/patient-row';

const EDITED_COLUMNS = [
  ...Object.keys(BLANK_PATIENT),
  'areaId',
  'name',
  'roundPosition',
  'stays',
] as (keyof PatientChanges)[];

export async function readPatients({ db }: Writer, ids: readonly string[]): Promise<Map<string, Patient>> {
  return new Map((await db.select().from(patient).where(isAmong(patient.id, ids))).map((row) => [row.id, row]));
}

/** Undoing is an edit like any other, so that a colleague who has seen the import takes the old values back. */
export async function restorePatients(writer: Writer, before: ReadonlyMap<string, Patient>): Promise<void> {
  const current = await readPatients(writer, [...before.keys()]);
  const edits = [...current.values()].map((row): [Patient, PatientChanges] => {
    const old = before.get(row.id)!;
    const changed = EDITED_COLUMNS.filter((column) => JSON.stringify(old[column]) !== JSON.stringify(row[column]));
    return [row, Object.fromEntries(changed.map((column) => [column, old[column]]))];
  });
  await changePatients(writer, edits);
}
