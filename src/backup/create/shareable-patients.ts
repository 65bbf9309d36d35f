import { subDays } from 'date-fns/subDays';
import { gte } from 'drizzle-orm/sql';
import type { Reader } from '@/db/notebook';
import { patient } from '@/db/schema';
import { readDischarged } from '@/patients/discharge';
import { sortPatients } from '@/patients/order';
import { readRosters, type FoundPatient } from '@/patients/roster';

export const SHAREABLE_DAYS = 7;

export type ShareablePatient = Omit<FoundPatient, 'exchanged'> & {
  /** Whether choosing their area chooses them. */
  withArea: boolean;
};

/** Each area's list in its order, then those discharged lately, whose discharge a colleague may need to hear of. */
export async function readShareablePatients(reader: Reader): Promise<ShareablePatient[]> {
  const active = (await readRosters(reader)).flatMap(({ area, entries }) =>
    sortPatients(entries, area.sort).map((entry) => ({ ...entry, areaName: area.name, withArea: true })),
  );
  const discharged = await readDischarged(
    reader,
    gte(patient.dischargedAt, subDays(reader.now, SHAREABLE_DAYS).toISOString()),
  );
  return [...active, ...discharged.map((each) => ({ ...each, withArea: each.exchanged }))];
}

export function idsInAreas(patients: readonly ShareablePatient[], areaIds: readonly string[]): string[] {
  return patients.flatMap(({ id, areaId, withArea }) => (withArea && areaIds.includes(areaId) ? id : []));
}
