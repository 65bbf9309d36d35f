import type { Note } from '@/db/schema';
import { noteTitle } from '@/notes/note-reading';
import { flagLines, stayFacts } from '@/patients/describe';
import type { ResultSet } from '@/results/latest';
import { isSafetyField, TEXT_FIELDS } from '@/tables/patient-fields';
import type { PlainPatient } from '@/tables/patient-table';
import { isBlank } from '@/text/typed-text';
import { calendarDate, noonOn } from '@/time/calendar';
import { documentHtml, patientMasthead, safetyLine, sheet, type PrintContext } from './document-frame';
import { fields, markup, paragraphs, type Content } from './markup';
import { followUpsText, fullTime, wholeSection, type PlainFollowUp } from './record-text';

export interface WholeRecord {
  patient: PlainPatient;
  areaName: string;
  followUps: readonly PlainFollowUp[];
  latestResults: readonly ResultSet[];
  /** Newest first. */
  notes: readonly Pick<Note, 'kind' | 'title' | 'body' | 'createdAt'>[];
}

export const SECTIONS = TEXT_FIELDS.filter((field) => !isSafetyField(field));

const STYLE = `
main { font-size: 10pt }
section { margin-top: 9pt }
h2 { margin-bottom: 2pt; border-bottom: var(--rule); font-size: 9pt; break-after: avoid }`;

/** Everything about one patient. Blank sections are left out. */
export function recordHtml(record: WholeRecord, context: PrintContext): string {
  const { words } = context;
  const { patient, followUps, notes } = record;
  const { details, discharge } = words.patients;
  const { title, ...headings } = words.documents.record;
  const dated = (label: string, date: string | null): string | null =>
    date && words.documents.labelled(label, words.dates.date(noonOn(date)));
  const dates = [
    dated(details.dob, patient.dob),
    dated(details.admittedOn, patient.admittedOn),
    ...(patient.dischargedAt ? [discharge.when(fullTime(patient.dischargedAt, words))] : stayFacts(patient, words)),
  ];
  const flags = flagLines(patient, calendarDate(context.now), words).map(({ text }) => text);
  const section = (heading: Content, text: string | null): Content =>
    !!text && !isBlank(text) && markup`<section><h2>${heading}</h2>${paragraphs(text.trimEnd(), words)}</section>`;

  const content = markup`<main>
<div>${fields(dates)}</div>
${safetyLine(patient, words)}
${section(headings.flags, flags.join('\n'))}
${section(details.diagnosis, patient.diagnosis)}
${section(headings.followUps, followUpsText(followUps, calendarDate(context.now), words))}
${SECTIONS.map((field) => section(words.patients.fields[field], wholeSection(record, field, words)))}
${notes.map((note) => section(fields([noteTitle(note, words), fullTime(note.createdAt, words)]), note.body))}
</main>`;
  const body = sheet(patientMasthead(record, title, context), content, context);
  return documentHtml({ title, style: STYLE, body }, context);
}
