/**
 * What a write changed, or what a cached read shows. Naming none is always correct: such a write refreshes every
 * read, and such a read is refreshed by every write. Frequent writes and large reads name theirs, to stay quick.
 */
export type Topic =
  /** Areas, and what a list row shows: details, flags, order, follow-ups and whether there is a note today. */
  'roster' | 'ticks' | 'settings' | 'templates' | `record:${string}` | `notes:${string}` | `handover:${string}`;

export function concerns(changed: readonly Topic[] | undefined, shown: readonly Topic[] | undefined): boolean {
  return !changed || !shown || changed.some((topic) => shown.includes(topic));
}
