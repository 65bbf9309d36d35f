import { deleteArea } from '@/areas/area-queries';
import { finishErasure } from '@/db/deletion';
import { openNotebook } from '@/db/open-notebook';
import { deleteFollowUp } from '@/follow-ups/follow-up-queries';
import { deleteNote, saveNote } from '@/notes/note-queries';
import { deletePatient } from '@/patients/delete-patients';
import { saveField } from '@/patients/record';
import { searchKeyOf } from '@/text/search-key';
import { afterKill } from '../fakes/database';
import { quickPorts } from '../fakes/quick-ports';
import { addFollowUp } from '../support/follow-ups';
import { editHandover, wardOf } from '../support/notebook';
import { decryptedFiles } from './decrypt';

const noteOf = (id, patientId, body) => ({ id, patientId, body, kind: 'round', title: null, copiedFromId: null });

async function isInFiles({ notebook, ports }, text) {
  return (await notebook.read(async () => decryptedFiles(ports))).includes(text);
}

async function expectErased(ward, text, remove) {
  expect(await isInFiles(ward, text)).toBe(true);
  await remove();
  expect(await isInFiles(ward, text)).toBe(false);
}

test('a deleted patient is in no page or frame, however often their rows have moved between pages', async () => {
  const marks = Array.from({ length: 40 }, (_, index) => `xq${index}qx`);
  const ward = await wardOf(marks, quickPorts());
  const { notebook, ids } = ward;
  // With this seed, `secure_delete` alone leaves part of one patient's note behind.
  let state = 1;
  const below = (limit) => (state = (state * 48_271) % 2_147_483_647) % limit;
  for (let edit = 0; edit < 300; edit += 1) {
    const index = below(ids.length);
    await saveNote(notebook, noteOf(`${index}-${below(3)}`, ids[index], `${marks[index]} note `.repeat(below(90))));
  }

  for (const [index, id] of ids.entries()) await expectErased(ward, marks[index], () => deletePatient(notebook, id));
});

test('so is a deleted note with its earlier saves, a deleted follow-up, and a deleted area’s patient', async () => {
  const ward = await wardOf(['Amina Haddad'], quickPorts());
  const { notebook, areaId } = ward;
  const [patientId] = ward.ids;
  for (const length of [1, 900, 20]) await saveNote(notebook, noteOf('n', patientId, 'مريض مستقر '.repeat(length)));
  await expectErased(ward, 'مريض مستقر', () => deleteNote(notebook, { id: 'n', patientId }));
  const id = await addFollowUp(notebook, patientId, { text: 'Repeat lactate', dueAt: null });
  await expectErased(ward, 'lactate', () => deleteFollowUp(notebook, { id, patientId }));

  await saveField(notebook, patientId, 'pmh', 'Mrs Haddad '.repeat(3000));
  await addFollowUp(notebook, patientId, { text: 'Ring Mr Haddad', dueAt: null });
  await editHandover(notebook, patientId, 'summary', 'Mrs Haddad is better');
  await expectErased(ward, 'addad', () => deleteArea(notebook, areaId, null));
});

test('so are the sound of their name and the forms of their MRN, by which search found them', async () => {
  const details = { name: 'Khaled Mansour', mrn: 'RX-0077310', bed: null };
  const ward = await wardOf([details, 'Amina'], quickPorts());
  const entries = searchKeyOf(details)
    .trim()
    .split(' ')
    .filter((entry) => entry.length > 4);
  const kept = async () => {
    const files = await ward.notebook.read(async () => decryptedFiles(ward.ports));
    return entries.filter((entry) => files.includes(entry));
  };
  expect(await kept()).toEqual(expect.arrayContaining(['Smnsr', 'LrxN77310']));
  await deletePatient(ward.notebook, ward.ids[0]);
  expect(await kept()).toEqual([]);
});

test('a deletion stands if its erasure fails, and the next launch empties the log', async () => {
  const ward = await wardOf(['Amina Haddad'], quickPorts());
  ward.ports.database.fault = (sql) => /VACUUM|checkpoint/.test(sql) && 13;
  await deletePatient(ward.notebook, ward.ids[0]);
  expect([await ward.names(), await isInFiles(ward, 'addad')]).toEqual([[], true]);

  const ports = { ...ward.ports, database: afterKill(ward.ports.database) };
  expect(await isInFiles({ ports, ...(await openNotebook(ports)) }, 'addad')).toBe(false);
});

test('a large notebook is rebuilt once, in the background, even after a restart', async () => {
  const { notebook, ports, ids } = await wardOf(['Amina', 'Bilal'], quickPorts());
  await saveField(notebook, ids[0], 'pmh', 'x'.repeat(4_200_000));
  const statements = [];
  const rebuilds = () => statements.filter((sql) => sql === 'VACUUM').length;
  ports.database.fault = (sql) => void statements.push(sql);
  await deletePatient(notebook, ids[1]);
  await notebook.close();
  const { notebook: relaunched } = await openNotebook(ports);
  expect(rebuilds()).toBe(0);

  await finishErasure(relaunched);
  await finishErasure(relaunched);
  expect(rebuilds()).toBe(1);
});
