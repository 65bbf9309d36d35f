import { eq } from 'drizzle-orm/sql';
import { readAreas } from '@/areas/area-queries';
import { isAmong } from '@/db/batches';
import type { Reader } from '@/db/notebook';
import { followUp, patient, type Area, type Patient } from '@/db/schema';
import { readMatches, type Match } from '@/patients/matching';
import { SUMMARY_COLUMNS, type PatientSummary } from '@/patients/roster';
import type { DateAnswers } from '../read/date-columns';
import { readList, type Reading } from '../read/read-list';
import type { Table } from '../table';

export interface KnownMatch extends Match {
  record: Patient;
  /** The texts of all their follow-ups, open or done. */
  jobs: string[];
}

export type ActivePatient = PatientSummary & { openJobs: string[] };

/** A list as it reads, beside everything in the notebook that bears on it. */
export interface Preview extends Reading {
  areas: Area[];
  /** One for each listed patient. */
  matches: (KnownMatch | null)[];
  active: ActivePatient[];
}

function textsByPatient(rows: readonly { patientId: string; text: string }[]): Map<string, string[]> {
  const texts = new Map<string, string[]>();
  for (const { patientId, text } of rows) if (!texts.get(patientId)?.push(text)) texts.set(patientId, [text]);
  return texts;
}

export async function readPreview(reader: Reader, table: Table, answers: DateAnswers): Promise<Preview> {
  const { db, now } = reader;
  const areas = await readAreas(reader);
  const reading = readList(table, { now, answers, areaNames: areas.map(({ name }) => name) });
  const identities = reading.patients.map(({ values }) => ({ mrn: null, dob: null, ageYears: null, ...values }));
  const matches = await readMatches(reader, identities);
  const ids = matches.flatMap((match) => match?.id ?? []);

  const jobs = () => db.select({ patientId: followUp.patientId, text: followUp.text }).from(followUp);
  const theirJobs = textsByPatient(await jobs().where(isAmong(followUp.patientId, ids)));
  const openJobs = textsByPatient(await jobs().where(eq(followUp.status, 'open')));
  const records = await db.select().from(patient).where(isAmong(patient.id, ids));
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const active = await db
    .select(SUMMARY_COLUMNS)
    .from(patient)
    .where(eq(patient.status, 'active'))
    .orderBy(patient.areaId, patient.roundPosition);

  return {
    ...reading,
    areas,
    matches: matches.map(
      (match) => match && { ...match, record: recordsById.get(match.id)!, jobs: theirJobs.get(match.id) ?? [] },
    ),
    active: active.map((each) => ({ ...each, openJobs: openJobs.get(each.id) ?? [] })),
  };
}
