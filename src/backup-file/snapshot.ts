import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { getTableColumns } from 'drizzle-orm/utils';
import type { Reader } from '@/db/notebook';
import type { SqlValue } from '@/ports/database';
import { TABLES, type BackupTable } from '@/tables';
import { TABLES_OF } from './relations';
import { fieldsOf, type BackupLine } from './rows';

const PAGE_ROWS = 250;

/** Some or all of one table's rows. */
export interface Selection {
  table: BackupTable;
  where: string;
  params: SqlValue[];
}

export const WHOLE_NOTEBOOK: readonly Selection[] = TABLES_OF.full.map((table) => ({
  table,
  where: 'TRUE',
  params: [],
}));

/** These patients, what belongs to them, and their areas. */
export function patientsOnly(
  patientIds: readonly string[],
  tables: readonly BackupTable[] = TABLES_OF.share,
): Selection[] {
  const chosen = 'IN (SELECT value FROM json_each(?))';
  return tables.map((table) => ({
    table,
    where:
      table === 'area'
        ? `id IN (SELECT areaId FROM patient WHERE id ${chosen})`
        : `rowid IN (SELECT rowid FROM ${table} WHERE ${table === 'patient' ? 'id' : 'patientId'} ${chosen})`,
    params: [JSON.stringify(patientIds)],
  }));
}

export async function countRows({ execute }: Reader, selections: readonly Selection[]): Promise<number> {
  let total = 0;
  for (const { table, where, params } of selections) {
    const [row] = await execute(`SELECT count(*) FROM ${table} WHERE ${where}`, params);
    total += Number(row?.[0]);
  }
  return total;
}

/** The rows as a file holds them, a page at a time. Each page starts at a rowid, so late pages cost no more. */
export async function* pagesOf({ execute }: Reader, selections: readonly Selection[]): AsyncIterable<BackupLine[]> {
  for (const { table, where, params } of selections) {
    const fields = fieldsOf(table);
    const columns: Record<string, SQLiteColumn> = getTableColumns(TABLES[table].stored);
    const sql = `SELECT ${fields.join()}, rowid FROM ${table}
      WHERE ${where} AND rowid > ? ORDER BY rowid LIMIT ${PAGE_ROWS}`;

    const lineOf = (values: SqlValue[]): BackupLine => {
      const row: Record<string, unknown> = {};
      fields.forEach(
        (field, index) =>
          (row[field] = values[index] === null ? null : columns[field]!.mapFromDriverValue(values[index])),
      );
      return { table, row } as BackupLine;
    };

    let page = await execute(sql, [...params, 0]);
    while (page.length > 0) {
      yield page.map(lineOf);
      page = await execute(sql, [...params, page.at(-1)!.at(-1)!]);
    }
  }
}
