import { millisecondsInHour } from 'date-fns/constants';
import { diffArrays } from 'diff/lib/diff/array.js';
import type { Note } from '@/db/schema';
import type { Words } from '@/i18n/words';
import { joinFields } from '@/text/direction';
import { calendarDate } from '@/time/calendar';
import { describeTime } from '@/time/describe-time';

const STILL_RECENT_MS = 12 * millisecondsInHour;
/** Past this many changed lines a note counts as all new, which bounds the time that a diff takes. */
const MAX_CHANGED_LINES = 500;

/** Today's notes, and last night's for someone whose shift crosses midnight. */
export function isRecent({ noteDate, createdAt }: Pick<Note, 'noteDate' | 'createdAt'>, now: Date): boolean {
  return noteDate >= calendarDate(now) || now.getTime() - Date.parse(createdAt) <= STILL_RECENT_MS;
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
}

/** Splits a note into runs of new and carried-over lines. `notes` holds the one that it was copied from. */
export function passagesOf(
  shown: Pick<Note, 'body' | 'copiedFromId'>,
  notes: readonly Pick<Note, 'id' | 'body'>[],
): Passage[] {
  const source = notes.find(({ id }) => id === shown.copiedFromId);
  const lines = (body: string): string[] => body.trimEnd().split('\n');
  const changes = source && diffArrays(lines(source.body), lines(shown.body), { maxEditLength: MAX_CHANGED_LINES });
  if (!changes) return [{ text: shown.body.trimEnd(), carried: false }];
  return changes
    .filter(({ removed }) => !removed)
    .map(({ value, added }) => ({ text: value.join('\n'), carried: !added }));
}
