import { and, not, sql } from 'drizzle-orm/sql';
import { insertRows, isAmong } from '@/db/batches';
import { forgetDeleted, rememberDeleted } from '@/db/deletion';
import type { Writer } from '@/db/notebook';
import { earlierVersion, followUp, note, type EarlierVersion } from '@/db/schema';
import { keepLostTexts, notYetKept } from '@/earlier-versions/version-queries';
import type { Landings } from '../rules/landing';
import type { EntryTable } from '../rules/merge-entries';
import { recallIds, rememberAliases } from './id-memory';
import { TABLES, type EntryPlan } from './plan-entries';

/** Carries out the plans, and gives them back with the ids that their rows now have. */
export async function writeEntries(writer: Writer, name: EntryTable, planned: EntryPlan[]): Promise<EntryPlan[]> {
  const plans = planned.flatMap((plan): EntryPlan[] => {
    if (plan.step === 'insertUnderNewId')
      return [{ ...plan, step: 'insert', row: { ...plan.row, id: writer.newId() } }];
    return plan.step === 'stayDeleted' ? [] : [plan];
  });
  const rowsTo = (step: EntryPlan['step']) => plans.flatMap((plan) => (plan.step === step ? plan.row : []));
  const aliases = plans.flatMap(({ fileId, row }) => (row.id === fileId ? [] : { foreignId: fileId, localId: row.id }));
  const undeleted = plans.flatMap(({ landing, row }) => (landing.undelete ? row.id : []));

  await insertRows(writer, TABLES[name], rowsTo('insert'));
  await insertRows(writer, TABLES[name], rowsTo('update'), 'overwrite');
  await rememberAliases(writer, aliases);
  await keepLostTexts(
    writer,
    plans.flatMap(({ lost }) => lost),
  );
  if (undeleted.length > 0) await forgetDeleted(writer, undeleted);
  return plans;
}

/** Deletes these patients' entries, bar the spared ones, and says how many went. */
export async function removeEntries(
  writer: Writer,
  name: EntryTable,
  patientIds: readonly string[],
  sparedIds: readonly string[],
): Promise<number> {
  const table = TABLES[name];
  const removed = await writer.db
    .delete(table)
    .where(and(isAmong(table.patientId, patientIds), not(isAmong(table.id, sparedIds))))
    .returning({ id: table.id });
  const ids = removed.map(({ id }) => id);
  if (ids.length > 0) await writer.db.delete(earlierVersion).where(isAmong(earlierVersion.ownerId, ids));
  await rememberDeleted(writer, ids);
  return ids.length;
}

/** Points these patients' notes at the ids that the notes which prefilled them have here. */
export async function relinkCopiedNotes({ db }: Writer, patientIds: readonly string[]): Promise<void> {
  const source = sql`(SELECT source.id FROM idAlias JOIN note source ON source.id = idAlias.localId
    WHERE idAlias.foreignId = note.copiedFromId AND source.patientId = note.patientId)`;
  await db
    .update(note)
    .set({ copiedFromId: source })
    .where(and(isAmong(note.patientId, patientIds), sql`EXISTS ${source}`));
}

/** Adds a backup's earlier versions to the rows here that they belong to. */
export async function adoptVersions(writer: Writer, rows: EarlierVersion[], landings: Landings): Promise<void> {
  if (rows.length === 0) return;
  const ownerIds = rows.map(({ ownerId }) => ownerId);
  const { knownAs } = await recallIds(writer, ownerIds);
  const patientOf = new Map<string, string>();
  for (const table of [note, followUp]) {
    const { id, patientId } = table;
    const owners = await writer.db
      .select({ id, patientId })
      .from(table)
      .where(isAmong(id, ownerIds.flatMap(knownAs)));
    for (const owner of owners) patientOf.set(owner.id, owner.patientId);
  }
  const versions = rows.flatMap((row) => {
    const patientId = landings.get(row.patientId)?.id;
    const ownerId =
      row.ownerId === row.patientId ? patientId : knownAs(row.ownerId).find((id) => patientOf.get(id) === patientId);
    return patientId && ownerId ? { ...row, id: writer.newId(), patientId, ownerId } : [];
  });
  await insertRows(writer, earlierVersion, await notYetKept(writer, versions));
}
