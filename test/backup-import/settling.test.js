import { addArea, deleteArea } from '@/areas/area-queries';
import { describeLoss } from '@/backup/import/describe-changes';
import { handover, note } from '@/db/schema';
import { en } from '@/i18n/en';
import { fateOf, followsForAll, needsChecking, NO_CHOICES, unconfirmedByName, withChoice } from '@/merge/rules/choices';
import { groupOf } from '@/merge/rules/preview';
import { OutdatedPreview } from '@/merge/store/outdated-preview';
import { deletePatient } from '@/patients/delete-patients';
import { editDetails } from '@/patients/details';
import { movePatient } from '@/patients/roster';
import { addFollowUp } from '../support/follow-ups';
import { colleagues, doctors } from './doctors';

test('Merge is preselected, a match by name is shown for confirmation, and one that differs is settled singly', async () => {
  const alike = [
    { name: 'Amina', mrn: '1' },
    { name: 'Clara', ageYears: '40' },
  ];
  const [ana, ben] = await doctors(
    [...alike, { name: 'David', mrn: '3' }, 'Elif'],
    [...alike, { name: 'Farid', mrn: '3' }],
  );
  const { patients } = await ben.preview(await ana.share());
  expect(
    patients
      .map((each) => [
        each.theirs.name,
        groupOf(each),
        fateOf(each, NO_CHOICES),
        needsChecking(each),
        followsForAll(each),
      ])
      .sort(),
  ).toEqual([
    ['Amina', 'matched', 'merge', false, true],
    ['Clara', 'matched', 'merge', true, false],
    ['David', 'matched', undefined, true, false],
    ['Elif', 'new', 'add', false, false],
  ]);
  expect(unconfirmedByName(patients, NO_CHOICES)).toMatchObject([{ theirs: { name: 'Clara' } }]);
  expect(unconfirmedByName(patients, withChoice(NO_CHOICES, patients, { way: 'merge' }))).toEqual([]);
});

test('Replace takes the file’s record, and deletes as many notes as it said', async () => {
  const [ana, ben, id] = await colleagues();
  await ana.note(id, 'Shared');
  await ana.write(id, 'problems', 'Pneumonia');
  const sent = await ana.share();
  await ben.receive(sent);
  const ownIds = [await ben.note(id, 'Own'), await ben.note(id, 'Also own')];
  ownIds.push(await addFollowUp(ben.notebook, id, { text: 'Own job', dueAt: null }));
  await ben.write(id, 'problems', 'Embolism');
  expect(describeLoss(await ben.compare(sent), en)).toBe('Deletes 2 notes · 1 follow-up\nOverwrites Problems');
  await ben.receive(sent, { way: 'replace' });
  expect((await ben.record(id)).problems).toBe('Pneumonia');
  expect(await ben.column('note', 'body')).toEqual(['Shared']);
  expect(await ben.column('deletedId', 'id')).toEqual(ownIds.sort());
  expect(await ben.column('earlierVersion', 'text')).toEqual(['Embolism']);
});

test('Keep both makes a marked, editable copy with new ids, which later files go to and which comes home once', async () => {
  const [ana, ben] = await doctors([{ name: 'Amina', mrn: '001' }], [{ name: 'Clara', mrn: '001' }]);
  const firstId = await ana.note(ana.id, 'Day 1');
  const secondId = await ana.note(ana.id, 'Day 2', { copiedFromId: firstId });
  await ben.receive(await ana.share(), { way: 'keepBoth' });
  const [own, copy] = await ben.listed();
  expect([own, copy]).toMatchObject([
    { id: ben.id, mrn: '001', lookalikes: expect.arrayContaining(['sameMrn']) },
    { name: 'Amina', mrn: '001', lookalikes: expect.arrayContaining(['sameMrn']) },
  ]);
  const [first, second] = (await ben.rows(note)).sort((a, b) => a.body.localeCompare(b.body));
  expect(new Set([ana.id, firstId, secondId, copy.id, first.id, second.id]).size).toBe(6);
  expect(second.copiedFromId).toBe(first.id);
  await editDetails(ben.notebook, copy.id, { areaId: ben.areaId, name: 'Amina', mrn: '001', bed: '4' });

  await ana.note(ana.id, 'Day 3');
  await ben.receive(await ana.share());
  expect(await ben.column('note', 'patientId')).toEqual([copy.id, copy.id, copy.id]);
  await ana.receive(await ben.share([copy.id]));
  expect(await ana.column('note', 'body')).toEqual(['Day 1', 'Day 2', 'Day 3']);
  expect(await ana.listed()).toMatchObject([{ id: ana.id, bed: '4' }]);
});

test('a patient keeps one handover, even when a file gives its id to another', async () => {
  const [ana, ben] = await doctors(['Amina', { name: 'Clara', mrn: '1' }], [{ name: 'Clara', mrn: '1' }]);
  for (const doctor of [ana, ben]) {
    await doctor.handOver(doctor.id, 'summary', 'Settled');
    await doctor.notebook.write(({ execute }) => execute(`UPDATE handover SET id = 'shared'`));
  }
  await ana.handOver(ana.ids[1], 'summary', 'Febrile');
  await ben.receive(await ana.share(), { summary: 'theirs' });
  expect(await ben.rows(handover)).toMatchObject([
    { patientId: ben.id, summary: 'Febrile' },
    { patientId: ana.id, summary: 'Settled' },
  ]);
});

test('a note never changes patient, even when a file gives its id to another', async () => {
  const [ana, ben] = await doctors(['Amina'], ['Clara']);
  const id = await ben.note(ben.id, 'About Clara');
  await ana.note(ana.id, 'About Amina', { id });
  await ben.receive(await ana.share());
  await ben.receive(await ana.share());
  expect(await ben.rows(note)).toMatchObject([
    { patientId: ben.id, body: 'About Clara' },
    { patientId: ana.id, body: 'About Amina' },
  ]);
});

describe('a share file’s patients', () => {
  test('join the end of the chosen area in their order, and that choice is offered next time', async () => {
    const [ana, ben] = await doctors(['Amina', 'Clara'], []);
    for (const [index, id] of ana.ids.slice(1).entries()) await movePatient(ana.notebook, id, ana.ids[index]);
    const night = await addArea(ben.notebook, 'Night cover');
    await ben.add({ name: 'David', areaId: night });
    await ben.receive(await ana.share(), { area: night });
    expect(await ben.names(night)).toEqual(['David', 'Clara', 'Amina']);
    expect((await ben.preview(await ana.share())).areas).toMatchObject([
      { choosable: true, suggested: night, patients: 2 },
    ]);
  });

  test('can go to a new area', async () => {
    const [ana, ben] = await doctors([], []);
    const icu = await addArea(ana.notebook, 'ICU');
    await ana.add({ name: 'Amina', areaId: icu });
    await ben.receive(await ana.share());
    expect([await ben.column('area', 'name'), await ben.names(icu)]).toEqual([['ICU', 'Ward 5'], ['Amina']]);
  });

  test('come back to their own places, unless the colleague moved them', async () => {
    const [ana, ben] = await doctors(['Amina', 'Clara'], []);
    const icu = await addArea(ana.notebook, 'ICU');
    await ana.add({ name: 'David', areaId: icu });
    await ben.receive(await ana.share(), { area: await addArea(ben.notebook, 'Night cover') });
    await editDetails(ben.notebook, ana.id, { name: 'Amina', areaId: await addArea(ben.notebook, 'icu') });
    await ana.receive(await ben.share());
    expect([await ana.names(), await ana.names(icu)]).toEqual([['Clara'], ['David', 'Amina']]);
    expect(await ana.column('area', 'name')).toEqual(['ICU', 'Ward 5']);
  });
});

test.each([
  ['a note that Replace would delete', (ben, id) => ben.note(id, 'Just written')],
  ['an allergy', (ben, id) => ben.write(id, 'allergies', 'Latex')],
  ['a deleted patient', (ben, id) => deletePatient(ben.notebook, id)],
  ['a deleted area', async (ben) => deleteArea(ben.notebook, ben.areaId, await addArea(ben.notebook, 'ICU'))],
])('a change after the preview stops the import: %s', async (_, change) => {
  const [ana, ben, id] = await colleagues();
  const importing = ben.receive(await ana.share(), { way: 'replace', meanwhile: () => change(ben, id) });
  await expect(importing).rejects.toBeInstanceOf(OutdatedPreview);
});

test('the user can say which record a patient is, or that they are nobody here, and later files follow', async () => {
  const [ana, ben] = await doctors(
    ['Unknown male', { name: 'Clara', mrn: '1' }],
    ['David Cole', { name: 'Clara', mrn: '1' }],
  );
  await ana.note(ana.id, 'Found collapsed');
  await ben.receive(await ana.share(), {
    chosen: new Map([
      [ana.id, ben.id],
      [ana.ids[1], null],
    ]),
    name: 'mine',
  });
  expect([await ben.names(), await ben.column('note', 'patientId')]).toEqual([
    ['David Cole', 'Clara', 'Clara'],
    [ben.id],
  ]);
  expect((await ben.preview(await ana.share())).patients.map(groupOf)).toEqual(['unchanged', 'unchanged']);
});
