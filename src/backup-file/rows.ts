import * as z from 'zod/mini';
import { BACKUP_TABLES, declarationOf, type BackupRow, type BackupTable } from '@/tables';
import type { FileFacts } from '@/tables/declaration';
import { ROW_RULES } from '@/tables/row-rules';
import { BackupError } from './backup-error';

const ROWS = Object.fromEntries(BACKUP_TABLES.map((table) => [table, z.object(declarationOf(table).row(ROW_RULES))]));

export type BackupLine = { [Table in BackupTable]: { table: Table; row: BackupRow<Table> } }[BackupTable];
export type FileTables = { [Table in BackupTable]: BackupRow<Table>[] };

export function fieldsOf(table: BackupTable): string[] {
  return Object.keys(ROWS[table]!.shape);
}

export function byTable(lines: readonly BackupLine[]): FileTables {
  const tables = Object.fromEntries<unknown[]>(BACKUP_TABLES.map((table) => [table, []]));
  for (const { table, row } of lines) tables[table]!.push(row);
  return tables as FileTables;
}

/** A line without what stays out of share files. */
export function asShared(line: BackupLine): BackupLine {
  const { shared } = declarationOf(line.table);
  return typeof shared === 'function' ? ({ ...line, row: shared(line.row) } as BackupLine) : line;
}

/** Checks one parsed line, drops unknown fields and fills in absent ones. */
export function acceptLine(parsed: unknown, file: FileFacts): BackupLine {
  const { table, row } = Object(parsed) as { table: BackupTable; row: Record<string, unknown> };
  if (!BACKUP_TABLES.includes(table)) throw new BackupError('invalidRows');
  // Null and absent mean the same.
  for (const field in row) if (row[field] === null) row[field] = undefined;
  const result = ROWS[table]!.safeParse(row);
  if (!result.success) throw new BackupError('invalidRows');
  declarationOf(table).complete?.(result.data, file);
  return { table, row: result.data } as unknown as BackupLine;
}
