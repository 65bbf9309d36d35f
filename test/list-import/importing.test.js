import { addArea } from '@/areas/area-queries';
import { area, earlierVersion, followUp } from '@/db/schema';
import { completeFollowUp } from '@/follow-ups/follow-up-queries';
import { lastImport } from '@/list-import/last-import';
import { importList } from '@/list-import/plan/import-list';
import { tallyOf } from '@/list-import/plan/plan';
import { dischargePatient } from '@/patients/discharge';
import { saveField } from '@/patients/record';
import { PATIENT_FIELDS } from '@/tables/patient-table';
import { hasSeen, versionOf } from '@/tables/versions';
import { fullDisk } from '../fakes/database';
import { wardWith } from './ward';

const MONDAY = [
  'Bed,Name,MRN,Age,Dx,Allergies,Meds,Jobs',
  '1,Ana Ruiz,01,45F,Sepsis,Latex,,CXR; Bloods',
  '2,Ben Osei,02,60M,Gout,,Colchicine,',
  '3,Cy Dunn,03,70M,Fall,,,Physio',
  '4,ليلى حسن,,30F,,,,',
];
const TUESDAY = [
  'Ward,Bed,Name,MRN,Age,Dx,Allergies,Meds,Jobs',
  '5,9,Ana Ruiz,01,45F,Pneumonia,Penicillin,Oxygen,cxr; Bloods; Echo',
  '5,2,Ben Osei,02,60M,Stroke,Nuts,,',
  'ICU,1,Di Moss,04,50F,,,,',
  '5,4,ليلي حسن,,30F,,,,',
];

const mondayWard = () => wardWith(MONDAY);

test('a list goes in in its order, and changes nothing the second time', async () => {
  const ward = await mondayWard();
  expect(await ward.names()).toEqual(['Ana Ruiz', 'Ben Osei', 'Cy Dunn', 'ليلى حسن']);
  expect(await ward.named('Ana Ruiz')).toMatchObject({ mrn: '01', ageYears: 45, sex: 'F', allergies: 'Latex' });
  for (const list of [MONDAY, TUESDAY]) {
    await ward.bring(list);
    const before = await ward.everything();
    ward.ports.clock.advance(60_000);
    expect(tallyOf(await ward.plan(list))).toEqual({ added: 0, updated: 0, readmitted: 0, discharged: 0 });
    await ward.bring(list);
    expect(await ward.everything()).toEqual(before);
  }
});

test('unasked, the next list moves, fills and adds, but never overwrites, readmits or discharges', async () => {
  const ward = await mondayWard();
  await dischargePatient(ward.notebook, (await ward.named('Ben Osei')).id);
  await completeFollowUp(ward.notebook, (await ward.rows(followUp))[0]);
  const { entries, unlisted } = await ward.plan(TUESDAY);
  expect(entries.map(({ kind }) => kind)).toEqual(['safety', 'back', 'new', 'same']);
  expect(entries[0].differences.map(({ field }) => field)).toEqual(['allergies', 'diagnosis']);
  expect(entries[3].samePerson.on).toBe(true);
  expect(unlisted).toMatchObject([{ patient: { name: 'Cy Dunn', openJobs: ['Physio'] } }]);

  await ward.bring(TUESDAY);
  const ana = { bed: '9', medications: 'Oxygen', allergies: 'Latex', diagnosis: 'Sepsis' };
  expect(await ward.named('Ana Ruiz')).toMatchObject(ana);
  expect(await ward.names()).toEqual(['Ana Ruiz', 'Cy Dunn', 'ليلى حسن']);
  expect(await ward.names((await ward.rows(area)).find(({ name }) => name === 'ICU').id)).toEqual(['Di Moss']);
  const jobs = (await ward.rows(followUp)).map(({ text, status }) => `${text} ${status}`);
  expect(jobs).toEqual(['CXR done', 'Bloods open', 'Physio open', 'Echo open']);
});

test('ticks replace, readmit and discharge, and Undo puts back every row', async () => {
  const ward = await mondayWard();
  await dischargePatient(ward.notebook, (await ward.named('Ben Osei')).id);
  const before = await ward.everything();
  ward.ports.clock.advance(60_000);
  await ward.bring(TUESDAY, ({ entries: [ana, ben], unlisted: [cy] }) => [
    ana.differences[0],
    ben.included,
    cy.discharge,
  ]);

  expect(await ward.named('Ana Ruiz')).toMatchObject({ allergies: 'Penicillin', diagnosis: 'Sepsis' });
  expect(await ward.rows(earlierVersion)).toMatchObject([{ text: 'Latex' }, { text: 'Gout' }]);
  const ben = { status: 'active', bed: '2', diagnosis: 'Stroke', allergies: 'Nuts', carriedOver: ['medications'] };
  expect(await ward.named('Ben Osei')).toMatchObject(ben);
  expect(await ward.named('Cy Dunn')).toMatchObject({ status: 'discharged' });

  const newcomer = await ward.named('Di Moss');
  const newJob = (await ward.rows(followUp)).find(({ text }) => text === 'Echo');
  const imported = await ward.named('Ana Ruiz');
  await lastImport.getState().undo();
  const after = await ward.everything();
  const contents = (tables) =>
    tables
      .slice(0, -1)
      .flat()
      .map(({ versions, editTimes, updatedAt, ...row }) => row);
  expect(contents(after)).toEqual(contents(before));

  // A colleague who has the imported allergy must take the undone one, and the next edit must be newer than both.
  const [taken, undone] = [imported, await ward.named('Ana Ruiz')].map((row) =>
    versionOf(row, 'allergies', PATIENT_FIELDS.allergies),
  );
  expect([hasSeen(undone, taken), hasSeen(taken, undone)]).toEqual([true, false]);
  expect(new Set(after.at(-1).map(({ id }) => id))).toEqual(new Set([newcomer.id, newcomer.areaId, newJob.id]));
  expect(lastImport.getState()).toBeNull();
});

test('Undo ends with the next edit', async () => {
  const ward = await mondayWard();
  const { undo } = lastImport.getState();
  await saveField(ward.notebook, (await ward.named('Ana Ruiz')).id, 'problems', 'K 5.9');
  expect(lastImport.getState()).toBeNull();
  await expect(undo()).rejects.toThrow();
  expect(await ward.named('Ana Ruiz')).toMatchObject({ problems: 'K 5.9' });
});

test('Undo isn’t offered over an edit that landed while the screens caught up with the import', async () => {
  const ward = await mondayWard();
  const { id } = await ward.named('Ana Ruiz');
  const stop = ward.notebook.onChange(() => {
    stop();
    return saveField(ward.notebook, id, 'problems', 'K 5.9');
  });
  await importList(ward.notebook, ward.areaId, await ward.plan(TUESDAY));
  expect(lastImport.getState()).toBeNull();
});

test('Undo, which holds patient text, ends when the notebook closes', async () => {
  const { notebook } = await mondayWard();
  const { undo } = lastImport.getState();
  await notebook.close();
  expect(lastImport.getState()).toBeNull();
  await expect(undo()).rejects.toThrow('closed');
});

test('a full disk changes nothing, and the same plan can be tried again', async () => {
  const ward = await mondayWard();
  const [before, plan] = [await ward.everything(), await ward.plan(TUESDAY)];
  ward.ports.database.fault = fullDisk;
  await expect(importList(ward.notebook, ward.areaId, plan)).rejects.toThrow();
  ward.ports.database.fault = () => false;
  expect(await ward.everything()).toEqual(before);
  await importList(ward.notebook, ward.areaId, plan);
  expect(await ward.named('Di Moss')).toMatchObject({ bed: '1' });
});

test('an MRN under another name touches nobody until it is settled', async () => {
  const ward = await mondayWard();
  const list = ['Bed,Name,MRN,Meds', '8,Eve Kahn,01,Insulin'];
  const [before, ana] = [await ward.everything(), await ward.named('Ana Ruiz')];
  await ward.bring(list);
  expect(await ward.everything()).toEqual(before);

  await ward.bring(list, ({ entries }) => [{ ...entries[0].samePerson, on: true }]);
  expect(await ward.named('Eve Kahn')).toMatchObject({ mrn: null, medications: 'Insulin' });
  expect(await ward.named('Ana Ruiz')).toEqual(ana);
});

test('a ward move goes to the area of that name, but never on a name alone', async () => {
  const ward = await mondayWard();
  const east = await addArea(ward.notebook, 'East Ward');
  const list = ['Ward,Name,MRN,Age', 'east,Ana Ruiz,01,', 'east,ليلى حسن,,30', 'east,Ben Osei,2,60'];
  const { entries, unlisted } = await ward.plan(list);
  expect(entries).toMatchObject([{ kind: 'moved' }, { kind: 'unsure' }, { kind: 'unsure' }]);
  expect(unlisted).toEqual([]);
  await ward.bring(list);
  expect(await ward.listed(east)).toMatchObject([{ name: 'Ana Ruiz', bed: null }]);
});
