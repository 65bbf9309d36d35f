import { and, eq, not, sql, type SQL } from 'drizzle-orm/sql';
import { insertRows, isAmong } from '@/db/batches';
import { deleteOwnRows, forgetDeleted } from '@/db/deletion';
import type { Writer } from '@/db/notebook';
import { earlierVersion, note, type EarlierVersion } from '@/db/schema';
import { lostText, type FieldText, type LostText } from '@/earlier-versions/lost-text';
import { keepLostTexts, notYetKept } from '@/earlier-versions/version-queries';
import { PATIENT_TABLES, patientTableOf, TABLES, type PatientTable } from '@/tables';
import type { OwnRow } from '@/tables/declaration';
import { textOf } from '../rules/merge-fields';
import type { Placement, Placements } from '../rules/placement';
import { recallIds, rememberAliases } from './id-memory';
import { OutdatedPreview } from './outdated-preview';
import { readOwnRows, type RowPlan } from './plan-rows';

/** A row that ends with its stay has no place of its own on the page, so its earlier versions are the patient's. */
function keptAs(table: PatientTable, { id, patientId }: OwnRow, texts: readonly FieldText[]): LostText[] {
  const ownerId = patientTableOf(table).onReadmission === 'clear' ? patientId : id;
  return texts.flatMap((text) => lostText({ patientId, ownerId }, text));
}

/** Carries out the plans, and gives them back with the ids that their rows now have. */
export async function writeRows(writer: Writer, table: PatientTable, planned: RowPlan[]): Promise<RowPlan[]> {
  const plans = planned.flatMap((plan): RowPlan[] => {
    if (plan.step === 'insertUnderNewId')
      return [{ ...plan, step: 'insert', merged: { ...plan.merged, id: writer.newId() } }];
    return plan.step === 'stayDeleted' ? [] : [plan];
  });
  if (plans.length === 0) return [];
  const rowsTo = (step: RowPlan['step']): OwnRow[] => plans.flatMap((plan) => (plan.step === step ? plan.merged : []));
  const aliases = plans.flatMap(({ theirs, merged }) =>
    merged.id === theirs.id ? [] : { foreignId: theirs.id, localId: merged.id },
  );

  await insertRows(writer, TABLES[table].stored, rowsTo('insert'));
  await insertRows(writer, TABLES[table].stored, rowsTo('update'), 'overwrite');
  await rememberAliases(writer, aliases);
  await keepLostTexts(
    writer,
    plans.flatMap(({ merged, lost }) => keptAs(table, merged, lost)),
  );
  await forgetDeleted(
    writer,
    rowsTo('insert').map(({ id }) => id),
  );
  return plans;
}

/** Before these rows go with their stay or by Replace, keeps what was written in them as earlier versions. */
export async function keepStayTexts(writer: Writer, table: PatientTable, which: SQL | undefined): Promise<void> {
  const { fields, onReadmission } = patientTableOf(table);
  if (onReadmission === 'keep') return;
  const textsOf = (row: OwnRow): LostText[] =>
    keptAs(
      table,
      row,
      Object.entries(fields).map(([name, field]) => textOf(row, name, field)),
    );
  await keepLostTexts(writer, (await readOwnRows(writer, table, which)).flatMap(textsOf));
}

/** Deletes the rows of a replaced patient that the file lacks, unless there are more than the user was told of. */
export async function removeUnfiled(
  writer: Writer,
  { id, incoming, stay }: Placement,
  sparedIds: readonly string[],
): Promise<void> {
  for (const table of PATIENT_TABLES) {
    const { stored, onReadmission } = patientTableOf(table);
    if (onReadmission === 'clear' && stay === 'mine') continue;
    const unfiled = and(eq(stored.patientId, id), not(isAmong(stored.id, sparedIds)));
    const ids = (await writer.db.select({ id: stored.id }).from(stored).where(unfiled)).map((row) => row.id as string);
    if (ids.length > (incoming.match!.atStake.onlyHere[table] ?? 0)) throw new OutdatedPreview();
    if (ids.length === 0) continue;
    await keepStayTexts(writer, table, unfiled);
    await deleteOwnRows(writer, stored, id, ids);
  }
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
export async function adoptVersions(writer: Writer, rows: EarlierVersion[], placements: Placements): Promise<void> {
  if (rows.length === 0) return;
  const ownerIds = rows.map(({ ownerId }) => ownerId);
  const { knownAs } = await recallIds(writer, ownerIds);
  const patientOf = new Map<unknown, unknown>();
  for (const { stored } of PATIENT_TABLES.map(patientTableOf)) {
    const { id, patientId } = stored;
    const owners = await writer.db
      .select({ id, patientId })
      .from(stored)
      .where(isAmong(id, ownerIds.flatMap(knownAs)));
    for (const owner of owners) patientOf.set(owner.id, owner.patientId);
  }
  const versions = rows.flatMap((row) => {
    const patientId = placements.get(row.patientId)?.id;
    const ownerId =
      row.ownerId === row.patientId ? patientId : knownAs(row.ownerId).find((id) => patientOf.get(id) === patientId);
    return patientId && ownerId ? { ...row, id: writer.newId(), patientId, ownerId } : [];
  });
  await insertRows(writer, earlierVersion, await notYetKept(writer, versions));
}
