import { count, desc, eq } from 'drizzle-orm/sql';
import { insertRows, isAmong } from '@/db/batches';
import type { Reader, Writer } from '@/db/notebook';
import { earlierVersion, type EarlierVersion } from '@/db/schema';
import { contains, type LostText } from './lost-text';

/** Latest first. */
export function readEarlierVersions({ db }: Reader, patientIds: readonly string[]): Promise<EarlierVersion[]> {
  return db
    .select()
    .from(earlierVersion)
    .where(isAmong(earlierVersion.patientId, patientIds))
    .orderBy(desc(earlierVersion.editedAt), desc(earlierVersion.keptAt));
}

export type VersionCount = Pick<EarlierVersion, 'ownerId' | 'field'> & { kept: number };

/** Where a patient has earlier versions, without their text. */
export function countEarlierVersions({ db }: Reader, patientId: string): Promise<VersionCount[]> {
  const { ownerId, field } = earlierVersion;
  return db
    .select({ ownerId, field, kept: count() })
    .from(earlierVersion)
    .where(eq(earlierVersion.patientId, patientId))
    .groupBy(ownerId, field);
}

/** Leaves out each text that an earlier version of the same field already contains. */
export async function notYetKept<Text extends LostText>(reader: Reader, texts: readonly Text[]): Promise<Text[]> {
  if (texts.length === 0) return [];
  const placeOf = ({ patientId, ownerId, field }: LostText): string => `${patientId} ${ownerId} ${field}`;
  const patientIds = texts.map(({ patientId }) => patientId);
  const kept = new Map<string, string[]>();
  for (const version of await readEarlierVersions(reader, patientIds)) {
    kept.set(placeOf(version), [...(kept.get(placeOf(version)) ?? []), version.text]);
  }
  return texts.filter((lost) => !kept.get(placeOf(lost))?.some((text) => contains(text, lost.text)));
}

export async function keepLostTexts(writer: Writer, texts: readonly LostText[]): Promise<void> {
  const rows = (await notYetKept(writer, texts)).map((lost) => ({ ...lost, id: writer.newId(), keptAt: writer.at }));
  await insertRows(writer, earlierVersion, rows);
}
