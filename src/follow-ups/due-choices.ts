import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { millisecondsInMinute } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { Words } from '@/i18n/words';
import { calendarDate } from '@/time/calendar';

const MORNING = '08:00';
const EVENINGS = ['18:00', '21:00'];
/** Until this hour a night shift is still waiting for today's morning. */
const NIGHT_ENDS = 6;

type DueChoice = keyof Words['followUps']['form']['choices'];

const onDay = (day: Date, time: string): Date => parseISO(`${calendarDate(day)}T${time}`);

/** Counted from the epoch, as local time is ambiguous in the hour that repeats when the clocks go back. */
export function wholeMinute(moment: Date): number {
  return moment.getTime() - (moment.getTime() % millisecondsInMinute);
}

/** The one-tap times. Only those still ahead are offered. */
export function dueChoices(now: Date): { choice: DueChoice; due: Date | null }[] {
  const times: Record<DueChoice, Date | null | undefined> = {
    inOneHour: addHours(wholeMinute(now), 1),
    inFourHours: addHours(wholeMinute(now), 4),
    thisMorning: now.getHours() < NIGHT_ENDS ? onDay(now, MORNING) : undefined,
    thisEvening: EVENINGS.map((time) => onDay(now, time)).find((evening) => evening > now),
    tomorrowMorning: onDay(addDays(now, 1), MORNING),
    noTime: null,
  };
  return Object.entries(times).flatMap(([choice, due]) =>
    due === undefined ? [] : [{ choice: choice as DueChoice, due }],
  );
}

/** A stored time as the date picker holds it. */
export function toPicked(dueAt: string | null): string | null {
  return dueAt && lightFormat(new Date(dueAt), "yyyy-MM-dd'T'HH:mm");
}

/** An untouched picker gives back `formerDueAt` to the second. What isn't a time is passed on, to be refused. */
export function fromPicked(picked: string | null, formerDueAt: string | null): string | null {
  if (picked === toPicked(formerDueAt)) return formerDueAt;
  return picked && (parseISO(picked).toJSON() ?? picked);
}
