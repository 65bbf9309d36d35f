import { millisecondsInMinute } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

/** The local calendar date, as `YYYY-MM-DD`. */
export function calendarDate(moment: Date): string {
  return lightFormat(moment, 'yyyy-MM-dd');
}

/** The date on which the round day holding `moment` began. `resetTime` is `HH:mm` on the local wall clock. */
export function roundDay(moment: Date, resetTime: string): string {
  return calendarDate(lightFormat(moment, 'HH:mm') >= resetTime ? moment : subDays(moment, 1));
}

/** A local moment that stands for a calendar date. Where daylight saving starts at midnight, midnight doesn't exist. */
export function noonOn(date: string): Date {
  return parseISO(`${date}T12:00`);
}

/** Counted from the epoch, as local time is ambiguous in the hour that repeats when the clocks go back. */
export function wholeMinute(moment: Date): number {
  return moment.getTime() - (moment.getTime() % millisecondsInMinute);
}
