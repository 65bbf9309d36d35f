import { lightFormat } from 'date-fns/lightFormat';
import { BackupError, problemOf } from '@/backup-file/backup-error';
import type { ReportProgress } from '@/backup-file/progress';
import { openBackup } from '@/backup-file/read-backup';
import { countRows, pagesOf, patientsOnly, WHOLE_NOTEBOOK, type Selection } from '@/backup-file/snapshot';
import { startBackup, type Sealing } from '@/backup-file/write-backup';
import type { Notebook } from '@/db/notebook';
import type { Ports } from '@/ports';
import type { TemporaryFile } from '@/ports/files';
import { readRecoveryVerifier } from '@/secrets/recovery-key';

type FilePorts = Pick<Ports, 'clock' | 'crypto' | 'database' | 'device' | 'files' | 'keyStore'>;

const FILE_NAMES = { full: 'roundbook-backup', share: 'roundbook-share' };
/** How much of the progress bar goes to writing. The rest is reading back. */
const WRITING = 0.7;

export async function makeFullBackup(
  ports: FilePorts,
  notebook: Notebook,
  passphrase: string,
  report?: ReportProgress,
): Promise<TemporaryFile> {
  const recovery = await readRecoveryVerifier(ports);
  if (!recovery) throw new BackupError('noRecoveryKey');
  return makeFile(ports, notebook, { kind: 'full', passphrase, recovery }, WHOLE_NOTEBOOK, report);
}

/** `passphrase` comes from `newOneTimePassphrase`. */
export function makeShareFile(
  ports: FilePorts,
  notebook: Notebook,
  patientIds: readonly string[],
  passphrase: string,
  report?: ReportProgress,
): Promise<TemporaryFile> {
  return makeFile(ports, notebook, { kind: 'share', passphrase }, patientsOnly(patientIds), report);
}

/** Gives a file that has been read back whole, or leaves none behind. */
async function makeFile(
  ports: FilePorts,
  notebook: Notebook,
  sealing: Sealing,
  selections: readonly Selection[],
  report?: ReportProgress,
): Promise<TemporaryFile> {
  const stamp = lightFormat(ports.clock.now(), 'yyyy-MM-dd-HHmm');
  const file = await ports.files.create(`${FILE_NAMES[sealing.kind]}-${stamp}.bin`);
  try {
    const writer = await startBackup(ports, file, sealing);
    // One piece of work on the notebook's queue, so that no write can land between two pages.
    const total = await notebook.read(async (reader) => {
      const rows = await countRows(reader, selections);
      let written = 0;
      for await (const lines of pagesOf(reader, selections)) {
        await writer.add(lines);
        written += lines.length;
        await report?.((WRITING * written) / rows);
      }
      return rows;
    });
    await writer.finish();
    await readBack(ports, file, sealing.passphrase, total, report);
    return file;
  } catch (error) {
    await file.remove();
    // A file that fails its reading back is no fault of the user's passphrase.
    throw problemOf(error, 'notWritten') === 'tooLarge' ? error : new BackupError('notWritten');
  }
}

async function readBack(
  { crypto }: FilePorts,
  file: TemporaryFile,
  passphrase: string,
  expectedRows: number,
  report?: ReportProgress,
): Promise<void> {
  let rows = 0;
  for await (const { lines, fraction } of (await openBackup(crypto.subtle, file, passphrase)).chunks()) {
    rows += lines.length;
    await report?.(WRITING + (1 - WRITING) * fraction);
  }
  if (rows !== expectedRows) throw new BackupError('notWritten');
}
