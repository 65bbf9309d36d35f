import type { Reader } from '@/db/notebook';
import { sortPatients } from '@/patients/order';
import { readRosters, type Roster } from '@/patients/roster';

/** Each area that has active patients, with them in the order of its list. */
export async function readShareablePatients(reader: Reader): Promise<Roster[]> {
  const rosters = (await readRosters(reader)).filter(({ entries }) => entries.length > 0);
  return rosters.map(({ area, entries }) => ({ area, entries: sortPatients(entries, area.sort) }));
}
