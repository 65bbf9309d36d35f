import type { Patient } from '@/db/schema';
import type { Words } from '@/i18n/words';
import { bedText } from '@/patients/describe';
import { describeFilter, passesFilter, rostersOf, type PatientFilter } from '@/patients/list-scope';
import { sortPatients } from '@/patients/order';
import type { Roster, RosterEntry } from '@/patients/roster';
import type { Flag } from '@/tables/patient-fields';
import { joinFields } from '@/text/direction';

/** Who goes into a handover or a printed list. */
export interface Scope extends PatientFilter {
  areaIds: readonly string[];
  flaggedOnly: boolean;
}

export interface Scoped {
  /** The lists in scope, each in its own order. */
  rosters: Roster[];
  /** The flagged patients of every area who aren't among them. */
  leftOut: (RosterEntry & { areaName: string })[];
  /** The filters in words. */
  conditions: string[];
}

/** A severity set by hand counts as a flag, so that the filter never drops someone whom the user called unstable. */
function isFlagged(row: Pick<Patient, 'id' | Flag>, escalatedIds: readonly string[]): boolean {
  return row.unstable || row.followFlag || escalatedIds.includes(row.id);
}

export function applyScope(
  all: readonly Roster[],
  scope: Scope,
  escalatedIds: readonly string[],
  words: Words,
): Scoped {
  const { areaIds, flaggedOnly } = scope;
  const passes = (entry: RosterEntry): boolean =>
    areaIds.includes(entry.areaId) && passesFilter(entry, scope) && (!flaggedOnly || isFlagged(entry, escalatedIds));
  return {
    rosters: areaIds
      .flatMap((id) => rostersOf(all, id))
      .map(({ area, entries }) => ({ area, entries: sortPatients(entries.filter(passes), area.sort) })),
    leftOut: sortPatients(
      all.flatMap(({ area, entries }) =>
        entries
          .filter((entry) => isFlagged(entry, escalatedIds) && !passes(entry))
          .map((entry) => ({ ...entry, areaName: area.name })),
      ),
      'round',
    ),
    conditions: [
      ...(flaggedOnly ? [words.handover.flaggedOnly] : []),
      ...describeFilter(
        scope,
        all.flatMap(({ entries }) => entries),
        words,
      ),
    ],
  };
}

/** What an area's output says if a filter is on. It counts the flagged patients who are left out, and names none. */
export function partialFacts(
  { leftOut, conditions }: Scoped,
  { area, entries }: Roster,
  shown: number,
  words: Words,
): string[] {
  if (conditions.length === 0) return [];
  const flagged = leftOut.filter(({ areaId }) => areaId === area.id).length;
  return [
    words.handover.partial(shown, entries.length),
    ...conditions,
    ...(flagged > 0 ? [words.handover.leftOut(flagged)] : []),
  ];
}

export function leftOutLines(leftOut: Scoped['leftOut'], words: Words): string[] {
  return leftOut.map(({ name, areaName, bed }) =>
    joinFields(
      [name, `(${joinFields([areaName, bed && bedText({ bed }, words)], words.direction, ', ')})`],
      words.direction,
      ' ',
    ),
  );
}
