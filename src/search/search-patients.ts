import { and, desc, eq, gte, or, sql, type SQL } from 'drizzle-orm/sql';
import type { Reader } from '@/db/notebook';
import { area, patient } from '@/db/schema';
import { searchableSince } from '@/patients/discharge';
import { SUMMARY_COLUMNS, type PatientSummary } from '@/patients/roster';
import { LIMITS } from '@/text/limits';
import { searchTerms } from '@/text/search-key';

type SearchHit = PatientSummary & { areaName: string };

export const MAX_HITS = 100;

/** Active patients in the order of their areas and beds, then those discharged lately. */
export async function searchPatients({ db, now }: Reader, query: string): Promise<SearchHit[]> {
  if (query.length > LIMITS.patientName + LIMITS.mrn + LIMITS.bed) return [];
  const terms = searchTerms(query);
  if (terms.length === 0) return [];

  // `instr` has no wildcards, so % and _ need no escaping.
  const matches = terms.map((spellings) => or(...spellings.map((each) => sql`instr(${patient.searchKey}, ${each})`)));
  const among = (scope: SQL | undefined, limit: number): Promise<SearchHit[]> =>
    db
      .select({ ...SUMMARY_COLUMNS, areaName: area.name })
      .from(patient)
      .innerJoin(area, eq(area.id, patient.areaId))
      .where(and(scope, ...matches))
      .orderBy(desc(patient.dischargedAt), area.position, patient.bedSortKey)
      .limit(limit);

  const active = await among(eq(patient.status, 'active'), MAX_HITS);
  const lately = and(eq(patient.status, 'discharged'), gte(patient.dischargedAt, searchableSince(now)));
  return [...active, ...(await among(lately, MAX_HITS - active.length))];
}
