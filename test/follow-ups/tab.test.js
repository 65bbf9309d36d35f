import { addArea } from '@/areas/area-queries';
import { followUpsText } from '@/documents/record-text';
import { shownFacts } from '@/follow-ups/describe-follow-up';
import { typedTime } from '@/follow-ups/due-choices';
import { addFollowUps, completeFollowUp, reopenFollowUp, setWaiting } from '@/follow-ups/follow-up-queries';
import { readCurrentFollowUps, readDoneFollowUps } from '@/follow-ups/follow-up-reading';
import { tabGroups } from '@/follow-ups/tab/tab-lines';
import { en } from '@/i18n/en';
import { ALL_AREAS } from '@/patients/list-scope';
import { readRosters } from '@/patients/roster';
import { quickPorts } from '../fakes/quick-ports';
import { blockOf, wardOf } from '../support/notebook';

async function twoWards() {
  const ward = await wardOf(['Amina', 'Ben', 'Cara'], quickPorts());
  const { notebook, ids } = ward;
  const icu = await addArea(notebook, 'ICU');
  const add = (id, ...texts) =>
    addFollowUps(
      notebook,
      id,
      texts.map((text) => ({ text, dueAt: null })),
    );
  await add(await ward.add({ name: 'أحمد', areaId: icu }), 'Gas');
  await add(ids[1], 'ECG', 'Échocardiogram');
  const [id] = await add(ids[0], 'CT head');
  const shown = (view, filter) =>
    notebook.read(async (reader) => {
      const items = await (view === 'done' ? readDoneFollowUps(reader) : readCurrentFollowUps(reader));
      return tabGroups(
        view,
        items,
        await readRosters(reader),
        { text: '', areaId: ALL_AREAS, ...filter },
        reader.now,
      ).map(({ patient, items: own }) => [patient?.name, ...own.map(({ text }) => text)].filter(Boolean).join());
    });
  return { ...ward, icu, add, shown, scan: { id, patientId: ids[0] } };
}

test('By patient follows the round, and filters by area, text or name', async () => {
  const { shown, icu } = await twoWards();
  expect(await shown('byPatient')).toEqual(['Amina,CT head', 'Ben,ECG,Échocardiogram', 'أحمد,Gas']);
  expect(await shown('byPatient', { areaId: icu })).toEqual(['أحمد,Gas']);
  expect(await shown('byTime', { text: 'echo' })).toEqual(['Échocardiogram']);
  expect(await shown('byPatient', { text: 'cara' })).toEqual(['Cara']);
});

test('a done item stays under its patient until midnight, and can be reopened after it', async () => {
  const { notebook, ports, shown, scan } = await twoWards();
  await completeFollowUp(notebook, scan);
  expect([await shown('byPatient', { text: 'ct' }), await shown('byTime', { text: 'ct' })]).toEqual([
    ['Amina,CT head'],
    [],
  ]);
  ports.clock.set('2027-01-08T00:01');
  expect([await shown('byPatient', { text: 'ct' }), await shown('done')]).toEqual([[], ['CT head']]);
  await reopenFollowUp(notebook, scan);
  expect(await shown('byTime', { text: 'ct' })).toEqual(['CT head']);
});

test('a waiting item counts as open, and says so with its age on screen and in the handover', async () => {
  const { notebook, ports, listed, scan } = await twoWards();
  await setWaiting(notebook, scan, true);
  ports.clock.set('2027-01-09T09:00');
  const item = (await notebook.read(readCurrentFollowUps)).find(({ id }) => id === scan.id);
  expect((await listed())[0].dueTimes).toEqual([null]);
  expect(shownFacts(item, ports.clock.now(), en)).toEqual(['Waiting', 'since Thu']);
  expect((await blockOf(notebook, scan.patientId)).entries.actionList.value).toBe('CT head · Waiting · since Thu');
  expect(followUpsText([item], '2027-01-14', en)).toBe('CT head · Waiting · since 7 Jan');
});

test('several items are added together or not at all', async () => {
  const { add, ids, shown } = await twoWards();
  await expect(add(ids[2], 'Bloods', 'x'.repeat(301))).rejects.toThrow('tooLong');
  expect(await shown('byPatient', { text: 'cara' })).toEqual(['Cara']);
});

test.each([
  ['Repeat Hb 14:00', '07T14:00'],
  ['Bloods 6:30', '08T06:30'],
  ['CT tomorrow 2pm', '08T14:00'],
  ['Trop 2.30 PM', '07T14:30'],
  ['Gas at 1400', '07T14:00'],
  ['Dose 12am', '08T00:00'],
  ['تحليل ١٤:٠٠', '07T14:00'],
  ['غداً ٩ صباحًا', '08T09:00'],
  ['Adrenaline 1:1000', null],
  ['Give 2 amps', null],
  ['K 4.30', null],
  ['Fluids at 1000 ml', null],
  ['٥ مغ', null],
  ['25:00', null],
  ['Gent level today 08:30', null],
  ['Bloods tonight 10:00', null],
  ['Bloods tonight 02:00', '08T02:00'],
  ['Call next of kin 14:00', '07T14:00'],
  ['2nd troponin 15:00', '07T15:00'],
  ['Check O2 sat 14:00', '07T14:00'],
  ['Give 1/2 dose 18:00', '07T18:00'],
  ['MRI 12th 14:00', null],
  ['CT Monday 09:00', null],
  ['Clinic 15/1 14:00', null],
  ['Level in 2 days 14:00', null],
])('the time in %j is %s', (text, time) => {
  expect(typedTime(text, new Date('2027-01-07T09:00'))).toEqual(time && new Date(`2027-01-${time}`));
});
