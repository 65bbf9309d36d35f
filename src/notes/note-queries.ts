import { and, eq, sql } from 'drizzle-orm/sql';
import { alias } from 'drizzle-orm/sqlite-core';
import { deleteOwnRows, forgetDeleted } from '@/db/deletion';
import type { Notebook, Reader, Undo } from '@/db/notebook';
import { note, patient, type Note } from '@/db/schema';
import type { Topic } from '@/db/topics';
import { noteTable } from '@/tables/note-table';
import { editorOf, historyAfter } from '@/tables/versions';
import { isBlank } from '@/text/typed-text';
import { calendarDate } from '@/time/calendar';
import { NEWEST_FIRST, nextNotePlace } from './note-order';
import { recentNotes } from './note-reading';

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

/** A note with the one that prefilled it, against which its new lines are told. */
export type ReadNote = Note & { source: Pick<Note, 'id' | 'body' | 'noteDate'> | null };

/** Newest first, and no more than `limit`, so that the cost doesn't grow with the stay. */
export async function readSomeNotes(
  { db }: Reader,
  patientId: string,
  limit: number,
  only: Partial<Pick<Note, 'id' | 'kind'> & { skip: number }> = {},
): Promise<ReadNote[]> {
  const source = alias(note, 'source');
  const rows = await db
    .select({ note, source: { id: source.id, body: source.body, noteDate: source.noteDate } })
    .from(note)
    .leftJoin(source, and(eq(source.id, note.copiedFromId), eq(source.patientId, patientId)))
    .where(
      and(
        eq(note.patientId, patientId),
        sql`trim(${note.body}, char(9, 10, 13, 32)) != ''`,
        only.id ? eq(note.id, only.id) : undefined,
        only.kind && eq(note.kind, only.kind),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .offset(only.skip ?? 0);
  return rows.map((row) => ({ ...row.note, source: row.source }));
}

export interface NewestNotes {
  /** Every recent note, and at least one more. */
  newest: ReadNote[];
  total: number;
}

export async function readNewestNotes(reader: Reader, patientId: string, limit = 2): Promise<NewestNotes> {
  const [newest, total] = await Promise.all([
    readSomeNotes(reader, patientId, limit),
    reader.db.$count(note, eq(note.patientId, patientId)),
  ]);
  if (recentNotes(newest, reader.now).length === limit) return readNewestNotes(reader, patientId, limit * 4);
  return { newest, total: newest.length < limit ? newest.length : total };
}

/** Today's event notes and last night's, oldest first. */
export async function readRecentEvents(reader: Reader, patientId: string): Promise<Note[]> {
  const { newest } = await readNewestNotes(reader, patientId);
  return recentNotes(newest, reader.now)
    .filter(({ kind }) => kind === 'event')
    .reverse();
}

/** What an editor starts from: the note itself, or for a new one the newest and then the last round note. */
export async function readNotesToEdit(reader: Reader, patientId: string, id: string): Promise<ReadNote[]> {
  const stored = await readSomeNotes(reader, patientId, 1, { id });
  if (stored.length > 0) return stored;
  return (
    await Promise.all([readSomeNotes(reader, patientId, 1), readSomeNotes(reader, patientId, 1, { kind: 'round' })])
  ).flat();
}

/** Files the note on its first save and updates it from then on. */
export function saveNote(notebook: Notebook, content: NoteContent): Promise<void> {
  const { id, patientId, kind, title, body, copiedFromId } = content;
  const topics: Topic[] = [`notes:${patientId}`];
  return notebook.write(async (writer) => {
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
    // The list shows who has a note today, which only the first save changes.
    topics.push('roster');
  }, topics);
}

export function deleteNote(notebook: Notebook, { id, patientId }: Pick<Note, 'id' | 'patientId'>): Promise<Undo> {
  return notebook.write(async (writer) => {
    const reinstate = await deleteOwnRows(writer, note, patientId, [id]);
    return () => notebook.write(reinstate);
  });
}
