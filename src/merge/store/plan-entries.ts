import { and } from 'drizzle-orm/sql';
import type { BackupRow } from '@/backup-file/rows';
import { isAmong } from '@/db/batches';
import type { Reader } from '@/db/notebook';
import { followUp, handover, note } from '@/db/schema';
import { lostTexts, type LostText } from '@/earlier-versions/lost-text';
import { fitFollowUp, hasOtherId, isAdded, yieldsToFile, type Landing, type Landings } from '../rules/landing';
import { same } from '../rules/later-edit';
import { ENTRY_RULES, type EntryRule, type EntryTable } from '../rules/merge-entries';
import { recallIds } from './id-memory';

export const TABLES = { note, followUp, handover };

export type Entry = BackupRow<EntryTable>;

/** What one entry in the file means for the notebook. The preview counts these, and the import carries them out. */
export interface EntryPlan {
  fileId: string;
  landing: Landing;
  step: 'insert' | 'insertUnderNewId' | 'update' | 'leave' | 'stayDeleted';
  row: Entry;
  lost: LostText[];
}

function landed(row: Entry, landing: Landing, at: string): Entry {
  if ('areaId' in row) return { ...row, patientId: landing.id, areaId: landing.areaId };
  return { ...('doneAt' in row ? fitFollowUp(row, landing, at) : row), patientId: landing.id };
}

export async function planEntries(
  reader: Reader,
  name: EntryTable,
  rows: readonly Entry[],
  landings: Landings,
): Promise<EntryPlan[]> {
  const at = reader.now.toISOString();
  const incoming = rows.flatMap((row) => {
    const landing = landings.get(row.patientId);
    return landing ? { landing, theirs: landed(row, landing, at) } : [];
  });
  if (incoming.length === 0) return [];

  const [table, rule] = [TABLES[name], ENTRY_RULES[name] as EntryRule<Entry>];
  const ids = incoming.map(({ theirs }) => theirs.id);
  const memory = await recallIds(reader, ids);
  const found = await reader.db
    .select()
    .from(table)
    .where(isAmong(table.id, ids.flatMap(memory.knownAs)));
  const stored = new Map<string, Entry>(found.map((row) => [row.id, row]));
  const counterpart = ({ id, patientId }: Entry): Entry | undefined =>
    memory
      .knownAs(id)
      .map((each) => stored.get(each))
      .find((mine) => mine?.patientId === patientId);

  // A patient has one handover. Their other entries have other ids only if Keep both copied them somewhere.
  const strangers = incoming.filter(
    ({ landing, theirs }) => !isAdded(landing) && (name === 'handover' || hasOtherId(landing)) && !counterpart(theirs),
  );
  const twinOf = await readTwins(
    reader,
    name,
    strangers.map(({ theirs }) => theirs),
    new Set(incoming.map(({ theirs }) => counterpart(theirs)?.id)),
  );

  return incoming.map(({ landing, theirs }): EntryPlan => {
    const plan = { fileId: theirs.id, landing, row: theirs, lost: [] };
    const known = counterpart(theirs);
    // A handover is deleted only by a readmission, and belongs to the stay before it.
    const wanted = landing.undelete && name !== 'handover';
    if (!known && !wanted && memory.wasDeleted(theirs.id)) return { ...plan, step: 'stayDeleted' };
    const mine = known ?? twinOf(theirs);
    if (!mine)
      return { ...plan, step: landing.fate === 'keepBoth' || stored.has(theirs.id) ? 'insertUnderNewId' : 'insert' };

    const row = rule.merge(mine, theirs, yieldsToFile(landing, name));
    // A handover row comes and goes with each stay, so its earlier versions are the patient's.
    const ownerId = name === 'handover' ? landing.id : mine.id;
    const lost = lostTexts({ patientId: landing.id, ownerId }, [row, mine, theirs].map(rule.texts));
    return { ...plan, row, lost, step: same(row, mine) ? 'leave' : 'update' };
  });
}

/** Gives a look-up of the stored entries that are these in all but id. It hands out each of them once. */
async function readTwins(
  { db }: Reader,
  name: EntryTable,
  entries: readonly Entry[],
  claimed: ReadonlySet<string | undefined>,
): Promise<(entry: Entry) => Entry | undefined> {
  if (entries.length === 0) return () => undefined;
  const [table, { likeness }] = [TABLES[name], ENTRY_RULES[name] as EntryRule<Entry>];
  const keyOf = (entry: Entry): string => JSON.stringify([entry.patientId, ...likeness.map((field) => entry[field])]);
  const patientIds = entries.map(({ patientId }) => patientId);
  const times = entries.map((entry) => 'createdAt' in entry && entry.createdAt);
  const candidates = await db
    .select()
    .from(table)
    .where(
      and(isAmong(table.patientId, patientIds), 'createdAt' in table ? isAmong(table.createdAt, times) : undefined),
    );
  const twins = new Map(candidates.filter(({ id }) => !claimed.has(id)).map((twin) => [keyOf(twin), twin]));
  return (entry) => {
    const twin = twins.get(keyOf(entry));
    if (twin) twins.delete(keyOf(twin));
    return twin;
  };
}
