import { eq, inArray, ne, type SQL } from 'drizzle-orm/sql';
import { isAmong } from '@/db/batches';
import type { Reader } from '@/db/notebook';
import { followUp, handover, note, patient } from '@/db/schema';
import type { Words } from '@/i18n/words';
import { rostersOf } from '@/patients/list-scope';
import { readRosters, type RosterEntry } from '@/patients/roster';
import { areaHandovers, type AreaHandover, type HandoverRows } from './blocks';
import { quotedIds } from './quoted-notes';
import { applyScope, partialFacts, type Scope } from './scope';

async function readRows(
  { db }: Reader,
  which: SQL | undefined,
  listed: readonly RosterEntry[] = [],
): Promise<HandoverRows> {
  const markers = new Map(listed.map(({ id, lookalikes }) => [id, lookalikes]));
  const patients = await db.select().from(patient).where(which).orderBy(patient.roundPosition);
  const ids = db.select({ id: patient.id }).from(patient).where(which);
  const handovers = await db.select().from(handover).where(inArray(handover.patientId, ids));
  const quoted = handovers.flatMap(({ editedFrom }) => quotedIds(editedFrom.summary));
  return {
    patients: patients.map((row) => ({ ...row, lookalikes: markers.get(row.id) ?? [] })),
    followUps: await db.select().from(followUp).where(inArray(followUp.patientId, ids)),
    handovers,
    notes: quoted.length > 0 ? await db.select().from(note).where(isAmong(note.id, quoted)) : [],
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

export async function readHandover(reader: Reader, scope: Scope, words: Words): Promise<AreaHandover[]> {
  const all = await readRosters(reader);
  const scoped = applyScope(all, scope, await readEscalatedIds(reader), words);
  const listed = scoped.rosters.flatMap(({ entries }) => entries);
  const rows = await readRows(
    reader,
    isAmong(
      patient.id,
      listed.map(({ id }) => id),
    ),
    listed,
  );
  const areas = scoped.rosters.map(({ area }) => area);
  return areaHandovers(areas, rows, { words, now: reader.now }).map((each, index) => ({
    ...each,
    partial: partialFacts(scoped, rostersOf(all, areas[index]!.id)[0]!, each.blocks.length, words),
  }));
}
