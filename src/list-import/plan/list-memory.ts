import { eq } from 'drizzle-orm/sql';
import { insertRows, isAmong } from '@/db/batches';
import type { Reader, Writer } from '@/db/notebook';
import { listedCells, listLayout, type ListedCells, type ListLayout } from '@/db/schema';
import { fingerprint } from '@/text/fingerprint';
import { fold } from '@/text/fold';
import { ROLES, type ChosenRoles, type Table } from '../table';

/** For each role, the marks of the cells that were last taken from a list for one patient. */
export type CellMemory = ListedCells['cells'];

export type Layout = Omit<ListLayout, 'roles'> & { roles: ChosenRoles };

/** Stands for a text, without holding any of it. */
export const markOf = (text: string): string => fingerprint(fold(text));

/** Lists with no headings are told apart only by what their columns seem to hold, and messages not at all. */
function layoutId({ columns, isMessage }: Table): string {
  // A heading may carry the day's date.
  return isMessage
    ? 'message'
    : markOf(columns.map(({ heading, role }) => heading.replace(/\p{N}/gu, '') || role).join('|'));
}

/** What was settled when a list with these headings was last imported. */
export async function readLayout({ db }: Reader, table: Table): Promise<Layout & { known: boolean }> {
  const id = layoutId(table);
  const [row] = await db.select().from(listLayout).where(eq(listLayout.id, id));
  // With no headings it may be anyone's list, so only the wards' names still mean the same.
  const known = !!row && table.columns.some(({ heading }) => heading);
  const roles = Object.entries(known ? row.roles : {}).map(([index, role]) => [
    index,
    ROLES.find((each) => each === role) ?? null,
  ]);
  return {
    id,
    known,
    roles: Object.fromEntries(roles),
    dateOrder: known ? row.dateOrder : null,
    wards: row?.wards ?? {},
  };
}

export async function readCellMemories({ db }: Reader, ids: readonly string[]): Promise<Map<string, CellMemory>> {
  const rows = await db.select().from(listedCells).where(isAmong(listedCells.patientId, ids));
  return new Map(rows.map(({ patientId, cells }) => [patientId, cells]));
}

/** Returns the work that puts back what was remembered before. */
export async function remember(
  writer: Writer,
  layout: Layout,
  memories: ReadonlyMap<string, CellMemory>,
): Promise<(undoer: Writer) => Promise<void>> {
  const [thisLayout, theirCells] = [eq(listLayout.id, layout.id), isAmong(listedCells.patientId, [...memories.keys()])];
  const layouts = await writer.db.delete(listLayout).where(thisLayout).returning();
  const before = await writer.db.delete(listedCells).where(theirCells).returning();
  await insertRows(writer, listLayout, [layout]);
  await insertRows(
    writer,
    listedCells,
    [...memories].map(([id, cells]) => ({ id, patientId: id, cells })),
    'overwrite',
  );
  return async (undoer) => {
    await undoer.db.delete(listLayout).where(thisLayout);
    await undoer.db.delete(listedCells).where(theirCells);
    await insertRows(undoer, listLayout, layouts);
    await insertRows(undoer, listedCells, before);
  };
}
