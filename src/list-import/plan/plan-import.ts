import { nameKey } from '@/patients/identity';
import { foldCode } from '@/text/fold';
import type { ListedField, ListedPatient } from '../read/listed-patient';
import { compareRecord, fieldsGiven, newJobs } from './compare-record';
import { destinationKey, destinationsOf, type Destination, type WardChoices } from './destinations';
import type { ActivePatient, KnownMatch, Preview } from './read-preview';

/** What the user has changed in the preview. Everything else keeps its default. */
export interface Decisions {
  ticks: Readonly<Record<string, boolean>>;
  wards: WardChoices;
}

/** Something that the user can turn on or off, under `key` in `Decisions.ticks`. */
export interface Tick<State = boolean> {
  key: string;
  on: State;
}

/** In the order that the preview shows them: what needs a decision comes first. */
export const ENTRY_KINDS = ['unsure', 'back', 'changed', 'moved', 'new', 'same'] as const;

export type EntryKind = (typeof ENTRY_KINDS)[number];

export interface PlannedPatient {
  kind: EntryKind;
  listed: ListedPatient;
  destination: Destination;
  included: Tick;
  match: KnownMatch | null;
  /** Whether the match is the same person, where that needs confirming. Null until the user has said. */
  samePerson?: Tick<boolean | null>;
  /** The record that the row updates. Without one, it adds a patient. */
  record?: KnownMatch['record'];
  /** An active patient of the same name whom the row doesn't match. */
  namesake?: ActivePatient;
  bed: string | null;
  moves: boolean;
  fills: ListedField[];
  differences: (Tick & { field: ListedField })[];
  jobs: string[];
}

export interface Plan {
  entries: PlannedPatient[];
  /** Active in one of the list's areas, but not on the list. */
  unlisted: { patient: ActivePatient; discharge: Tick }[];
  destinations: Destination[];
}

export type Tally = Record<'added' | 'updated' | 'readmitted' | 'discharged', number>;

/** These describe one stay, so a readmission takes the list's. */
const OF_THE_STAY: readonly ListedField[] = ['admittedOn', 'diagnosis'];

function withoutMrn({ values: { mrn = '', ...values }, remarks, ...listed }: ListedPatient): ListedPatient {
  return { ...listed, values, remarks: [...remarks, { role: 'mrn', written: mrn, cause: 'mrnTaken' }] };
}

function newEntry(listed: ListedPatient, destination: Destination, { ticks }: Decisions): PlannedPatient {
  const key = `add:${listed.line}`;
  return {
    kind: listed.doubt ? 'unsure' : 'new',
    listed,
    destination,
    included: { key, on: ticks[key] ?? !listed.doubt },
    match: null,
    bed: listed.values.bed ?? null,
    moves: false,
    fills: fieldsGiven(listed.values),
    differences: [],
    jobs: newJobs(listed.jobs, []),
  };
}

function matchedEntry(
  asNew: PlannedPatient,
  match: KnownMatch,
  nameIsShared: boolean,
  decisions: Decisions,
): PlannedPatient {
  const { listed, destination } = asNew;
  const { record } = match;
  const tick = <State>(topic: string, usual: State): Tick<boolean | State> => {
    const key = `${topic}:${listed.line}:${record.id}`;
    return { key, on: decisions.ticks[key] ?? usual };
  };

  const back = record.status === 'discharged';
  const sameArea = destination.areaId === record.areaId;
  // A bed in another ward, or from another stay, means nothing here.
  const bed = listed.values.bed ?? (sameArea && !back ? record.bed : null);
  const moves = !back && (!sameArea || foldCode(bed ?? '') !== foldCode(record.bed ?? ''));
  const otherSex = record.sex !== 'unknown' && (listed.values.sex ?? record.sex) !== record.sex;
  const unsure = !!match.doubt || (match.by === 'name' && (otherSex || !sameArea || (nameIsShared && moves)));
  const samePerson = unsure || match.by === 'name' ? tick('same', unsure ? null : true) : undefined;

  const { blank, differing } = compareRecord(record, listed.values);
  const jobs = newJobs(listed.jobs, match.jobs);
  const applies = {
    unsure: unsure || !!listed.doubt,
    back,
    changed: !moves && blank.length + differing.length + jobs.length > 0,
    moved: moves,
    new: false,
    same: true,
  };
  // The kind ignores the user's ticks, so that no card leaves its place under their thumb.
  const kind = ENTRY_KINDS.find((each) => applies[each])!;

  if (samePerson?.on === false) {
    const added = match.by === 'mrn' && !back ? newEntry(withoutMrn(listed), destination, decisions) : asNew;
    return { ...added, kind, match, samePerson };
  }
  const included = tick('update', !back && !listed.doubt);
  return {
    kind,
    listed,
    destination,
    included: { ...included, on: included.on && samePerson?.on !== null },
    match,
    samePerson,
    record,
    bed,
    moves,
    fills: blank,
    differences: differing.map((field) => ({ field, ...tick(field, back && OF_THE_STAY.includes(field)) })),
    jobs,
  };
}

/** What confirming would do. The preview shows this, and `applyPlan` writes exactly this. */
export function planImport(preview: Preview, thisAreaId: string, decisions: Decisions): Plan {
  const { patients, matches, areas, active } = preview;
  const wards = patients.map(({ ward }) => ward);
  const destinations = destinationsOf(wards, areas, thisAreaId, decisions.wards);
  const matchedIds = new Set(matches.map((match) => match?.id));
  const bearers = new Map<string, number>();
  const unmatched = new Map<string, ActivePatient>();
  for (const each of active) {
    const name = nameKey(each.name);
    bearers.set(name, (bearers.get(name) ?? 0) + 1);
    if (!matchedIds.has(each.id)) unmatched.set(name, each);
  }

  const entries = patients.map((listed, index): PlannedPatient => {
    const [match, name] = [matches[index], nameKey(listed.values.name)];
    const asNew = newEntry(listed, destinations.get(destinationKey(listed.ward))!, decisions);
    if (!match) return { ...asNew, namesake: unmatched.get(name) };
    return matchedEntry(asNew, match, (bearers.get(name) ?? 0) > 1, decisions);
  });

  const crossedOff = ({ included, listed: { doubt } }: PlannedPatient): boolean =>
    !included.on && (doubt === 'struck' || doubt === 'hidden' || doubt === 'gone');
  const listedIds = new Set(entries.map((entry) => !crossedOff(entry) && entry.record?.id));
  const areaIds = new Set([...destinations.values()].map(({ areaId }) => areaId));
  const unlisted = active
    .filter(({ id, areaId }) => areaIds.has(areaId) && !listedIds.has(id))
    .map((patient) => {
      const key = `discharge:${patient.id}`;
      return { patient, discharge: { key, on: decisions.ticks[key] ?? false } };
    });
  return { entries, unlisted, destinations: [...destinations.values()] };
}

export function outcomeOf({ included, record, moves, fills, differences, jobs }: PlannedPatient): keyof Tally | null {
  if (!included.on) return null;
  if (!record) return 'added';
  if (record.status === 'discharged') return 'readmitted';
  return moves || fills.length + jobs.length > 0 || differences.some(({ on }) => on) ? 'updated' : null;
}

export function tallyOf({ entries, unlisted }: Plan): Tally {
  const tally = { added: 0, updated: 0, readmitted: 0, discharged: 0 };
  for (const outcome of entries.map(outcomeOf)) if (outcome) tally[outcome] += 1;
  return { ...tally, discharged: unlisted.filter(({ discharge }) => discharge.on).length };
}
