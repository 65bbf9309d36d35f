import { and, eq, max, ne, type SQL } from 'drizzle-orm/sql';
import { insertRows, isAmong } from '@/db/batches';
import { rememberDeleted } from '@/db/deletion';
import { editTime } from '@/db/edit-time';
import type { Reader, Writer } from '@/db/notebook';
import { patient, type EditTimes, type Patient } from '@/db/schema';
import { TEXT_FIELDS, type TextField } from '@/tables/patient-fields';
import { PATIENT_FIELDS, PERSONAL_COLUMNS, type DerivedKeys, type PlainPatient } from '@/tables/patient-table';
import { editorOf, historyAfter, type Editor, type History } from '@/tables/versions';
import { fold, foldCode } from '@/text/fold';
import { InputError } from '@/text/input-error';
import { searchKeyOf } from '@/text/search-key';
import { bedSortKeyOf } from './order';

// Every write to a patient goes through here, so that derived keys and edit times can't fall out of step.

export type PatientChanges = Partial<Omit<Patient, keyof DerivedKeys | 'id' | 'updatedAt' | keyof History>>;

/** Two MRNs are the same if their keys are. Leading zeros count; case, spacing, hyphens and digit script don't. */
export function mrnKeyOf(mrn: string | null): string | null {
  return foldCode(mrn ?? '').replaceAll('-', '') || null;
}

export function derivedKeys(row: Pick<Patient, 'name' | 'mrn' | 'bed'>): DerivedKeys {
  return {
    nameNormalized: fold(row.name),
    mrnKey: mrnKeyOf(row.mrn),
    bedSortKey: bedSortKeyOf(row.bed),
    searchKey: searchKeyOf(row),
  };
}

export const BLANK_PATIENT: Required<Omit<PatientChanges, 'areaId' | 'name' | 'roundPosition' | 'stays'>> = {
  mrn: null,
  bed: null,
  dob: null,
  ageYears: null,
  infantAge: null,
  sex: 'unknown',
  admittedOn: null,
  diagnosis: null,
  status: 'active',
  dischargedAt: null,
  seenOn: null,
  unstable: false,
  unstableReason: null,
  followFlag: false,
  followReason: null,
  labels: '',
  expectedDischargeOn: null,
  resultsDraft: '',
  exchanged: false,
  carriedOver: [],
  ...(Object.fromEntries(TEXT_FIELDS.map((field) => [field, ''])) as Record<TextField, string>),
};

/** Those of the changes that change something. */
export function differences<Row extends object>(before: Row, changes: Partial<Row>): Partial<Row> {
  const differs = ([field, value]: [string, unknown]): boolean =>
    value !== undefined && value !== before[field as keyof Row];
  return Object.fromEntries(Object.entries(changes).filter(differs)) as Partial<Row>;
}

const stamp = (changes: PatientChanges, at: string): EditTimes =>
  Object.fromEntries(Object.keys(changes).map((field) => [field, at]));

/** `defaults` are values that nobody chose, such as a form's date, so any edit elsewhere wins over them. */
export function newPatientRow(
  { at, newId }: Pick<Writer, 'at' | 'newId'>,
  values: PatientChanges & Pick<Patient, 'areaId' | 'name' | 'roundPosition'>,
  defaults: PatientChanges = {},
): PlainPatient {
  const blank = { ...BLANK_PATIENT, ...defaults };
  const filled = differences<PatientChanges>(blank, values) as typeof values;
  const id = newId();
  return {
    ...blank,
    ...filled,
    id,
    stays: { current: [id], past: [] },
    updatedAt: at,
    editTimes: stamp(filled, at),
    versions: {},
  };
}

export async function readPatient({ db }: Reader, id: string): Promise<Patient | null> {
  const [row] = await db.select().from(patient).where(eq(patient.id, id));
  return row ?? null;
}

/** The fields that differ, with a new version and edit time for those alone. Null if none does. */
function edited(
  before: Patient,
  changes: PatientChanges,
  editor: Editor,
): (PatientChanges & History & { updatedAt: string }) | null {
  const changed = differences(before, changes);
  if (Object.keys(changed).length === 0) return null;
  const { editTimes, versions } = historyAfter<PlainPatient>(PATIENT_FIELDS, before, changed, editor);
  Object.assign(editTimes, stamp(changed, editor.at));
  // A clock that is set back must not make an older backup's look like the later.
  for (const column of PERSONAL_COLUMNS)
    if (column in changed) editTimes[column] = editTime(editor.at, before.editTimes[column]);
  return { ...changed, versions, editTimes, updatedAt: editor.at };
}

export async function changePatient(writer: Writer, before: Patient, changes: PatientChanges): Promise<void> {
  const changed = edited(before, changes, { ...(await editorOf(writer)), at: writer.at });
  if (!changed) return;
  const keys = 'name' in changed || 'mrn' in changed || 'bed' in changed ? derivedKeys({ ...before, ...changed }) : {};
  await writer.db
    .update(patient)
    .set({ ...changed, ...keys })
    .where(eq(patient.id, before.id));
}

/** The same for many at once. A statement for each would take several times as long. */
export async function changePatients(writer: Writer, edits: readonly [Patient, PatientChanges][]): Promise<void> {
  const editor = await editorOf(writer);
  const rows = edits.flatMap(([before, changes]) => {
    const changed = edited(before, changes, editor);
    return changed ? { ...before, ...changed } : [];
  });
  await storePatients(writer, rows, 'overwrite');
}

/** Stores whole rows that carry their own edit times: new patients, and those from a file. */
export function storePatients(
  writer: Writer,
  rows: readonly PlainPatient[],
  ifPresent: 'fail' | 'overwrite' = 'fail',
): Promise<void> {
  return insertRows(
    writer,
    patient,
    rows.map((row) => ({ ...row, ...derivedKeys(row) })),
    ifPresent,
  );
}

/** Their notes, follow-ups and every other row of theirs go with them. */
export async function removePatients(writer: Writer, which: SQL): Promise<void> {
  const removed = await writer.db.delete(patient).where(which).returning({ id: patient.id });
  await rememberDeleted(
    writer,
    removed.map(({ id }) => id),
  );
}

/** Sets many ticks at once, as a new day or a new round does. That is nobody's edit, so no time is recorded. */
export async function resetTicks({ db }: Writer, which: SQL | undefined, seenOn: string | null): Promise<void> {
  await db.update(patient).set({ seenOn }).where(which);
}

export async function markExchanged({ db }: Writer, ids: readonly string[]): Promise<void> {
  await db.update(patient).set({ exchanged: true }).where(isAmong(patient.id, ids));
}

/** Does nothing if the patient has been deleted meanwhile. */
export async function revisePatient(
  writer: Writer,
  id: string,
  revise: (before: Patient) => PatientChanges | Promise<PatientChanges>,
): Promise<void> {
  const before = await readPatient(writer, id);
  if (before) await changePatient(writer, before, await revise(before));
}

/** Counts discharged patients too, whose places are kept for Undo. */
export async function nextRoundPosition({ db }: Reader, areaId: string): Promise<number> {
  const [row] = await db
    .select({ last: max(patient.roundPosition) })
    .from(patient)
    .where(eq(patient.areaId, areaId));
  return (row?.last ?? -1) + 1;
}

export async function isMrnTaken({ db }: Reader, mrn: string | null, ownerId = ''): Promise<boolean> {
  const key = mrnKeyOf(mrn);
  if (!key) return false;
  const [holder] = await db
    .select({ id: patient.id })
    .from(patient)
    .where(and(eq(patient.mrnKey, key), eq(patient.status, 'active'), ne(patient.id, ownerId)));
  return holder !== undefined;
}

export async function requireFreeMrn(reader: Reader, mrn: string | null, ownerId?: string): Promise<void> {
  if (await isMrnTaken(reader, mrn, ownerId)) throw new InputError({ mrn: 'mrnTaken' });
}
