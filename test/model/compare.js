import { readAreaProgress } from '@/areas/area-queries';
import * as schema from '@/db/schema';
import { readEarlierVersions } from '@/earlier-versions/version-queries';
import { readNotes } from '@/notes/note-queries';
import { sortPatients } from '@/patients/order';
import { readRosters } from '@/patients/roster';
import { readSeenIds } from '@/patients/seen';
import { readOpenFollowUps } from '../support/follow-ups';
import { FIELDS, flagRank, HANDOVER_FIELDS, latestFirst, listOf } from './model';

const byId = (rows, describe) => Object.fromEntries(rows.map((row) => [row.id, describe(row)]));
const openOf = ({ followUps }) => followUps.filter(({ done }) => !done);
const only = (row, fields) => Object.fromEntries(fields.map((field) => [field, row[field]]));

function expected({ model, day, now }) {
  const open = model.patients.flatMap((patient) => openOf(patient).map((each) => ({ ...each, patient })));
  return {
    areas: model.areas.map((area) => {
      const list = listOf(model, area);
      const seen = list.filter(({ seenOn }) => seenOn === day);
      return {
        name: area.name,
        counts: [list.length, seen.length, list.filter((each) => flagRank(each) < 2).length],
        list: list.map((each) => [each.id, seen.includes(each), openOf(each).length]),
      };
    }),
    patients: byId(model.patients, (patient) => ({
      ...only(patient, ['name', 'mrn', 'bed', 'areaId', 'dischargedAt', 'flags', 'fields', 'handover', 'stay']),
      results: byId(patient.results, ({ label, value }) => [label, value]),
      notes: latestFirst(patient).map((note) => only(note, ['id', 'title', 'body', 'createdAt'])),
    })),
    followUps: byId(open, ({ patient, text, dueAt, waiting = false }) => [
      patient.name,
      patient.bed,
      text,
      dueAt,
      waiting,
    ]),
    reminders: byId(
      open.filter(({ dueAt }) => Date.parse(dueAt) > now),
      ({ patient, dueAt }) => [dueAt, 'Follow-up due', patient.bed ? `Bed ${patient.bed}` : ''],
    ),
    templates: model.templates,
  };
}

async function readAreas(reader) {
  const [areas, rosters, seenIds] = [[], await readRosters(reader), await readSeenIds(reader)];
  for (const { id, name, patients, seen, flagged } of await readAreaProgress(reader)) {
    const { area, entries } = rosters.find((roster) => roster.area.id === id);
    const list = sortPatients(entries, area.sort).map((row) => [row.id, seenIds.includes(row.id), row.dueTimes.length]);
    areas.push({ name, counts: [patients, seen, flagged], list });
  }
  return areas;
}

async function readPatients(reader) {
  const handovers = await reader.db.select().from(schema.handover);
  const results = await reader.db.select().from(schema.result);
  const patients = {};
  for (const row of await reader.db.select().from(schema.patient)) {
    const handover = handovers.find(({ patientId }) => patientId === row.id);
    const edited = HANDOVER_FIELDS.filter((field) => handover?.editedFrom[field] !== undefined);
    const notes = await readNotes(reader, row.id);
    patients[row.id] = {
      ...only(row, ['name', 'mrn', 'bed', 'areaId']),
      dischargedAt: row.dischargedAt && Date.parse(row.dischargedAt),
      flags: { unstable: row.unstableReason, followFlag: row.followReason },
      fields: only(row, FIELDS),
      stay: only(row, ['labels', 'expectedDischargeOn']),
      results: byId(
        results.filter(({ patientId }) => patientId === row.id),
        ({ label, value }) => [label, value],
      ),
      handover: only(handover, edited),
      notes: notes.map(({ id, title, body, createdAt }) => ({ id, title, body, createdAt: Date.parse(createdAt) })),
    };
  }
  return patients;
}

async function actual(reader, { reminders }) {
  return {
    areas: await readAreas(reader),
    patients: await readPatients(reader),
    followUps: byId(await readOpenFollowUps(reader), ({ name, bed, text, dueAt, waiting }) => [
      name,
      bed,
      text,
      dueAt,
      waiting,
    ]),
    reminders: byId(await reminders.scheduled(), ({ dueAt, title, body }) => [
      dueAt,
      title,
      body.replace(/\p{Cf}/gu, ''),
    ]),
    templates: byId(await reader.db.select().from(schema.template), ({ edited, body }) => (edited ? body : null)),
  };
}

export async function expectAgreement(world) {
  const { notebook, ports, model } = world;
  // Nothing below the screens uses a timer, so one turn of the event loop lets the reminders catch up by themselves.
  await new Promise(setImmediate);
  expect(await notebook.read((reader) => actual(reader, ports))).toEqual(expected(world));

  const marks = byId(model.patients, ({ mark }) => mark);
  const versions = await notebook.read((reader) => readEarlierVersions(reader, Object.keys(marks)));
  const isKept = (id, text) => versions.some((each) => each.patientId === id && each.text === text);
  expect({
    lost: model.patients.flatMap(({ id, replaced }) => replaced.filter((text) => !isKept(id, text))),
    misplaced: versions.filter(({ patientId, field, text }) => field !== 'bed' && !text.includes(marks[patientId])),
  }).toEqual({ lost: [], misplaced: [] });
}
