import { count } from './count';
import { DAY, MONTH, WEEK, YEAR } from './nouns';

const UNITS = { years: YEAR, months: MONTH, weeks: WEEK, days: DAY };

export function age({ unit, count: amount }: { unit: keyof typeof UNITS; count: number }): string {
  return amount === 0 ? `أقل من ${UNITS[unit][4]}` : count(amount, UNITS[unit]);
}
