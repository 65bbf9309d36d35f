import { and, eq, gt, inArray, isNotNull, type SQL } from 'drizzle-orm/sql';
import { batches } from '@/db/batches';
import type { Notebook, Reader } from '@/db/notebook';
import { followUp, patient, type FollowUp, type Patient } from '@/db/schema';
import type { Topic } from '@/db/topics';

/** iOS keeps 64 pending notifications and drops the rest without a word. */
const MAX_REMINDERS = 60;
/** No screen shows a notification's id, and recording one must not start another pass. */
const NOT_SHOWN: Topic[] = [];

/** All that a reminder is made from. It holds neither the patient's name nor the item's text. */
export type ReminderSource = Pick<FollowUp, 'id' | 'dueAt' | 'status' | 'notificationId'> & Pick<Patient, 'bed'>;

export interface ReminderSources {
  now: Date;
  /** The nearest open items that are still ahead. */
  upcoming: ReminderSource[];
  /** Items whose reminder was handed to the system, which may since have shown it. */
  handedOver: ReminderSource[];
}

export async function readReminderSources({ db, now }: Reader): Promise<ReminderSources> {
  const { id, dueAt, status, notificationId } = followUp;
  const sources = (which: SQL | undefined) =>
    db
      .select({ id, dueAt, status, notificationId, bed: patient.bed })
      .from(followUp)
      .innerJoin(patient, eq(patient.id, followUp.patientId))
      .where(which);
  const ahead = and(eq(status, 'open'), gt(dueAt, now.toISOString()));
  return {
    now,
    upcoming: await sources(ahead).orderBy(dueAt, id).limit(MAX_REMINDERS),
    handedOver: await sources(isNotNull(notificationId)),
  };
}

/** A reminder takes its follow-up's id, so that scheduling it again replaces it and a tap leads back to it. */
export async function recordReminders(notebook: Notebook, ids: { withdrawn: string[]; set: string[] }): Promise<void> {
  if (ids.set.length + ids.withdrawn.length === 0) return;
  await notebook.write(async ({ db }) => {
    for (const batch of batches(ids.withdrawn)) {
      await db.update(followUp).set({ notificationId: null }).where(inArray(followUp.id, batch));
    }
    await db.update(followUp).set({ notificationId: followUp.id }).where(inArray(followUp.id, ids.set));
  }, NOT_SHOWN);
}

/** The patient that a tapped reminder is about, or null if its follow-up has been deleted. */
export async function readRemindedPatientId({ db }: Reader, reminderId: string): Promise<string | null> {
  const [row] = await db.select({ patientId: followUp.patientId }).from(followUp).where(eq(followUp.id, reminderId));
  return row?.patientId ?? null;
}
