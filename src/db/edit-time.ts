import { sql, type SQL } from 'drizzle-orm/sql';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/**
 * The time to record for an edit made `at`, over one recorded as `previous`. It is always the later of the two, so
 * that after a clock was wound back, or a colleague's ran ahead, no file can bring back what the edit replaced.
 */
export function editTime(at: string, previous: string | undefined): string {
  return previous && previous >= at ? new Date(Date.parse(previous) + 1).toISOString() : at;
}

/** `editTime` for an update that doesn't read its rows first. */
export function editTimeOver(previous: SQLiteColumn, at: string): SQL {
  return sql`max(${at}, strftime('%Y-%m-%dT%H:%M:%fZ', ${previous}, '+0.001 seconds'))`;
}

/** Stands in for a missing time. */
export const OLDEST = '1970-01-01T00:00:00.000Z';
