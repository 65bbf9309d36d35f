import { documentHtml, patientMasthead, sheet, type PrintContext } from './document-frame';
import { markup, paragraphs } from './markup';
import type { PlainPatient } from './record-text';

export interface FilledNote {
  patient: PlainPatient;
  areaName: string;
  templateName: string;
  text: string;
}

const STYLE = `
main { padding-top: 6pt; font-size: 10.5pt; line-height: 1.45 }`;

export function noteHtml(note: FilledNote, context: PrintContext): string {
  const masthead = patientMasthead(note, note.templateName, context);
  const body = sheet(masthead, markup`<main>${paragraphs(note.text)}</main>`, context);
  return documentHtml({ title: context.words.templates.export.note, style: STYLE, body }, context);
}
