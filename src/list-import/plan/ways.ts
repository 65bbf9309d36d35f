import { isTooLong } from '@/db/text-size';
import { isSafetyField } from '@/tables/patient-fields';
import type { InputProblem } from '@/text/input-error';
import { isBlank } from '@/text/typed-text';
import { limitOf, type ListedField } from '../read/listed-patient';
import type { Decisions, Difference, Plan } from './plan';

export type Way = 'keep' | 'replace' | 'below';

/** A column in which several patients' texts differ. */
export interface ColumnChange {
  field: ListedField;
  differences: Difference[];
  ways: Way[];
  /** Null if they aren't all set alike. */
  way: Way | null;
}

/** These say who a patient is, so they change only singly. */
const IDENTIFYING: readonly ListedField[] = ['name', 'mrn', 'dob', 'sex'];

/** Joining these unseen could bring back a stopped drug, or leave two statuses standing. */
export const joinsOnlySingly = (field: ListedField): boolean => field === 'medications' || isSafetyField(field);

export const waysFor = (canJoin: boolean): Way[] => (canJoin ? ['keep', 'replace', 'below'] : ['keep', 'replace']);

export const wayOf = ({ on, below }: Difference): Way => (!on ? 'keep' : below?.on ? 'below' : 'replace');

/** A text that is too long to join is kept. */
export function ticksFor(differences: readonly Difference[], way: Way): Decisions['ticks'] {
  const ticks: Record<string, boolean> = {};
  for (const { key, below } of differences) {
    ticks[key] = way === 'replace' || (way === 'below' && !!below);
    if (below) ticks[below.key] = way === 'below';
  }
  return ticks;
}

/** What is wrong with a joined text as the user has edited it. */
export function joinProblem(difference: Difference): InputProblem | undefined {
  if (wayOf(difference) !== 'below') return undefined;
  const { text } = difference.below!;
  return isBlank(text) ? 'required' : isTooLong(text, limitOf(difference.field)) ? 'tooLong' : undefined;
}

export function columnChanges({ entries }: Plan): ColumnChange[] {
  const byField = new Map<ListedField, Difference[]>();
  for (const difference of entries.flatMap(({ included, differences }) => (included.on ? differences : []))) {
    if (!byField.get(difference.field)?.push(difference)) byField.set(difference.field, [difference]);
  }
  return [...byField]
    .filter(([field, differences]) => differences.length > 1 && !IDENTIFYING.includes(field))
    .map(([field, differences]) => {
      const [way, ...others] = new Set(differences.map(wayOf));
      const canJoin = !joinsOnlySingly(field) && differences.some(({ below }) => below);
      return { field, differences, ways: waysFor(canJoin), way: others.length > 0 ? null : way! };
    });
}
