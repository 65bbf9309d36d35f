import { searchKeyOf } from '@/text/search-key';
import type { Migration } from './migration';

const renewSearchKeys: Migration[number] = async ({ execute }) => {
  const rows = (await execute('SELECT id, name, mrn, bed FROM patient')) as [
    string,
    string,
    string | null,
    string | null,
  ][];
  const keys = rows.map(([id, name, mrn, bed]) => [id, searchKeyOf({ name, mrn, bed })]);
  await execute(
    `UPDATE patient SET searchKey = renewed.value ->> 1 FROM json_each(?) renewed WHERE patient.id = renewed.value ->> 0`,
    [JSON.stringify(keys)],
  );
};

export const searchKeys: Migration = [renewSearchKeys];
