import type { Words } from '@/i18n/words';
import { ALL_AREAS, rostersOf } from '@/patients/list-scope';
import { sortPatients } from '@/patients/order';
import type { Roster, RosterEntry } from '@/patients/roster';
import { fold } from '@/text/fold';
import { isBlank } from '@/text/typed-text';
import { calendarDate } from '@/time/calendar';
import { groupByDue, sortByDue, type DueGroup } from '../due';
import { isOpen, stillCurrent, type ListedFollowUp } from '../follow-up-reading';

export type TabView = keyof Words['followUps']['views'];

export interface TabFilter {
  text: string;
  areaId: string;
}

/** A card of items, under a heading or with their patient as its first row. */
export interface TabGroup {
  heading?: DueGroup;
  patient?: RosterEntry & { areaName: string };
  items: ListedFollowUp[];
}

function holdsAll(texts: (string | null)[], typed: string): boolean {
  const whole = fold(texts.join(' '));
  return fold(typed)
    .split(/\s+/)
    .every((word) => whole.includes(word));
}

/** `items` are the current ones, or for the Done view the done ones. */
export function tabGroups(
  view: TabView,
  items: readonly ListedFollowUp[],
  rosters: readonly Roster[],
  { text, areaId }: TabFilter,
  now: Date,
): TabGroup[] {
  const searching = !isBlank(text);
  const shown = items.filter(
    (item) =>
      (areaId === ALL_AREAS || item.areaId === areaId) &&
      (!searching || holdsAll([item.text, item.name, item.bed], text)),
  );
  if (view === 'done') return [{ items: shown }];
  if (view === 'byTime')
    return groupByDue(shown.filter(isOpen), now).map(({ group, items: due }) => ({ heading: group, items: due }));

  const own = new Map<string, ListedFollowUp[]>();
  for (const item of sortByDue(stillCurrent(shown, calendarDate(now))))
    own.set(item.patientId, [...(own.get(item.patientId) ?? []), item]);
  return rostersOf(rosters, areaId).flatMap(({ area, entries }) =>
    sortPatients(entries, area.sort)
      // Someone with nothing to do can be found by name, to be given something.
      .filter(({ id, name, bed }) => own.has(id) || (searching && holdsAll([name, bed], text)))
      .map((entry) => ({ patient: { ...entry, areaName: area.name }, items: own.get(entry.id) ?? [] })),
  );
}
