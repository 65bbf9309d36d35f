import type { FollowUp } from '@/db/schema';
import type { Words } from '@/i18n/words';
import { calendarDate } from '@/time/calendar';
import { describeTime } from '@/time/describe-time';

const DUE_GROUPS = ['overdue', 'today', 'later', 'undated'] as const;

export type DueGroup = (typeof DUE_GROUPS)[number];

type Dated = Pick<FollowUp, 'dueAt'>;

export function isOverdue(dueAt: string | null, now: Date): boolean {
  return dueAt !== null && Date.parse(dueAt) <= now.getTime();
}

export function countOverdue(dueTimes: readonly (string | null)[], now: Date): number {
  return dueTimes.filter((dueAt) => isOverdue(dueAt, now)).length;
}

function dueGroup(dueAt: string | null, now: Date): DueGroup {
  if (dueAt === null) return 'undated';
  if (isOverdue(dueAt, now)) return 'overdue';
  return calendarDate(new Date(dueAt)) === calendarDate(now) ? 'today' : 'later';
}

/** Soonest first and undated last. Items that are due together keep their order. */
export function sortByDue<Item extends Dated>(items: readonly Item[]): Item[] {
  const time = ({ dueAt }: Dated): number => (dueAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(dueAt));
  return [...items].sort((a, b) => time(a) - time(b));
}

/** The groups that hold something, the most pressing first. */
export function groupByDue<Item extends Dated>(
  items: readonly Item[],
  now: Date,
): { group: DueGroup; items: Item[] }[] {
  const groups: Record<DueGroup, Item[]> = { overdue: [], today: [], later: [], undated: [] };
  for (const item of sortByDue(items)) groups[dueGroup(item.dueAt, now)].push(item);
  return DUE_GROUPS.filter((group) => groups[group].length > 0).map((group) => ({ group, items: groups[group] }));
}

/** "Today, 14:00" or "Overdue · Yesterday, 18:00". For screens only: a document needs the full date. */
export function describeDue(dueAt: string | null, now: Date, words: Words): string | null {
  if (dueAt === null) return null;
  const time = describeTime(dueAt, calendarDate(now), words);
  return isOverdue(dueAt, now) ? words.followUps.overdueSince(time) : time;
}
