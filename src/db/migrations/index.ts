import type { Writer } from '../notebook';
import { createTables } from './001-notebook';
import { orderAndAge } from './002-order-and-age';
import { ancestry } from './003-ancestry';
import { labelsAndResults } from './004-labels-and-results';
import { searchKeys } from './005-search-keys';
import { listMemory } from './006-list-memory';
import type { Migration } from './migration';

/** Entry N takes the schema from version N to N + 1. A released entry never changes. */
export const MIGRATIONS: Migration[] = [createTables, orderAndAge, ancestry, labelsAndResults, searchKeys, listMemory];

export async function schemaVersion({ execute }: Pick<Writer, 'execute'>): Promise<number> {
  const [row] = await execute('PRAGMA user_version');
  return Number(row?.[0]);
}

/** It runs in the writer's transaction, so an interrupted upgrade leaves the old version whole. */
export async function migrate(writer: Writer, migrations: Migration[]): Promise<void> {
  const pending = migrations.slice(await schemaVersion(writer));
  for (const step of pending.flat()) await (typeof step === 'string' ? writer.execute(step) : step(writer));
  await writer.execute(`PRAGMA user_version = ${migrations.length}`);
}
