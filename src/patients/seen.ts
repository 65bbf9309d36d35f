import { and, eq, inArray, isNull, ne } from 'drizzle-orm/sql';
import type { Notebook, Reader, Undo } from '@/db/notebook';
import { patient, settings } from '@/db/schema';
import { readSettings } from '@/preferences/settings-queries';
import { roundDay } from '@/time/calendar';
import { ALL_AREAS } from './list-scope';
import { resetTicks, revisePatient } from './patient-row';

export async function currentRoundDay(reader: Reader): Promise<string> {
  return roundDay(reader.now, (await readSettings(reader)).seenResetTime);
}

export async function readSeenIds(reader: Reader, areaId: string = ALL_AREAS): Promise<string[]> {
  const day = await currentRoundDay(reader);
  const rows = await reader.db
    .select({ id: patient.id })
    .from(patient)
    .where(
      and(
        areaId === ALL_AREAS ? undefined : eq(patient.areaId, areaId),
        eq(patient.status, 'active'),
        eq(patient.seenOn, day),
      ),
    );
  return rows.map(({ id }) => id);
}

export function setSeen(notebook: Notebook, id: string, seen: boolean): Promise<void> {
  return notebook.write(
    (writer) => revisePatient(writer, id, async () => ({ seenOn: seen ? await currentRoundDay(writer) : null })),
    ['ticks'],
  );
}

/** The nightly reset. It writes only when the round day has changed since it last ran. */
export async function clearOldTicks(notebook: Notebook): Promise<void> {
  const upToDate = await notebook.read(async (reader) => {
    const { seenResetTime, lastSeenResetDate } = await readSettings(reader);
    return lastSeenResetDate === roundDay(reader.now, seenResetTime);
  });
  if (upToDate) return;
  await notebook.write(
    async (writer) => {
      const day = await currentRoundDay(writer);
      // A tick from a later day, made while the clock was ahead, would otherwise come back on that day.
      await resetTicks(writer, and(eq(patient.status, 'active'), ne(patient.seenOn, day)), null);
      await writer.db.update(settings).set({ lastSeenResetDate: day });
    },
    ['ticks', 'settings'],
  );
}

/** A new reset time can rename the current round day, so standing ticks move with it. */
export function setSeenResetTime(notebook: Notebook, seenResetTime: string): Promise<void> {
  return notebook.write(
    async (writer) => {
      const { db, now } = writer;
      const [formerDay, day] = [await currentRoundDay(writer), roundDay(now, seenResetTime)];
      await resetTicks(writer, ne(patient.seenOn, formerDay), null);
      await resetTicks(writer, eq(patient.seenOn, formerDay), day);
      await db.update(settings).set({ seenResetTime, lastSeenResetDate: day });
    },
    ['ticks', 'settings'],
  );
}

export function startNewRound(notebook: Notebook, areaId: string): Promise<Undo> {
  return notebook.write(
    async (writer) => {
      const day = await currentRoundDay(writer);
      const ticked = inArray(patient.id, await readSeenIds(writer, areaId));
      await resetTicks(writer, ticked, null);
      return () =>
        notebook.write((undoing) => resetTicks(undoing, and(ticked, isNull(patient.seenOn)), day), ['ticks']);
    },
    ['ticks'],
  );
}
