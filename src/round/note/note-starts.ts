import type { Reader } from '@/db/notebook';
import type { Words } from '@/i18n/words';
import { readExportChoices } from '@/templates/export/export-queries';
import { fillTemplate, templateValues } from '@/templates/fill-template';

/** Each template, filled in for this patient as the start of a new note. */
export async function readNoteStarts(
  reader: Reader,
  patientId: string,
  words: Words,
): Promise<{ name: string; body: string }[]> {
  const choices = await readExportChoices(reader, patientId, words);
  if (!choices) return [];
  const values = templateValues({ ...choices, note: null }, reader.now, words);
  // The note itself is still to be written, so its place is left empty.
  return choices.templates.map(({ name, body }) => ({
    name,
    body: fillTemplate(body.replaceAll('{note}', ''), values, words),
  }));
}
