import { millisecondsInDay } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import { and, eq, type SQL, sql } from 'drizzle-orm/sql';
import type { Notebook, Reader, Undo, Writer } from '@/db/notebook';
import { followUp, patient } from '@/db/schema';
import { closeFollowUps, liftClosures } from './closures';
import { changePatient, isMrnTaken, mrnKeyOf, readPatient, requireFreeMrn, revisePatient } from './patient-row';
import { readFoundPatients, type FoundPatient } from './roster';

export const SEARCHABLE_DAYS = 30;

/** Patients discharged before this time are left out of search. */
export function searchableSince(now: Date): string {
  return subDays(now, SEARCHABLE_DAYS).toISOString();
}

const openFor = (patientId: string): SQL | undefined =>
  and(eq(followUp.patientId, patientId), eq(followUp.status, 'open'));

/** The texts of the follow-ups that a discharge would close. */
export async function readLooseEnds({ db }: Reader, patientId: string): Promise<string[]> {
  const rows = await db.select({ text: followUp.text }).from(followUp).where(openFor(patientId));
  return rows.map(({ text }) => text);
}

export async function markDischarged(writer: Writer, id: string): Promise<void> {
  await revisePatient(writer, id, ({ dischargedAt }) => ({
    status: 'discharged',
    dischargedAt: dischargedAt ?? writer.at,
  }));
  await closeFollowUps(writer, [id], 'seen');
}

export async function dischargePatient(notebook: Notebook, id: string): Promise<Undo> {
  await notebook.write((writer) => markDischarged(writer, id));
  return () => undoDischarge(notebook, id);
}

/** Unlike a readmission, it carries on the same stay. */
export function undoDischarge(notebook: Notebook, id: string): Promise<void> {
  return notebook.write(async (writer) => {
    const before = await readPatient(writer, id);
    if (before?.status !== 'discharged') return;
    await requireFreeMrn(writer, before.mrn, id);
    await changePatient(writer, before, { status: 'active', dischargedAt: null });
    await liftClosures(writer, [id], 'undo');
  });
}

/** After a day, a patient who is back has been readmitted. */
export function canUndoDischarge(dischargedAt: string, now: Date): boolean {
  return Math.abs(now.getTime() - Date.parse(dischargedAt)) < millisecondsInDay;
}

/** The latest first. */
export function readDischarged(reader: Reader, which?: SQL): Promise<FoundPatient[]> {
  return readFoundPatients(reader, and(eq(patient.status, 'discharged'), which));
}

/** The discharged patients who have this MRN, leading zeros aside. */
export async function readFormerHolders(reader: Reader, mrn: string | null): Promise<FoundPatient[]> {
  const key = mrnKeyOf(mrn);
  return key ? readDischarged(reader, sql`ltrim(${patient.mrnKey}, '0') = ltrim(${key}, '0')`) : [];
}

/** The discharged patients whom a new patient with this MRN may be. */
export async function readReturning(reader: Reader, mrn: string | null): Promise<FoundPatient[]> {
  return (await isMrnTaken(reader, mrn)) ? [] : readFormerHolders(reader, mrn);
}
