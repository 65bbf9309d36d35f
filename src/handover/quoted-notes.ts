import type { Note } from '@/db/schema';
import { fingerprint } from '@/text/fingerprint';

// A summary that quotes a note also rests on it. Its source then ends with a mark for each, which nobody can type.

export type QuotedNote = Pick<Note, 'id' | 'body'>;

const MARK = '\u001e';

export function quoteMarks(notes: readonly QuotedNote[]): string {
  return notes.map(({ id, body }) => `${MARK}${id} ${fingerprint(body)}`).join('');
}

export function quotedIds(source = ''): string[] {
  return source
    .split(MARK)
    .slice(1)
    .map((mark) => mark.split(' ')[0]!);
}

/** The marks that a source would end with, were its notes quoted as they now read. */
export function currentMarks(source: string | undefined, notes: readonly QuotedNote[]): string {
  return quoteMarks(quotedIds(source).map((id) => notes.find((note) => note.id === id) ?? { id, body: '' }));
}
