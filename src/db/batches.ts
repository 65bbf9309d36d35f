import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Writer } from './notebook';

// Keeps the widest table under SQLite's limit of 32,766 parameters a statement.
const BATCH_SIZE = 500;

export function batches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

export async function insertRows<Table extends SQLiteTable>(
  { db }: Writer,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  for (const batch of batches(rows)) await db.insert(table).values(batch);
}
