import type { OpenBackup } from '../../file/read-backup';
import { BACKUP_TABLES, type BackupRow, type BackupTable } from '../../file/rows';
import type { ReportProgress } from '../../progress';

export type FileTables = { [Table in BackupTable]: BackupRow<Table>[] };

/** One reading of the file: each chunk's rows, sorted into their tables. */
export async function* fileTables(backup: OpenBackup, report: ReportProgress): AsyncIterable<FileTables> {
  for await (const { lines, fraction } of backup.chunks()) {
    const tables = Object.fromEntries<unknown[]>(BACKUP_TABLES.map((table) => [table, []]));
    for (const { table, row } of lines) tables[table]!.push(row);
    yield tables as FileTables;
    await report(fraction);
  }
}
