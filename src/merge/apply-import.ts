import { and, isNotNull, not } from 'drizzle-orm/sql';
import type { ReportProgress } from '@/backup-file/progress';
import type { OpenBackup } from '@/backup-file/read-backup';
import type { FileTables } from '@/backup-file/rows';
import { insertRows, isAmong, withLargeCache } from '@/db/batches';
import { deleteOwnRows, forgetDeleted, purgeLog, readDeleted } from '@/db/deletion';
import type { Notebook, Writer } from '@/db/notebook';
import { followUp, patient, settings, template } from '@/db/schema';
import type { Words } from '@/i18n/words';
import { capNotePlaces } from '@/notes/note-order';
import { closeFollowUps, liftClosures, REOPENED } from '@/patients/closures';
import { BACKUP_TABLES, declarationOf, PATIENT_TABLES, TABLES, type BackupTable } from '@/tables';
import type { OwnRow, PatientTableDeclaration } from '@/tables/declaration';
import { readFileMatches } from './preview-import';
import type { ImportChoices } from './rules/choices';
import { mergeTemplates } from './rules/merge-templates';
import { hasOtherId, isAdded, isDischargeVoid, tickedOffers, type Placement, type Placements } from './rules/placement';
import { groupOf, type Preview } from './rules/preview';
import { fileTables } from './store/file-tables';
import { adoptIdMemory } from './store/id-memory';
import { OutdatedPreview } from './store/outdated-preview';
import { placeAreas } from './store/place-areas';
import { planRows } from './store/plan-rows';
import { writePatients } from './store/write-patients';
import { adoptVersions, relinkCopiedNotes, removeUnfiled, writeRows } from './store/write-rows';

export interface SettledImport {
  backup: OpenBackup;
  preview: Preview;
  choices: ImportChoices;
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

export async function writeRecords(
  writer: Writer,
  { backup, preview, choices }: SettledImport,
  report: ReportProgress,
): Promise<ImportResult> {
  const { patients, skipped, later, chosenRecords } = preview;
  const matches = await readFileMatches(
    writer,
    [...patients.map(({ theirs }) => theirs), ...skipped, ...later],
    chosenRecords,
  );
  if (matches.some((match, index) => match?.id !== patients[index]?.match?.id)) throw new OutdatedPreview();

  const restoring =
    preview.kind === 'full' && !patients.some(({ deleted }) => deleted) && (await writer.db.$count(patient)) === 0;
  const everyone = new Map(patients.map((incoming) => [incoming.theirs.id, incoming]));
  const decisions = { preview, everyone, choices, areas: await placeAreas(writer, preview, choices) };
  const placements: Placements = new Map();
  const filedIds = new Map<Placement, string[]>();

  for await (const tables of fileTables(backup, report)) {
    for (const placement of await writePatients(writer, tables.patient, decisions)) {
      placements.set(placement.incoming.theirs.id, placement);
      if (placement.fate === 'replace') filedIds.set(placement, []);
    }
    if (restoring) await restoreRows(writer, tables, placements);
    else {
      for (const table of PATIENT_TABLES) {
        const written = await writeRows(writer, table, await planRows(writer, table, tables[table], placements));
        for (const { placement, merged } of written) filedIds.get(placement)?.push(merged.id);
      }
      await adoptVersions(writer, tables.earlierVersion, placements);
    }
    await adoptIdMemory(writer, tables, placements);
  }

  for (const [placement, ids] of filedIds) await removeUnfiled(writer, placement, ids);
  return finishRecords(writer, [...placements.values()]);
}

/** What can be done only once the whole file is in. */
async function finishRecords(writer: Writer, placements: readonly Placement[]): Promise<ImportResult> {
  const matched = placements.filter((each) => !isAdded(each));
  const idsOf = (test: (placement: Placement) => boolean): string[] => matched.filter(test).map(({ id }) => id);
  for (const placement of matched) {
    for (const { table, id } of tickedOffers(placement, 'delete'))
      await deleteOwnRows(writer, TABLES[table].stored, placement.id, [id]);
  }

  const reopenedIds = matched
    .flatMap((each) => (each.status === 'active' ? tickedOffers(each, 'reopen') : []))
    .map(({ id }) => id);
  await writer.db
    .update(followUp)
    .set(REOPENED)
    .where(and(isAmong(followUp.id, reopenedIds), isNotNull(followUp.closure)));
  await liftClosures(
    writer,
    idsOf((each) => each.status === 'active' && isDischargeVoid(each)),
    'undo',
  );
  await liftClosures(
    writer,
    idsOf(({ status }) => status === 'active'),
    'readmission',
  );
  await closeFollowUps(
    writer,
    idsOf(({ status }) => status === 'discharged'),
    'unseen',
  );

  await relinkCopiedNotes(
    writer,
    placements.filter(hasOtherId).map(({ id }) => id),
  );
  await capNotePlaces(writer);
  const isUpdated = ({ fate, incoming, choice }: Placement): boolean =>
    fate === 'replace' ||
    groupOf(incoming) !== 'unchanged' ||
    !!choice.takeStatus ||
    Object.values(choice.ticks ?? {}).includes(true);
  return { added: placements.length - matched.length, updated: idsOf(isUpdated).length };
}

/** A restore writes these as a merge does. Every other table goes in as it is. */
const ALWAYS_MERGED: readonly BackupTable[] = ['area', 'patient', 'template', 'deletedId', 'settings'];

/** With no patients here nothing can clash, so the rows go in as they are, and the preferences come too. */
async function restoreRows(writer: Writer, tables: FileTables, placements: Placements): Promise<void> {
  for (const table of BACKUP_TABLES.filter((name) => !ALWAYS_MERGED.includes(name))) {
    const { stored, fit } = declarationOf(table) as Partial<PatientTableDeclaration<OwnRow>>;
    const rows = tables[table] as OwnRow[];
    await insertRows(
      writer,
      stored!,
      fit ? rows.map((theirs) => fit(theirs, { theirs }, placements.get(theirs.patientId)!)) : rows,
      'skip',
    );
  }
  // Setup has just seeded the default templates, also those that the user had deleted.
  const deletedIds = tables.deletedId.map(({ id }) => id);
  if (deletedIds.length > 0) {
    await writer.db.delete(template).where(and(not(template.edited), isAmong(template.id, deletedIds)));
  }
  for (const preferences of tables.settings) await writer.db.update(settings).set(preferences);
}
