import { and, desc, eq, inArray, or, sql, type SQL } from 'drizzle-orm/sql';
import { isAmong } from '@/db/batches';
import type { Reader } from '@/db/notebook';
import { result } from '@/db/schema';
import { lastCredibleTime, resultKey, type ShownResult } from './latest';

function readResults({ db }: Reader, which: SQL | undefined): Promise<ShownResult[]> {
  const { id, patientId, label, value, takenAt, position, stayId, dateInDoubt } = result;
  return db.select({ id, patientId, label, value, takenAt, position, stayId, dateInDoubt }).from(result).where(which);
}

/** Reads only the index, however long the stay. */
const isLatestAmong = (owners: SQL, now: Date): SQL => sql`(patientId, label, takenAt) IN (
  SELECT patientId, label, coalesce(max(takenAt) FILTER (WHERE NOT dateInDoubt AND takenAt <= ${lastCredibleTime(now)}), max(takenAt))
  FROM result WHERE ${owners} GROUP BY patientId, label)`;

/** All that `latestSets` needs of these patients' results. */
export function readLatestResults(reader: Reader, patientIds: readonly string[]): Promise<ShownResult[]> {
  return readResults(reader, isLatestAmong(isAmong(result.patientId, patientIds), reader.now));
}

export const COLUMNS_AT_FIRST = 4;

/** The latest of each label, and the newest `columns` times with one more, which tells whether there are older ones. */
export function readTableResults(
  reader: Reader,
  patientId: string,
  columns: number = COLUMNS_AT_FIRST,
): Promise<ShownResult[]> {
  const own = eq(result.patientId, patientId);
  const lastTimes = reader.db
    .select({ takenAt: result.takenAt })
    .from(result)
    .where(own)
    .groupBy(result.dateInDoubt, result.takenAt)
    .orderBy(result.dateInDoubt, desc(result.takenAt))
    .limit(columns + 1);
  return readResults(reader, or(and(own, inArray(result.takenAt, lastTimes)), isLatestAmong(own, reader.now)));
}

/** Every result in one row of a patient's table. */
export async function readResultRow(reader: Reader, patientId: string, label: string): Promise<ShownResult[]> {
  const own = eq(result.patientId, patientId);
  const labels = await reader.db.selectDistinct({ label: result.label }).from(result).where(own);
  const spellings = labels.map((each) => each.label).filter((each) => resultKey(each) === resultKey(label));
  return readResults(reader, and(own, inArray(result.label, spellings)));
}

export async function readResult(reader: Reader, patientId: string, id: string): Promise<ShownResult | null> {
  return (await readResults(reader, and(eq(result.patientId, patientId), eq(result.id, id))))[0] ?? null;
}
