import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Words } from '@/i18n/words';
import { calendarDate, noonOn } from './calendar';

/** "Today", "Yesterday", "Tomorrow", "Thu 7 Jan", or the full date in another year. */
export function describeDay(isoTime: string, today: string, { dates }: Words): string {
  const [moment, reference] = [new Date(isoTime), noonOn(today)];
  const near = [dates.yesterday, dates.today, dates.tomorrow][differenceInCalendarDays(moment, reference) + 1];
  return near ?? (moment.getFullYear() === reference.getFullYear() ? dates.day(moment) : dates.date(moment));
}

/** "Yesterday, 09:15". For screens only: a document that is read later needs the full date. */
export function describeTime(isoTime: string, today: string, words: Words): string {
  return words.dates.dayAndTime(describeDay(isoTime, today, words), words.dates.time(new Date(isoTime)));
}

const DAYS_A_WEEK = 7;

/** "Fri" within the past week, and the date otherwise. It never says "today", so a dated document can use it too. */
export function briefDay(isoTime: string, today: string, { dates }: Words): string {
  const [moment, reference] = [new Date(isoTime), noonOn(today)];
  const daysAgo = differenceInCalendarDays(reference, moment);
  if (daysAgo > 0 && daysAgo < DAYS_A_WEEK) return dates.weekday(moment);
  return moment.getFullYear() === reference.getFullYear() ? dates.dayAndMonth(moment) : dates.date(moment);
}

/** Whether a time is known, and falls on another day. */
export function isOtherDay(isoTime: string | undefined, today: string): isoTime is string {
  return !!isoTime && Date.parse(isoTime) > 0 && calendarDate(new Date(isoTime)) !== today;
}

/** "since Fri", or null for what dates from today. */
export function describeSince(isoTime: string | undefined, today: string, words: Words): string | null {
  return isOtherDay(isoTime, today) ? words.dates.since(briefDay(isoTime, today, words)) : null;
}
