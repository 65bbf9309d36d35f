import type { EditTimes } from '@/db/schema';
import { isBlank } from '@/text/typed-text';

export type Side = 'mine' | 'theirs';

/** A missing time counts as oldest. */
export function laterOf<Time extends string | undefined>(a: Time, b: Time): Time {
  return (b ?? '') > (a ?? '') ? b : a;
}

/** Merged rows are built on the stored one, so their keys come in the same order. */
export function same(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

const isUnset = (value: unknown): boolean =>
  value === null || value === false || (typeof value === 'string' && isBlank(value));

/** The side that last edited any of these fields. If neither has a time, the file may only fill a gap. */
export function lastEditor<Row extends { editTimes: EditTimes }>(
  { mine, theirs }: Record<Side, Row>,
  fields: readonly (keyof Row & string)[],
): Side {
  const timeOf = ({ editTimes }: Row): string => fields.map((field) => editTimes[field] ?? '').reduce(laterOf);
  if (timeOf(mine) || timeOf(theirs)) return timeOf(theirs) > timeOf(mine) ? 'theirs' : 'mine';
  const isGap = (field: keyof Row): boolean => (field === 'sex' ? mine[field] === 'unknown' : isUnset(mine[field]));
  return fields.every(isGap) ? 'theirs' : 'mine';
}
