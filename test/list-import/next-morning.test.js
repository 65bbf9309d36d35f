import { addArea } from '@/areas/area-queries';
import { makeFullBackup } from '@/backup/create/make-files';
import { area, followUp, listedCells, note, patient, result } from '@/db/schema';
import { completeFollowUp } from '@/follow-ups/follow-up-queries';
import { lastImport } from '@/list-import/last-import';
import { hasUndatedResults, tallyOf } from '@/list-import/plan/plan';
import { previewSections } from '@/list-import/plan/preview-sections';
import { columnChanges, joinProblem, ticksFor } from '@/list-import/plan/ways';
import { deletePatient } from '@/patients/delete-patients';
import { addPatient } from '@/patients/details';
import { dischargePatient } from '@/patients/discharge';
import { saveField } from '@/patients/record';
import { PASSPHRASE, receive } from '../backup-import/doctors';
import { wardWith } from './ward';

const wholeColumn = (field, way) => (plan) => ({
  ticks: ticksFor(columnChanges(plan).find((change) => change.field === field).differences, way),
});

test('what matters comes first, a change of resuscitation status included', async () => {
  const headings = 'Bed,Name,MRN,Resus,Dx';
  const ward = await wardWith([
    headings,
    '1,Ana Ruiz,1,,Gout',
    '2,Ben Osei,2,,',
    '3,Cy Dunn,3,,',
    '4,Di Moss,04,,',
    '5,Ed Kahn,5,For CPR,',
  ]);
  const plan = await ward.plan([
    headings,
    '1,Ana Ruiz,1,,Fall',
    '7,Flo Nye,7,,',
    '8,Ben Osei,2,,',
    '4,Di Moss,4,,',
    '5,Ed Kahn,5,DNACPR,',
  ]);
  expect(
    previewSections(plan, []).map(
      ([section, [{ entry, patient }]]) => `${section} ${(patient ?? entry.listed.values).name}`,
    ),
  ).toEqual([
    'safety Ed Kahn',
    'unsure Di Moss',
    'moved Ben Osei',
    'new Flo Nye',
    'unlisted Cy Dunn',
    'changed Ana Ruiz',
  ]);
  expect(plan.entries[3].differences).toEqual([]);
});

test('roles, the order of dates and each ward’s area are remembered by the headings, until Undo', async () => {
  const ward = await wardWith();
  const east = await addArea(ward.notebook, 'East');
  const list = (row, headings = 'Unit,Spot,Name,DOB') => [headings, row];
  const first = [
    { roles: { 1: 'bed' }, answers: { order: 'monthFirst' } },
    ({ destinations }) => ({ wards: { [destinations[0].key]: east } }),
  ];
  const outcome = async (...lines) =>
    (await ward.plan(list(...lines))).entries.map(({ listed, destination }) => ({
      ...listed.values,
      areaId: destination.areaId,
    }));
  const [ben, unset] = ['R5,2,Ben Osei,03/02/1970', [{ name: 'Ben Osei', areaId: ward.areaId }]];

  await ward.bring(list('R5,1,Ana Ruiz,04/05/1961'), ...first);
  expect(await outcome(ben)).toEqual([{ name: 'Ben Osei', bed: '2', dob: '1970-03-02', areaId: east }]);
  expect(await outcome(ben, 'Unit,Nurse,Name,DOB')).toEqual(unset);
  await lastImport.getState().undo();
  expect(await outcome(ben)).toEqual(unset);
});

test('an outlier moves nobody else and hides no departure, and no area’s name is used twice', async () => {
  const ward = await wardWith(['Name,MRN', 'Ana Ruiz,1', 'Ben Osei,2', 'Cy Dunn,3', 'Di Moss,4']);
  const list = ['Ward,Name,MRN', 'AMU,Cy Dunn,3', 'GEN5,Ana Ruiz,1', 'GEN5,Ben Osei,2'];
  const { destinations, unlisted } = await ward.plan(list);
  expect(destinations.map(({ areaId }) => areaId)).toEqual([null, ward.areaId]);
  expect(unlisted).toMatchObject([{ patient: { name: 'Di Moss' } }]);

  const amu = await addArea(ward.notebook, 'amu');
  await ward.bring(list, () => ({ wards: { [destinations[0].key]: null } }));
  expect([await ward.names(amu), (await ward.rows(area)).length]).toEqual([['Cy Dunn'], 2]);
});

test('a column is joined for everyone and once, but medications only singly and as edited', async () => {
  const headings = 'Name,MRN,Problems,Meds';
  const ward = await wardWith([headings, 'Ana Ruiz,1,AKI,Warfarin', 'Ben Osei,2,Pain,Codeine']);
  const next = [headings, 'Ana Ruiz,1,Anaemia,Apixaban', 'Ben Osei,2,"Pain\nFever",Morphine'];
  expect(columnChanges(await ward.plan(next)).map(({ ways }) => ways.length)).toEqual([3, 2]);

  const joinMeds =
    (text) =>
    ({
      entries: [
        {
          differences: [, meds],
        },
      ],
    }) => {
      expect(meds.below.text).toBe('Warfarin\nApixaban');
      return { ticks: ticksFor([meds], 'below'), joined: { [meds.below.key]: text } };
    };
  expect(joinProblem((await ward.plan(next, joinMeds(' '))).entries[0].differences[1])).toBe('required');
  await ward.bring(next, wholeColumn('problems', 'below'), joinMeds('Warfarin stopped\nApixaban'));
  expect(await ward.rows(patient)).toMatchObject([
    { problems: 'AKI\nAnaemia', medications: 'Warfarin stopped\nApixaban' },
    { problems: 'Pain\nFever', medications: 'Codeine' },
  ]);

  await saveField(ward.notebook, (await ward.named('Ben Osei')).id, 'problems', '');
  const again = (await ward.plan(next)).entries.map(({ fills, differences }) => [
    ...fills,
    ...differences.map(({ field }) => field),
  ]);
  expect(again).toEqual([[], ['medications']]);
});

test('a job that is done, or was closed in an earlier stay, is named and can be added', async () => {
  const list = ['Name,MRN,Jobs', 'Ana Ruiz,1,CXR; Echo', 'Ben Osei,2,INR'];
  const ward = await wardWith(list);
  await completeFollowUp(ward.notebook, (await ward.rows(followUp))[0]);
  await dischargePatient(ward.notebook, (await ward.named('Ben Osei')).id);
  const before = await ward.rows(followUp);
  expect((await ward.plan(list)).entries).toMatchObject([
    { openJobs: ['Echo'], closedJobs: [{ text: 'CXR', earlierStay: false, on: false }] },
    { closedJobs: [{ text: 'INR', earlierStay: true }] },
  ]);
  await ward.bring(list, ({ entries: [, ben] }) => [ben.included, ben.closedJobs[0]]);
  const open = (await ward.rows(followUp)).filter(({ status }) => status === 'open');
  expect(open.map(({ text }) => text)).toEqual(['Echo', 'INR']);
  await lastImport.getState().undo();
  expect(await ward.rows(followUp)).toEqual(before);
});

test('a plan beside jobs is asked about, and as a note is added only when it changes', async () => {
  const ward = await wardWith();
  const list = (plan) => ['Name,MRN,Plan,Jobs', `Ana Ruiz,1,${plan},CXR`];
  expect((await ward.plan(list('Analgesia'))).preview.table.columns[2]).toMatchObject({ role: null, asks: true });
  await ward.bring(list('Analgesia'), { roles: { 2: 'note' } });
  for (const plan of ['Analgesia', 'Home']) await ward.bring(list(plan));
  expect((await ward.rows(note)).map(({ body }) => body)).toEqual(['Plan: Analgesia', 'Plan: Home']);
  expect(await ward.rows(followUp)).toMatchObject([{ text: 'CXR' }]);

  expect(await ward.rows(listedCells)).toHaveLength(1);
  await deletePatient(ward.notebook, (await ward.named('Ana Ruiz')).id);
  expect(await ward.rows(listedCells)).toEqual([]);
});

test('what is remembered comes back with a restore', async () => {
  const [ward, restored] = [await wardWith(), await wardWith()];
  const list = ['Name,MRN,Overnight', 'Ana Ruiz,1,Settled', 'Ben Osei,2,Fell'];
  await ward.bring(list.slice(0, 2), { roles: { 2: 'note' } });
  await receive(restored, {
    file: await makeFullBackup(ward.ports, ward.notebook, PASSPHRASE),
    passphrase: PASSPHRASE,
  });
  expect((await restored.plan(list)).entries).toMatchObject([{ notes: [] }, { notes: [{ text: 'Overnight: Fell' }] }]);
});

test('results go into the table with their time, and no old cell or line comes again as today’s', async () => {
  const ward = await wardWith();
  ward.ports.clock.set('2027-01-20T09:00');
  const list = (bloods, obs) => ['Name\tMRN\tBloods\tObs', `Ana Ruiz\t1\t"${bloods}"\t"${obs}"`];
  const at = (time) => () => ({ takenAt: new Date(time).toISOString() });
  const stored = async () =>
    (await ward.rows(result)).map(({ label, value, takenAt }) => `${new Date(takenAt).getDate()} ${label} ${value}`);

  const first = list('18/1 Hb 90, film awaited', 'HR 104');
  expect(hasUndatedResults(await ward.plan(first))).toBe(true);
  await ward.bring(first, at('2027-01-19T06:00'));
  expect(await stored()).toEqual(['18 Hb 90', '19 HR 104']);
  expect((await ward.named('Ana Ruiz')).investigations).toMatch(/18 Jan 2027.*film awaited/);
  expect(tallyOf(await ward.plan(first)).updated).toBe(0);

  expect(hasUndatedResults(await ward.plan(list('Hb 84 (19 Jan)', 'HR 104')))).toBe(false);
  await ward.bring(list('18/1 Hb 90, film awaited\n19/1 Hb 84', 'HR 104\nHR 88'), at('2027-01-20T06:00'));
  expect((await stored()).slice(2)).toEqual(['19 Hb 84', '20 HR 88']);
  await lastImport.getState().undo();
  expect(await stored()).toHaveLength(2);
});

test('among twins the bed only orders the question, and any record can be chosen', async () => {
  const ward = await wardWith(['Cot,Name,DOB', '1,Baby of Ana,2026-12-29', '2,Baby of Ana,2026-12-29']);
  const [one, two] = await ward.rows(patient);
  const list = ['Cot,Name,DOB,Jobs', '2,Baby of Ana,2026-12-29,Bilirubin'];
  expect((await ward.plan(list)).entries).toMatchObject([
    { record: { id: two.id }, samePerson: { on: null }, namesakes: [{ id: one.id }] },
  ]);
  await ward.bring(list, { corrections: { 2: { recordId: one.id } } });
  expect(await ward.rows(followUp)).toMatchObject([{ patientId: one.id }]);
});

test('a row can go to another ward, and as nobody here never takes a patient’s MRN', async () => {
  const ward = await wardWith(['Name,MRN', 'Ana Ruiz,1']);
  const east = await addArea(ward.notebook, 'East');
  const elsewhere = () => ({ places: { 2: { key: east, ward: '', areaId: east } } });
  await ward.bring(['Name,MRN', 'Ana Ruiz,1'], { corrections: { 2: { recordId: null } } }, elsewhere);
  expect(await ward.rows(patient)).toMatchObject([
    { mrn: '1', areaId: ward.areaId },
    { mrn: null, areaId: east },
  ]);
});

test('an admission date that the list doesn’t give is nobody’s edit, and a form’s default gives way to one that it does', async () => {
  const ward = await wardWith(['Name,MRN', 'Ana Ruiz,1']);
  await addPatient(
    ward.notebook,
    { areaId: ward.areaId, name: 'Ben Osei', mrn: '2', admittedOn: '2027-01-06' },
    { admittedOn: '2027-01-06' },
  );
  await ward.bring(['Bed,Name,MRN', '4,Ben Osei,2']);
  const admissions = async () =>
    (await ward.rows(patient)).map(({ admittedOn, editTimes }) => [admittedOn, !!editTimes.admittedOn]);
  expect(await admissions()).toEqual([
    [null, false],
    ['2027-01-06', false],
  ]);
  await ward.bring(['Name,MRN,Admitted', 'Ben Osei,2,2027-01-02']);
  expect((await admissions())[1]).toEqual(['2027-01-02', true]);
});
