import type { Patient } from '@/db/schema';
import type { Words } from '@/i18n/words';
import { noonOn } from '@/time/calendar';
import { labelKey, labelsIn, labelsInUse } from './labels';
import type { Roster } from './roster';

/** Takes an area's place wherever a list runs across them all. No id can be spelt like it. */
export const ALL_AREAS = '~all';

/** Narrows a list, and whatever is opened from it. It holds no text, so it travels in routes. */
export type PatientFilter = {
  /** A label's key. */
  label?: string;
  /** The last expected discharge date that passes. */
  leavingBy?: string;
};

type Filtered = Pick<Patient, 'labels' | 'expectedDischargeOn'>;

export function rostersOf(rosters: readonly Roster[], areaId: string): Roster[] {
  return rosters.filter(({ area }) => areaId === ALL_AREAS || area.id === areaId);
}

export function passesFilter({ labels, expectedDischargeOn }: Filtered, { label, leavingBy }: PatientFilter): boolean {
  if (leavingBy && !(expectedDischargeOn && expectedDischargeOn <= leavingBy)) return false;
  return !label || labelsIn(labels).some((each) => labelKey(each) === label);
}

/** The filter in words, one part for each of its conditions. The label is spelt as these patients have it. */
export function describeFilter(
  { label, leavingBy }: PatientFilter,
  patients: readonly Filtered[],
  words: Words,
): string[] {
  const spelling =
    label && (labelsInUse(patients).find((each) => labelKey(each) === label) ?? words.patients.details.labels);
  const leaving = leavingBy && words.patients.list.leavingBy(words.dates.day(noonOn(leavingBy)));
  return [spelling, leaving].flatMap((part) => part || []);
}
