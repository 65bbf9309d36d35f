import type { PlainPatient } from '@/tables/patient-table';
import { joinFields } from '@/text/direction';
import { documentHtml, patientMasthead, sheet, type PrintContext } from './document-frame';
import { markup, paragraphs } from './markup';

export interface FilledNote {
  patient: PlainPatient;
  areaName: string;
  templateName: string;
  /** Whether each page names the patient above the text. */
  headed: boolean;
  text: string;
}

const STYLE = `
main { padding-top: 6pt; font-size: 10.5pt; line-height: 1.45 }`;

export function noteHtml(note: FilledNote, context: PrintContext): string {
  const text = markup`<main>${paragraphs(note.text, context.words)}</main>`;
  const body = note.headed ? sheet(patientMasthead(note, note.templateName, context), text, context) : text;
  return documentHtml({ title: context.words.templates.export.note, style: STYLE, body }, context);
}

/** All that the heading of a note's PDF says about the patient, for its preview. */
export function headingLine(note: FilledNote, context: Pick<PrintContext, 'words' | 'now'>): string {
  const { subject, facts } = patientMasthead(note, note.templateName, context);
  return joinFields([subject, ...facts], context.words.direction);
}
