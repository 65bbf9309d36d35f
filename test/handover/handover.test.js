import { addArea, setAreaSort } from '@/areas/area-queries';
import { handover } from '@/db/schema';
import { completeFollowUp } from '@/follow-ups/follow-up-queries';
import { blockFieldsOf } from '@/handover/blocks';
import { chooseSeverity, keepEdits, regenerate, saveEdit } from '@/handover/edits';
import { readHandover } from '@/handover/handover-queries';
import { handoverText } from '@/handover/handover-text';
import { settleHandover } from '@/handover/settle-handover';
import { en } from '@/i18n/en';
import { deletePatient } from '@/patients/delete-patients';
import { dischargePatient } from '@/patients/discharge';
import { readmitPatient } from '@/patients/readmit';
import { clearFlag, raiseFlag, saveField } from '@/patients/record';
import { rightToLeft } from '../documents/plain-rows';
import { addFollowUp } from '../support/follow-ups';
import { blockOf, wardOf } from '../support/notebook';

const AMINA = { name: 'Amina Haddad', bed: 'A1', mrn: '00123', ageYears: '67', sex: 'F', diagnosis: 'Pneumonia' };
const TWO_PM = new Date('2027-01-07T14:00').toISOString();

const regenerateAll = async (outdated) => outdated.map(({ entry }) => entry);

async function handoverOf(patients = [{ ...AMINA, admittedOn: '2027-01-04' }]) {
  const ward = await wardOf(patients);
  const { notebook, ports, areaId, ids } = ward;
  const scope = { areaIds: [areaId], flaggedOnly: false };
  const block = (id = ids[0], words = en) => blockOf(notebook, id, words);
  const entry = async (field, id) => (await block(id)).entries[field];
  const areas = (changes) => notebook.read((reader) => readHandover(reader, { ...scope, ...changes }, en));
  return {
    ...ward,
    id: ids[0],
    block,
    entry,
    areas,
    edit: async (field, value, id) => saveEdit(notebook, await entry(field, id), value),
    settle: (ask) => settleHandover(notebook, scope, en, { ask, offerUndo: () => {} }),
    text: async () => handoverText(await areas(), { words: en, now: ports.clock.now() }),
  };
}

test('a block is generated from the flags, diagnosis, problems and open follow-ups', async () => {
  const { notebook, id, entry, text } = await handoverOf();
  expect((await entry('illnessSeverity')).value).toBe('stable');
  await raiseFlag(notebook, id, 'followFlag', 'K 5.9');
  expect((await entry('illnessSeverity')).value).toBe('watcher');
  await raiseFlag(notebook, id, 'unstable', 'Hypotension');
  await saveField(notebook, id, 'problems', 'AKI');
  await saveField(notebook, id, 'allergies', 'Penicillin\nLatex');
  await addFollowUp(notebook, id, { text: 'Call the son', dueAt: null });
  await addFollowUp(notebook, id, { text: 'Repeat K', dueAt: TWO_PM });
  await completeFollowUp(notebook, {
    id: await addFollowUp(notebook, id, { text: 'ECG', dueAt: null }),
    patientId: id,
  });

  expect((await text()).split('\n')).toEqual([
    'I-PASS handover · Ward 5',
    'Records as of 7 Jan 2027, 09:00 · 1 patient · 1 unstable',
    '',
    '----------',
    'Bed A1 · Amina Haddad · MRN 00123 · 67F · Day 4',
    'Allergies: Penicillin · Latex',
    'Resuscitation: Not recorded',
    'Illness severity: UNSTABLE',
    ...['Patient summary:', 'Pneumonia', 'AKI'],
    ...['Action list:', 'Repeat K · due 7 Jan 2027, 14:00', 'Call the son'],
    ...['Situation awareness:', 'Hypotension', 'K 5.9'],
    '',
    '==========',
    en.documents.confidential,
  ]);
});

test('unedited fields follow the record, and an edit is outdated only by its own source', async () => {
  const { notebook, id, entry, edit } = await handoverOf();
  await edit('summary', 'Pneumonia, improving');
  await addFollowUp(notebook, id, { text: 'Call the son', dueAt: null });
  expect(await entry('actionList')).toMatchObject({ value: 'Call the son', state: 'generated' });
  expect((await entry('summary')).state).toBe('edited');

  await saveField(notebook, id, 'problems', 'AKI');
  expect(await entry('summary')).toMatchObject({ value: 'Pneumonia, improving', state: 'outdated' });
  await edit('summary', 'Pneumonia, improving.');
  expect((await entry('summary')).state).toBe('outdated');

  await regenerate(notebook, [await entry('summary')]);
  expect(await entry('summary')).toMatchObject({ value: 'Pneumonia\nAKI', state: 'generated' });
});

test('emptying a field is an edit, and typing the generated text back is not', async () => {
  const { notebook, id, entry, edit } = await handoverOf();
  await edit('summary', '');
  expect(await entry('summary')).toMatchObject({ value: '', state: 'edited' });
  await edit('summary', 'Pneumonia');
  await saveField(notebook, id, 'problems', 'AKI');
  expect(await entry('summary')).toMatchObject({ value: 'Pneumonia\nAKI', state: 'generated' });
});

test('a save that lands late is judged against the record that was on screen', async () => {
  const { notebook, id, entry, rows } = await handoverOf();
  const shown = await entry('summary');
  await saveField(notebook, id, 'problems', 'AKI');
  await saveEdit(notebook, shown, 'Well');
  expect((await entry('summary')).state).toBe('outdated');

  await deletePatient(notebook, id);
  await saveEdit(notebook, shown, 'Later still');
  expect(await rows(handover)).toEqual([]);
});

test("yesterday's stable never goes out unasked over today's Unstable flag", async () => {
  const { notebook, ports, id, entry, settle, text } = await handoverOf();
  await raiseFlag(notebook, id, 'unstable', 'Hypotension');
  await chooseSeverity(notebook, await entry('illnessSeverity'), 'stable');
  expect(await text()).toContain('Illness severity: STABLE');
  await clearFlag(notebook, id, 'unstable');
  ports.clock.set('2027-01-08T09:00');
  await raiseFlag(notebook, id, 'unstable', 'Hypotension');

  expect(await text()).toContain('Illness severity: UNSTABLE');
  expect(await settle(async () => undefined)).toBeNull();
  const [{ blocks }] = await settle(regenerateAll);
  expect(blocks[0].entries.illnessSeverity).toMatchObject({ value: 'unstable', state: 'generated' });
});

test('Keep holds until the record changes again, and an unsettled edit is printed with the record', async () => {
  const { notebook, id, edit, settle, text } = await handoverOf();
  const ask = jest.fn(async () => []);
  await edit('summary', 'Improving');
  await edit('synthesis', 'Read back');
  await saveField(notebook, id, 'problems', 'AKI');
  expect(await text()).toContain(
    'Improving\nWritten 7 Jan 2027, 09:00, and may be out of date. The record says:\nPneumonia\nAKI',
  );

  await settle(ask);
  await settle(ask);
  expect(ask.mock.calls).toMatchObject([[[{ entry: { field: 'summary' } }]]]);
  expect(await text()).toContain('Patient summary: Improving\nSynthesis by receiver: Read back');
  await saveField(notebook, id, 'problems', 'AKI, worse');
  await settle(ask);
  expect(ask).toHaveBeenCalledTimes(2);
});

test('readmission clears edits and marks old text, and a change of language outdates nothing', async () => {
  const { notebook, areaId, id, block, edit, text } = await handoverOf();
  await saveField(notebook, id, 'problems', 'AKI');
  await saveField(notebook, id, 'resusStatus', 'DNACPR');
  await edit('summary', 'Home today');
  await dischargePatient(notebook, id);
  await readmitPatient(notebook, id, { areaId });
  expect(await text()).toContain('Resuscitation: DNACPR (From the last admission)');
  expect(await text()).toContain('Patient summary:\nPneumonia\n(From the last admission)\nAKI');

  await addFollowUp(notebook, id, { text: 'Repeat K', dueAt: TWO_PM });
  await edit('summary', 'Back again');
  await edit('actionList', 'Repeat K and gas');
  const states = blockFieldsOf(await block(id, rightToLeft)).map(({ state }) => state);
  expect(states).toEqual(['generated', 'edited', 'edited', 'generated', 'generated']);
});

test("a handover follows each list's order, and its filter keeps anyone marked unstable by hand", async () => {
  const beds = ['B10', 'B2', 'C1', 'A1'].map((bed) => ({ name: bed, bed }));
  const { notebook, areaId, ids, add, edit, areas } = await handoverOf(beds);
  const otherId = await addArea(notebook, 'ICU');
  await add({ name: 'Z1', areaId: otherId });
  await setAreaSort(notebook, [areaId], 'bed');
  await raiseFlag(notebook, ids[2], 'followFlag', 'Echo');
  await dischargePatient(notebook, ids[3]);
  await edit('illnessSeverity', 'unstable', ids[0]);
  await edit('summary', 'Well', ids[1]);

  const names = async (scope) =>
    (await areas(scope)).map(({ areaName, blocks }) => [areaName, ...blocks.map(({ patient }) => patient.name)]);
  expect(await names({ areaIds: [areaId, otherId] })).toEqual([
    ['Ward 5', 'C1', 'B2', 'B10'],
    ['ICU', 'Z1'],
  ]);
  expect(await names({ flaggedOnly: true })).toEqual([['Ward 5', 'C1', 'B10']]);
});

test('yesterday’s read-back never goes out under today’s flag, unless it is brought back', async () => {
  const { notebook, ports, id, entry, edit, settle, text } = await handoverOf();
  await edit('synthesis', 'stable, no need to review');
  ports.clock.set('2027-01-08T09:00');
  await raiseFlag(notebook, id, 'unstable', 'Hypotension');
  await settle(regenerateAll);
  expect(await text()).not.toContain('no need');
  expect((await entry('synthesis')).state).toBe('setAside');
  await keepEdits(notebook, [await entry('synthesis')]);
  expect(await text()).toContain('stable, no need to review');
});

test.each([
  ['2027-01-07T09:00', '2027-01-07T21:00', null],
  ['2027-01-07T09:00', '2027-01-07T21:01', 'old'],
  ['2027-01-07T23:30', '2027-01-08T00:10', 'old'],
  ['2028-01-07T09:00', '2027-01-07T09:00', 'old'],
])('an edit made at %s is, at %s, %s', async (written, read, staleness) => {
  const { notebook, ports, entry, edit } = await handoverOf();
  ports.clock.set(written);
  await edit('actionList', 'second dose tonight at 22:00');
  ports.clock.set(read);
  expect((await entry('actionList')).edit.staleness).toBe(staleness);
  await keepEdits(notebook, [await entry('actionList')]);
  expect((await entry('actionList')).state).toBe('edited');
});

test('an edit holds for two hours after it first went out', async () => {
  const { ports, edit, settle } = await handoverOf();
  const ask = jest.fn(regenerateAll);
  await edit('actionList', 'second dose at 10:00');
  for (const [time, questions] of [
    ['09:00', 0],
    ['11:00', 0],
    ['11:01', 1],
  ]) {
    ports.clock.set(`2027-01-07T${time}`);
    await settle(ask);
    expect(ask).toHaveBeenCalledTimes(questions);
  }
});

test('a hand-set Stable and every other old edit are asked about together', async () => {
  const { notebook, ports, id, entry, edit, settle, text } = await handoverOf();
  await raiseFlag(notebook, id, 'unstable', 'Hypotension');
  await chooseSeverity(notebook, await entry('illnessSeverity'), 'stable');
  await edit('summary', 'Improving');
  ports.clock.set('2027-01-09T09:00');
  const ask = jest.fn(async ([severity]) => [severity.entry]);
  await settle(ask);
  expect(ask.mock.calls.map(([outdated]) => outdated.length)).toEqual([2]);
  expect(await text()).toContain('Illness severity: UNSTABLE\nPatient summary: Improving\n');
});

test('a change of flag outdates every edit, and Regenerate also drops one that the record has caught up with', async () => {
  const { notebook, id, block, entry, edit } = await handoverOf();
  await chooseSeverity(notebook, await entry('illnessSeverity'), 'watcher');
  await edit('actionList', 'Nothing overnight');
  await raiseFlag(notebook, id, 'followFlag', 'K 5.9');
  expect((await entry('actionList')).edit.staleness).toBe('flags');
  await regenerate(
    notebook,
    blockFieldsOf(await block()).filter(({ state }) => state !== 'generated'),
  );
  await clearFlag(notebook, id, 'followFlag');
  expect(await entry('illnessSeverity')).toMatchObject({ value: 'stable', state: 'generated' });
});

test.each([
  ['Second dose tonight at 22:00', 'Second dose tonight at 22:30', 'outdated'],
  ['Improvng', 'Improving', 'outdated'],
  ['Second dose tonight\nCall the son', 'Repeat the lactate\nCall the son', 'outdated'],
  ['Second dose tonight\nCall the son', 'Repeat the lactate\nChase the CT', 'edited'],
  ['Pneumonia, improving', 'Pneumonia, worse overnight', 'edited'],
])('yesterday’s %j, retyped as %j, is %s', async (old, typed, state) => {
  const { ports, entry, edit } = await handoverOf();
  await edit('summary', old);
  ports.clock.set('2027-01-08T09:00');
  await edit('summary', typed);
  expect(await entry('summary')).toMatchObject({ value: typed, state });
});

test('Undo of Regenerate brings back each edit but those made since', async () => {
  const { notebook, block, entry, edit } = await handoverOf();
  await edit('summary', 'Improving');
  await edit('actionList', 'Call the son');
  const undo = await regenerate(notebook, blockFieldsOf(await block()));
  await edit('actionList', 'Repeat K');
  await undo();
  expect([(await entry('summary')).value, (await entry('actionList')).value]).toEqual(['Improving', 'Repeat K']);
});

test('a namesake on another ward is marked in what goes out', async () => {
  const { notebook, add, text } = await handoverOf();
  await add({ name: 'Amina Haddad', areaId: await addArea(notebook, 'ICU') });
  expect(await text()).toContain('Amina Haddad · MRN 00123 · 67F · Day 4 · SAME NAME');
});
