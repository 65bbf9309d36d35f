import { millisecondsInHour } from 'date-fns/constants';
import type { EditStamp } from '@/db/schema';
import { fold } from '@/text/fold';
import { calendarDate } from '@/time/calendar';

const FRESH_MS = 12 * millisecondsInHour;
const AFTER_SHARING_MS = 2 * millisecondsInHour;

/** Why an edit may no longer hold. */
export type Staleness = 'flags' | 'record' | 'old' | 'shared';

export interface Grounds {
  /** The facts that the field is generated from. */
  source: string;
  flags: string;
}

/** Null while the edit holds. An edit with no stamp is of unknown age. */
export function stalenessOf(
  stamp: EditStamp | undefined,
  editedFrom: string,
  current: Grounds,
  now: Date,
): Staleness | null {
  if (stamp && stamp.flags !== current.flags) return 'flags';
  if (editedFrom !== current.source) return 'record';
  if (!stamp) return 'old';
  const age = now.getTime() - Date.parse(stamp.at);
  if (age < 0 || age > FRESH_MS || calendarDate(new Date(stamp.at)) !== calendarDate(now)) return 'old';
  return stamp.sharedAt && Math.abs(now.getTime() - Date.parse(stamp.sharedAt)) > AFTER_SHARING_MS ? 'shared' : null;
}

/** Each run of three characters. A line with a typo mended still has most of its own. */
function fragmentsOf(line: string): string[] {
  const padded = ` ${fold(line)} `;
  return Array.from({ length: padded.length - 2 }, (_, index) => padded.slice(index, index + 3));
}

/** Whether any line that the user wrote in `old` can still be recognised in `typed`. What the record says isn't theirs. */
export function keepsOldLine(old: string, generated: string, typed: string): boolean {
  const [recorded, present] = [generated, typed].map((text) => new Set(text.split('\n').flatMap(fragmentsOf)));
  return old.split('\n').some((line) => {
    const own = fragmentsOf(line).filter((fragment) => !recorded!.has(fragment));
    return own.length > 0 && own.filter((fragment) => present!.has(fragment)).length * 2 >= own.length;
  });
}
