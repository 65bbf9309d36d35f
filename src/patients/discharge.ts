import { subDays } from 'date-fns/subDays';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm/sql';
import { editTimeOver } from '@/db/edit-time';
import type { Notebook, Reader, Undo, Writer } from '@/db/notebook';
import { area, followUp, patient } from '@/db/schema';
import { revisePatient } from './patient-row';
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
  await revisePatient(writer, id, () => ({ status: 'active', dischargedAt: null }));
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
  return dischargedAt > subDays(now, 1).toISOString();
}

export type DischargedPatient = PatientSummary & { areaName: string; searchKey: string };

export function readDischarged({ db }: Reader): Promise<DischargedPatient[]> {
  return db
    .select({ ...SUMMARY_COLUMNS, searchKey: patient.searchKey, areaName: area.name })
    .from(patient)
    .innerJoin(area, eq(area.id, patient.areaId))
    .where(eq(patient.status, 'discharged'))
    .orderBy(desc(patient.dischargedAt));
}
