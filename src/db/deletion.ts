import { and, eq } from 'drizzle-orm/sql';
import { insertRows, isAmong } from './batches';
import { emptyLog, eraseTraces } from './erasure';
import type { Notebook, Reader, Writer } from './notebook';
import { deletedId, earlierVersion } from './schema';

/** Every deletion calls this: the rows' ids are kept, and nothing else of them. */
export async function rememberDeleted(writer: Writer, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await writer.eraseAfterwards();
  const rows = ids.map((id) => ({ id, deletedAt: writer.at }));
  return insertRows(writer, deletedId, rows, 'skip');
}

export async function forgetDeleted({ db }: Writer, ids: readonly string[]): Promise<void> {
  await db.delete(deletedId).where(isAmong(deletedId.id, ids));
}

/** Follows the deletion of a note or follow-up, whose earlier versions go too. Returns the work that undoes this. */
export async function retireEntry(
  writer: Writer,
  patientId: string,
  id: string,
): Promise<(undoing: Writer) => Promise<void>> {
  const versions = await writer.db
    .delete(earlierVersion)
    .where(and(eq(earlierVersion.patientId, patientId), eq(earlierVersion.ownerId, id)))
    .returning();
  await rememberDeleted(writer, [id]);
  return async (undoing) => {
    await insertRows(undoing, earlierVersion, versions);
    await forgetDeleted(undoing, [id]);
  };
}

/** Which of these ids belonged to rows that were deleted. */
export async function readDeleted({ db }: Reader, ids: readonly string[]): Promise<Set<string>> {
  const rows = await db.select({ id: deletedId.id }).from(deletedId).where(isAmong(deletedId.id, ids));
  return new Set(rows.map(({ id }) => id));
}

export function purgeLog(notebook: Notebook): Promise<void> {
  return notebook.read(({ execute }) => emptyLog(execute));
}

/** A notebook that has closed meanwhile still owes its rebuild at the next launch. */
export function finishErasure(notebook: Notebook): Promise<void> {
  return notebook.read(({ execute }) => eraseTraces(execute, 'inBackground')).catch(() => undefined);
}
