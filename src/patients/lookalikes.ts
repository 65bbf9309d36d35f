import type { Patient } from '@/db/schema';
import { NO_BED } from './order';

type Comparable = Pick<Patient, 'id' | 'areaId' | 'nameNormalized' | 'bedSortKey' | 'mrnKey'>;

/** Ways in which one active patient could be mistaken for another, and the key that the two then share. */
const KEYS = {
  sameName: ({ nameNormalized }) => nameNormalized,
  sameBed: ({ areaId, bedSortKey }) => (bedSortKey === NO_BED ? null : `${areaId} ${bedSortKey}`),
  sameMrn: ({ mrnKey }) => mrnKey,
} satisfies Record<string, (patient: Comparable) => string | null>;

export type Lookalike = keyof typeof KEYS;

/** Gives each patient's markers by id. `active` holds every area's patients, since a namesake may be on another ward. */
export function lookalikesAmong(active: readonly Comparable[]): (id: string) => Lookalike[] {
  const marked = new Map<string, Lookalike[]>();
  for (const kind of Object.keys(KEYS) as Lookalike[]) {
    const keys = active.map(KEYS[kind]);
    const holders = new Map<string | null, number>();
    for (const key of keys) if (key) holders.set(key, (holders.get(key) ?? 0) + 1);
    for (const [index, { id }] of active.entries()) {
      if ((holders.get(keys[index]!) ?? 0) > 1) marked.set(id, [...(marked.get(id) ?? []), kind]);
    }
  }
  return (id) => marked.get(id) ?? [];
}
