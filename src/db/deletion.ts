import { and, eq } from 'drizzle-orm/sql';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { insertRows, isAmong } from './batches';
import { emptyLog, eraseTraces } from './erasure';
import type { Notebook, Reader, Writer } from './notebook';
import { deletedId, earlierVersion, patient } from './schema';

/** Every deletion calls this: the rows' ids are kept, and nothing else of them. */
export async function rememberDeleted(writer: Writer, ids: readonly string[], patientId?: string): Promise<void> {
  if (ids.length > 0) await writer.eraseAfterwards();
  const rows = ids.map((id) => ({ id, patientId, deletedAt: writer.at }));
  return insertRows(writer, deletedId, rows, 'skip');
}

export async function forgetDeleted({ db }: Writer, ids: readonly string[]): Promise<void> {
  await db.delete(deletedId).where(isAmong(deletedId.id, ids));
}

type OwnedTable = SQLiteTable & Record<'id' | 'patientId', SQLiteColumn>;

/** Deletes some of a patient's rows, with their earlier versions. Returns the work that undoes this. */
export async function deleteOwnRows(
  writer: Writer,
  table: OwnedTable,
  patientId: string,
  wantedIds: readonly string[],
): Promise<(undoing: Writer) => Promise<void>> {
  const rows = await writer.db
    .delete(table)
    .where(and(eq(table.patientId, patientId), isAmong(table.id, wantedIds)))
    .returning();
  const ids = rows.map(({ id }) => id as string);
  const versions = await writer.db
    .delete(earlierVersion)
    .where(and(eq(earlierVersion.patientId, patientId), isAmong(earlierVersion.ownerId, ids)))
    .returning();
  await rememberDeleted(writer, ids, patientId);
  return async (undoing) => {
    if ((await undoing.db.$count(patient, eq(patient.id, patientId))) === 0) return;
    await insertRows(undoing, table, rows, 'skip');
    await insertRows(undoing, earlierVersion, versions);
    await forgetDeleted(undoing, ids);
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
