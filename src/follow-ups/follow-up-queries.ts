import { and, eq, isNotNull, sql } from 'drizzle-orm/sql';
import { insertRows } from '@/db/batches';
import { retireEntry } from '@/db/deletion';
import { editTime, editTimeOver } from '@/db/edit-time';
import type { Notebook, Reader, Undo, Writer } from '@/db/notebook';
import { area, followUp, patient, type FollowUp, type Patient } from '@/db/schema';
import type { Topic } from '@/db/topics';
import { readPatient } from '@/patients/patient-row';
import { sortByDue } from './due';
import { acceptContent, type FollowUpContent } from './follow-up-content';

export type OpenFollowUp = FollowUpContent & Pick<FollowUp, 'id' | 'patientId'>;
export type ListedFollowUp = OpenFollowUp & Pick<Patient, 'name' | 'bed'> & { areaName: string };

type Subject = Pick<FollowUp, 'id' | 'patientId'>;

const COLUMNS = { id: followUp.id, patientId: followUp.patientId, text: followUp.text, dueAt: followUp.dueAt };
const IS_OPEN = eq(followUp.status, 'open');
const OLDEST_FIRST = [followUp.createdAt, sql`followUp.rowid`];

/** A list row counts a patient's follow-ups, and whatever is made from their record lists them. */
const topicsFor = (patientId: string): Topic[] => ['roster', `record:${patientId}`];

/** Checks nothing: `text` must already be within its limit, and `dueAt` an ISO time in UTC or null. */
export function newFollowUpRow(
  { at, newId }: Pick<Writer, 'at' | 'newId'>,
  { patientId, text, dueAt }: FollowUpContent & Pick<FollowUp, 'patientId'>,
): FollowUp {
  return {
    id: newId(),
    patientId,
    text,
    dueAt,
    status: 'open',
    notificationId: null,
    doneAt: null,
    createdAt: at,
    updatedAt: at,
  };
}

/** Returns the new item's id. */
export function addFollowUp(notebook: Notebook, patientId: string, typed: FollowUpContent): Promise<string> {
  return notebook.write(async (writer) => {
    const row = newFollowUpRow(writer, { patientId, ...acceptContent(typed, writer.at) });
    if ((await readPatient(writer, patientId))?.status !== 'active') throw new Error('The patient has left');
    await writer.db.insert(followUp).values(row);
    return row.id;
  }, topicsFor(patientId));
}

export function editFollowUp(notebook: Notebook, before: OpenFollowUp, typed: FollowUpContent): Promise<void> {
  return notebook.write(async ({ db, at }) => {
    const { text, dueAt } = acceptContent(typed, at, before.dueAt);
    // Saving without a change must not make this copy the newer one in a merge.
    const changes = { ...(text !== before.text && { text }), ...(dueAt !== before.dueAt && { dueAt }) };
    if (Object.keys(changes).length === 0) return;
    await db
      .update(followUp)
      .set({ ...changes, updatedAt: editTimeOver(followUp.updatedAt, at) })
      .where(eq(followUp.id, before.id));
  }, topicsFor(before.patientId));
}

export async function completeFollowUp(notebook: Notebook, { id, patientId }: Subject): Promise<Undo> {
  await notebook.write(
    ({ db, at }) =>
      db
        .update(followUp)
        .set({ status: 'done', doneAt: at, updatedAt: editTimeOver(followUp.updatedAt, at) })
        .where(and(eq(followUp.id, id), IS_OPEN)),
    topicsFor(patientId),
  );
  return () =>
    notebook.write(async (writer) => {
      // A discharge in between would have closed it anyway.
      if ((await readPatient(writer, patientId))?.status !== 'active') return;
      await writer.db
        .update(followUp)
        .set({ status: 'open', doneAt: null, updatedAt: editTimeOver(followUp.updatedAt, writer.at) })
        .where(eq(followUp.id, id));
    }, topicsFor(patientId));
}

export function deleteFollowUp(notebook: Notebook, { id, patientId }: Subject): Promise<Undo> {
  return notebook.write(async (writer) => {
    const [row] = await writer.db.delete(followUp).where(eq(followUp.id, id)).returning();
    const reinstate = row && (await retireEntry(writer, patientId, id));
    return () =>
      notebook.write(async (undoing) => {
        const owner = await readPatient(undoing, patientId);
        if (!row || !owner) return;
        const closed = { status: 'done', doneAt: undoing.at, updatedAt: editTime(undoing.at, row.updatedAt) } as const;
        await insertRows(undoing, followUp, [owner.status === 'active' ? row : { ...row, ...closed }]);
        await reinstate?.(undoing);
      });
  });
}

/** One patient's open items, soonest first. */
export async function readPatientFollowUps({ db }: Reader, patientId: string): Promise<OpenFollowUp[]> {
  const items = await db
    .select(COLUMNS)
    .from(followUp)
    .where(and(eq(followUp.patientId, patientId), IS_OPEN))
    .orderBy(...OLDEST_FIRST);
  return sortByDue(items);
}

/** The open items of every area, oldest first. */
export function readOpenFollowUps({ db }: Reader): Promise<ListedFollowUp[]> {
  return db
    .select({ ...COLUMNS, name: patient.name, bed: patient.bed, areaName: area.name })
    .from(followUp)
    .innerJoin(patient, eq(patient.id, followUp.patientId))
    .innerJoin(area, eq(area.id, patient.areaId))
    .where(IS_OPEN)
    .orderBy(...OLDEST_FIRST);
}

export function readDueTimes({ db }: Reader): Promise<Pick<FollowUp, 'dueAt'>[]> {
  return db
    .select({ dueAt: followUp.dueAt })
    .from(followUp)
    .where(and(IS_OPEN, isNotNull(followUp.dueAt)));
}
