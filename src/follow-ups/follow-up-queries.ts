import { and, eq, isNotNull, sql } from 'drizzle-orm/sql';
import { deleteOwnRows } from '@/db/deletion';
import type { Notebook, Reader, Undo, Writer } from '@/db/notebook';
import { area, followUp, patient, type FollowUp, type Patient } from '@/db/schema';
import type { Topic } from '@/db/topics';
import { closeFollowUps, REOPENED } from '@/patients/closures';
import { differences, readPatient } from '@/patients/patient-row';
import { followUpTable } from '@/tables/follow-up-table';
import { editorOf, historyAfter } from '@/tables/versions';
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
    waiting: false,
    closure: null,
    editTimes: {},
    versions: {},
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

/** Does nothing if the item has been deleted meanwhile. */
function reviseFollowUp(
  notebook: Notebook,
  { id, patientId }: Subject,
  revise: (before: FollowUp, writer: Writer) => Partial<FollowUp>,
): Promise<void> {
  return notebook.write(async (writer) => {
    const [before] = await writer.db.select().from(followUp).where(eq(followUp.id, id));
    if (!before) return;
    const changes = revise(before, writer);
    const history = historyAfter(followUpTable.fields, before, changes, await editorOf(writer));
    if (Object.keys(changes).length > 0)
      await writer.db
        .update(followUp)
        .set({ ...changes, ...history, updatedAt: writer.at })
        .where(eq(followUp.id, id));
    await closeIfDischarged(writer, patientId);
  }, topicsFor(patientId));
}

/** A discharged patient has no open follow-up. */
async function closeIfDischarged(writer: Writer, patientId: string): Promise<void> {
  if ((await readPatient(writer, patientId))?.status === 'discharged')
    await closeFollowUps(writer, [patientId], 'unseen');
}

/** Saves only what differs from the item as it was `shown`. */
export function editFollowUp(notebook: Notebook, shown: OpenFollowUp, typed: FollowUpContent): Promise<void> {
  return reviseFollowUp(notebook, shown, (_before, { at }) =>
    differences(shown, acceptContent(typed, at, shown.dueAt)),
  );
}

export async function completeFollowUp(notebook: Notebook, item: Subject): Promise<Undo> {
  await reviseFollowUp(notebook, item, ({ status }, { at }) =>
    status === 'open' ? { status: 'done', doneAt: at } : {},
  );
  return () => reopenFollowUp(notebook, item);
}

export function reopenFollowUp(notebook: Notebook, item: Subject): Promise<void> {
  return reviseFollowUp(notebook, item, () => REOPENED);
}

export function deleteFollowUp(notebook: Notebook, { id, patientId }: Subject): Promise<Undo> {
  return notebook.write(async (writer) => {
    const reinstate = await deleteOwnRows(writer, followUp, patientId, [id]);
    return () => notebook.write((undoing) => reinstate(undoing).then(() => closeIfDischarged(undoing, patientId)));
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
