import { and, eq, inArray, ne, type SQL } from 'drizzle-orm/sql';
import type { Reader } from '@/db/notebook';
import { followUp, handover, patient, type Patient } from '@/db/schema';
import type { Words } from '@/i18n/words';
import { readRosters, type RosterEntry } from '@/patients/roster';
import type { Flag } from '@/tables/patient-fields';
import { areaHandovers, type AreaHandover, type HandoverRows } from './blocks';

export interface Scope {
  areaIds: readonly string[];
  flaggedOnly: boolean;
}

async function readRows(
  { db }: Reader,
  which: SQL | undefined,
  listed: readonly RosterEntry[] = [],
): Promise<HandoverRows> {
  const markers = new Map(listed.map(({ id, lookalikes }) => [id, lookalikes]));
  const patients = await db.select().from(patient).where(which).orderBy(patient.roundPosition);
  const ids = db.select({ id: patient.id }).from(patient).where(which);
  return {
    patients: patients.map((row) => ({ ...row, lookalikes: markers.get(row.id) ?? [] })),
    followUps: await db.select().from(followUp).where(inArray(followUp.patientId, ids)),
    handovers: await db.select().from(handover).where(inArray(handover.patientId, ids)),
  };
}

/** They have no lookalike markers, which a screen takes from its list. */
export function readBlockRows(reader: Reader, patientId: string): Promise<HandoverRows> {
  return readRows(reader, eq(patient.id, patientId));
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
  const rosters = await readRosters(reader);
  const areas = areaIds.flatMap((areaId) => rosters.find(({ area }) => area.id === areaId)?.area ?? []);
  const active = and(inArray(patient.areaId, areaIds), eq(patient.status, 'active'));
  const rows = await readRows(
    reader,
    active,
    rosters.flatMap(({ entries }) => entries),
  );
  const escalatedIds = await readEscalatedIds(reader);
  const patients = rows.patients.filter((row) => !flaggedOnly || isFlagged(row, escalatedIds));
  return areaHandovers(areas, { ...rows, patients }, { words, now: reader.now });
}
