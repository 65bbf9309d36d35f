import { inArray } from 'drizzle-orm/sql';
import { batches } from './batches';
import type { Notebook, Writer } from './notebook';
import { deletedId } from './schema';

export async function rememberDeleted({ db, at }: Writer, ids: readonly string[]): Promise<void> {
  for (const batch of batches(ids.map((id) => ({ id, deletedAt: at })))) {
    await db.insert(deletedId).values(batch).onConflictDoNothing();
  }
}

export async function forgetDeleted({ db }: Writer, ids: readonly string[]): Promise<void> {
  for (const batch of batches(ids)) await db.delete(deletedId).where(inArray(deletedId.id, batch));
}

/** `secure_delete` clears the database file, but the write-ahead log keeps older copies of pages until emptied. */
export async function purgeLog(notebook: Notebook): Promise<void> {
  // The deletion itself is committed, so a failure here must not be reported as if it weren't.
  await notebook.read(({ execute }) => execute('PRAGMA wal_checkpoint(TRUNCATE)')).catch(() => undefined);
}
