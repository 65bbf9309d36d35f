import type { Area } from '@/db/schema';
import { exactMatcher } from '@/finding/exact-match';
import type { Roster, RosterEntry } from '@/patients/roster';
import { isBlank } from '@/text/typed-text';
import type { CardPlace } from '@/ui/Card';
import { isInRound, type RoundFilter } from '../round-start';

export interface ListFilter extends RoundFilter {
  query: string;
}

export type ListLine =
  { id: string; area: Area; seen: number; all: number } | (CardPlace & { id: string; patient: RosterEntry });

/** The rows that pass, under a heading for each area if `headed`. The entries are already in the order shown. */
export function listLines(
  rosters: readonly Roster[],
  filter: ListFilter,
  seenIds: ReadonlySet<string>,
  headed: boolean,
): ListLine[] {
  const matches = !isBlank(filter.query) && exactMatcher(filter.query);
  return rosters.flatMap(({ area, entries }): ListLine[] => {
    // A search looks past the filter: "no one matches" must never be said of a patient who is on the list.
    const shown = entries.filter((entry) => (matches ? matches(entry, area.name) : isInRound(entry, filter, seenIds)));
    const rows = shown.map((patient, index) => ({
      id: patient.id,
      patient,
      first: index === 0,
      last: index === shown.length - 1,
    }));
    if (!headed || rows.length === 0) return rows;
    return [
      { id: area.id, area, seen: entries.filter(({ id }) => seenIds.has(id)).length, all: entries.length },
      ...rows,
    ];
  });
}
