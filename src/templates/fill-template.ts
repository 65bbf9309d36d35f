import type { Note } from '@/db/schema';
import {
  apartFromDischarge,
  followUpsText,
  resultsText,
  safetyFacts,
  sectionText,
  wholeSection,
  type PlainFollowUp,
} from '@/documents/record-text';
import type { Words } from '@/i18n/words';
import { ageOf } from '@/patients/age';
import type { ResultSet } from '@/results/latest';
import type { PlainPatient } from '@/tables/patient-table';
import { anchored, directionOf, isolate } from '@/text/direction';
import { isBlank } from '@/text/typed-text';
import { calendarDate, noonOn } from '@/time/calendar';

export type Placeholder = keyof Words['templates']['placeholders'];
export type TemplateValues = Record<Placeholder, string | null>;

export interface TemplateSource {
  patient: PlainPatient;
  areaName: string;
  followUps: readonly PlainFollowUp[];
  latestResults: readonly ResultSet[];
  note: Pick<Note, 'body' | 'noteDate'> | null;
}

const BRACED_WORD = /\{(\w+)\}/g;
const ANYTHING_BRACED = /\{[^{}\n]{1,40}\}/g;
const EMPTY_VALUE = '—';
/** These read the same whichever day the record is taken from. */
const UNDATED: readonly Placeholder[] = ['name', 'dob', 'age', 'sex', 'mrn', 'date', 'note'];

export function templateValues(source: TemplateSource, now: Date, words: Words): TemplateValues {
  const { patient, note } = source;
  const age = ageOf(patient, note?.noteDate ?? calendarDate(now));
  const [allergies, resus] = safetyFacts(patient, words);
  const dated = (date: string | null): string | null => date && words.dates.date(noonOn(date));
  return {
    name: patient.name,
    dob: dated(patient.dob),
    age: age && words.documents.age(age),
    sex: patient.sex === 'unknown' ? null : words.patients.sexes[patient.sex],
    mrn: patient.mrn,
    bed: patient.bed,
    area: source.areaName,
    // The note's own date, so that yesterday's findings never go out as today's.
    date: words.dates.date(note ? noonOn(note.noteDate) : now),
    note: note && note.body.trimEnd(),
    admitted: dated(patient.admittedOn),
    discharged: patient.dischargedAt && words.dates.date(new Date(patient.dischargedAt)),
    expected: dated(patient.expectedDischargeOn),
    diagnosis: patient.diagnosis,
    allergies: allergies!.text,
    resus: resus!.text,
    pmh: sectionText(patient, 'pmh', words),
    psh: sectionText(patient, 'psh', words),
    problems: sectionText(patient, 'problems', words),
    medications: sectionText(patient, 'medications', words),
    investigations: wholeSection(source, 'investigations', words),
    results: resultsText(source.latestResults, words),
    reports: sectionText(patient, 'investigations', words),
    procedures: sectionText(patient, 'procedures', words),
    consultations: sectionText(patient, 'consultations', words),
    course: sectionText(patient, 'hospitalCourse', words),
    followups: followUpsText(apartFromDischarge(source.followUps), calendarDate(now), words),
  };
}

const isPlaceholder = (word: string, words: Words): word is Placeholder =>
  Object.hasOwn(words.templates.placeholders, word);

/** Fills in one pass, so a value that looks like a placeholder stays as it was typed. */
export function fillTemplate(body: string, values: TemplateValues, words: Words): string {
  return body
    .split('\n')
    .map((line) => fillLine(line, values, words))
    .join('\n');
}

/** A template as it goes out. If the note isn't from the record's day, `asOf`, its first paragraph ends by saying so. */
export function exportText(body: string, source: TemplateSource, asOf: Date, words: Words): string {
  const used = [...body.matchAll(BRACED_WORD)].map(([, word]) => word!).filter((word) => isPlaceholder(word, words));
  const mixed = used.some((word) => !UNDATED.includes(word)) && (used.includes('note') || used.includes('date'));
  const values = templateValues(source, asOf, words);
  const recordDate = words.dates.date(asOf);
  const remark =
    mixed && values.date !== recordDate ? `\n${words.templates.export.olderNote(values.date!, recordDate)}` : '';
  return fillTemplate(body.replace(/(?=\n\n)|$/, remark), values, words);
}

function fillLine(line: string, values: TemplateValues, words: Words): string {
  const direction = directionOf(line.replace(BRACED_WORD, '')) ?? words.direction;
  const filled = line.replace(BRACED_WORD, (typed, word: string, offset: number) => {
    if (!isPlaceholder(word, words)) return typed;
    const value = values[word];
    if (!value || isBlank(value)) return EMPTY_VALUE;
    const [textBefore, textAfter] = [offset > 0, offset + typed.length < line.length];
    // Only a paragraph that shares its line needs isolating. The rest reach the chart with no hidden marks.
    return value
      .split('\n')
      .map((paragraph, index, all) =>
        (textBefore && index === 0) || (textAfter && index === all.length - 1)
          ? isolate(paragraph, direction)
          : paragraph,
      )
      .join('\n');
  });
  return anchored(filled, direction);
}

/** Braced words that will stay literal, which are most often typing slips. */
export function unknownPlaceholders(body: string, words: Words): string[] {
  return [...new Set(body.match(ANYTHING_BRACED))].filter((typed) => !isPlaceholder(typed.slice(1, -1), words));
}
