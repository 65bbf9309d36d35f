import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';
import type { Words } from '@/i18n/words';
import { westernDigits } from '@/text/fold';
import { calendarDate, wholeMinute } from '@/time/calendar';

const MORNING = '08:00';
const EVENINGS = ['18:00', '21:00'];
/** Until this hour a night shift is still waiting for today's morning. */
const NIGHT_ENDS = 6;

type DueChoice = keyof Words['followUps']['form']['choices'];

const onDay = (day: Date, time: string): Date => parseISO(`${calendarDate(day)}T${time}`);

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

const CLOCK_TIMES = [
  /(?<![\d.:/])(\d{1,2})(?:[:.]([0-5]\d))? ?([ap]m|صباحا|مساء?|ص|م)(?![\p{L}\d])/u,
  /(?<![\d.:/])(\d{1,2}):([0-5]\d)(?![\d:])/,
  /(?:\bat |@ ?)([01]\d|2[0-3])([0-5]\d)(?:h|hrs)?$/,
];

/** A weekday, a date or "in 2 days". */
const LATER_DAY =
  /\b((mon|tues?|wed(nes)?|thu(rs?)?|fri|(?<!o2 |oxygen )sat(ur)?|sun)(day)?|next(?! of kin)|weekend|in \w+ (day|week|month)s?|\d{1,2}\/(0?\d|1[0-2]|52)(?! (dose|tab))|(?<=the )\d+(st|nd|rd|th)|\d+(st|nd|rd|th)(?! (?!at |of )[a-z])|jan|feb|mar(ch)?|apr(il)?|june?|july?|aug|sept?|oct|nov|dec|\w+(uary|ember|ober|ugust)|\d+ may)\b|الأحد|ال[اإ]ثنين|الثلاثاء|الأربعاء|الخميس|الجمعة|السبت|بعد (غد|يوم|أسبوع|\d+ أيام)/;

const TODAY = /today|this (morning|afternoon|evening)|اليوم/;
const LATE_IN_THE_DAY = /night|evening|afternoon|الليلة/;

/** The next moment that a text such as "Repeat Hb 14:00" or "CT tomorrow 9am" names. Null if its words may mean another. */
export function typedTime(text: string, now: Date): Date | null {
  const plain = westernDigits(text).toLowerCase().replace(/\p{M}/gu, '');
  const [, hours, minutes = '00', half] = CLOCK_TIMES.map((form) => form.exec(plain)).find(Boolean) ?? [];
  if (!hours || LATER_DAY.test(plain) || Number(hours) > (half ? 12 : 23)) return null;
  const hour = half ? (Number(hours) % 12) + (/^[pم]/.test(half) ? 12 : 0) : Number(hours);
  const time = `${String(hour).padStart(2, '0')}:${minutes}`;
  const past = onDay(now, time) <= now;
  const smallHours = hour < NIGHT_ENDS && /night|الليلة/.test(plain);
  if ((past && TODAY.test(plain)) || (hour < 12 && !smallHours && LATE_IN_THE_DAY.test(plain))) return null;
  const tomorrow = past || /tomorrow|\btmrw?\b|غدا|الغد(?!\p{L})/u.test(plain);
  return onDay(addDays(now, Number(tomorrow)), time);
}
