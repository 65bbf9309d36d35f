import { utf8toString } from '@exodus/bytes/utf8.js';
import { BackupError, type BackupProblem } from './backup-error';

/** The JSON value on each line. A parser's own error would quote the text, so `problem` is thrown in its place. */
export function parseJsonLines(bytes: Uint8Array, problem: BackupProblem): unknown[] {
  try {
    // On a phone `TextDecoder` is a loop in JavaScript, where this leaves the work to the engine.
    const lines = utf8toString(bytes).split('\n');
    return lines.filter(Boolean).map((line): unknown => JSON.parse(line));
  } catch {
    throw new BackupError(problem);
  }
}
