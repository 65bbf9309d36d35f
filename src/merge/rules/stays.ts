import type { Stays } from '@/db/schema';
import type { Side } from '@/tables/declaration';
import { PATIENT_FIELDS, type PlainPatient } from '@/tables/patient-table';
import { calendarDate } from '@/time/calendar';
import { descendant, versionsOf } from './merge-fields';

type Sides = Record<Side, PlainPatient>;

/** A change of a patient's status that a file holds. It is made only with a tick. */
export interface StatusOffer {
  kind: 'discharge' | 'readmit' | 'newStay';
  /** The file's doctor made this change. Otherwise they just haven't heard of the one made here. */
  madeThere: boolean;
  /** When the status was last changed, on the side that changed it. */
  at: string | undefined;
}

const overlap = (a: readonly string[], b: readonly string[]): boolean => a.some((id) => b.includes(id));

function isLaterStay(one: PlainPatient, other: PlainPatient): boolean {
  if (overlap(one.stays.past, other.stays.current)) return true;
  if (overlap(one.stays.current, [...other.stays.current, ...other.stays.past])) return false;
  // Records that were begun apart have only their dates to go by.
  return (
    one.status === 'active' &&
    !!other.dischargedAt &&
    (!one.admittedOn || one.admittedOn >= calendarDate(new Date(other.dischargedAt)))
  );
}

export function laterStay({ mine, theirs }: Sides): Side | 'same' {
  const [mineIs, theirsIs] = [isLaterStay(mine, theirs), isLaterStay(theirs, mine)];
  if (mineIs === theirsIs) return 'same';
  return mineIs ? 'mine' : 'theirs';
}

export function statusOffer(sides: Sides): StatusOffer | null {
  const { mine, theirs } = sides;
  const stay = laterStay(sides);
  const offer = (kind: StatusOffer['kind'], madeThere = true): StatusOffer => ({
    kind,
    madeThere,
    at: (madeThere ? theirs : mine).editTimes.status,
  });
  if (stay === 'mine') return null;
  if (mine.status === theirs.status) return stay === 'theirs' && mine.status === 'active' ? offer('newStay') : null;
  const newer = stay === 'theirs' ? stay : descendant(versionsOf(sides, 'status', PATIENT_FIELDS.status));
  if (theirs.status === 'active') return offer('readmit', newer === 'theirs');
  return newer === 'mine' ? null : offer('discharge');
}

export function mergeStays(sides: Sides, goingOn: Side | 'same'): Stays {
  const { mine, theirs } = sides;
  const current =
    goingOn === 'same' ? [...new Set([...mine.stays.current, ...theirs.stays.current])] : sides[goingOn].stays.current;
  const known = new Set([mine, theirs].flatMap(({ stays }) => [...stays.past, ...stays.current]));
  return { current, past: [...known].filter((id) => !current.includes(id)) };
}
