import { and, eq, max, ne, type SQL } from 'drizzle-orm/sql';
import { insertRows } from '@/db/batches';
import { rememberDeleted } from '@/db/deletion';
import { editTime } from '@/db/edit-time';
import type { Reader, Writer } from '@/db/notebook';
import { patient, type EditTimes, type Patient } from '@/db/schema';
import { TEXT_FIELDS, type TextField } from '@/tables/patient-fields';
import { fold, foldCode } from '@/text/fold';
import { InputError } from '@/text/input-error';
import { searchKeyOf } from '@/text/search-key';
import { bedSortKeyOf } from './order';

// Every write to a patient goes through here, so that derived keys and edit times can't fall out of step.

type DerivedKeys = Pick<Patient, 'nameNormalized' | 'mrnKey' | 'bedSortKey' | 'searchKey'>;

/** A patient as a backup file or the database holds them, without the keys that the database derives. */
export type PlainPatient = Omit<Patient, keyof DerivedKeys>;

export type PatientChanges = Partial<Omit<Patient, keyof DerivedKeys | 'id' | 'updatedAt' | 'editTimes'>>;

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

export const BLANK_PATIENT: Required<Omit<PatientChanges, 'areaId' | 'name' | 'roundPosition'>> = {
  mrn: null,
  bed: null,
  dob: null,
  ageYears: null,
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
  carriedOver: [],
  ...(Object.fromEntries(TEXT_FIELDS.map((field) => [field, ''])) as Record<TextField, string>),
};

/** Those of the changes that change something. */
export function differences<Row extends object>(before: Row, changes: Partial<Row>): Partial<Row> {
  const differs = ([field, value]: [string, unknown]): boolean =>
    value !== undefined && value !== before[field as keyof Row];
  return Object.fromEntries(Object.entries(changes).filter(differs)) as Partial<Row>;
}

const stamp = (changes: PatientChanges, at: string, former: EditTimes = {}): EditTimes =>
  Object.fromEntries(Object.keys(changes).map((field) => [field, editTime(at, former[field])]));

export function newPatientRow(
  { at, newId }: Pick<Writer, 'at' | 'newId'>,
  values: PatientChanges & Pick<Patient, 'areaId' | 'name' | 'roundPosition'>,
): PlainPatient {
  const filled = differences(BLANK_PATIENT, values) as typeof values;
  return { ...BLANK_PATIENT, ...filled, id: newId(), updatedAt: at, editTimes: stamp(filled, at) };
}

export async function readPatient({ db }: Reader, id: string): Promise<Patient | null> {
  const [row] = await db.select().from(patient).where(eq(patient.id, id));
  return row ?? null;
}

/** Writes only the fields that differ, and gives only those a new edit time. */
export async function changePatient({ db, at }: Writer, before: Patient, changes: PatientChanges): Promise<void> {
  const changed = differences(before, changes);
  if (Object.keys(changed).length === 0) return;
  const keys = 'name' in changed || 'mrn' in changed || 'bed' in changed ? derivedKeys({ ...before, ...changed }) : {};
  const editTimes = { ...before.editTimes, ...stamp(changed, at, before.editTimes) };
  await db
    .update(patient)
    .set({ ...changed, ...keys, editTimes, updatedAt: at })
    .where(eq(patient.id, before.id));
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
