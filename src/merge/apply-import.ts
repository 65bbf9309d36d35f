import { and, not } from 'drizzle-orm/sql';
import type { ReportProgress } from '@/backup-file/progress';
import type { OpenBackup } from '@/backup-file/read-backup';
import type { FileTables } from '@/backup-file/rows';
import { insertRows, isAmong, withLargeCache } from '@/db/batches';
import { forgetDeleted, purgeLog, readDeleted } from '@/db/deletion';
import type { Notebook, Writer } from '@/db/notebook';
import { earlierVersion, idAlias, patient, settings, template } from '@/db/schema';
import type { Words } from '@/i18n/words';
import { capNotePlaces } from '@/notes/note-order';
import { markDischarged } from '@/patients/discharge';
import { readMatches } from '@/patients/matching';
import { replacementLoss, type Choices } from './rules/choices';
import {
  hasOtherId,
  isAdded,
  isDischarged,
  isUpdated,
  yieldsToFile,
  type Landing,
  type Landings,
} from './rules/landing';
import { ENTRY_TABLES } from './rules/merge-entries';
import { mergeTemplates } from './rules/merge-templates';
import type { EntryCounts, Preview } from './rules/preview';
import { fileTables } from './store/file-tables';
import { adoptIdMemory } from './store/id-memory';
import { OutdatedPreview } from './store/outdated-preview';
import { placeAreas } from './store/place-areas';
import { planEntries, TABLES } from './store/plan-entries';
import { adoptVersions, relinkCopiedNotes, removeEntries, writeEntries } from './store/write-entries';
import { writePatients } from './store/write-patients';

export interface SettledImport {
  backup: OpenBackup;
  preview: Preview;
  choices: Choices;
}

/** Numbers of patients. */
export interface ImportResult {
  added: number;
  updated: number;
}

/** One transaction: a failure or a cancellation at any point leaves the notebook as it was. */
export async function applyImport(
  notebook: Notebook,
  settled: SettledImport,
  words: Words,
  report: ReportProgress,
): Promise<ImportResult> {
  try {
    return await notebook.write(async (writer) => {
      await writeTemplates(writer, settled, words);
      return withLargeCache(writer, () => writeRecords(writer, settled, report));
    });
  } finally {
    // The log has grown as large as the import, and holds whatever was replaced or rolled back.
    await purgeLog(notebook);
  }
}

async function writeTemplates(writer: Writer, { preview, choices }: SettledImport, words: Words): Promise<void> {
  const ids = preview.templates.map(({ id }) => id);
  if (choices.undeleteTemplates) await forgetDeleted(writer, ids);
  const deleted = await readDeleted(writer, ids);
  const rows = mergeTemplates(
    await writer.db.select().from(template),
    preview.templates.filter(({ id }) => !deleted.has(id)),
    (loser) => ({ ...loser, id: writer.newId(), kind: 'custom', name: words.fileImport.earlier.template(loser.name) }),
  );
  await insertRows(writer, template, rows, 'overwrite');
}

async function writeRecords(
  writer: Writer,
  { backup, preview, choices }: SettledImport,
  report: ReportProgress,
): Promise<ImportResult> {
  const matches = await readMatches(
    writer,
    preview.arrivals.map(({ theirs }) => theirs),
  );
  if (preview.arrivals.some(({ match }, index) => match?.id !== matches[index]?.id)) throw new OutdatedPreview();

  const restoring =
    preview.kind === 'full' &&
    !preview.arrivals.some(({ deleted }) => deleted) &&
    (await writer.db.$count(patient)) === 0;
  const arrivals = new Map(preview.arrivals.map((arrival) => [arrival.theirs.id, arrival]));
  const decisions = { kind: preview.kind, arrivals, choices, areas: await placeAreas(writer, preview, choices) };
  const landings: Landings = new Map();
  const spared: string[] = [];

  for await (const tables of fileTables(backup, report)) {
    for (const landing of await writePatients(writer, tables.patient, decisions))
      landings.set(landing.theirs.id, landing);
    if (restoring) await restoreRows(writer, tables, landings);
    else {
      for (const name of ENTRY_TABLES) {
        const written = await writeEntries(writer, name, await planEntries(writer, name, tables[name], landings));
        for (const { landing, row } of written) if (yieldsToFile(landing, name)) spared.push(row.id);
      }
      await adoptVersions(writer, tables.earlierVersion, landings);
    }
    await adoptIdMemory(writer, tables);
  }
  return finishRecords(writer, [...landings.values()], spared, replacementLoss(preview.arrivals, choices));
}

/** What can be done only once the whole file is in. `agreedLoss` is what the user was told that Replace would delete. */
async function finishRecords(
  writer: Writer,
  landings: readonly Landing[],
  sparedIds: readonly string[],
  agreedLoss: EntryCounts,
): Promise<ImportResult> {
  const idsOf = (test: (landing: Landing) => boolean): string[] => landings.filter(test).map(({ id }) => id);
  for (const name of ENTRY_TABLES) {
    const yielding = idsOf((landing) => yieldsToFile(landing, name));
    const removed = await removeEntries(writer, name, yielding, sparedIds);
    if (name !== 'handover' && removed > agreedLoss[name]) throw new OutdatedPreview();
  }
  for (const id of idsOf(isDischarged)) await markDischarged(writer, id);
  await relinkCopiedNotes(writer, idsOf(hasOtherId));
  await capNotePlaces(writer);
  return { added: idsOf(isAdded).length, updated: idsOf(isUpdated).length };
}

/** With no patients here nothing can clash, so the rows go in as they are, and the preferences come too. */
async function restoreRows(writer: Writer, tables: FileTables, landings: Landings): Promise<void> {
  const handovers = tables.handover.map((row) => ({ ...row, areaId: landings.get(row.patientId)!.areaId }));
  await insertRows(writer, TABLES.note, tables.note);
  await insertRows(writer, TABLES.followUp, tables.followUp);
  await insertRows(writer, TABLES.handover, handovers);
  await insertRows(writer, earlierVersion, tables.earlierVersion);
  await insertRows(writer, idAlias, tables.idAlias, 'skip');
  // Setup has just seeded the default templates, also those that the user had deleted.
  const deletedIds = tables.deletedId.map(({ id }) => id);
  if (deletedIds.length > 0) {
    await writer.db.delete(template).where(and(not(template.edited), isAmong(template.id, deletedIds)));
  }
  for (const preferences of tables.settings) await writer.db.update(settings).set(preferences);
}
