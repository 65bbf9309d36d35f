import { and, count, eq, max, sql } from 'drizzle-orm/sql';
import { isAmong } from '@/db/batches';
import { rememberDeleted } from '@/db/deletion';
import { editTimeOver } from '@/db/edit-time';
import type { Notebook, Reader, Writer } from '@/db/notebook';
import { area, patient, type Area, type Patient } from '@/db/schema';
import { changePatient, nextRoundPosition, removePatients } from '@/patients/patient-row';
import { currentRoundDay } from '@/patients/seen';
import { fold } from '@/text/fold';
import { InputError } from '@/text/input-error';
import { accept, requiredText } from '@/text/input-rules';
import { LIMITS } from '@/text/limits';

export type AreaProgress = Pick<Area, 'id' | 'name'> & Record<'patients' | 'seen' | 'flagged' | 'unstable', number>;

const acceptName = (typed: string): string => accept(requiredText(LIMITS.areaName), typed);

export function readAreas({ db }: Reader): Promise<Area[]> {
  return db.select().from(area).orderBy(area.position, area.createdAt);
}

export async function readAreaProgress(reader: Reader): Promise<AreaProgress[]> {
  const day = await currentRoundDay(reader);
  return reader.db
    .select({
      id: area.id,
      name: area.name,
      patients: count(patient.id),
      seen: sql<number>`count(*) FILTER (WHERE ${patient.seenOn} = ${day})`,
      flagged: sql<number>`count(*) FILTER (WHERE ${patient.unstable} OR ${patient.followFlag})`,
      unstable: sql<number>`count(*) FILTER (WHERE ${patient.unstable})`,
    })
    .from(area)
    .leftJoin(patient, and(eq(patient.areaId, area.id), eq(patient.status, 'active')))
    .groupBy(area.id)
    .orderBy(area.position, area.createdAt);
}

/** Its patients, the active ones first. */
export function readOccupants(
  { db }: Reader,
  areaId: string,
): Promise<Pick<Patient, 'name' | 'bed' | 'mrn' | 'status'>[]> {
  const { name, bed, mrn, status } = patient;
  return db
    .select({ name, bed, mrn, status })
    .from(patient)
    .where(eq(patient.areaId, areaId))
    .orderBy(status, patient.roundPosition);
}

export async function insertArea({ db, at, newId }: Writer, typedName: string): Promise<string> {
  const name = acceptName(typedName);
  const [row] = await db.select({ last: max(area.position) }).from(area);
  const id = newId();
  await db
    .insert(area)
    .values({ id, name, position: (row?.last ?? -1) + 1, sort: 'round', createdAt: at, updatedAt: at });
  return id;
}

async function requireFreeName(reader: Reader, name: string, ownerId?: string): Promise<void> {
  const others = (await readAreas(reader)).filter(({ id }) => id !== ownerId);
  if (others.some((other) => fold(other.name) === fold(name))) throw new InputError({ text: 'areaNameTaken' });
}

export function addArea(notebook: Notebook, typedName: string): Promise<string> {
  return notebook.write(async (writer) => {
    await requireFreeName(writer, acceptName(typedName));
    return insertArea(writer, typedName);
  });
}

export function renameArea(notebook: Notebook, id: string, typedName: string): Promise<void> {
  return notebook.write(async (writer) => {
    const name = acceptName(typedName);
    await requireFreeName(writer, name, id);
    await writer.db
      .update(area)
      .set({ name, updatedAt: editTimeOver(area.updatedAt, writer.at) })
      .where(eq(area.id, id));
  });
}

export async function setAreaSort(notebook: Notebook, ids: readonly string[], sort: Area['sort']): Promise<void> {
  await notebook.write(({ db }) => db.update(area).set({ sort }).where(isAmong(area.id, ids)), ['roster']);
}

export function moveArea(notebook: Notebook, movedId: string, passedId: string): Promise<void> {
  return notebook.write(async (writer) => {
    const ids = (await readAreas(writer)).map(({ id }) => id);
    const order = ids.filter((id) => id !== movedId);
    order.splice(ids.indexOf(passedId), 0, movedId);
    for (const [position, id] of order.entries()) await writer.db.update(area).set({ position }).where(eq(area.id, id));
  });
}

/** Its patients, discharged ones included, join the end of `moveTo`'s round or are deleted with it. */
export async function deleteArea(notebook: Notebook, id: string, moveTo: string | null): Promise<void> {
  await notebook.write(async (writer) => {
    const here = eq(patient.areaId, id);
    if (moveTo) {
      let roundPosition = await nextRoundPosition(writer, moveTo);
      for (const row of await writer.db.select().from(patient).where(here).orderBy(patient.roundPosition)) {
        await changePatient(writer, row, { areaId: moveTo, roundPosition: roundPosition++ });
      }
    } else {
      await removePatients(writer, here);
    }
    await writer.db.delete(area).where(eq(area.id, id));
    await rememberDeleted(writer, [id]);
  });
}
