import fs from 'node:fs';
import path from 'node:path';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { insertArea, readAreas } from '@/areas/area-queries';
import * as schema from '@/db/schema';
import { saveField } from '@/patients/record';
import { fullDisk } from '../fakes/database';
import { wardOf } from '../support/notebook';

test('the migrations make exactly the columns that queries expect', async () => {
  const { notebook } = await wardOf();
  for (const table of Object.values(schema).filter((each) => each instanceof SQLiteTable)) {
    const { name, columns } = getTableConfig(table);
    const stored = await notebook.read(({ execute }) =>
      execute('SELECT name, "notnull" FROM pragma_table_info(?)', [name]),
    );
    expect(stored.sort()).toEqual(columns.map((column) => [column.name, Number(column.notNull)]).sort());
  }
});

test('the connection is durable, erases what it deletes and enforces foreign keys', async () => {
  const { notebook, add } = await wardOf();
  const pragma = async (name) => (await notebook.read(({ execute }) => execute(`PRAGMA ${name}`)))[0][0];
  expect(await Promise.all(['journal_mode', 'synchronous', 'secure_delete', 'temp_store'].map(pragma))).toEqual([
    'wal',
    2,
    1,
    2,
  ]);
  await expect(add({ name: 'Amina', areaId: 'nowhere' })).rejects.toMatchObject({ code: 19 });
});

test('the stored files hold no plaintext', async () => {
  const { ports, notebook, ids } = await wardOf(['Amina Haddad']);
  await saveField(notebook, ids[0], 'problems', 'Pneumonia');
  const { folder } = ports.database;
  const bytes = Buffer.concat(fs.readdirSync(folder).map((name) => fs.readFileSync(path.join(folder, name))));
  expect(bytes.length).toBeGreaterThan(4096);
  expect(['SQLite format', 'CREATE TABLE', 'Haddad', 'Pneumonia'].filter((text) => bytes.includes(text))).toEqual([]);
});

test('a failed write rolls back whole, and takes no other write with it', async () => {
  const { notebook } = await wardOf();
  const failing = notebook.write(async (writer) => {
    await insertArea(writer, 'Half made');
    throw new Error('halfway');
  });
  const other = notebook.write((writer) => insertArea(writer, 'ICU'));
  await expect(failing).rejects.toThrow('halfway');
  await other;
  expect((await notebook.read(readAreas)).map(({ name }) => name)).toEqual(['Ward 5', 'ICU']);
});

test('after a full disk the same write works', async () => {
  const { ports, add, names } = await wardOf();
  ports.database.fault = fullDisk;
  await expect(add('Amina')).rejects.toMatchObject({ code: 13 });
  ports.database.fault = null;
  await add('Amina');
  expect(await names()).toEqual(['Amina']);
});

test('a failed statement quotes no patient text', async () => {
  const { add } = await wardOf();
  const error = await add({ name: 'Amina Haddad', areaId: 'nowhere' }).catch((failure) => failure);
  expect(require('node:util').inspect(error, { depth: 9 })).not.toMatch(/haddad/i);
});
