import { fieldsOf } from '@/backup-file/rows';
import { BACKUP_TABLES, TABLES } from '@/tables';
import { quickPorts } from '../fakes/quick-ports';
import { wardOf } from '../support/notebook';

test('every table and column of the database is backed up, or is exempted by name', async () => {
  const { notebook } = await wardOf([], quickPorts());
  const stored = await notebook.read(({ execute }) =>
    execute(`SELECT t.name || '.' || c.name FROM sqlite_schema t, pragma_table_info(t.name) c WHERE t.type = 'table'`),
  );
  const declared = BACKUP_TABLES.flatMap((table) =>
    [...fieldsOf(table), ...(TABLES[table].notBackedUp ?? [])].map((column) => `${table}.${column}`),
  );
  expect(declared.sort()).toEqual(stored.flat().sort());
});
