import { and, desc, eq, gte, or, sql, type SQL } from 'drizzle-orm/sql';
import { asOneValue } from '@/db/as-one-value';
import { isAmong } from '@/db/batches';
import type { Notebook, Reader } from '@/db/notebook';
import { area, followUp, note, patient } from '@/db/schema';
import { searchableSince } from '@/patients/discharge';
import { SUMMARY_COLUMNS, type PatientSummary } from '@/patients/roster';
import { readLatestResults } from '@/results/result-queries';
import { inFull, searchTerms, type SearchTerms } from '@/text/search-key';
import { isTooLongToSearch } from './exact-match';
import { findFurther, type PartReaders, type Progress } from './further-matches';
import { FOLLOW_UP_FIELDS, HEADING_FIELDS, NOTE_FIELDS, SECTION_FIELDS } from './record-parts';

export type SearchHit = PatientSummary & { areaName: string; searchKey: string };

export const MAX_HITS = 100;

const isActive = (): SQL => eq(patient.status, 'active');
const leftLately = (now: Date): SQL | undefined =>
  and(eq(patient.status, 'discharged'), gte(patient.dischargedAt, searchableSince(now)));

async function readHits({ db }: Reader, which: SQL | undefined, limit = -1, ...first: SQL[]): Promise<SearchHit[]> {
  const rows = await db
    .select({ hit: asOneValue<SearchHit>({ ...SUMMARY_COLUMNS, searchKey: patient.searchKey, areaName: area.name }) })
    .from(patient)
    .innerJoin(area, eq(area.id, patient.areaId))
    .where(which)
    .orderBy(...first, patient.status, desc(patient.dischargedAt), area.position, patient.bedSortKey)
    .limit(limit);
  return rows.map(({ hit }) => hit);
}

/** `instr` has no wildcards, so % and _ need no escaping. */
function keyMatches(terms: SearchTerms): SQL | undefined {
  return and(
    ...terms.map((spellings) => or(...spellings.map((each) => sql`instr(${patient.searchKey}, ${each}) > 0`))),
  );
}

/**
 * Those who match by name, MRN, bed or place: the active, then those discharged lately. Among each, whole matches come
 * first, and then the order is that of areas and beds.
 */
export async function searchPatients(reader: Reader, query: string): Promise<SearchHit[]> {
  if (isTooLongToSearch(query)) return [];
  const anywhere = searchTerms(query);
  if (anywhere.length === 0) return [];

  const areas = anywhere.length > 1 ? await reader.db.select({ id: area.id, name: area.name }).from(area) : [];
  const named = areas
    .map(({ id, name }) => ({ id, terms: searchTerms(query, name) }))
    .filter(({ terms }) => terms.length < anywhere.length);
  const matches = (adapt = (terms: SearchTerms) => terms): SQL =>
    or(
      keyMatches(adapt(anywhere)),
      ...named.map(({ id, terms }) => and(keyMatches(adapt(terms)), eq(patient.areaId, id))),
    )!;
  const [found, wholeFirst] = [matches(), desc(matches(inFull))];

  const active = await readHits(reader, and(isActive(), found), MAX_HITS, wholeFirst);
  return [
    ...active,
    ...(await readHits(reader, and(leftLately(reader.now), found), MAX_HITS - active.length, wholeFirst)),
  ];
}

function columns<Table, Name extends keyof Table>(table: Table, names: readonly Name[]): Pick<Table, NoInfer<Name>> {
  return Object.fromEntries(names.map((name) => [name, table[name]])) as Pick<Table, Name>;
}

function partReaders(notebook: Notebook): PartReaders<SearchHit> {
  const idsOf = (patients: SearchHit[]): string[] => patients.map(({ id }) => id);
  function reading<Row>(read: (db: Reader['db'], ids: string[]) => PromiseLike<Row[]>) {
    return (patients: SearchHit[]) => notebook.read(({ db }) => read(db, idsOf(patients)));
  }
  return {
    heading: reading((db, ids) =>
      db.select(columns(patient, HEADING_FIELDS)).from(patient).where(isAmong(patient.id, ids)),
    ),
    sections: reading((db, ids) =>
      db.select(columns(patient, SECTION_FIELDS)).from(patient).where(isAmong(patient.id, ids)),
    ),
    followUps: reading((db, ids) =>
      db
        .select(columns(followUp, FOLLOW_UP_FIELDS))
        .from(followUp)
        .where(isAmong(followUp.patientId, ids))
        .orderBy(desc(eq(followUp.status, 'open')), desc(followUp.createdAt)),
    ),
    results: async (patients) =>
      (await notebook.read((reader) => readLatestResults(reader, idsOf(patients)))).sort((a, b) =>
        a.takenAt < b.takenAt ? 1 : -1,
      ),
    notes: reading((db, ids) =>
      db
        .select(columns(note, NOTE_FIELDS))
        .from(note)
        .where(isAmong(note.patientId, ids))
        .orderBy(desc(note.patientId), desc(note.orderedAt), desc(note.id)),
    ),
  };
}

/** Similar names and matches in the record, among `patientIds` or else everyone whom search covers. */
export async function searchFurther(
  notebook: Notebook,
  query: string,
  patientIds: readonly string[] | undefined,
  progress: Progress<SearchHit>,
): Promise<void> {
  const patients = await notebook.read((reader) =>
    readHits(reader, patientIds ? isAmong(patient.id, patientIds) : or(isActive(), leftLately(reader.now))),
  );
  await findFurther(query, patients, partReaders(notebook), progress);
}
