import type { Words } from '@/i18n/words';
import type { Reminder } from '@/ports/reminders';
import { isolate } from '@/text/direction';
import { isOverdue } from './due';
import type { ReminderSource, ReminderSources } from './reminder-queries';

function reminderFor({ id, dueAt, bed }: ReminderSource, words: Words): Reminder {
  const body = bed ? words.patients.bed(isolate(bed, words.direction)) : '';
  return { id, dueAt: dueAt!, title: words.followUps.reminders.title, body };
}

/** The calls that turn the system's reminders into those that the database calls for. */
export function planReminders(
  { now, upcoming, handedOver }: ReminderSources,
  { pending, shown }: Record<'pending' | 'shown', readonly Reminder[]>,
  words: Words,
  permitted: boolean,
): { toSet: Reminder[]; toReword: Reminder[]; toWithdraw: string[] } {
  const pendingById = new Map(pending.map((reminder) => [reminder.id, reminder]));
  const shownById = new Map(shown.map((reminder) => [reminder.id, reminder]));

  function isOutdated(source: ReminderSource): boolean {
    const { dueAt, title, body } = reminderFor(source, words);
    return [pendingById.get(source.id), shownById.get(source.id)].some(
      (held) => held && (held.dueAt !== dueAt || held.title !== title || held.body !== body),
    );
  }

  const isMissing = ({ id, notificationId }: ReminderSource): boolean => !notificationId || !pendingById.has(id);

  const renewed = upcoming.filter((source) => permitted && (isMissing(source) || isOutdated(source)));
  // An overdue item's reminder is on show, or on its way from a system that runs late.
  const overdue = handedOver.filter(({ status, dueAt }) => status === 'open' && isOverdue(dueAt, now));
  const reworded = overdue.filter((source) => permitted && shownById.has(source.id) && isOutdated(source));
  // Any other outdated one is withdrawn first, so that it can't arrive with an old bed if its replacement is refused.
  const untouched = [...upcoming, ...overdue].filter((source) => !isOutdated(source));
  const unwanted = new Set([...pending, ...shown, ...handedOver].map(({ id }) => id));
  for (const { id } of [...untouched, ...reworded]) unwanted.delete(id);

  const worded = (source: ReminderSource): Reminder => reminderFor(source, words);
  return { toSet: renewed.map(worded), toReword: reworded.map(worded), toWithdraw: [...unwanted] };
}
