import type { Area, Patient } from '@/db/schema';
import { fold } from '@/text/fold';

export const NO_BED = '\uffff';

/** Pads each number, so that B2 comes before B10, and drops case, spacing and punctuation. */
export function bedSortKeyOf(bed: string | null): string {
  const key = fold(bed ?? '')
    .replace(/\d+/g, (digits) => digits.padStart(8, '0'))
    .replace(/[^\p{L}\p{N}]/gu, '');
  return key || NO_BED;
}

type Flagged = Pick<Patient, 'unstable' | 'followFlag'>;
type Sortable = Flagged & Pick<Patient, 'roundPosition' | 'bedSortKey'>;

/** Unstable patients are group 0, follow-up-only ones 1, and the rest 2. */
export function flagGroup({ unstable, followFlag }: Flagged): number {
  if (unstable) return 0;
  return followFlag ? 1 : 2;
}

export function sortPatients<Row extends Sortable>(patients: readonly Row[], sort: Area['sort']): Row[] {
  const byBed = (a: Row, b: Row): number => Number(a.bedSortKey > b.bedSortKey) - Number(a.bedSortKey < b.bedSortKey);
  return [...patients].sort(
    (a, b) => flagGroup(a) - flagGroup(b) || (sort === 'bed' ? byBed(a, b) : 0) || a.roundPosition - b.roundPosition,
  );
}
