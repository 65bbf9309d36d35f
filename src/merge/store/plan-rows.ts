import { and, type SQL } from 'drizzle-orm/sql';
import { getTableColumns } from 'drizzle-orm/utils';
import { isAmong } from '@/db/batches';
import type { Reader } from '@/db/notebook';
import { patientTableOf, type PatientTable } from '@/tables';
import type { OwnRow, Side } from '@/tables/declaration';
import { mergeFields, same, type MergeOutcome } from '../rules/merge-fields';
import { isAdded, type Placement, type Placements } from '../rules/placement';
import { offerKey } from '../rules/preview';
import { recallIds } from './id-memory';

/** What one row of the file means for the notebook. The preview counts these, and the import carries them out. */
export interface RowPlan extends MergeOutcome<OwnRow> {
  placement: Placement;
  step: 'insert' | 'insertUnderNewId' | 'update' | 'leave' | 'stayDeleted';
  mine?: OwnRow;
  theirs: OwnRow;
}

export async function planRows(
  reader: Reader,
  table: PatientTable,
  rows: readonly OwnRow[],
  placements: Placements,
): Promise<RowPlan[]> {
  const {
    stored: storedTable,
    fields,
    neverReplaced,
    likeness,
    onReadmission,
    gist,
    fit = (row: OwnRow) => row,
  } = patientTableOf(table);
  const endsWith = (stay: Side, placement: Placement): boolean => onReadmission === 'clear' && placement.stay === stay;
  const incoming = rows.flatMap((row) => {
    const placement = placements.get(row.patientId);
    return placement && !endsWith('mine', placement) ? { placement, theirs: { ...row, patientId: placement.id } } : [];
  });
  if (incoming.length === 0) return [];

  const ids = incoming.map(({ theirs }) => theirs.id);
  const memory = await recallIds(reader, ids);
  const found = await readOwnRows(reader, table, isAmong(storedTable.id, ids.flatMap(memory.knownAs)));
  const stored = new Map(found.map((row) => [row.id, row]));
  const counterpart = ({ id, patientId }: OwnRow): OwnRow | undefined =>
    memory
      .knownAs(id)
      .map((each) => stored.get(each))
      .find((mine) => mine?.patientId === patientId);

  // Rows that both sides made, or that Keep both once copied, have different ids.
  const strangers = incoming.flatMap(({ placement, theirs }) =>
    isAdded(placement) || counterpart(theirs) ? [] : theirs,
  );
  const twinOf = await readTwins(
    reader,
    table,
    strangers,
    new Set(incoming.map(({ theirs }) => counterpart(theirs)?.id)),
  );

  return incoming.map(({ placement, theirs }): RowPlan => {
    const { choice, fate, referee } = placement;
    const plan = { placement, theirs, merged: fit(theirs, { theirs }, placement), changed: {}, atStake: [], lost: [] };
    const known = counterpart(theirs);
    const wanted = onReadmission === 'keep' && (choice.undelete || choice.ticks?.[offerKey('undelete', theirs.id)]);
    if (!known && !wanted && memory.wasDeleted(theirs.id)) return { ...plan, step: 'stayDeleted' };
    const mine = endsWith('theirs', placement) ? undefined : (known ?? twinOf(theirs));
    if (!mine) return { ...plan, step: fate === 'keepBoth' || stored.has(theirs.id) ? 'insertUnderNewId' : 'insert' };

    const subject = { table, id: theirs.id, neverReplaced, gist: likeness.length > 0 ? gist(mine) : undefined };
    const outcome = mergeFields(fields, { mine, theirs }, subject, referee);
    const merged = fit(outcome.merged, { mine, theirs }, placement);
    return { ...plan, ...outcome, mine, merged, step: same(merged, mine) ? 'leave' : 'update' };
  });
}

export async function readOwnRows({ db }: Reader, table: PatientTable, which: SQL | undefined): Promise<OwnRow[]> {
  return (await db.select().from(patientTableOf(table).stored).where(which)) as OwnRow[];
}

/** Gives a look-up of the stored rows that are these in all but id. It hands out each of them once. */
async function readTwins(
  reader: Reader,
  table: PatientTable,
  rows: readonly OwnRow[],
  claimed: ReadonlySet<string | undefined>,
): Promise<(row: OwnRow) => OwnRow | undefined> {
  if (rows.length === 0) return () => undefined;
  const { stored, likeness } = patientTableOf(table);
  const columns = ['patientId', ...likeness] as const;
  const keyOf = (row: OwnRow): string => JSON.stringify(columns.map((column) => row[column]));
  const narrowed = columns.slice(0, 2).map((column) =>
    isAmong(
      getTableColumns(stored)[column]!,
      rows.map((row) => row[column]),
    ),
  );
  const candidates = await readOwnRows(reader, table, and(...narrowed));
  const twins = new Map(candidates.filter(({ id }) => !claimed.has(id)).map((twin) => [keyOf(twin), twin]));
  return (row) => {
    const twin = twins.get(keyOf(row));
    twins.delete(keyOf(row));
    return twin;
  };
}
