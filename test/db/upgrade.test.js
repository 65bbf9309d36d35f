import { migrate, MIGRATIONS } from '@/db/migrations';
import { notebookOver } from '@/db/notebook';
import { openNotebook } from '@/db/open-notebook';
import { databaseKeyItem, databaseName } from '@/db/slots';
import { readNotes } from '@/notes/note-queries';
import { isMrnTaken } from '@/patients/patient-row';
import { fakePorts } from '../fakes/ports';

/** A version 1 notebook that holds what `fill` inserts, opened by this version. */
async function upgraded(fill) {
  const ports = fakePorts();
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
  return (await openNotebook(ports)).notebook;
}

test('version 1: a note from a clock that ran ahead takes its true place, and hyphens leave the MRN’s key', async () => {
  const times = ['2027-01-05', '2028-01-06', '2028-01-07', '2027-01-06'].map((day) => `${day}T09:00:00.000Z`);
  const notebook = await upgraded(async (insert) => {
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
