export type BackupProblem =
  /** A wrong secret and a damaged file look alike to the cipher. */
  | 'cannotOpen'
  /** The file decrypts, but its rows break the format's rules. */
  | 'invalidRows'
  | 'newerVersion'
  | 'tooLarge'
  /** The device failed to read the file. */
  | 'unreadable'
  | 'unsavedText'
  | 'noRecoveryKey'
  | 'notWritten';

/** A file that can't be opened or made. Its message for the user is `words.backup.problems[problem]`. */
export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`Backup file refused: ${problem}`);
  }
}

export function problemOf(error: unknown, otherwise: BackupProblem): BackupProblem {
  return error instanceof BackupError ? error.problem : otherwise;
}
