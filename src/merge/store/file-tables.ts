import type { ReportProgress } from '@/backup-file/progress';
import type { OpenBackup } from '@/backup-file/read-backup';
import { byTable, type FileTables } from '@/backup-file/rows';

/** One reading of the file: each chunk's rows, sorted into their tables. */
export async function* fileTables(backup: OpenBackup, report: ReportProgress): AsyncIterable<FileTables> {
  for await (const { lines, fraction } of backup.chunks()) {
    yield byTable(lines);
    await report(fraction);
  }
}
