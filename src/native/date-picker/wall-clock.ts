import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { Words } from '@/i18n/words';
import type { DateMode } from '@/ports/controls';
import { noonOn } from '@/time/calendar';

const FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm', datetime: "yyyy-MM-dd'T'HH:mm" };
/** A time alone is shown on a day when no clocks changed, so that every time exists. */
const ORDINARY_DAY = '2020-01-15';

export function toWallClock(moment: Date, mode: DateMode): string {
  return lightFormat(moment, FORMATS[mode]);
}

export function fromWallClock(text: string, mode: DateMode): Date {
  if (mode === 'date') return noonOn(text);
  return parseISO(mode === 'time' ? `${ORDINARY_DAY}T${text}` : text);
}

export function describeMoment(moment: Date, mode: DateMode, { dates }: Words): string {
  return mode === 'datetime' ? dates.dayAndTime(dates.date(moment), dates.time(moment)) : dates[mode](moment);
}
