import type { FollowUp } from '@/db/schema';
import { followUpFacts } from '@/follow-ups/describe-follow-up';
import { sortByDue } from '@/follow-ups/due';
import type { Words } from '@/i18n/words';
import { admissionDay, ageAndSex, mrnLabel, safetyText } from '@/patients/describe';
import { setLine, type ResultSet } from '@/results/latest';
import { SAFETY_FIELDS, type TextField } from '@/tables/patient-fields';
import type { PlainPatient } from '@/tables/patient-table';
import { joinFields } from '@/text/direction';
import { isBlank } from '@/text/typed-text';

// A record's parts as plain text, worded once for every output.

export type PlainFollowUp = Pick<
  FollowUp,
  'id' | 'patientId' | 'text' | 'dueAt' | 'status' | 'waiting' | 'closure' | 'createdAt'
>;

/** "7 Jan 2027, 14:05". A document is read later, so it never says "today". */
export function fullTime(moment: Date | string, { dates }: Words): string {
  return dates.dayAndTime(dates.date(new Date(moment)), dates.time(new Date(moment)));
}

/** A section's text, under a warning if it dates from an earlier admission. */
export function sectionText(patient: PlainPatient, field: TextField, words: Words): string {
  if (isBlank(patient[field])) return '';
  const text = patient[field].trim();
  return patient.carriedOver.includes(field) ? `(${words.patients.fromLastAdmission})\n${text}` : text;
}

/** A line for each time at which results were taken. */
export function resultsText(sets: readonly ResultSet[], words: Words): string {
  return sets.map((set) => setLine(set, (takenAt) => fullTime(takenAt, words), words)).join('\n');
}

/** A section as the page shows it. Investigations opens with the latest results. */
export function wholeSection(
  { patient, latestResults }: { patient: PlainPatient; latestResults: readonly ResultSet[] },
  field: TextField,
  words: Words,
): string {
  const results = field === 'investigations' && resultsText(latestResults, words);
  return [results, sectionText(patient, field, words)].filter(Boolean).join('\n');
}

/** Soonest first. Ties go by age and then by id, so that the order survives a backup and a restore. */
export function openFollowUps(followUps: readonly PlainFollowUp[]): PlainFollowUp[] {
  const open = followUps.filter(({ status }) => status === 'open');
  return sortByDue(open.sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1)));
}

/** A patient's follow-ups as they would stand if the last discharge had closed none. */
export function apartFromDischarge(followUps: readonly PlainFollowUp[]): PlainFollowUp[] {
  return followUps.map((each) => (each.closure && each.closure !== 'earlierStay' ? { ...each, status: 'open' } : each));
}

/** One open follow-up a line, each with its due time or its age. */
export function followUpsText(followUps: readonly PlainFollowUp[], today: string, words: Words): string {
  return openFollowUps(followUps)
    .map((item) => {
      const facts = followUpFacts(item, today, words, (dueAt) => words.documents.due(fullTime(dueAt, words)));
      return joinFields([item.text, ...facts], words.direction);
    })
    .join('\n');
}

/** MRN, age and sex, and the day of admission, as far as they are known. */
export function identityFacts(patient: PlainPatient, today: string, words: Words): string[] {
  return [
    mrnLabel(patient.mrn, words),
    ageAndSex(patient, today, words),
    patient.status === 'active' && admissionDay(patient, today, words),
  ].flatMap((fact) => fact || []);
}

/** Allergies and resuscitation status, each on one line. */
export function safetyFacts(patient: PlainPatient, words: Words): { label: string; text: string }[] {
  return SAFETY_FIELDS.map((field) => ({
    label: words.patients.fields[field],
    text: safetyText({ ...patient, [field]: onOneLine(patient[field], words) }, field, words),
  }));
}

export function filledLines(text: string): string[] {
  return text.split('\n').filter((line) => !isBlank(line));
}

function onOneLine(text: string, words: Words): string {
  const lines = filledLines(text);
  return lines.length > 1 ? joinFields(lines, words.direction) : text;
}
