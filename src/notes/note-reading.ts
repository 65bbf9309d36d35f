import { millisecondsInHour } from 'date-fns/constants';
import type { Note } from '@/db/schema';
import type { Words } from '@/i18n/words';
import { directionRuns, joinFields, type Direction } from '@/text/direction';
import { lineRuns } from '@/text/line-diff';
import { calendarDate } from '@/time/calendar';
import { describeTime } from '@/time/describe-time';

const STILL_RECENT_MS = 12 * millisecondsInHour;

type Dated = Pick<Note, 'noteDate' | 'createdAt'>;

/** Today's notes, and last night's for someone whose shift crosses midnight. `notes` is newest first. */
export function recentNotes<Row extends Dated>(notes: readonly Row[], now: Date): Row[] {
  const today = calendarDate(now);
  const isRecent = ({ noteDate, createdAt }: Dated): boolean =>
    noteDate === today || Math.abs(now.getTime() - Date.parse(createdAt)) <= STILL_RECENT_MS;
  // Whatever was filed before an older note is older still, even if a wrong clock gave it today's date.
  const older = notes.findIndex((note) => note.noteDate < today && !isRecent(note));
  return notes.slice(0, older < 0 ? undefined : older).filter(isRecent);
}

export function noteTitle({ kind, title }: Pick<Note, 'kind' | 'title'>, words: Words): string {
  return (kind === 'custom' && title?.trim()) || words.notes.titles[kind];
}

/** "Round note · Yesterday, 09:15". */
export function noteHeading(note: Pick<Note, 'kind' | 'title' | 'createdAt'>, today: string, words: Words): string {
  return joinFields([noteTitle(note, words), describeTime(note.createdAt, today, words)], words.direction);
}

interface Passage {
  text: string;
  /** Copied from the earlier note and left unchanged. */
  carried: boolean;
  /** The direction of the text before it, which a line with no letters goes on in. */
  continuing: Direction;
}

/** Splits a note into runs of new and carried-over lines. `notes` holds the one that it was copied from. */
export function passagesOf(
  shown: Pick<Note, 'body' | 'copiedFromId'>,
  notes: readonly Pick<Note, 'id' | 'body'>[],
  direction: Direction,
): Passage[] {
  const source = notes.find(({ id }) => id === shown.copiedFromId);
  if (!source) return [{ text: shown.body.trimEnd(), carried: false, continuing: direction }];
  const passages: Passage[] = [];
  for (const run of lineRuns(source.body, shown.body)) {
    if (run.in === 'first') continue;
    const last = passages.at(-1);
    const continuing = last ? directionRuns(last.text, last.continuing).at(-1)!.direction : direction;
    passages.push({ text: run.text, carried: run.in === 'both', continuing });
  }
  return passages;
}

export function ownPassages(
  note: Pick<Note, 'body' | 'copiedFromId'> & { source: Pick<Note, 'id' | 'body'> | null },
  direction: Direction,
): Passage[] {
  return passagesOf(note, note.source ? [note.source] : [], direction);
}
