import type { Notebook } from '@/db/notebook';
import type { Note } from '@/db/schema';
import { isTooLong } from '@/db/text-size';
import { fullTime } from '@/documents/record-text';
import type { Words } from '@/i18n/words';
import { readRecentEvents } from '@/notes/note-queries';
import { isolate } from '@/text/direction';
import { InputError } from '@/text/input-error';
import { handoverBlocks } from './blocks';
import { restOnNotes, saveEdit } from './edits';
import { readBlockRows } from './handover-queries';

/** The event notes that a summary doesn't hold yet, each under its time. */
export function missingEvents(summary: string, events: readonly Note[], words: Words): string[] {
  return events
    .map(({ createdAt, body }) =>
      words.documents.labelled(
        fullTime(createdAt, words),
        body.includes('\n') ? `\n${body.trim()}` : isolate(body.trim(), words.direction),
      ),
    )
    .filter((text) => !summary.includes(text));
}

/** Adds today's event notes to these patients' summaries, as edits. Returns how many it added. */
export async function insertEventNotes(
  notebook: Notebook,
  patientIds: readonly string[],
  words: Words,
): Promise<number> {
  let inserted = 0;
  for (const id of patientIds) {
    const events = await notebook.read((reader) => readRecentEvents(reader, id));
    if (events.length === 0) continue;
    const [block] = await notebook.read(async (reader) =>
      handoverBlocks(await readBlockRows(reader, id), { words, now: reader.now }),
    );
    const { summary } = block!.entries;
    const missing = missingEvents(summary.value, events, words);
    const text = [summary.value.trimEnd(), ...missing].filter(Boolean).join('\n');
    if (isTooLong(text)) throw new InputError({ text: 'tooLong' });
    if (missing.length === 0) continue;
    await saveEdit(notebook, summary, text);
    await restOnNotes(notebook, summary, events);
    inserted += missing.length;
  }
  return inserted;
}
