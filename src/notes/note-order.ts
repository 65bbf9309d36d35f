import { desc, eq, gt, max } from 'drizzle-orm/sql';
import { editTime } from '@/db/edit-time';
import type { Writer } from '@/db/notebook';
import { note, type Note } from '@/db/schema';

type Ordered = Pick<Note, 'id' | 'orderedAt'>;

export const NEWEST_FIRST = [desc(note.orderedAt), desc(note.id)];

export function newestFirst<Row extends Ordered>(notes: readonly Row[]): Row[] {
  return [...notes].sort((a, b) => (a.orderedAt + a.id < b.orderedAt + b.id ? 1 : -1));
}

/** A new note comes after all the others, whatever the clock says. */
export async function nextNotePlace({ db, at }: Writer, patientId: string): Promise<string> {
  const [row] = await db
    .select({ last: max(note.orderedAt) })
    .from(note)
    .where(eq(note.patientId, patientId));
  return editTime(at, row?.last ?? undefined);
}

/** After an import: brings places that lie in the future back to now, in the same order, so later notes follow them. */
export async function capNotePlaces({ db, at }: Writer): Promise<void> {
  const { id, patientId, orderedAt } = note;
  const ahead = await db
    .select({ id, patientId })
    .from(note)
    .where(gt(orderedAt, at))
    .orderBy(...NEWEST_FIRST);
  const places = new Map<string, number>();
  for (const row of ahead) {
    const place = (places.get(row.patientId) ?? Date.parse(at) + 1) - 1;
    places.set(row.patientId, place);
    await db
      .update(note)
      .set({ orderedAt: new Date(place).toISOString() })
      .where(eq(id, row.id));
  }
}
