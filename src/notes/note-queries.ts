import { and, eq } from 'drizzle-orm/sql';
import { deleteOwnRows, forgetDeleted } from '@/db/deletion';
import type { Notebook, Reader, Undo } from '@/db/notebook';
import { note, patient, type Note } from '@/db/schema';
import { noteTable } from '@/tables/note-table';
import { editorOf, historyAfter } from '@/tables/versions';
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
      const changes = { kind, title, body, copiedFromId, updatedAt: at };
      const own = and(eq(note.id, id), eq(note.patientId, patientId));
      const [before] = await db.select().from(note).where(own);
      if (before) {
        const history = historyAfter(noteTable.fields, before, changes, await editorOf(writer));
        return void (await db
          .update(note)
          .set({ ...changes, ...history })
          .where(own));
      }
      // A save that was still waiting when its patient was deleted must not fail for ever.
      const [owner] = await db.select({ id: patient.id }).from(patient).where(eq(patient.id, patientId));
      if (!owner) return;
      const times = {
        noteDate: calendarDate(now),
        orderedAt: await nextNotePlace(writer, patientId),
        createdAt: at,
        updatedAt: at,
      };
      await db.insert(note).values({ ...changes, ...times, id, patientId, editTimes: {}, versions: {} });
      await forgetDeleted(writer, [id]);
    },
    [`notes:${patientId}`],
  );
}

export function deleteNote(notebook: Notebook, { id, patientId }: Pick<Note, 'id' | 'patientId'>): Promise<Undo> {
  return notebook.write(async (writer) => {
    const reinstate = await deleteOwnRows(writer, note, patientId, [id]);
    return () => notebook.write(reinstate);
  });
}
