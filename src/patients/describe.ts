import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Patient } from '@/db/schema';
import type { Words } from '@/i18n/words';
import { FLAG_REASONS, FLAGS, type Flag } from '@/tables/patient-fields';
import { isolate, joinFields } from '@/text/direction';
import { isBlank } from '@/text/typed-text';
import { noonOn } from '@/time/calendar';
import { describeSince } from '@/time/describe-time';
import { ageOf, type Aged } from './age';

/** "67M", or as much of it as is known. */
export function ageAndSex(patient: Aged & Pick<Patient, 'sex'>, today: string, words: Words): string {
  return words.patients.ageAndSex(ageOf(patient, today), patient.sex);
}

/** "MRN 00123", with the number isolated from the words around it. */
export function mrnLabel(mrn: string | null | undefined, words: Words): string | null {
  return mrn ? words.patients.mrn(isolate(mrn, words.direction)) : null;
}

/** "Day 4", where the day of admission is day 1. */
export function admissionDay({ admittedOn }: Pick<Patient, 'admittedOn'>, today: string, words: Words): string | null {
  if (!admittedOn || admittedOn > today) return null;
  return words.patients.day(differenceInCalendarDays(noonOn(today), noonOn(admittedOn)) + 1);
}

/** Allergies or resuscitation status for any output. A dash would read as "none", and old text as current. */
export function safetyText(
  patient: Pick<Patient, 'allergies' | 'resusStatus' | 'carriedOver'>,
  field: 'allergies' | 'resusStatus',
  words: Words,
): string {
  if (isBlank(patient[field])) return words.patients.notRecorded;
  if (!patient.carriedOver.includes(field)) return patient[field].trim();
  return joinFields([patient[field].trim(), `(${words.patients.fromLastAdmission})`], words.direction, ' ');
}

export function bedAndName({ bed, name }: Pick<Patient, 'bed' | 'name'>, words: Words): string {
  return joinFields([bed, name], words.direction);
}

type Flagged = Pick<Patient, Flag | (typeof FLAG_REASONS)[Flag] | 'editTimes'>;

/** When the flag was raised, or its reason last changed. */
export function flaggedAt({ editTimes }: Pick<Patient, 'editTimes'>, flag: Flag): string | undefined {
  return [editTimes[flag], editTimes[FLAG_REASONS[flag]]].filter(Boolean).sort().at(-1);
}

/** Each flag that is set. `text` is "Unstable · Hypotension · since Fri", and `reason` is that without the flag's name. */
export function flagLines(
  patient: Flagged,
  today: string,
  words: Words,
): { flag: Flag; text: string; reason: string }[] {
  return FLAGS.filter((flag) => patient[flag]).map((flag) => {
    const [reason, since] = [patient[FLAG_REASONS[flag]], describeSince(flaggedAt(patient, flag), today, words)];
    return {
      flag,
      text: joinFields([words.patients.flags[flag], reason, since], words.direction),
      reason: since ? joinFields([reason, since], words.direction) : (reason ?? ''),
    };
  });
}

/** The user's labels, and then "Discharge expected Sat 9 Jan". */
export function stayFacts(
  { labels, expectedDischargeOn }: Pick<Patient, 'labels' | 'expectedDischargeOn'>,
  words: Words,
): string[] {
  const expected = expectedDischargeOn && words.patients.expectedOn(words.dates.day(noonOn(expectedDischargeOn)));
  return [...new Set(labels.split('\n')), expected].flatMap((fact) => fact || []);
}

const MOST_NAMED = 8;

/** Who a question is about: a line for each, with bed, name and MRN. */
export function namedInFull(patients: readonly Pick<Patient, 'bed' | 'name' | 'mrn'>[], words: Words): string {
  const lines = patients
    .slice(0, MOST_NAMED)
    .map((each) => joinFields([bedText(each, words), each.name, mrnLabel(each.mrn, words)], words.direction));
  const unnamed = patients.length - lines.length;
  return [...lines, ...(unnamed > 0 ? [words.patients.andMore(unnamed)] : [])].join('\n');
}

export function bedText({ bed }: Pick<Patient, 'bed'>, words: Words): string {
  return bed ? words.patients.bed(isolate(bed, words.direction)) : words.patients.noBed;
}
