import { differingVitals, type Ruling } from './merge-patient';
import { groupOf, type Arrival, type EntryCounts, type IncomingArea } from './preview';

export const WAYS = ['merge', 'replace', 'keepBoth'] as const;
export type Way = (typeof WAYS)[number];

export interface PatientChoice extends Omit<Ruling, 'replace'> {
  way?: Way;
  /** Brings back the patient, or their notes and follow-ups, if they were deleted here. */
  undelete?: boolean;
}

/** What the user has changed in the preview, by the file's ids. */
export interface Choices {
  /** Null asks for a new area. */
  areas: ReadonlyMap<string, string | null>;
  patients: ReadonlyMap<string, PatientChoice>;
  undeleteTemplates: boolean;
}

export const NO_CHOICES: Choices = { areas: new Map(), patients: new Map(), undeleteTemplates: false };

export function chosenArea({ row, suggested }: IncomingArea, { areas }: Choices): string | null {
  const chosen = areas.get(row.id);
  return chosen === undefined ? suggested : chosen;
}

/** The user's choice for a patient, over what is preselected. Whatever is still undefined is theirs to answer. */
export function choiceFor({ theirs, match }: Arrival, { patients }: Choices): PatientChoice {
  const preselected: PatientChoice = {};
  if (match) {
    if (!(match.differs && match.changes)) preselected.way = 'merge';
    for (const vital of match.mine.neverRecorded) preselected[vital] = 'theirs';
    for (const vital of theirs.neverRecorded) preselected[vital] = 'mine';
  }
  return { ...preselected, ...patients.get(theirs.id) };
}

/** What the import will do with a patient, or undefined while that waits for an answer. */
export function fateOf(arrival: Arrival, choices: Choices): Way | 'add' | 'skip' | undefined {
  const { theirs, match, deleted } = arrival;
  const choice = choiceFor(arrival, choices);
  if (deleted && !choice.undelete) return 'skip';
  if (!match) return 'add';
  const answered = choice.way === 'keepBoth' || differingVitals(match.mine, theirs).every((vital) => choice[vital]);
  return answered ? choice.way : undefined;
}

/** The two may be different people. */
export function isDoubtful({ match }: Arrival): boolean {
  return !!match?.changes && (match.differs || match.by === 'name');
}

/** Whether the preview puts a patient first, because there is something to confirm, answer or tick. */
export function needsChecking(arrival: Arrival): boolean {
  const { theirs, match, deleted } = arrival;
  if (deleted || !match) return false;
  return (
    isDoubtful(arrival) ||
    match.deletedEntries > 0 ||
    match.mine.status !== theirs.status ||
    differingVitals(match.mine, theirs).length > 0
  );
}

export function followsForAll(arrival: Arrival): boolean {
  return groupOf(arrival) === 'matched' && !isDoubtful(arrival);
}

/** Matches by name that would merge only because Merge is preselected. */
export function unconfirmedByName(arrivals: readonly Arrival[], choices: Choices): Arrival[] {
  return arrivals.filter(
    (each) =>
      each.match?.by === 'name' && fateOf(each, choices) === 'merge' && !choices.patients.get(each.theirs.id)?.way,
  );
}

export function withChoice(choices: Choices, arrivals: readonly Arrival[], change: PatientChoice): Choices {
  const patients = new Map(choices.patients);
  for (const { theirs } of arrivals) patients.set(theirs.id, { ...patients.get(theirs.id), ...change });
  return { ...choices, patients };
}

export function replacementLoss(arrivals: readonly Arrival[], choices: Choices): EntryCounts & { patients: number } {
  const loss = { patients: 0, note: 0, followUp: 0 };
  for (const arrival of arrivals) {
    if (!arrival.match || fateOf(arrival, choices) !== 'replace') continue;
    loss.patients += 1;
    loss.note += arrival.match.onlyHere.note;
    loss.followUp += arrival.match.onlyHere.followUp;
  }
  return loss;
}
