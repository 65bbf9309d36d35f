import { and, eq, max, ne } from 'drizzle-orm/sql';
import { editTime } from '@/db/edit-time';
import type { Reader, Writer } from '@/db/notebook';
import { patient, type EditTimes, type Patient } from '@/db/schema';
import { searchKeyOf } from '@/search/search-key';
import { fold, foldCode } from '@/text/fold';
import { InputError } from '@/text/input-error';
import { TEXT_FIELDS, type TextField } from './fields';
import { bedSortKeyOf } from './order';

// Every write to a patient goes through here, so that derived keys and edit times can't fall out of step.

type DerivedKeys = Pick<Patient, 'nameNormalized' | 'mrnKey' | 'bedSortKey' | 'searchKey'>;

export type PatientChanges = Partial<Omit<Patient, keyof DerivedKeys | 'id' | 'updatedAt' | 'editTimes'>>;

/** Two MRNs are the same if their keys are. Leading zeros count; case, spacing and digit script don't. */
export function mrnKeyOf(mrn: string | null): string | null {
  return foldCode(mrn ?? '') || null;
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

function differences(before: PatientChanges, changes: PatientChanges): PatientChanges {
  const differs = ([field, value]: [string, unknown]): boolean =>
    value !== undefined && value !== before[field as keyof PatientChanges];
  return Object.fromEntries(Object.entries(changes).filter(differs));
}

const stamp = (changes: PatientChanges, at: string, former: EditTimes = {}): EditTimes =>
  Object.fromEntries(Object.keys(changes).map((field) => [field, editTime(at, former[field])]));

export function newPatientRow(
  { at, newId }: Pick<Writer, 'at' | 'newId'>,
  values: PatientChanges & Pick<Patient, 'areaId' | 'name' | 'roundPosition'>,
): Patient {
  const filled = differences(BLANK_PATIENT, values) as typeof values;
  const row = { ...BLANK_PATIENT, ...filled };
  return { ...row, ...derivedKeys(row), id: newId(), updatedAt: at, editTimes: stamp(filled, at) };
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

export async function requireFreeMrn({ db }: Reader, mrn: string | null, ownerId = ''): Promise<void> {
  const key = mrnKeyOf(mrn);
  if (!key) return;
  const [holder] = await db
    .select({ id: patient.id })
    .from(patient)
    .where(and(eq(patient.mrnKey, key), eq(patient.status, 'active'), ne(patient.id, ownerId)));
  if (holder) throw new InputError({ mrn: 'mrnTaken' });
}
