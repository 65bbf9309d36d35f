import { addArea, deleteArea, renameArea } from '@/areas/area-queries';
import { idsInAreas, readShareablePatients } from '@/backup/create/shareable-patients';
import { describeChanges, describeLoss } from '@/backup/import/describe-changes';
import { completeFollowUp, deleteFollowUp, editFollowUp } from '@/follow-ups/follow-up-queries';
import { en } from '@/i18n/en';
import { joinRecords, joinRefusal, previewJoin } from '@/merge/join-records';
import { answeringAll, NO_CHOICES, withChoice } from '@/merge/rules/choices';
import { deleteNote } from '@/notes/note-queries';
import { addPatient } from '@/patients/details';
import { dischargePatient, undoDischarge } from '@/patients/discharge';
import { markExchanged } from '@/patients/patient-row';
import { readmitPatient } from '@/patients/readmit';
import { raiseFlag } from '@/patients/record';
import { setSeen } from '@/patients/seen';
import { keepEntry } from '@/results/entry/entry';
import { differingLines } from '@/text/line-diff';
import { addFollowUp, readOpenFollowUps } from '../support/follow-ups';
import { colleagues, doctors } from './doctors';

const job = (doctor, id, text) => addFollowUp(doctor.notebook, id, { text, dueAt: null });
const openJobs = async ({ notebook }) => (await notebook.read(readOpenFollowUps)).map(({ text }) => text).sort();
const readmit = ({ notebook, areaId }, id) => readmitPatient(notebook, id, { areaId });

test('a discharge travels with the last note, to those who have the patient', async () => {
  const [ana, ben, id] = await colleagues(['Bob']);
  const [cara] = await doctors([]);
  await ana.notebook.write((writer) => markExchanged(writer, [id]));
  await ana.note(id, 'home today');
  for (const each of [id, await ana.add('Never shared')]) await dischargePatient(ana.notebook, each);
  const offered = await ana.notebook.read(readShareablePatients);
  expect([offered.length, idsInAreas(offered, [ana.areaId])]).toEqual([2, [id]]);

  const sent = await ana.share([id]);
  expect((await ben.compare(sent)).status.kind).toBe('discharge');
  await ben.receive(sent, { takeStatus: true });
  expect([await ben.names(), await ben.column('note', 'body')]).toEqual([[], ['home today']]);
  await cara.receive(sent);
  expect(await cara.column('patient', 'id')).toEqual([]);
  ana.ports.clock.set('2027-01-15T09:00');
  expect(await ana.notebook.read(readShareablePatients)).toEqual([]);
});

test.each([
  ['leaves him discharged', () => {}, []],
  ['readmits him', readmit, ['New job']],
  ['undoes the discharge', ({ notebook }, id) => undoDischarge(notebook, id), ['New job', 'Old job']],
])('a job stays open when the doctor who discharged its patient %s', async (_, act, openForAna) => {
  const [ana, ben, id] = await colleagues();
  await job(ana, id, 'Old job');
  await ben.receive(await ana.share());
  await dischargePatient(ana.notebook, id);
  await job(ben, id, 'New job');
  await ana.receive(await ben.share());
  await act(ana, id);
  await ben.receive(await ana.share());
  expect([await openJobs(ana), await openJobs(ben)]).toEqual([openForAna, ['New job', 'Old job']]);
});

test.each([
  [[], ['New job']],
  [['reopen'], ['New job', 'Old job']],
])('an import that readmits offers the jobs that the discharge closed (ticks: %j)', async (tick, open) => {
  const [ana, ben, id] = await colleagues();
  await job(ana, id, 'Old job');
  await dischargePatient(ana.notebook, id);
  await job(ben, id, 'New job');
  await ana.receive(await ben.share(), { takeStatus: true, tick });
  expect(await openJobs(ana)).toEqual(open);
});

test('a discharge that is undone is lifted for the colleague who took it', async () => {
  const [ana, ben, id] = await colleagues();
  await job(ana, id, 'Chase CT');
  const undo = await dischargePatient(ana.notebook, id);
  const old = await ana.share();
  await ben.receive(old, { takeStatus: true });
  await undo();
  await ben.receive(await ana.share(), { takeStatus: true });
  expect([await openJobs(ben), (await ben.compare(old)).status]).toEqual([['Chase CT'], null]);
});

test('two additions to one list are a clash, also after a clock ran years ahead, and it is asked once', async () => {
  const [ana, ben, id] = await colleagues();
  ana.ports.clock.set('2031-01-01T09:00');
  await ana.write(id, 'medications', 'Aspirin');
  ana.ports.clock.set('2027-01-07T10:00');
  await ben.receive(await ana.share());
  await ben.write(id, 'medications', 'Aspirin\nEnoxaparin');
  for (const typed of ['P', 'Para', 'Paracetamol']) await ana.write(id, 'medications', `Aspirin\n${typed}`);

  const editedAt = expect.stringMatching(/^2027-01-07/);
  expect((await ben.compare(await ana.share())).clashes).toMatchObject([
    { field: 'medications', preselected: undefined, mine: { editedAt }, theirs: { editedAt } },
  ]);
  await ben.receive(await ana.share(), { medications: { both: 'Aspirin\nEnoxaparin\nParacetamol' } });
  await ana.receive(await ben.share());
  expect((await ana.record(id)).medications).toBe('Aspirin\nEnoxaparin\nParacetamol');
});

test('a day’s ordinary exchange asks nothing, and says what changes', async () => {
  const [ana, ben, patientId] = await colleagues();
  const [moved, ticked] = await Promise.all(
    ['Repeat K', 'ECG'].map(async (text) => ({ id: await job(ana, patientId, text), patientId, text, dueAt: null })),
  );
  await ben.receive(await ana.share());
  const dueAt = '2027-01-08T14:00:00.000Z';
  await editFollowUp(ben.notebook, moved, { ...moved, dueAt });
  await completeFollowUp(ben.notebook, ticked);
  await ben.write(patientId, 'medications', 'Insulin');
  for (const body of ['Seen', 'Seen again']) await ben.note(patientId, body);
  await editFollowUp(ana.notebook, moved, { ...moved, text: 'Repeat K and gas' });
  await raiseFlag(ana.notebook, patientId, 'unstable', 'K 6.8');

  expect(describeChanges(await ana.compare(await ben.share()), undefined, en)).toBe(
    '2 notes · Medications changed · 1 follow-up changed · 1 follow-up done',
  );
  await ana.receive(await ben.share());
  await ben.receive(await ana.share());
  for (const { notebook } of [ana, ben])
    expect(await notebook.read(readOpenFollowUps)).toMatchObject([{ text: 'Repeat K and gas', dueAt }]);
});

test('a deletion is offered, and made only with a tick', async () => {
  const [ana, ben, patientId] = await colleagues();
  const [noteId, jobId] = [await ana.note(patientId, 'Wrong patient'), await job(ana, patientId, 'Wrong job')];
  await ben.receive(await ana.share());
  await deleteNote(ana.notebook, { id: noteId, patientId });
  await deleteFollowUp(ana.notebook, { id: jobId, patientId });
  await ben.receive(await ana.share());
  expect((await ben.compare(await ana.share())).offers).toMatchObject([
    { kind: 'delete', gist: 'Wrong patient' },
    { kind: 'delete', gist: 'Wrong job' },
  ]);
  await ben.receive(await ana.share(), { tick: ['delete'] });
  expect(JSON.stringify(await ben.everything())).not.toContain('Wrong');
});

test('a colleague’s flag and handover from the last stay never enter the new one, which their list then joins', async () => {
  const [ana, ben, id] = await colleagues();
  await dischargePatient(ana.notebook, id);
  await readmit(ana, id);
  await raiseFlag(ben.notebook, id, 'unstable', 'Bleeding');
  await ben.handOver(id, 'summary', 'Transfusing');
  await ana.receive(await ben.share());
  await ben.receive(await ana.share());
  for (const doctor of [ana, ben])
    expect([(await doctor.record(id)).unstable, await doctor.column('handover', 'id')]).toEqual([false, []]);
  expect(await ben.column('earlierVersion', 'text')).toEqual(['Bleeding', 'Transfusing']);
});

test.each([[true], [false]])(
  'a form’s default date loses to the day of admission (which was itself a default: %s)',
  async (byDefault) => {
    const [ana, cara] = await doctors([], []);
    const admit = ({ notebook, areaId }, admittedOn, untouched) =>
      addPatient(notebook, { areaId, name: 'Alice', mrn: '1', admittedOn }, untouched ? { admittedOn } : {});
    await admit(ana, '2027-01-04', byDefault);
    await admit(cara, '2027-01-07', true);
    await ana.receive(await cara.share());
    await cara.receive(await ana.share());
    for (const doctor of [ana, cara]) expect(await doctor.column('patient', 'admittedOn')).toEqual(['2027-01-04']);
  },
);

test('ticks stay out of share files', async () => {
  const [ana, ben] = await doctors(['Amina'], []);
  await setSeen(ana.notebook, ana.id, true);
  await ben.receive(await ana.share());
  await ana.receive(await ben.share());
  expect([await ana.column('patient', 'seenOn'), await ben.column('patient', 'seenOn')]).toEqual([
    ['2027-01-07'],
    [null],
  ]);
});

test('Replace names a handover edit that will go, and keeps it as a version', async () => {
  const [ana, ben, id] = await colleagues();
  await ben.handOver(id, 'summary', 'Watch the K');
  expect(describeLoss(await ben.compare(await ana.share()), en)).toBe('Deletes 1 edited handover');
  await ben.receive(await ana.share(), { way: 'replace' });
  expect(await ben.column('earlierVersion', 'text')).toEqual(['Watch the K']);
});

test('a file with wild times and positions is taken in, and saves and backups go on working', async () => {
  const [ana, ben] = await doctors(['Amina'], []);
  const noteId = await ana.note(ana.id, 'K 5.9');
  const last = `'9999-12-31T23:59:59.999Z'`;
  await ana.notebook.write(async ({ execute }) => {
    await execute(`UPDATE patient SET roundPosition = 9007199254740991, editTimes = json_object('pmh', ${last})`);
    await execute(`UPDATE area SET position = 9007199254740991, name = 'ICU', updatedAt = ${last}`);
    await execute(`UPDATE note SET createdAt = ${last}, orderedAt = ${last}, updatedAt = ${last}`);
  });
  await ben.receive(await ana.backUp());
  await ben.add({ name: 'Clara', areaId: ana.areaId });
  await addArea(ben.notebook, 'HDU');
  await renameArea(ben.notebook, ana.areaId, 'CCU');
  await ben.write(ana.id, 'pmh', 'Asthma');
  await ben.note(ana.id, 'K 4.1', { id: noteId });
  await ben.note(ana.id, 'Home');
  expect((await ben.preview(await ben.backUp())).counts).toMatchObject({ area: 3, patient: 2, note: 2 });
});

test('a deleted ward comes back with one tick, even an empty one', async () => {
  const [ana] = await doctors([]);
  const backup = await ana.backUp();
  await deleteArea(ana.notebook, ana.areaId, null);
  await ana.receive(backup, { undeletedAreaIds: [ana.areaId] });
  expect(await ana.column('area', 'name')).toEqual(['Ward 5']);
});

describe('joining two records', () => {
  async function joined() {
    const [ana, ben] = await doctors(
      [
        { name: 'David Cole', mrn: '007' },
        { name: 'Unknown male', mrn: '7' },
      ],
      [],
    );
    const [keptId, goingId] = ana.ids;
    await ana.write(goingId, 'allergies', 'Latex');
    await ana.note(goingId, 'Found collapsed');
    await job(ana, goingId, 'CT head');
    await ben.receive(await ana.share([goingId]));
    const before = await ana.everything();
    const joining = await previewJoin(ana.notebook, await ana.record(keptId), await ana.record(goingId));
    const choices = withChoice(NO_CHOICES, joining.preview.patients, (each) => answeringAll(each, 'mine'));
    return { ana, ben, keptId, goingId, before, undo: await joinRecords(ana.notebook, joining, choices) };
  }

  test('leaves one, with everything of both, and a colleague’s copy then goes to it', async () => {
    const { ana, ben, keptId, goingId } = await joined();
    await ben.note(goingId, 'Waking up');
    await ana.receive(await ben.share(), { way: 'merge' });
    expect((await ana.everything()).patient).toMatchObject([{ id: keptId, name: 'David Cole', allergies: 'Latex' }]);
    expect([await ana.column('note', 'body'), await openJobs(ana)]).toEqual([
      ['Found collapsed', 'Waking up'],
      ['CT head'],
    ]);
  });

  test('is undone exactly', async () => {
    const { ana, before, undo } = await joined();
    await undo();
    expect(await ana.everything()).toEqual(before);
  });

  test('is not undone over a later change', async () => {
    const { ana, keptId, undo } = await joined();
    await ana.note(keptId, 'Written since');
    await expect(undo()).rejects.toThrow('changedSince');
  });

  test.each([
    [{ dob: '1960-01-01', mrn: null }, { dob: '1960-01-02', mrn: null }, 'births'],
    [{ mrn: '1' }, { mrn: '2' }, 'mrns'],
    [{ mrn: '001', dob: '1960-01-01' }, { mrn: '1' }, null],
  ])('%j and %j: refused for %s', (one, other, refusal) => expect(joinRefusal(one, other)).toBe(refusal));
});

describe('after a join', () => {
  async function joinedByAna(prepare) {
    const [ana, ben] = await colleagues([{ name: 'David Cole', mrn: '7' }, 'Unknown male']);
    await prepare?.(ana);
    const records = await ana.listed();
    const joining = await previewJoin(ana.notebook, ...records);
    await joinRecords(
      ana.notebook,
      joining,
      withChoice(NO_CHOICES, joining.preview.patients, (each) => answeringAll(each, 'mine')),
    );
    return [ana, ben, ...ana.ids];
  }

  test('a colleague’s work on the record that went reaches the one that stayed', async () => {
    const [ana, ben, david, unknown] = await joinedByAna();
    await ben.note(david, 'Family here');
    await ben.note(unknown, 'GCS 8');
    await raiseFlag(ben.notebook, unknown, 'unstable', 'Drowsy');
    const sent = await ben.share();
    const { patients, later } = await ana.preview(sent);
    expect([patients.map(({ theirs }) => theirs.id), later.map(({ id }) => id)]).toEqual([[david], [unknown]]);

    await ana.receive(sent);
    await ana.receive(sent, { only: later, way: 'merge' });
    expect(await ana.listed()).toMatchObject([{ name: 'David Cole', unstableReason: 'Drowsy' }]);
    expect(await ana.column('note', 'patientId')).toEqual([david, david]);
  });

  test('both records’ unsaved results are still there', async () => {
    const [ana] = await joinedByAna(async ({ notebook, ids }) => {
      await keepEntry(notebook, ids[0], 'Hb 84');
      await keepEntry(notebook, ids[1], 'Lactate 6.2');
    });
    expect(await ana.column('patient', 'resultsDraft')).toEqual(['Hb 84']);
    expect(await ana.column('earlierVersion', 'text')).toContain('Lactate 6.2');
  });
});

test.each([
  [
    'Stop:\naspirin\nStart:\nstatin\nwarfarin',
    'Stop:\naspirin\nwarfarin\nStart:\nstatin',
    ['Start: warfarin', 'Stop: warfarin'],
  ],
  ['Statin\nParacetamol', 'Statin', ['Paracetamol', '']],
  ['AF\nCKD', 'CKD\nAF', null],
])('a clash of %j with %j shows %j', (mine, theirs, shown) => expect(differingLines(mine, theirs)).toEqual(shown));
