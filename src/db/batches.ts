import { sql, type SQL } from 'drizzle-orm/sql';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { getTableName } from 'drizzle-orm/table';
import { getTableColumns } from 'drizzle-orm/utils';
import type { SqlValue } from '@/ports/database';
import type { Writer } from './notebook';

// Keeps the widest table under SQLite's limit of 32,766 parameters a statement.
const BATCH_SIZE = 500;
const LARGE_CACHE_KIB = 48 * 1024;

export function batches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/** Like `inArray`, but with one parameter however many values there are. */
export function isAmong(column: SQLiteColumn, values: readonly unknown[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Writes the statement by hand, because Drizzle takes longer to build a large one than SQLite takes to run it. */
export async function insertRows<Table extends SQLiteTable>(
  { execute }: Writer,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  ifPresent: 'fail' | 'skip' | 'overwrite' = 'fail',
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([, { name }]) => `"${name}"`);
  const updates = columns.flatMap(([, { name, primary }]) => (primary ? [] : `"${name}" = excluded."${name}"`));
  const ending = { fail: '', skip: 'ON CONFLICT DO NOTHING', overwrite: `ON CONFLICT DO UPDATE SET ${updates}` };
  const slots = `(${names.map(() => '?')})`;

  for (const batch of batches<Record<string, unknown>>(rows)) {
    const params: SqlValue[] = [];
    for (const row of batch) {
      for (const [key, column] of columns) {
        const value = row[key] ?? null;
        params.push(value === null ? null : (column.mapToDriverValue(value) as SqlValue));
      }
    }
    const values = batch.map(() => slots);
    await execute(`INSERT INTO "${getTableName(table)}" (${names}) VALUES ${values} ${ending[ifPresent]}`, params);
  }
}

/** Random ids touch every page of an index, so a large write would otherwise encrypt and decrypt each many times. */
export async function withLargeCache<Result>({ execute }: Writer, work: () => Promise<Result>): Promise<Result> {
  const [usual] = await execute('PRAGMA cache_size');
  await execute(`PRAGMA cache_size = -${LARGE_CACHE_KIB}`);
  try {
    return await work();
  } finally {
    await execute(`PRAGMA cache_size = ${Number(usual?.[0])}`);
  }
}
