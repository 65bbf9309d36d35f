import { addArea } from '@/areas/area-queries';
import { insertEventNotes } from '@/handover/event-notes';
import { readHandover } from '@/handover/handover-queries';
import { handoverText } from '@/handover/handover-text';
import { applyScope, leftOutLines } from '@/handover/scope';
import { en } from '@/i18n/en';
import { saveNote } from '@/notes/note-queries';
import { flagLines } from '@/patients/describe';
import { labelKey, setExpectedDischarge, setLabels } from '@/patients/labels';
import { clearFlag, raiseFlag } from '@/patients/record';
import { readRosters } from '@/patients/roster';
import { quickPorts } from '../fakes/quick-ports';
import { blockOf, wardOf } from '../support/notebook';

async function weekend() {
  const ward = await wardOf(['Amina', { name: 'Ben', bed: 'B2' }, 'Cara'], quickPorts());
  const { notebook, ids } = ward;
  const icu = await addArea(notebook, 'ICU');
  await raiseFlag(notebook, await ward.add({ name: 'Dev', areaId: icu }), 'unstable', 'Shock');
  await raiseFlag(notebook, ids[1], 'followFlag', 'K 5.9');
  await setLabels(notebook, ids[0], ['Weekend, weekend', 'Dr Haddad']);
  await setExpectedDischarge(notebook, ids[2], '2027-01-06');
  const text = (scope) =>
    notebook.read(async (reader) =>
      handoverText(await readHandover(reader, { areaIds: [ward.areaId], ...scope }, en), {
        words: en,
        now: reader.now,
      }),
    );
  return { ...ward, icu, text };
}

test('a filtered handover says that it is partial, and sends nothing of those who are left out', async () => {
  const { text, areaId, icu } = await weekend();
  const sent = await text({ areaIds: [areaId, icu], label: labelKey('WEEKEND') });
  expect(sent).toContain('2 areas: Ward 5 · ICU');
  expect(sent).toContain('PARTIAL LIST (1 of 3) · Weekend · 1 flagged patient left out');
  expect(sent.match(/Amina|Ben|Cara|Dev/g)).toEqual(['Amina']);
  expect(await text({})).not.toContain('PARTIAL');
});

test('an expected discharge that has passed still counts as due', async () => {
  const { text } = await weekend();
  expect((await text({ leavingBy: '2027-01-07' })).match(/Amina|Ben|Cara/g)).toEqual(['Cara']);
});

test('the doctor is told of each flagged patient who is left out, in any area', async () => {
  const { notebook, areaId } = await weekend();
  const { leftOut } = applyScope(
    await notebook.read(readRosters),
    { areaIds: [areaId], label: labelKey('Weekend') },
    [],
    en,
  );
  expect(leftOutLines(leftOut, en)).toEqual(['Dev (ICU)', 'Ben (Ward 5, Bed B2)']);
});

test('a flag from an earlier day says so, also after it is cleared and that is undone', async () => {
  const { notebook, ports, ids, listed, text } = await weekend();
  ports.clock.set('2027-01-09T09:00');
  await (
    await clearFlag(notebook, ids[1], 'followFlag')
  )();
  expect(flagLines((await listed())[0], '2027-01-09', en)[0].text).toBe('Follow-up · K 5.9 · since Thu');
  expect(await text({})).toContain('Situation awareness: K 5.9 · since Thu');
});

test('only today’s event notes are inserted, each once and with its time', async () => {
  const { notebook, ports, ids } = await weekend();
  const write = (id, kind) =>
    saveNote(notebook, { id, patientId: ids[0], kind, title: null, body: id, copiedFromId: null });
  await write('Old fall', 'event');
  ports.clock.set('2027-01-08T14:05');
  await write('Rigors', 'event');
  await write('Comfortable', 'round');
  expect([await insertEventNotes(notebook, ids, en), await insertEventNotes(notebook, ids, en)]).toEqual([1, 0]);
  expect((await blockOf(notebook, ids[0])).entries.summary.value).toBe('8 Jan 2027, 14:05: Rigors');

  const state = async () => (await blockOf(notebook, ids[0])).entries.summary.state;
  await write('Another event', 'event');
  expect(await state()).toBe('edited');
  await saveNote(notebook, { id: 'Rigors', patientId: ids[0], kind: 'event', title: null, body: 'No rigors' });
  expect(await state()).toBe('outdated');
});
