import { and, eq, inArray, ne, type SQL } from 'drizzle-orm/sql';
import { readAreas } from '@/areas/area-queries';
import type { Reader } from '@/db/notebook';
import { followUp, handover, patient, type Patient } from '@/db/schema';
import type { Words } from '@/i18n/words';
import type { Flag } from '@/patients/fields';
import { areaHandovers, handoverBlocks, type AreaHandover, type Block, type HandoverRows } from './blocks';

export interface Scope {
  areaIds: readonly string[];
  flaggedOnly: boolean;
}

async function readRows({ db }: Reader, which: SQL | undefined): Promise<HandoverRows> {
  const ids = db.select({ id: patient.id }).from(patient).where(which);
  return {
    patients: await db.select().from(patient).where(which).orderBy(patient.roundPosition),
    followUps: await db.select().from(followUp).where(inArray(followUp.patientId, ids)),
    handovers: await db.select().from(handover).where(inArray(handover.patientId, ids)),
  };
}

export async function readBlock(reader: Reader, patientId: string, words: Words): Promise<Block | null> {
  return handoverBlocks(await readRows(reader, eq(patient.id, patientId)), words)[0] ?? null;
}

/** Patients whom the user has marked as watcher or unstable in the handover itself. */
export async function readEscalatedIds({ db }: Reader): Promise<string[]> {
  const rows = await db
    .select({ patientId: handover.patientId, editedFrom: handover.editedFrom })
    .from(handover)
    .where(ne(handover.illnessSeverity, 'stable'));
  return rows.filter(({ editedFrom }) => editedFrom.illnessSeverity !== undefined).map(({ patientId }) => patientId);
}

/** A severity set by hand counts as a flag, so that the filter never drops someone whom the user called unstable. */
export function isFlagged(row: Pick<Patient, 'id' | Flag>, escalatedIds: readonly string[]): boolean {
  return row.unstable || row.followFlag || escalatedIds.includes(row.id);
}

export async function readHandover(
  reader: Reader,
  { areaIds, flaggedOnly }: Scope,
  words: Words,
): Promise<AreaHandover[]> {
  const allAreas = await readAreas(reader);
  const areas = areaIds.flatMap((areaId) => allAreas.filter(({ id }) => id === areaId));
  const rows = await readRows(reader, and(inArray(patient.areaId, areaIds), eq(patient.status, 'active')));
  if (!flaggedOnly) return areaHandovers(areas, rows, words);
  const escalatedIds = await readEscalatedIds(reader);
  return areaHandovers(
    areas,
    { ...rows, patients: rows.patients.filter((row) => isFlagged(row, escalatedIds)) },
    words,
  );
}
