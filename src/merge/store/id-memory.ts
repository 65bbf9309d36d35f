import type { FileTables } from '@/backup-file/rows';
import { insertRows, isAmong } from '@/db/batches';
import { readDeleted } from '@/db/deletion';
import type { Reader, Writer } from '@/db/notebook';
import { area, deletedId, idAlias, patient, template } from '@/db/schema';
import { PATIENT_TABLES, TABLES } from '@/tables';
import type { Placements } from '../rules/placement';

export type Alias = typeof idAlias.$inferSelect;

export interface IdMemory {
  aliases: Map<string, string>;
  deleted: Set<string>;
  /** The ids that a row from a file may have here, likeliest first. */
  knownAs(id: string): string[];
  /** Means something only if the row isn't here under any of those ids. */
  wasDeleted(id: string): boolean;
}

/** What the notebook remembers about these ids from a file. */
export async function recallIds(reader: Reader, ids: readonly string[]): Promise<IdMemory> {
  const rows = await reader.db.select().from(idAlias).where(isAmong(idAlias.foreignId, ids));
  const aliases = new Map(rows.map(({ foreignId, localId }) => [foreignId, localId]));
  const deleted = await readDeleted(reader, [...ids, ...aliases.values()]);
  const knownAs = (id: string): string[] => (aliases.has(id) ? [aliases.get(id)!, id] : [id]);
  return { aliases, deleted, knownAs, wasDeleted: (id) => knownAs(id).some((each) => deleted.has(each)) };
}

export function rememberAliases(writer: Writer, aliases: readonly Alias[]): Promise<void> {
  return insertRows(writer, idAlias, aliases, 'overwrite');
}

export async function forgetAliases({ db }: Writer, foreignIds: readonly string[]): Promise<void> {
  await db.delete(idAlias).where(isAmong(idAlias.foreignId, foreignIds));
}

/** Takes on a file's memory of other ids, except for rows that this notebook has its own knowledge of. */
export async function adoptIdMemory(writer: Writer, tables: FileTables, placements: Placements): Promise<void> {
  const ids = [...tables.deletedId.map(({ id }) => id), ...tables.idAlias.map(({ foreignId }) => foreignId)];
  if (ids.length === 0) return;
  const known = await readDeleted(writer, ids);
  for (const table of [area, patient, template, ...PATIENT_TABLES.map((name) => TABLES[name].stored)]) {
    const rows = await writer.db.select({ id: table.id }).from(table).where(isAmong(table.id, ids));
    for (const { id } of rows) known.add(id as string);
  }
  const deletions = tables.deletedId
    .filter(({ id }) => !known.has(id))
    .map((row) => ({ ...row, patientId: placements.get(row.patientId ?? '')?.id ?? row.patientId }));
  const aliases = tables.idAlias.filter(({ foreignId }) => !known.has(foreignId));
  await insertRows(writer, deletedId, deletions, 'skip');
  await insertRows(writer, idAlias, aliases, 'skip');
}
