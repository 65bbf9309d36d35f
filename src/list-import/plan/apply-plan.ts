import { and, eq, isNotNull, or } from 'drizzle-orm/sql';
import { insertArea, readAreas } from '@/areas/area-queries';
import { insertRows, isAmong } from '@/db/batches';
import { forgetDeleted, rememberDeleted } from '@/db/deletion';
import type { Writer } from '@/db/notebook';
import { area, earlierVersion, followUp, handover, note, patient, result, type Note, type Patient } from '@/db/schema';
import { keepLostTexts } from '@/earlier-versions/version-queries';
import { newFollowUpRow } from '@/follow-ups/follow-up-queries';
import type { Words } from '@/i18n/words';
import { nextNotePlace } from '@/notes/note-order';
import { markDischarged } from '@/patients/discharge';
import {
  changePatients,
  newPatientRow,
  nextRoundPosition,
  removePatients,
  storePatients,
  type PatientChanges,
} from '@/patients/patient-row';
import { markReadmitted } from '@/patients/readmit';
import { newResultRows } from '@/results/add-results';
import type { PlainPatient } from '@/tables/patient-table';
import { calendarDate } from '@/time/calendar';
import { readPatients, restorePatients } from './change-patients';
import { areaNamed, type Destination } from './destinations';
import { remember, type CellMemory } from './list-memory';
import { cellsTaken, changesTo, replacedTexts, withKeptLines } from './patient-rows';
import { jobsToAdd, outcomeOf, type Plan, type PlannedPatient } from './plan';

/** Puts back every row that a plan touched. Right only while nothing else has been edited. */
export type Reversal = (writer: Writer) => Promise<void>;

const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(({ id }) => id);

/** Makes each new area when its first patient arrives, and hands out places at the end of each round. */
class Places {
  readonly madeIds: string[] = [];
  private readonly newAreas = new Map<string, string>();
  private readonly positions = new Map<string, number>();

  constructor(private readonly writer: Writer) {}

  known({ key, areaId }: Destination): string | undefined {
    return areaId ?? this.newAreas.get(key);
  }

  async areaOf(destination: Destination): Promise<string> {
    const { key, ward } = destination;
    let id = this.known(destination) ?? areaNamed(await readAreas(this.writer), ward);
    if (!id) this.madeIds.push((id = await insertArea(this.writer, ward)));
    this.newAreas.set(key, id);
    return id;
  }

  async next(destination: Destination): Promise<Pick<Patient, 'areaId' | 'roundPosition'>> {
    const areaId = await this.areaOf(destination);
    const roundPosition = this.positions.get(areaId) ?? (await nextRoundPosition(this.writer, areaId));
    this.positions.set(areaId, roundPosition + 1);
    return { areaId, roundPosition };
  }
}

/** For what a discharge or a readmission does to a patient's other rows. */
async function stayRowsAsTheyStand({ db }: Writer, ids: readonly string[]): Promise<Reversal> {
  const handovers = await db.select().from(handover).where(isAmong(handover.patientId, ids));
  const unticked = or(eq(followUp.status, 'open'), isNotNull(followUp.closure));
  const jobs = await db
    .select()
    .from(followUp)
    .where(and(isAmong(followUp.patientId, ids), unticked));
  return async (writer) => {
    await insertRows(writer, followUp, jobs, 'overwrite');
    await insertRows(writer, handover, handovers, 'skip');
    await forgetDeleted(writer, idsOf(handovers));
  };
}

const datedResults = ({ results }: PlannedPatient, plan: Plan): Required<PlannedPatient['results'][number]>[] =>
  results.map(({ pieces, takenAt }) => ({ pieces, takenAt: takenAt ?? plan.takenAt! }));

/** Adds the jobs, results and notes. */
async function addOwnRows(
  writer: Writer,
  owners: ReadonlyMap<PlannedPatient, PlainPatient>,
  plan: Plan,
  words: Words,
): Promise<Reversal> {
  const { at, now } = writer;
  const jobs = [...owners].flatMap(([entry, { id }]) =>
    jobsToAdd(entry).map((text) => newFollowUpRow(writer, { patientId: id, text, dueAt: null })),
  );
  const results = [...owners].flatMap(([entry, owner]) =>
    datedResults(entry, plan)
      .flatMap(({ pieces, takenAt }) =>
        newResultRows(
          writer,
          owner,
          pieces.filter((piece) => piece.kind === 'result'),
          takenAt,
        ),
      )
      .map((row, position) => ({ ...row, position })),
  );
  const notes: Note[] = [];
  for (const [entry, { id: patientId }] of owners) {
    if (entry.notes.length === 0) continue;
    const body = entry.notes.map(({ text }) => text).join('\n');
    const orderedAt = entry.record ? await nextNotePlace(writer, patientId) : at;
    const times = { noteDate: calendarDate(now), orderedAt, createdAt: at, updatedAt: at, editTimes: {}, versions: {} };
    notes.push({
      id: writer.newId(),
      patientId,
      kind: 'custom',
      title: words.listImport.noteTitle,
      body,
      copiedFromId: null,
      ...times,
    });
  }
  await insertRows(writer, followUp, jobs);
  await insertRows(writer, result, results);
  await insertRows(writer, note, notes);

  return async (undoer) => {
    const ids = idsOf([...jobs, ...results, ...notes]);
    for (const table of [followUp, result, note]) await undoer.db.delete(table).where(isAmong(table.id, ids));
    await rememberDeleted(undoer, ids);
  };
}

export async function applyPlan(writer: Writer, plan: Plan, words: Words): Promise<Reversal> {
  const entries = plan.entries.filter(outcomeOf);
  const returning = entries.filter(({ record }) => record?.status === 'discharged');
  const returningIds = returning.map(({ record }) => record!.id);
  const leavingIds = plan.unlisted.flatMap((each) => (each.discharge.on ? each.patient.id : []));
  const before = await readPatients(writer, [...entries.flatMap(({ record }) => record?.id ?? []), ...leavingIds]);
  const restoreStays = await stayRowsAsTheyStand(writer, [...returningIds, ...leavingIds]);

  const places = new Places(writer);
  for (const id of leavingIds) await markDischarged(writer, id);
  for (const { record, destination, bed } of returning) {
    await markReadmitted(writer, record!.id, { areaId: await places.areaOf(destination), bed });
  }
  const readmitted = await readPatients(writer, returningIds);

  const owners = new Map<PlannedPatient, PlainPatient>();
  const added: PlainPatient[] = [];
  const edits: [Patient, PatientChanges][] = [];
  for (const entry of entries) {
    const { record, listed, destination } = entry;
    const results = datedResults(entry, plan);
    const row = record && (readmitted.get(record.id) ?? before.get(record.id));
    if (row) {
      const staying = places.known(destination) === row.areaId && !readmitted.has(row.id);
      const place = staying ? {} : await places.next(destination);
      edits.push([row, withKeptLines({ ...changesTo(row, entry), ...place }, row, results, words)]);
    } else if (record) {
      throw new Error('The patient has been deleted');
    } else {
      const values = { ...listed.values, ...(await places.next(destination)) };
      added.push(newPatientRow(writer, withKeptLines(values, undefined, results, words)));
    }
    owners.set(entry, row ?? added.at(-1)!);
  }
  await storePatients(writer, added);
  await changePatients(writer, edits);
  await keepLostTexts(writer, entries.flatMap(replacedTexts));
  const removeOwnRows = await addOwnRows(writer, owners, plan, words);

  const memories = new Map<string, CellMemory>();
  for (const entry of plan.entries) {
    const cells = entry.included.on && cellsTaken(entry);
    if (cells) memories.set((entry.record ?? owners.get(entry)!).id, cells);
  }
  const wards = plan.destinations.flatMap((each) =>
    each.ward && places.known(each) ? [[each.key, places.known(each)]] : [],
  );
  const forget = await remember(
    writer,
    { ...plan.layout, wards: { ...plan.layout.wards, ...Object.fromEntries(wards) } },
    memories,
  );

  const keptNow = and(isAmong(earlierVersion.patientId, [...before.keys()]), eq(earlierVersion.keptAt, writer.at));
  return async (undoer) => {
    for (const reverse of [forget, removeOwnRows, restoreStays]) await reverse(undoer);
    await removePatients(undoer, isAmong(patient.id, idsOf(added)));
    await restorePatients(undoer, before);
    await undoer.db.delete(earlierVersion).where(keptNow);
    await undoer.db.delete(area).where(isAmong(area.id, places.madeIds));
    await rememberDeleted(undoer, places.madeIds);
  };
}
