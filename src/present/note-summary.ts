import type { Note } from '@/db/schema';
import { passagesOf } from '@/notes/note-reading';
import { isBlank } from '@/text/typed-text';

interface NoteSummary {
  note: Note;
  /** The lines written for this note. */
  fresh: string;
  /** The lines copied from the note before and left as they were. */
  carried: string;
}

/** The latest note with its new lines drawn together, and blank ones dropped. `notes` is newest first. */
export function summariseLatest(notes: readonly Note[]): NoteSummary | null {
  const [note] = notes;
  if (!note) return null;
  const passages = passagesOf(note, notes);
  const lines = (carried: boolean): string =>
    passages
      .filter((passage) => passage.carried === carried)
      .flatMap(({ text }) => text.split('\n'))
      .filter((line) => !isBlank(line))
      .join('\n');
  return { note, fresh: lines(false), carried: lines(true) };
}
