import { insertRows, isAmong } from './batches';
import type { Notebook, Reader, Writer } from './notebook';
import { deletedId } from './schema';

export function rememberDeleted(writer: Writer, ids: readonly string[]): Promise<void> {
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

/** `secure_delete` clears the database file, but the write-ahead log keeps older copies of pages until emptied. */
export async function purgeLog(notebook: Notebook): Promise<void> {
  // The deletion itself is committed, so a failure here must not be reported as if it weren't.
  await notebook.read(({ execute }) => execute('PRAGMA wal_checkpoint(TRUNCATE)')).catch(() => undefined);
}
