import { BackupError, type BackupProblem } from './backup-error';

/** The JSON value on each line. A parser's own error would quote the text, so `problem` is thrown in its place. */
export function parseJsonLines(bytes: Uint8Array, problem: BackupProblem): unknown[] {
  try {
    const lines = new TextDecoder('utf-8', { fatal: true }).decode(bytes).split('\n');
    return lines.filter(Boolean).map((line): unknown => JSON.parse(line));
  } catch {
    throw new BackupError(problem);
  }
}
