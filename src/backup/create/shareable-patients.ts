import { readAreas } from '@/areas/area-queries';
import type { Reader } from '@/db/notebook';
import { sortPatients } from '@/patients/order';
import { readRoster, type Roster } from '@/patients/roster';

/** Each area that has active patients, with them in the order of its list. */
export async function readShareablePatients(reader: Reader): Promise<Roster[]> {
  const rosters: Roster[] = [];
  for (const area of await readAreas(reader)) {
    const roster = await readRoster(reader, area.id);
    if (roster?.entries.length) rosters.push({ area, entries: sortPatients(roster.entries, area.sort) });
  }
  return rosters;
}
