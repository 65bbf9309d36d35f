import { renameArea } from '@/areas/area-queries';
import { makeShareFile } from '@/backup/create/make-files';
import { migrate, MIGRATIONS } from '@/db/migrations';
import { notebookOver } from '@/db/notebook';
import { openNotebook } from '@/db/open-notebook';
import { databaseKeyItem, databaseName } from '@/db/slots';
import { searchPatients } from '@/finding/search-notebook';
import { readNotes } from '@/notes/note-queries';
import { undoDischarge } from '@/patients/discharge';
import { isMrnTaken } from '@/patients/patient-row';
import { searchKeyOf } from '@/text/search-key';
import { doctors, PASSPHRASE } from '../backup-import/doctors';
import { quickPorts } from '../fakes/quick-ports';
import { readOpenFollowUps } from '../support/follow-ups';

/** A version 1 notebook that holds what `fill` inserts, opened by this version. */
async function upgraded(fill) {
  const ports = quickPorts();
  const keyHex = 'ab'.repeat(32);
  await ports.keyStore.set(databaseKeyItem(1), keyHex);
  const old = notebookOver(await ports.database.open(databaseName(1), { keyHex, create: true }), ports);
  await old.write(async (writer) => {
    await migrate(writer, MIGRATIONS.slice(0, 1));
    await fill(async (table, given) => {
      const required = await writer.execute(
        `SELECT name, iif(type = 'TEXT', '[]', 0) FROM pragma_table_info(?) WHERE "notnull"`,
        [table],
      );
      const row = { ...Object.fromEntries(required), ...given };
      await writer.execute(
        `INSERT INTO ${table} (${Object.keys(row)}) VALUES (${Object.keys(row).fill('?')})`,
        Object.values(row),
      );
    });
  });
  await old.close();
  return { ports, notebook: (await openNotebook(ports)).notebook };
}

test('version 1: a note from a clock that ran ahead takes its true place, and hyphens leave the MRN’s key', async () => {
  const times = ['2027-01-05', '2028-01-06', '2028-01-07', '2027-01-06'].map((day) => `${day}T09:00:00.000Z`);
  const { notebook } = await upgraded(async (insert) => {
    await insert('area', { id: 'ward', sort: 'round' });
    await insert('patient', {
      id: 'amina',
      areaId: 'ward',
      sex: 'F',
      status: 'active',
      mrn: '00-123',
      mrnKey: '00-123',
      editTimes: '{}',
    });
    for (const [index, createdAt] of times.entries())
      await insert('note', { id: `note${9 - index}`, patientId: 'amina', kind: 'round', createdAt });
  });
  const notes = await notebook.read((reader) => readNotes(reader, 'amina'));
  expect(notes.map(({ createdAt }) => createdAt).reverse()).toEqual(times);
  expect(await notebook.read((reader) => isMrnTaken(reader, '00123'))).toBe(true);
});

test('version 1: wild times and positions are tamed, and what a discharge closed is told from what was done', async () => {
  const [then, wild] = ['2027-01-07T10:00:00.000Z', '+010000-01-01T00:00:00.000Z'];
  const times = { createdAt: then, updatedAt: '9999-12-31T23:59:59.999Z' };
  const { notebook, ports } = await upgraded(async (insert) => {
    await insert('settings', { id: 1 });
    await insert('area', { id: 'ward', sort: 'round', position: 2 ** 53 - 1, ...times });
    const state = {
      status: 'discharged',
      dischargedAt: then,
      updatedAt: then,
      editTimes: JSON.stringify({ pmh: wild }),
    };
    await insert('patient', { id: 'amina', areaId: 'ward', sex: 'F', roundPosition: 2 ** 53, ...state });
    for (const [id, doneAt] of [
      ['closed', then],
      ['done', '2027-01-06T10:00:00.000Z'],
    ]) {
      await insert('followUp', { id, patientId: 'amina', status: 'done', doneAt, ...times });
    }
  });
  await renameArea(notebook, 'ward', 'Ward 5');
  await undoDischarge(notebook, 'amina');
  expect(await notebook.read(readOpenFollowUps)).toMatchObject([{ id: 'closed' }]);
  const [ben] = await doctors([]);
  expect(
    await ben.receive({ file: await makeShareFile(ports, notebook, ['amina'], PASSPHRASE), passphrase: PASSPHRASE }),
  ).toMatchObject({ added: 1 });
});

test('version 1: each patient gains the search key of today', async () => {
  const details = { name: 'Khalid "K" محمد', mrn: '00845521', bed: 'C-7' };
  const { notebook } = await upgraded(async (insert) => {
    await insert('area', { id: 'ward', sort: 'round' });
    await insert('patient', { id: 'khalid', areaId: 'ward', sex: 'M', status: 'active', editTimes: '{}', ...details });
  });
  const hits = await notebook.read((reader) => searchPatients(reader, 'c7 5521'));
  expect(hits).toMatchObject([{ searchKey: searchKeyOf(details) }]);
});
