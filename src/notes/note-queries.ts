import { and, eq } from 'drizzle-orm/sql';
import { insertRows } from '@/db/batches';
import { forgetDeleted, retireEntry } from '@/db/deletion';
import { editTimeOver } from '@/db/edit-time';
import type { Notebook, Reader, Undo } from '@/db/notebook';
import { note, patient, type Note } from '@/db/schema';
import { isBlank } from '@/text/typed-text';
import { calendarDate } from '@/time/calendar';
import { NEWEST_FIRST, nextNotePlace } from './note-order';

export type NoteContent = Pick<Note, 'id' | 'patientId' | 'kind' | 'title' | 'body' | 'copiedFromId'>;

/** Newest first. */
export async function readNotes({ db }: Reader, patientId: string): Promise<Note[]> {
  const notes = await db
    .select()
    .from(note)
    .where(eq(note.patientId, patientId))
    .orderBy(...NEWEST_FIRST);
  return notes.filter(({ body }) => !isBlank(body));
}

/** Files the note on its first save and updates it from then on. */
export function saveNote(notebook: Notebook, content: NoteContent): Promise<void> {
  const { id, patientId, kind, title, body, copiedFromId } = content;
  return notebook.write(
    async (writer) => {
      const { db, at, now } = writer;
      const changes = { kind, title, body, copiedFromId, updatedAt: editTimeOver(note.updatedAt, at) };
      const own = and(eq(note.id, id), eq(note.patientId, patientId));
      const [updated] = await db.update(note).set(changes).where(own).returning({ id: note.id });
      if (updated) return;
      // A save that was still waiting when its patient was deleted must not fail for ever.
      const [owner] = await db.select({ id: patient.id }).from(patient).where(eq(patient.id, patientId));
      if (!owner) return;
      const times = {
        noteDate: calendarDate(now),
        orderedAt: await nextNotePlace(writer, patientId),
        createdAt: at,
        updatedAt: at,
      };
      await db.insert(note).values({ ...changes, ...times, id, patientId });
      await forgetDeleted(writer, [id]);
    },
    [`notes:${patientId}`],
  );
}

export function deleteNote(notebook: Notebook, { id, patientId }: Pick<Note, 'id' | 'patientId'>): Promise<Undo> {
  return notebook.write(async (writer) => {
    const notes = await writer.db.delete(note).where(eq(note.id, id)).returning();
    const reinstate = notes.length > 0 ? await retireEntry(writer, patientId, id) : undefined;
    return () =>
      notebook.write(async (undoing) => {
        await insertRows(undoing, note, notes, 'skip');
        await reinstate?.(undoing);
      });
  });
}
