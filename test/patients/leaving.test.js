import { addArea, deleteArea, readAreaProgress, readOccupants, renameArea } from '@/areas/area-queries';
import { deletedId, followUp, handover, note, patient } from '@/db/schema';
import { en } from '@/i18n/en';
import { saveNote } from '@/notes/note-queries';
import { deleteDischargedBefore, deletePatient } from '@/patients/delete-patients';
import { namedInFull } from '@/patients/describe';
import {
  canUndoDischarge,
  dischargePatient,
  readDischarged,
  readLooseEnds,
  readReturning,
  searchableSince,
  undoDischarge,
} from '@/patients/discharge';
import { readmitPatient } from '@/patients/readmit';
import { confirmField, raiseFlag, saveField } from '@/patients/record';
import { setSeen } from '@/patients/seen';
import { followUpRow } from '../../dev/samples/rows';
import { wardOf } from '../support/notebook';

/** Patients A, B and C, where B has something in every table. */
async function busyWard() {
  const ward = await wardOf(['A', { name: 'B', mrn: '7', bed: '2' }, 'C']);
  const { notebook, areaId } = ward;
  const patientId = ward.ids[1];
  await saveNote(notebook, { id: 'n', patientId, kind: 'round', title: null, body: 'Seen', copiedFromId: null });
  await notebook.write(async (writer) => {
    await writer.db
      .insert(followUp)
      .values([
        followUpRow(writer, patientId, 'Chase CT', null),
        { ...followUpRow(writer, patientId, 'Bloods', null), status: 'done' },
      ]);
    const texts = { summary: 'Edited', actionList: '', situationAwareness: '', synthesis: '' };
    await writer.db.insert(handover).values({
      id: 'h',
      areaId,
      patientId,
      illnessSeverity: 'stable',
      ...texts,
      editedFrom: { summary: '' },
      editTimes: {},
      stamps: {},
      versions: {},
      editedAt: writer.at,
    });
  });
  return { ...ward, patientId, looseEnds: () => notebook.read((reader) => readLooseEnds(reader, patientId)) };
}

test('for a day a discharge can still be undone, with the bed, the place and the follow-ups', async () => {
  const { notebook, patientId, names, listed, looseEnds } = await busyWard();
  await dischargePatient(notebook, patientId);
  const [{ dischargedAt }] = await notebook.read(readDischarged);
  const after = (hours) => canUndoDischarge(dischargedAt, new Date(Date.parse(dischargedAt) + hours * 3_600_000));
  expect([after(22), after(26)]).toEqual([true, false]);
  await undoDischarge(notebook, patientId, dischargedAt);
  expect([await names(), await looseEnds(), (await listed())[1].bed]).toEqual([['A', 'B', 'C'], ['Chase CT'], '2']);
});

test('discharge closes follow-ups, and Undo restores the patient, their place and only those follow-ups', async () => {
  const { notebook, patientId, names, listed, looseEnds } = await busyWard();
  const undo = await dischargePatient(notebook, patientId);
  expect([await names(), await looseEnds()]).toEqual([['A', 'C'], []]);
  await undo();
  expect([await names(), await looseEnds()]).toEqual([['A', 'B', 'C'], ['Chase CT']]);
  expect((await listed()).map(({ dueTimes }) => dueTimes.length)).toEqual([0, 1, 0]);
});

test('readmission checks the MRN, clears the last stay and marks its text until edited or confirmed', async () => {
  const { notebook, areaId, patientId, add, record, rows } = await busyWard();
  for (const field of ['resusStatus', 'problems', 'medications']) await saveField(notebook, patientId, field, 'Old');
  await raiseFlag(notebook, patientId, 'unstable', 'Sepsis');
  await setSeen(notebook, patientId, true);
  await dischargePatient(notebook, patientId);
  const stay = { areaId, bed: '9', admittedOn: '2027-01-07' };

  const holder = await add({ name: 'D', mrn: '7' });
  await expect(readmitPatient(notebook, patientId, stay)).rejects.toMatchObject({ problems: { mrn: 'mrnTaken' } });
  await deletePatient(notebook, holder);
  await readmitPatient(notebook, patientId, stay);

  expect(await record(patientId)).toMatchObject({
    ...stay,
    status: 'active',
    unstable: false,
    unstableReason: null,
    seenOn: null,
  });
  expect([(await rows(handover)).length, (await rows(note)).length]).toEqual([0, 1]);
  await saveField(notebook, patientId, 'problems', 'New');
  await confirmField(notebook, patientId, 'resusStatus');
  expect(await record(patientId)).toMatchObject({ carriedOver: ['medications'], resusStatus: 'Old' });

  await readmitPatient(notebook, patientId, { areaId });
  expect(await record(patientId)).toMatchObject({ ...stay, carriedOver: ['medications'] });
});

test('deleting a patient takes their rows and remembers only ids', async () => {
  const { notebook, patientId, rows } = await busyWard();
  await deletePatient(notebook, patientId);
  expect([await rows(note), await rows(followUp), await rows(handover)]).toEqual([[], [], []]);
  expect(await rows(deletedId)).toContainEqual({ id: patientId, patientId: null, deletedAt: expect.any(String) });
});

test('"Delete all older than 30 days" spares the active and the lately discharged', async () => {
  const { ports, notebook, ids, names } = await wardOf(['Old', 'Recent', 'Active']);
  await dischargePatient(notebook, ids[0]);
  ports.clock.set('2027-02-10T09:00');
  await dischargePatient(notebook, ids[1]);
  await deleteDischargedBefore(notebook, searchableSince(ports.clock.now()));
  expect([(await notebook.read(readDischarged)).map(({ name }) => name), await names()]).toEqual([
    ['Recent'],
    ['Active'],
  ]);
});

test("a deleted area's patients, discharged ones included, move in order or go with it", async () => {
  const { notebook, areaId, ids, add, names, rows } = await busyWard();
  const icu = await addArea(notebook, 'ICU');
  await add({ name: 'Z', areaId: icu });
  await dischargePatient(notebook, ids[2]);

  await deleteArea(notebook, areaId, icu);
  expect(await names(icu)).toEqual(['Z', 'A', 'B']);
  const occupants = await notebook.read((reader) => readOccupants(reader, icu));
  expect(occupants.map(({ status }) => status)).toEqual(['active', 'active', 'active', 'discharged']);
  expect(await rows(handover)).toMatchObject([{ areaId: icu, summary: 'Edited' }]);

  await deleteArea(notebook, icu, null);
  expect([await notebook.read(readAreaProgress), await rows(patient)]).toEqual([[], []]);
});

test('a discharged patient is found by their MRN, and their discharge is not undone into a duplicate', async () => {
  const { notebook, ids, add, names } = await wardOf([{ name: 'Amina', mrn: '00123' }]);
  const returning = (mrn) => notebook.read((reader) => readReturning(reader, mrn));
  const undo = await dischargePatient(notebook, ids[0]);
  expect([
    await returning(' 00-123'),
    await returning('123'),
    await returning('1230'),
    await returning(''),
  ]).toMatchObject([[{ id: ids[0] }], [{ id: ids[0] }], [], []]);

  await add({ name: 'Sam', mrn: '00123' });
  expect(await returning('00123')).toEqual([]);
  await expect(undo()).rejects.toThrow('mrnTaken');
  await expect(undoDischarge(notebook, ids[0])).rejects.toThrow('mrnTaken');
  expect(await names()).toEqual(['Sam']);
});

test('a discharge made with the clock ahead cannot be undone for ever', () => {
  expect(canUndoDischarge('2028-01-07T09:00:00.000Z', new Date('2027-01-10'))).toBe(false);
});

test('a question about patients gives each one’s bed and MRN', () => {
  const lines = namedInFull(Array(10).fill({ bed: 'A1', name: 'Amina', mrn: '00123' }), en).split('\n');
  expect([lines[0], lines.at(-1)]).toEqual(['Bed A1 · Amina · MRN 00123', 'and 2 more']);
});

test('two areas cannot be given one name', async () => {
  const { notebook, areaId } = await wardOf();
  await expect(addArea(notebook, ' ward 5')).rejects.toThrow('areaNameTaken');
  await expect(renameArea(notebook, await addArea(notebook, 'ICU'), 'Ward 5')).rejects.toThrow('areaNameTaken');
  await expect(renameArea(notebook, areaId, 'WARD 5')).resolves.toBeUndefined();
});
