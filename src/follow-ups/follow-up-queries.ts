import { eq } from 'drizzle-orm/sql';
import { insertRows } from '@/db/batches';
import { deleteOwnRows } from '@/db/deletion';
import type { Notebook, Undo, Writer } from '@/db/notebook';
import { followUp, type FollowUp } from '@/db/schema';
import type { Topic } from '@/db/topics';
import { closeFollowUps, REOPENED } from '@/patients/closures';
import { differences, readPatient } from '@/patients/patient-row';
import { followUpTable } from '@/tables/follow-up-table';
import { editorOf, historyAfter } from '@/tables/versions';
import { acceptContent, type FollowUpContent } from './follow-up-content';

type Subject = Pick<FollowUp, 'id' | 'patientId'>;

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

/** Adds all of them or none, and returns their ids. */
export function addFollowUps(
  notebook: Notebook,
  patientId: string,
  typed: readonly FollowUpContent[],
): Promise<string[]> {
  return notebook.write(async (writer) => {
    const rows = typed.map((content, index) => {
      // A millisecond apart, so that they keep their order in every output.
      const at = new Date(writer.now.getTime() + index).toISOString();
      return newFollowUpRow({ ...writer, at }, { patientId, ...acceptContent(content, writer.at) });
    });
    if ((await readPatient(writer, patientId))?.status !== 'active') throw new Error('The patient has left');
    await insertRows(writer, followUp, rows);
    return rows.map(({ id }) => id);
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
export function editFollowUp(
  notebook: Notebook,
  shown: Subject & FollowUpContent,
  typed: FollowUpContent,
): Promise<void> {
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

export function setWaiting(notebook: Notebook, item: Subject, waiting: boolean): Promise<void> {
  return reviseFollowUp(notebook, item, (before) => differences(before, { waiting }));
}

export function deleteFollowUp(notebook: Notebook, { id, patientId }: Subject): Promise<Undo> {
  return notebook.write(async (writer) => {
    const reinstate = await deleteOwnRows(writer, followUp, patientId, [id]);
    return () => notebook.write((undoing) => reinstate(undoing).then(() => closeIfDischarged(undoing, patientId)));
  });
}
