import type { SqlConnection } from '@/ports/database';
import { createTables } from './001-notebook';

/** Entry N takes the schema from version N to N + 1. A released entry never changes. */
export const MIGRATIONS: string[][] = [createTables];

export async function schemaVersion({ execute }: Pick<SqlConnection, 'execute'>): Promise<number> {
  const [row] = await execute('PRAGMA user_version');
  return Number(row?.[0]);
}

/** Call it inside a transaction, so that an interrupted upgrade leaves the old version whole. */
export async function migrate({ execute }: Pick<SqlConnection, 'execute'>, migrations: string[][]): Promise<void> {
  const pending = migrations.slice(await schemaVersion({ execute }));
  for (const statement of pending.flat()) await execute(statement);
  await execute(`PRAGMA user_version = ${migrations.length}`);
}
