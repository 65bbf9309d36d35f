import { useRef, useState } from 'react';
import { problemOf, type BackupProblem } from '@/backup-file/backup-error';
import type { BackupHeader, ReadableFile } from '@/backup-file/header';
import { openBackup, readHeader } from '@/backup-file/read-backup';
import { readContents, type Contents } from '../contents';

interface Status {
  header?: BackupHeader;
  problem?: BackupProblem;
  /** Set while the file is being read. */
  fraction?: number;
}

interface Opening extends Status {
  /** Reads what a newly chosen file says that it is. */
  inspect(file: File): Promise<void>;
  open(file: File, secret: string): Promise<void>;
  cancel(): void;
}

const readable = (file: File): ReadableFile => ({
  size: file.size,
  read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
});

export function useOpening(onOpen: (contents: Contents) => void): Opening {
  const [status, setStatus] = useState<Status>({});
  const current = useRef<AbortController>(null);
  const show = (next: Status): void => setStatus(({ header }) => ({ header, ...next }));

  /** Abandons the step before, so that one file's result never shows under another's name. */
  async function step(start: Status, work: (signal: AbortSignal) => Promise<void>): Promise<void> {
    current.current?.abort();
    const { signal } = (current.current = new AbortController());
    show(start);
    await work(signal).catch((error: unknown) => signal.aborted || show({ problem: problemOf(error, 'unreadable') }));
  }

  return {
    ...status,
    inspect: (file) =>
      step({ header: undefined }, async (signal) => {
        const header = await readHeader(readable(file));
        if (!signal.aborted) show({ header });
      }),
    open: (file, secret) =>
      step({ fraction: 0 }, async (signal) => {
        const backup = await openBackup(crypto.subtle, readable(file), secret);
        const contents = await readContents(backup, (fraction) => {
          signal.throwIfAborted();
          show({ fraction });
        });
        onOpen(contents);
      }),
    cancel() {
      current.current?.abort();
      show({});
    },
  };
}
