import { isTooLong } from '@/db/text-size';
import { patientTableOf } from '@/tables';
import type { Side } from '@/tables/declaration';
import { isSafetyField } from '@/tables/patient-fields';
import { same, type Answer, type Clash } from './merge-fields';
import { groupOf, type Comparison, type IncomingArea, type IncomingPatient, type Preview } from './preview';

export const WAYS = ['merge', 'replace', 'keepBoth'] as const;
export type Way = (typeof WAYS)[number];

export interface PatientChoice {
  way?: Way;
  /** Discharges or readmits, as the file says. */
  takeStatus?: boolean;
  /** Brings back a patient who was deleted here, with all of their rows. */
  undelete?: boolean;
  /** By the key of each clash. */
  answers?: Record<string, Answer>;
  /** By the key of each offer. */
  ticks?: Record<string, boolean>;
}

/** What the user has changed in the preview, by the file's ids. */
export interface ImportChoices {
  /** Null asks for a new area. */
  areas: ReadonlyMap<string, string | null>;
  patients: ReadonlyMap<string, PatientChoice>;
  undeletedAreaIds: readonly string[];
  undeleteTemplates: boolean;
}

export const NO_CHOICES: ImportChoices = {
  areas: new Map(),
  patients: new Map(),
  undeletedAreaIds: [],
  undeleteTemplates: false,
};

export function chosenArea({ row, suggested }: IncomingArea, { areas }: ImportChoices): string | null {
  const chosen = areas.get(row.id);
  return chosen === undefined ? suggested : chosen;
}

/** The user's choice for a patient, over what is preselected. Whatever is still undefined is theirs to answer. */
export function choiceFor(incoming: IncomingPatient, { patients }: ImportChoices): PatientChoice {
  const { theirs, match } = incoming;
  const way = match && !(match.doubt && isDoubtful(incoming)) ? 'merge' : undefined;
  // A patient who is active on both sides neither comes back nor leaves.
  return { way, takeStatus: match?.status?.kind === 'newStay', ...patients.get(theirs.id) };
}

/** Undefined while there is no answer that can be stored. */
export function answerTo({ key, preselected }: Clash, { answers }: PatientChoice): Answer | undefined {
  const answer = answers?.[key] ?? preselected;
  return typeof answer === 'object' && isTooLong(answer.both) ? undefined : answer;
}

export const isSafetyClash = ({ table, field }: Clash): boolean => table === 'patient' && isSafetyField(field);

/** Replace settles every clash but those over allergies, resuscitation status and whether a follow-up is done. */
export function clashesUnder(way: Way | undefined, { clashes }: Comparison): Clash[] {
  if (way === 'keepBoth') return [];
  const outlastsReplace = (clash: Clash): boolean =>
    clash.table === 'patient'
      ? isSafetyClash(clash)
      : !!patientTableOf(clash.table).neverReplaced?.includes(clash.field);
  return way === 'replace' ? clashes.filter(outlastsReplace) : clashes;
}

/** What the import will do with a patient, or undefined while that waits for an answer. */
export function fateOf(incoming: IncomingPatient, choices: ImportChoices): Way | 'add' | 'skip' | undefined {
  const { match, deleted } = incoming;
  const choice = choiceFor(incoming, choices);
  if (deleted && !choice.undelete) return 'skip';
  if (!match) return 'add';
  return clashesUnder(choice.way, match).every((clash) => answerTo(clash, choice)) ? choice.way : undefined;
}

/** The two may be different people. */
export function isDoubtful(incoming: IncomingPatient): boolean {
  const { match } = incoming;
  return !!match && (!!match.doubt || match.by === 'name') && groupOf({ ...incoming, deleted: false }) === 'matched';
}

/** Whether the preview puts a patient first, because there is something to confirm, answer or tick. */
export function needsChecking(incoming: IncomingPatient): boolean {
  const { match, deleted } = incoming;
  if (deleted || !match) return false;
  return isDoubtful(incoming) || !!match.status || match.clashes.length + match.offers.length > 0;
}

export function followsForAll(incoming: IncomingPatient): boolean {
  return groupOf(incoming) === 'matched' && !isDoubtful(incoming);
}

/** Matches by name that would merge only because Merge is preselected. */
export function unconfirmedByName(patients: readonly IncomingPatient[], choices: ImportChoices): IncomingPatient[] {
  return patients.filter(
    (each) =>
      each.match?.by === 'name' && fateOf(each, choices) === 'merge' && !choices.patients.get(each.theirs.id)?.way,
  );
}

/** Answers and ticks are added to those that have been given. */
export function withChoice(
  choices: ImportChoices,
  chosen: readonly IncomingPatient[],
  change: PatientChoice | ((incoming: IncomingPatient) => PatientChoice),
): ImportChoices {
  const patients = new Map(choices.patients);
  for (const incoming of chosen) {
    const [before, after] = [
      patients.get(incoming.theirs.id),
      typeof change === 'function' ? change(incoming) : change,
    ];
    patients.set(incoming.theirs.id, {
      ...before,
      ...after,
      answers: { ...before?.answers, ...after.answers },
      ticks: { ...before?.ticks, ...after.ticks },
    });
  }
  return { ...choices, patients };
}

/** One side's answer to each clash that "for all" may settle. */
export function answeringAll({ match }: IncomingPatient, side: Side): PatientChoice {
  const clashes = match?.clashes.filter((clash) => !isSafetyClash(clash)) ?? [];
  return { way: 'merge', answers: Object.fromEntries(clashes.map(({ key }) => [key, side])) };
}

/** The choices for those patients about whom a new preview says just what the last one did. */
export function choicesStillValid(choices: ImportChoices, before: Preview, after: Preview): ImportChoices {
  const shown = new Map(before.patients.map((each) => [each.theirs.id, each]));
  const unchanged = new Set(
    after.patients.filter((each) => same(each, shown.get(each.theirs.id))).map(({ theirs }) => theirs.id),
  );
  const sameAreas = same(before.areas, after.areas);
  return {
    ...(sameAreas ? choices : NO_CHOICES),
    patients: new Map([...choices.patients].filter(([id]) => unchanged.has(id))),
  };
}
