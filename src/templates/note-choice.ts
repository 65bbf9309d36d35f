import type { Note } from '@/db/schema';
import type { Words } from '@/i18n/words';
import { noteHeading, noteTitle } from '@/notes/note-reading';
import { joinFields } from '@/text/direction';
import type { TemplateSource } from './fill-template';

// Which of a patient's notes fill a template. Every list of notes here is newest first.

type Notes = readonly Pick<Note, 'id' | 'kind' | 'title' | 'body' | 'noteDate' | 'createdAt'>[];

export const ALL_TODAY = 'today';
export const NO_NOTE = 'none';

/** Whatever was filed before an older note is older still, even if a wrong clock gave it today's date. */
export function todaysNotes(notes: Notes, today: string): Notes {
  const older = notes.findIndex(({ noteDate }) => noteDate < today);
  return notes.slice(0, older < 0 ? undefined : older).filter(({ noteDate }) => noteDate === today);
}

/** The first is the default: all of today's notes if there are several, or else the newest. */
export function noteOptions(notes: Notes, today: string, words: Words): { value: string; label: string }[] {
  const { allToday, noNote } = words.templates.export;
  const { length } = todaysNotes(notes, today);
  return [
    ...(length > 1 ? [{ value: ALL_TODAY, label: allToday(length) }] : []),
    ...notes.map((note) => ({ value: note.id, label: noteHeading(note, today, words) })),
    { value: NO_NOTE, label: noNote },
  ];
}

/** The option that is in force. A choice lapses when it is no longer offered, as today's notes aren't tomorrow. */
export function choiceAmong(options: readonly { value: string }[], chosen: string | undefined): string {
  return (options.find(({ value }) => value === chosen) ?? options[0]!).value;
}

/** Today's notes go out as one, in the order in which they were written, each under its title and time. */
export function chosenNote(notes: Notes, choice: string, today: string, words: Words): TemplateSource['note'] {
  if (choice !== ALL_TODAY) return notes.find(({ id }) => id === choice) ?? null;
  const headed = todaysNotes(notes, today).map((note) => {
    const heading = joinFields([noteTitle(note, words), words.dates.time(new Date(note.createdAt))], words.direction);
    return `${heading}\n${note.body.trimEnd()}`;
  });
  return { noteDate: today, body: headed.reverse().join('\n\n') };
}
