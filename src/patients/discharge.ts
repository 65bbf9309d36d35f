import { millisecondsInDay } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm/sql';
import { editTimeOver } from '@/db/edit-time';
import type { Notebook, Reader, Undo, Writer } from '@/db/notebook';
import { area, followUp, patient } from '@/db/schema';
import { changePatient, isMrnTaken, mrnKeyOf, readPatient, requireFreeMrn, revisePatient } from './patient-row';
import { SUMMARY_COLUMNS, type PatientSummary } from './roster';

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

/** Returns the ids of the follow-ups that it closed. */
export async function markDischarged(writer: Writer, id: string): Promise<string[]> {
  const { db, at } = writer;
  await revisePatient(writer, id, ({ dischargedAt }) => ({ status: 'discharged', dischargedAt: dischargedAt ?? at }));
  const closed = await db
    .update(followUp)
    .set({ status: 'done', doneAt: at, updatedAt: editTimeOver(followUp.updatedAt, at) })
    .where(openFor(id))
    .returning({ id: followUp.id });
  return closed.map((row) => row.id);
}

async function reinstate(writer: Writer, id: string, closed: SQL | undefined): Promise<void> {
  const before = await readPatient(writer, id);
  // A patient who has been readmitted meanwhile is in another stay.
  if (before?.status !== 'discharged') return;
  await requireFreeMrn(writer, before.mrn, id);
  await changePatient(writer, before, { status: 'active', dischargedAt: null });
  await writer.db
    .update(followUp)
    .set({ status: 'open', doneAt: null, updatedAt: editTimeOver(followUp.updatedAt, writer.at) })
    .where(closed);
}

export async function dischargePatient(notebook: Notebook, id: string): Promise<Undo> {
  const closedIds = await notebook.write((writer) => markDischarged(writer, id));
  return () => notebook.write((writer) => reinstate(writer, id, inArray(followUp.id, closedIds)));
}

/** For a mistake that is noticed after the toast has gone. Unlike a readmission, it carries on the same stay. */
export function undoDischarge(notebook: Notebook, id: string, dischargedAt: string): Promise<void> {
  const closed = and(eq(followUp.patientId, id), eq(followUp.doneAt, dischargedAt));
  return notebook.write((writer) => reinstate(writer, id, closed));
}

/** After a day, a patient who is back has been readmitted. */
export function canUndoDischarge(dischargedAt: string, now: Date): boolean {
  return Math.abs(now.getTime() - Date.parse(dischargedAt)) < millisecondsInDay;
}

export type DischargedPatient = PatientSummary & { areaName: string; searchKey: string };

/** The latest first. */
export function readDischarged({ db }: Reader, which?: SQL): Promise<DischargedPatient[]> {
  return db
    .select({ ...SUMMARY_COLUMNS, searchKey: patient.searchKey, areaName: area.name })
    .from(patient)
    .innerJoin(area, eq(area.id, patient.areaId))
    .where(and(eq(patient.status, 'discharged'), which))
    .orderBy(desc(patient.dischargedAt));
}

/** The discharged patients whom a new patient with this MRN may be. */
export async function readReturning(reader: Reader, mrn: string | null): Promise<DischargedPatient[]> {
  const key = mrnKeyOf(mrn);
  return key && !(await isMrnTaken(reader, mrn)) ? readDischarged(reader, eq(patient.mrnKey, key)) : [];
}
