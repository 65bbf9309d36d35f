import { and, count, eq, max, sql } from 'drizzle-orm/sql';
import { rememberDeleted } from '@/db/deletion';
import { editTimeOver } from '@/db/edit-time';
import type { Notebook, Reader, Writer } from '@/db/notebook';
import { area, patient, type Area } from '@/db/schema';
import { removePatients } from '@/patients/delete-patients';
import { changePatient, nextRoundPosition } from '@/patients/patient-row';
import { currentRoundDay } from '@/patients/seen';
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

export async function countOccupants({ db }: Reader, areaId: string): Promise<{ all: number; discharged: number }> {
  const [row] = await db
    .select({ all: count(), discharged: sql<number>`count(*) FILTER (WHERE ${patient.status} = 'discharged')` })
    .from(patient)
    .where(eq(patient.areaId, areaId));
  return row!;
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

export function addArea(notebook: Notebook, typedName: string): Promise<string> {
  return notebook.write((writer) => insertArea(writer, typedName));
}

export async function renameArea(notebook: Notebook, id: string, typedName: string): Promise<void> {
  const name = acceptName(typedName);
  await notebook.write(({ db, at }) =>
    db
      .update(area)
      .set({ name, updatedAt: editTimeOver(area.updatedAt, at) })
      .where(eq(area.id, id)),
  );
}

export async function setAreaSort(notebook: Notebook, id: string, sort: Area['sort']): Promise<void> {
  await notebook.write(({ db }) => db.update(area).set({ sort }).where(eq(area.id, id)), ['roster']);
}

export function reorderAreas(notebook: Notebook, orderedIds: string[]): Promise<void> {
  return notebook.write(async ({ db }) => {
    for (const [position, id] of orderedIds.entries()) await db.update(area).set({ position }).where(eq(area.id, id));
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
