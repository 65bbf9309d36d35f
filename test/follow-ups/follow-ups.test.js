import { deletedId, followUp } from '@/db/schema';
import { concerns } from '@/db/topics';
import { completeFollowUp, deleteFollowUp, editFollowUp } from '@/follow-ups/follow-up-queries';
import { readPatientFollowUps } from '@/follow-ups/follow-up-reading';
import { deletePatient } from '@/patients/delete-patients';
import { dischargePatient } from '@/patients/discharge';
import { fromPicked } from '@/time/picked-time';
import { quickPorts } from '../fakes/quick-ports';
import { addFollowUp, readOpenFollowUps } from '../support/follow-ups';
import { wardOf } from '../support/notebook';

const at = (time) => new Date(`2027-01-07T${time}`).toISOString();

async function wardWithItem() {
  const ward = await wardOf([{ name: 'Amina Haddad', bed: 'A1' }], quickPorts());
  const { notebook } = ward;
  const [patientId] = ward.ids;
  await addFollowUp(notebook, patientId, { text: ' Repeat K\ufffc ', dueAt: at('10:00') });
  const open = () => notebook.read(readOpenFollowUps);
  return { ...ward, patientId, open, item: (await open())[0] };
}

test('an item is listed with its patient and area, and counted on their row', async () => {
  const { item, listed } = await wardWithItem();
  expect(item).toMatchObject({ text: 'Repeat K', name: 'Amina Haddad', bed: 'A1', areaName: 'Ward 5' });
  expect(await listed()).toMatchObject([{ dueTimes: [at('10:00')] }]);
});

test('a patient has only their own items, soonest first and undated last', async () => {
  const { notebook, patientId, add } = await wardWithItem();
  await addFollowUp(notebook, await add('Ben Okafor'), { text: 'Not hers', dueAt: null });
  await addFollowUp(notebook, patientId, { text: "Call if SBP <90 & HR >120'; --", dueAt: null });
  await addFollowUp(notebook, patientId, { text: 'ECG', dueAt: at('09:30') });
  const items = await notebook.read((reader) => readPatientFollowUps(reader, patientId));
  expect(items.current.map(({ text }) => text)).toEqual(['ECG', 'Repeat K', "Call if SBP <90 & HR >120'; --"]);
});

test('blank or overlong text, and a time that is past or no time at all, are refused', async () => {
  const { notebook, patientId, open } = await wardWithItem();
  const problems = (text, dueAt) => addFollowUp(notebook, patientId, { text, dueAt }).catch((error) => error.problems);
  expect(await problems(' \u200f', null)).toEqual({ text: 'required' });
  expect(await problems('x'.repeat(301), at('09:00'))).toEqual({ text: 'tooLong', dueAt: 'notADate' });
  expect(await problems('ECG', fromPicked('202777-01-07T10:00', null))).toEqual({ dueAt: 'notADate' });
  expect(await open()).toHaveLength(1);
  await addFollowUp(notebook, patientId, { text: 'x'.repeat(300), dueAt: null });
  expect(await open()).toHaveLength(2);
});

test('an overdue item can be reworded, and saving it unchanged is no edit', async () => {
  const { notebook, ports, item, rows } = await wardWithItem();
  ports.clock.set('2027-01-07T12:00');
  await editFollowUp(notebook, item, item);
  expect(await rows(followUp)).toMatchObject([{ updatedAt: at('09:00') }]);
  await editFollowUp(notebook, item, { ...item, text: 'Repeat K and Mg' });
  expect(await rows(followUp)).toMatchObject([{ text: 'Repeat K and Mg', dueAt: at('10:00'), updatedAt: at('12:00') }]);
});

test('every write reaches the list and whatever is made from the record', async () => {
  const { notebook, patientId, item } = await wardWithItem();
  const reached = [];
  notebook.onChange(
    (topics) => void reached.push(concerns(topics, ['roster']) && concerns(topics, [`record:${patientId}`])),
  );
  await addFollowUp(notebook, patientId, { text: 'ECG', dueAt: null });
  await editFollowUp(notebook, item, { text: 'Repeat Mg', dueAt: null });
  for (const close of [completeFollowUp, deleteFollowUp]) {
    const undo = await close(notebook, item);
    await undo();
  }
  expect(reached).toEqual(Array(6).fill(true));
});

test('a deleted id is remembered until Undo', async () => {
  const { notebook, item, rows } = await wardWithItem();
  const undo = await deleteFollowUp(notebook, item);
  expect(await rows(deletedId)).toMatchObject([{ id: item.id }]);
  await undo();
  expect(await rows(deletedId)).toEqual([]);
});

describe.each([
  ['done', completeFollowUp],
  ['delete', deleteFollowUp],
])('Undo of %s', (_, close) => {
  test('brings the item back', async () => {
    const { notebook, item, open } = await wardWithItem();
    const undo = await close(notebook, item);
    expect(await open()).toEqual([]);
    await undo();
    expect(await open()).toEqual([item]);
  });

  test.each([dischargePatient, deletePatient])('opens nothing after %p', async (leave) => {
    const { notebook, patientId, item, open } = await wardWithItem();
    const undo = await close(notebook, item);
    await leave(notebook, patientId);
    await undo();
    expect(await open()).toEqual([]);
    await expect(addFollowUp(notebook, patientId, item)).rejects.toThrow('The patient has left');
  });
});
