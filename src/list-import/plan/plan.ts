import type { Patient } from '@/db/schema';
import type { ListedField, ListedPatient } from '../read/listed-patient';
import type { NewResults } from './additions';
import type { Destination, WardChoices } from './destinations';
import type { Layout } from './list-memory';
import type { ActivePatient, KnownMatch } from './read-preview';

/** What the user has changed in the preview. Everything else keeps its default. */
export interface Decisions {
  ticks: Readonly<Record<string, boolean>>;
  wards: WardChoices;
  /** Joined texts as the user has edited them, by the key of their `below`. */
  joined?: Readonly<Record<string, string>>;
  /** Patients who go elsewhere than their ward does, by line. */
  places?: Readonly<Record<number, Destination>>;
  /** When the undated results were taken. */
  takenAt?: string;
}

/** Something that the user can turn on or off, under `key` in `Decisions.ticks`. */
export interface Tick<State = boolean> {
  key: string;
  on: State;
}

/** A field on which the list and the record disagree. While it is off, the record stands. */
export interface Difference extends Tick {
  field: ListedField;
  /** For texts that can be joined. While it is on too, `text` is stored in place of the list's own. */
  below?: Tick & { text: string };
}

export type EntryKind = 'unsure' | 'back' | 'safety' | 'moved' | 'new' | 'changed' | 'same';

export interface PlannedPatient {
  kind: EntryKind;
  listed: ListedPatient;
  destination: Destination;
  included: Tick;
  match: KnownMatch | null;
  /** Whether the match is the same person, where that needs confirming. Null until the user has said. */
  samePerson?: Tick<boolean | null>;
  /** The record that the row updates. Without one, it adds a patient. */
  record?: Patient;
  /** A few active patients of the same name, other than the match. */
  namesakes: ActivePatient[];
  bed: string | null;
  moves: boolean;
  fills: ListedField[];
  differences: Difference[];
  jobs: string[];
  /** Jobs that are open already. */
  openJobs: string[];
  /** Jobs that the patient has had, and that are added again only if ticked. */
  closedJobs: (Tick & { text: string; earlierStay: boolean })[];
  results: NewResults[];
  notes: ListedPatient['notes'];
}

export interface Plan {
  entries: PlannedPatient[];
  /** Active in one of the list's areas, but not on the list. */
  unlisted: { patient: ActivePatient; discharge: Tick }[];
  destinations: Destination[];
  /** What to remember for the next list with these headings, bar the wards that `destinations` gives. */
  layout: Layout;
  takenAt?: string;
}

export type Tally = Record<'added' | 'updated' | 'readmitted' | 'discharged', number>;

export function jobsToAdd({ jobs, closedJobs }: PlannedPatient): string[] {
  return [...jobs, ...closedJobs.flatMap(({ text, on }) => (on ? text : []))];
}

export function outcomeOf(entry: PlannedPatient): keyof Tally | null {
  const { included, record, moves, fills, differences, results, notes } = entry;
  if (!included.on) return null;
  if (!record) return 'added';
  if (record.status === 'discharged') return 'readmitted';
  const adds = fills.length + results.length + notes.length + jobsToAdd(entry).length > 0;
  return moves || adds || differences.some(({ on }) => on) ? 'updated' : null;
}

export function tallyOf({ entries, unlisted }: Plan): Tally {
  const tally = { added: 0, updated: 0, readmitted: 0, discharged: 0 };
  for (const outcome of entries.map(outcomeOf)) if (outcome) tally[outcome] += 1;
  return { ...tally, discharged: unlisted.filter(({ discharge }) => discharge.on).length };
}

export function hasUndatedResults({ entries }: Plan): boolean {
  return entries.some(({ included, results }) => included.on && results.some(({ takenAt }) => !takenAt));
}
