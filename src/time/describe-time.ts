import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Words } from '@/i18n/words';
import { noonOn } from './calendar';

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
