import { eq } from 'drizzle-orm/sql';
import type { Reader } from '@/db/notebook';
import { area, followUp, type Note, type Template } from '@/db/schema';
import type { FilledNote } from '@/documents/note-html';
import type { Words } from '@/i18n/words';
import { readNotes } from '@/notes/note-queries';
import { readPatient } from '@/patients/patient-row';
import { readSettings } from '@/preferences/settings-queries';
import { latestSets } from '@/results/latest';
import { readLatestResults } from '@/results/result-queries';
import { noonOn } from '@/time/calendar';
import { exportText, type TemplateSource } from '../fill-template';
import { chosenNote } from '../note-choice';
import { readTemplates } from '../template-queries';

export interface ExportChoices extends Omit<TemplateSource, 'note'> {
  /** Newest first. */
  notes: Note[];
  templates: Template[];
  /** The one that was last chosen, or else the first. */
  template: Template | undefined;
}

export async function readExportChoices(
  reader: Reader,
  patientId: string,
  words: Words,
): Promise<ExportChoices | null> {
  const patient = await readPatient(reader, patientId);
  if (!patient) return null;
  const [home] = await reader.db.select().from(area).where(eq(area.id, patient.areaId));
  const templates = await readTemplates(reader, words);
  const { lastTemplateId } = await readSettings(reader);
  return {
    patient,
    areaName: home!.name,
    followUps: await reader.db.select().from(followUp).where(eq(followUp.patientId, patientId)),
    latestResults: latestSets(await readLatestResults(reader, [patientId]), patient, reader.now),
    notes: await readNotes(reader, patientId),
    templates,
    template: templates.find(({ id }) => id === lastTemplateId) ?? templates[0],
  };
}

/** `choice` is the value of one of the `noteOptions`. */
export function filledNote(choices: ExportChoices, choice: string, today: string, words: Words): FilledNote {
  const { patient, areaName, notes, template } = choices;
  const note = chosenNote(notes, choice, today, words);

  return {
    patient,
    areaName,
    templateName: template?.name ?? '',
    headed: template?.headed ?? true,
    text: exportText(template?.body ?? '', { ...choices, note }, noonOn(today), words),
  };
}
