import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import type { InfantAge, Patient } from '@/db/schema';
import { noonOn } from '@/time/calendar';

export interface Age {
  unit: 'years' | InfantAge['unit'];
  count: number;
}

export type Aged = Pick<Patient, 'dob' | 'ageYears'> & Partial<Pick<Patient, 'infantAge'>>;

const DAYS_IN = { years: 365.25, months: 365.25 / 12, weeks: 7, days: 1 };
/** An age that was given in these units is shown in them up to this count, and then in months. */
const SHOWN_UP_TO = { months: 23, weeks: 26, days: 60 };

/** What to store for an age that is given `today`. No date of birth is made up from it. */
export function storedAge({ count, unit }: Age, today: string): Pick<Patient, 'ageYears' | 'infantAge'> {
  const ageYears = Math.floor((count * DAYS_IN[unit]) / DAYS_IN.years);
  return { ageYears, infantAge: unit !== 'years' && ageYears < 2 ? { count, unit, on: today } : null };
}

function infantAgeOn({ count, unit, on }: InfantAge, today: string): Age {
  const days = Math.max(count * DAYS_IN[unit] + differenceInCalendarDays(noonOn(today), noonOn(on)), 0);
  const inUnit = (each: Age['unit']): Age => ({ unit: each, count: Math.floor(days / DAYS_IN[each]) });
  if (inUnit(unit).count <= Math.max(SHOWN_UP_TO[unit], count)) return inUnit(unit);
  return inUnit(inUnit('years').count < 2 ? 'months' : 'years');
}

/** `today` is a calendar date, so a date of birth never shifts with the time zone. */
export function ageOf({ dob, ageYears, infantAge }: Aged, today: string): Age | null {
  if (!dob && infantAge) return infantAgeOn(infantAge, today);
  if (!dob) return ageYears === null ? null : { unit: 'years', count: ageYears };
  if (dob > today) return null;
  const years = Number(today.slice(0, 4)) - Number(dob.slice(0, 4)) - Number(today.slice(5) < dob.slice(5));
  if (years >= 2) return { unit: 'years', count: years };
  const months = differenceInMonths(noonOn(today), noonOn(dob));
  if (months >= 1) return { unit: 'months', count: months };
  return { unit: 'days', count: differenceInCalendarDays(noonOn(today), noonOn(dob)) };
}
