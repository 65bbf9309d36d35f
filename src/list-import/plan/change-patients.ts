import { isAmong } from '@/db/batches';
import type { Writer } from '@/db/notebook';
import { patient, type Patient } from '@/db/schema';
import { BLANK_PATIENT, differences, storePatients, type PatientChanges } from '@/patients/patient-row';
import { PATIENT_FIELDS, type PlainPatient } from '@/tables/patient-table';
import { editorOf, historyAfter } from '@/tables/versions';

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

/** What `changePatient` does, for many at once. A statement for each would take several times as long. */
export async function changePatients(writer: Writer, edits: readonly [Patient, PatientChanges][]): Promise<void> {
  const editor = await editorOf(writer);
  const rows = edits.flatMap(([before, changes]) => {
    const changed = differences(before, changes);
    if (Object.keys(changed).length === 0) return [];
    const history = historyAfter<PlainPatient>(PATIENT_FIELDS, before, changed, editor);
    for (const column of Object.keys(changed)) history.editTimes[column] = writer.at;
    return { ...before, ...changed, ...history, updatedAt: writer.at };
  });
  await storePatients(writer, rows, 'overwrite');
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
