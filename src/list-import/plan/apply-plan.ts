import { and, eq } from 'drizzle-orm/sql';
import { insertArea } from '@/areas/area-queries';
import { insertRows, isAmong } from '@/db/batches';
import { forgetDeleted, rememberDeleted } from '@/db/deletion';
import type { Writer } from '@/db/notebook';
import { area, earlierVersion, followUp, handover, patient, type FollowUp, type Patient } from '@/db/schema';
import { contains, lostText, type LostText } from '@/earlier-versions/lost-text';
import { keepLostTexts } from '@/earlier-versions/version-queries';
import { newFollowUpRow } from '@/follow-ups/follow-up-queries';
import { markDischarged } from '@/patients/discharge';
import {
  newPatientRow,
  nextRoundPosition,
  removePatients,
  revisePatient,
  storePatients,
  type PatientChanges,
} from '@/patients/patient-row';
import { markReadmitted } from '@/patients/readmit';
import type { PlainPatient } from '@/tables/patient-table';
import { isProse } from '../table';
import type { Destination } from './destinations';
import { outcomeOf, type Plan, type PlannedPatient } from './plan-import';

/** Puts back every row that a plan touched. Right only while nothing else has been edited. */
export type Reversal = (writer: Writer) => Promise<void>;

const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(({ id }) => id);

/** Makes each new area when its first patient arrives, and hands out places at the end of each round. */
class Places {
  readonly newAreas = new Map<string, string>();
  private readonly positions = new Map<string, number>();

  constructor(private readonly writer: Writer) {}

  async next({ key, ward, areaId: existing }: Destination): Promise<Pick<Patient, 'areaId' | 'roundPosition'>> {
    if (!existing && !this.newAreas.has(key)) this.newAreas.set(key, await insertArea(this.writer, ward));
    const areaId = existing ?? this.newAreas.get(key)!;
    const roundPosition = this.positions.get(areaId) ?? (await nextRoundPosition(this.writer, areaId));
    this.positions.set(areaId, roundPosition + 1);
    return { areaId, roundPosition };
  }
}

function replacedTexts({ record, differences, listed }: PlannedPatient): LostText[] {
  if (!record) return [];
  return differences
    .filter(({ field, on }) => on && isProse(field) && !contains(String(listed.values[field]), String(record[field])))
    .flatMap(({ field }) =>
      lostText(
        { patientId: record.id, ownerId: record.id },
        { field, text: String(record[field]), editedAt: record.editTimes[field] },
      ),
    );
}

async function updateRecord(writer: Writer, record: Patient, entry: PlannedPatient, places: Places): Promise<void> {
  const { listed, destination, bed, moves, fills, differences } = entry;
  const fields: string[] = [...fills, ...differences.flatMap(({ field, on }) => (on ? field : []))];
  const taken: PatientChanges = Object.fromEntries(
    Object.entries(listed.values).filter(([field]) => fields.includes(field)),
  );
  const back = record.status === 'discharged';
  const place = back || destination.areaId !== record.areaId ? await places.next(destination) : undefined;
  if (back && place) await markReadmitted(writer, record.id, { areaId: place.areaId, bed });
  await revisePatient(writer, record.id, ({ carriedOver }) => {
    const stillOld = carriedOver.filter((field) => !fields.includes(field));
    return {
      ...taken,
      ...place,
      ...(moves && { bed }),
      ...(taken.dob && { ageYears: null }),
      ...(stillOld.length < carriedOver.length && { carriedOver: stillOld }),
    };
  });
}

async function rowsAsTheyStand({ db, at }: Writer, ids: readonly string[]): Promise<Reversal> {
  const patients = await db.select().from(patient).where(isAmong(patient.id, ids));
  const handovers = await db.select().from(handover).where(isAmong(handover.patientId, ids));
  const openJobs = await db
    .select()
    .from(followUp)
    .where(and(isAmong(followUp.patientId, ids), eq(followUp.status, 'open')));
  return async (writer) => {
    await storePatients(writer, patients, 'overwrite');
    await insertRows(writer, followUp, openJobs, 'overwrite');
    await insertRows(writer, handover, handovers, 'skip');
    await forgetDeleted(writer, idsOf(handovers));
    await writer.db
      .delete(earlierVersion)
      .where(and(isAmong(earlierVersion.patientId, ids), eq(earlierVersion.keptAt, at)));
  };
}

export async function applyPlan(writer: Writer, plan: Plan): Promise<Reversal> {
  const entries = plan.entries.filter(outcomeOf);
  const leaving = plan.unlisted.flatMap((each) => (each.discharge.on ? each.patient.id : []));
  const restore = await rowsAsTheyStand(writer, [...entries.flatMap(({ record }) => record?.id ?? []), ...leaving]);

  const places = new Places(writer);
  const added: PlainPatient[] = [];
  const jobs: FollowUp[] = [];
  for (const entry of entries) {
    const { record, listed, destination } = entry;
    if (record) await updateRecord(writer, record, entry, places);
    else added.push(newPatientRow(writer, { ...listed.values, ...(await places.next(destination)) }));
    const patientId = (record ?? added.at(-1)!).id;
    for (const text of entry.jobs) jobs.push(newFollowUpRow(writer, { patientId, text, dueAt: null }));
  }
  await storePatients(writer, added);
  await insertRows(writer, followUp, jobs);
  await keepLostTexts(writer, entries.flatMap(replacedTexts));
  for (const id of leaving) await markDischarged(writer, id);

  return async (undoer) => {
    await undoer.db.delete(followUp).where(isAmong(followUp.id, idsOf(jobs)));
    await removePatients(undoer, isAmong(patient.id, idsOf(added)));
    await restore(undoer);
    await undoer.db.delete(area).where(isAmong(area.id, [...places.newAreas.values()]));
    await rememberDeleted(undoer, [...idsOf(jobs), ...places.newAreas.values()]);
  };
}
