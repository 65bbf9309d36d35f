import { startOfDay } from 'date-fns/startOfDay';
import { and, count, desc, eq, gte, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm/sql';
import type { Reader } from '@/db/notebook';
import { area, followUp, patient, type FollowUp, type Patient } from '@/db/schema';
import { isOtherDay } from '@/time/describe-time';
import { sortByDue } from './due';

const { id, patientId, text, dueAt, status, waiting, doneAt, closure, createdAt } = followUp;
const COLUMNS = { id, patientId, text, dueAt, status, waiting, doneAt, closure, createdAt };
const IS_OPEN = eq(status, 'open');
const IS_DONE = eq(status, 'done');
const OLDEST_FIRST = [createdAt, sql`followUp.rowid`];

export type ShownFollowUp = Pick<FollowUp, keyof typeof COLUMNS>;
export type ListedFollowUp = ShownFollowUp & Pick<Patient, 'name' | 'bed' | 'areaId'> & { areaName: string };

export interface OwnFollowUps {
  /** The open ones and those ticked today, soonest first. */
  current: ShownFollowUp[];
  /** How many were ticked, and how many only closed by a discharge. */
  done: number;
  closed: number;
}

const isCurrent = (now: Date): SQL | undefined =>
  or(IS_OPEN, and(isNull(closure), gte(doneAt, startOfDay(now).toISOString())));

export const isOpen = (item: Pick<FollowUp, 'status'>): boolean => item.status === 'open';

/** A read may outlast the day on which it was made. */
export function stillCurrent<Item extends ShownFollowUp>(items: readonly Item[], today: string): Item[] {
  return items.filter((item) => isOpen(item) || !isOtherDay(item.doneAt ?? undefined, today));
}

export async function readPatientFollowUps({ db, now }: Reader, ownerId: string): Promise<OwnFollowUps> {
  const own = eq(patientId, ownerId);
  const [items, [ended]] = await Promise.all([
    db
      .select(COLUMNS)
      .from(followUp)
      .where(and(own, isCurrent(now)))
      .orderBy(...OLDEST_FIRST),
    db
      .select({ all: count(), closed: count(closure) })
      .from(followUp)
      .where(and(own, IS_DONE)),
  ]);
  return { current: sortByDue(items), done: ended!.all - ended!.closed, closed: ended!.closed };
}

function readListed(
  { db }: Reader,
  which: SQL | undefined,
  order: (SQL | typeof createdAt)[],
): Promise<ListedFollowUp[]> {
  return db
    .select({ ...COLUMNS, name: patient.name, bed: patient.bed, areaId: patient.areaId, areaName: area.name })
    .from(followUp)
    .innerJoin(patient, eq(patient.id, patientId))
    .innerJoin(area, eq(area.id, patient.areaId))
    .where(which)
    .orderBy(...order);
}

const IS_ACTIVE = eq(patient.status, 'active');

/** The open items of every area and those ticked today, oldest first. */
export function readCurrentFollowUps(reader: Reader): Promise<ListedFollowUp[]> {
  return readListed(reader, and(IS_ACTIVE, isCurrent(reader.now)), OLDEST_FIRST);
}

/** One patient's, or else every active patient's. The latest first. */
export function readDoneFollowUps(reader: Reader, ownerId?: string): Promise<ListedFollowUp[]> {
  return readListed(reader, and(ownerId ? eq(patientId, ownerId) : IS_ACTIVE, IS_DONE), [desc(doneAt)]);
}

export function readDueTimes({ db }: Reader): Promise<Pick<FollowUp, 'dueAt'>[]> {
  return db
    .select({ dueAt })
    .from(followUp)
    .where(and(IS_OPEN, isNotNull(dueAt)));
}
