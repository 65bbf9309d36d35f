import { and, eq, inArray, type SQL } from 'drizzle-orm/sql';
import { isAmong } from '@/db/batches';
import type { Writer } from '@/db/notebook';
import { followUp, type FollowUp } from '@/db/schema';

// A discharge closes follow-ups without doing them. That is no edit, so none of this gives them a new version.

type Closure = NonNullable<FollowUp['closure']>;

export const REOPENED = { status: 'open', doneAt: null, closure: null } as const;

export async function closeFollowUps(
  { db, at }: Writer,
  patientIds: readonly string[],
  closure: Closure,
): Promise<void> {
  await db
    .update(followUp)
    .set({ status: 'done', doneAt: at, closure })
    .where(and(isAmong(followUp.patientId, patientIds), eq(followUp.status, 'open')));
}

/** For patients who are active again. After a readmission, what the discharging doctor saw stays closed. */
export async function liftClosures(
  { db }: Writer,
  patientIds: readonly string[],
  after: 'undo' | 'readmission',
): Promise<void> {
  const closedAs = (...closures: Closure[]): SQL | undefined =>
    and(isAmong(followUp.patientId, patientIds), inArray(followUp.closure, closures));
  if (after === 'readmission') await db.update(followUp).set({ closure: 'earlierStay' }).where(closedAs('seen'));
  await db.update(followUp).set(REOPENED).where(closedAs('seen', 'unseen'));
}
