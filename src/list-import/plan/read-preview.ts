import { and, eq, not, or } from 'drizzle-orm/sql';
import { readAreas } from '@/areas/area-queries';
import { isAmong } from '@/db/batches';
import type { Reader } from '@/db/notebook';
import { followUp, patient, type Area, type Patient } from '@/db/schema';
import { readMatches, type Match } from '@/patients/matching';
import { SUMMARY_COLUMNS, type PatientSummary } from '@/patients/roster';
import { calendarDate } from '@/time/calendar';
import type { DateAnswers } from '../read/date-columns';
import type { Corrections } from '../read/entries';
import { readList, type Reading } from '../read/read-list';
import { withRoles, type ChosenRoles, type Table } from '../table';
import type { HeldJob } from './additions';
import { destinationKey } from './destinations';
import { readCellMemories, readLayout, type CellMemory, type Layout } from './list-memory';

/** What the user has said about how the list reads. */
export interface Readings {
  roles?: ChosenRoles;
  answers?: DateAnswers;
  corrections?: Corrections;
}

export interface KnownMatch extends Match {
  record: Patient;
  jobs: HeldJob[];
  taken: CellMemory;
}

export type ActivePatient = PatientSummary & Pick<Patient, 'mrnKey'> & { openJobs: string[] };

/** A list as it reads, beside everything in the notebook that bears on it. */
export interface Preview extends Reading {
  today: string;
  /** With the roles that are remembered or chosen. */
  table: Table;
  answers: DateAnswers;
  layout: Layout & { known: boolean };
  areas: Area[];
  /** One for each listed patient. */
  matches: (KnownMatch | null)[];
  active: ActivePatient[];
}

async function readJobs({ db }: Reader, ids: readonly string[]): Promise<Map<string, HeldJob[]>> {
  const { patientId, text, status, closure } = followUp;
  const rows = await db
    .select({ patientId, text, status, closure })
    .from(followUp)
    .where(or(isAmong(patientId, ids), eq(status, 'open')));
  const jobs = new Map<string, HeldJob[]>();
  for (const row of rows) if (!jobs.get(row.patientId)?.push(row)) jobs.set(row.patientId, [row]);
  return jobs;
}

export async function readPreview(
  reader: Reader,
  found: Table,
  { corrections = {}, ...said }: Readings,
): Promise<Preview> {
  const { db, now } = reader;
  const areas = await readAreas(reader);
  const remembered = await readLayout(reader, found);
  const roles = { ...remembered.roles, ...said.roles };
  const table = withRoles(found, roles);
  const answers = { ...(remembered.dateOrder && { order: remembered.dateOrder }), ...said.answers };
  const wardKeys = new Set([...areas.map(({ name }) => destinationKey(name)), ...Object.keys(remembered.wards)]);
  const reading = readList(table, {
    now,
    answers,
    corrections,
    isKnownWard: (ward) => wardKeys.has(destinationKey(ward)),
  });

  const matches = await readMatches(
    reader,
    reading.patients.map(({ values, line }) => ({
      mrn: null,
      dob: null,
      ageYears: null,
      ...values,
      chosenId: corrections[line]?.recordId,
    })),
  );
  const ids = matches.flatMap((match) => match?.id ?? []);
  const jobs = await readJobs(reader, ids);
  const memories = await readCellMemories(reader, ids);
  const records = new Map(
    (await db.select().from(patient).where(isAmong(patient.id, ids))).map((row) => [row.id, row]),
  );
  const others = await db
    .select({ ...SUMMARY_COLUMNS, mrnKey: patient.mrnKey })
    .from(patient)
    .where(and(eq(patient.status, 'active'), not(isAmong(patient.id, ids))))
    .orderBy(patient.areaId, patient.roundPosition);
  const openJobsOf = (id: string): string[] =>
    jobs.get(id)?.flatMap(({ status, text }) => (status === 'open' ? text : [])) ?? [];

  return {
    ...reading,
    today: calendarDate(now),
    table,
    answers,
    layout: { ...remembered, roles, dateOrder: reading.orderShown ?? answers.order ?? null },
    areas,
    matches: matches.map(
      (match) =>
        match && {
          ...match,
          record: records.get(match.id)!,
          jobs: jobs.get(match.id) ?? [],
          taken: memories.get(match.id) ?? {},
        },
    ),
    active: [...others, ...[...records.values()].filter(({ status }) => status === 'active')].map((each) => ({
      ...each,
      openJobs: openJobsOf(each.id),
    })),
  };
}
