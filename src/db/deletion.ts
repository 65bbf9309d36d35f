import { insertRows, isAmong } from './batches';
import { emptyLog, eraseTraces } from './erasure';
import type { Notebook, Reader, Writer } from './notebook';
import { deletedId } from './schema';

/** Every deletion calls this: the rows' ids are kept, and nothing else of them. */
export async function rememberDeleted(writer: Writer, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await writer.eraseAfterwards();
  const rows = ids.map((id) => ({ id, deletedAt: writer.at }));
  return insertRows(writer, deletedId, rows, 'skip');
}

export async function forgetDeleted({ db }: Writer, ids: readonly string[]): Promise<void> {
  await db.delete(deletedId).where(isAmong(deletedId.id, ids));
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
