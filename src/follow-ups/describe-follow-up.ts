import type { FollowUp } from '@/db/schema';
import type { Words } from '@/i18n/words';
import { calendarDate } from '@/time/calendar';
import { describeSince, describeTime, isOtherDay } from '@/time/describe-time';
import { isOverdue } from './due';

type Described = Pick<FollowUp, 'dueAt' | 'waiting' | 'createdAt'>;

/** What follows an open item's text: "Waiting", and then when it is due or since when it has stood. */
export function followUpFacts(
  { dueAt, waiting, createdAt }: Described,
  today: string,
  words: Words,
  describeDueTime: (dueAt: string) => string,
): string[] {
  const time = dueAt ? describeDueTime(dueAt) : describeSince(createdAt, today, words);
  return [waiting && words.followUps.waiting, time].flatMap((fact) => fact || []);
}

/** An item's facts for a screen, such as "Waiting" and "Overdue · Yesterday, 18:00". A document needs the full date. */
export function shownFacts(
  item: Described & Pick<FollowUp, 'doneAt' | 'closure'>,
  now: Date,
  words: Words,
  saysOverdue = true,
): string[] {
  const today = calendarDate(now);
  const when = (time: string): string =>
    isOtherDay(time, today) ? describeTime(time, today, words) : words.dates.time(new Date(time));
  if (item.closure) return [words.followUps.closedByDischarge];
  if (item.doneAt) return [words.followUps.doneAt(when(item.doneAt))];
  return followUpFacts(item, today, words, (dueAt) =>
    saysOverdue && isOverdue(dueAt, now) ? words.followUps.overdueSince(when(dueAt)) : when(dueAt),
  );
}
