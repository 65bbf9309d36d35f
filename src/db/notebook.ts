import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { StoragePorts } from '@/ports';
import type { SqlConnection } from '@/ports/database';
import { DatabaseError, withoutParameters } from './database-error';
import { eraseTraces, oweRebuild } from './erasure';
import type { Topic } from './topics';

export interface Reader {
  db: SqliteRemoteDatabase;
  execute: SqlConnection['execute'];
  now: Date;
}

export interface Writer extends Reader {
  /** `now` as it is stored. */
  at: string;
  newId(): string;
  /** Has every trace of deleted rows erased from the files, once this write and its listeners are done. */
  eraseAfterwards(): Promise<void>;
}

export type ChangeListener = (topics: readonly Topic[] | undefined) => void | Promise<unknown>;

/** Reverses the write that returned it. */
export type Undo = () => Promise<void>;

/** The open database. Work runs one piece at a time, in order, so it must never call the notebook itself. */
export interface Notebook {
  read<Result>(work: (reader: Reader) => PromiseLike<Result>): Promise<Result>;
  /** One transaction. Resolves once it is committed and the listeners have caught up with it. */
  write<Result>(work: (writer: Writer) => PromiseLike<Result>, topics?: readonly Topic[]): Promise<Result>;
  onChange(listener: ChangeListener): () => void;
  /** Finishes the work that is waiting, and refuses any more. */
  close(): Promise<void>;
  /** Resolves when `close` is called, for whatever holds patient text in memory. */
  closing: Promise<void>;
}

export function notebookOver(connection: SqlConnection, { clock, crypto }: StoragePorts): Notebook {
  const listeners = new Set<ChangeListener>();
  let queueEnd: Promise<unknown> = Promise.resolve();
  let closed: Promise<void> | undefined;
  let announceClosing: () => void;

  const execute: Reader['execute'] = (sql, params) =>
    connection.execute(sql, params).catch((failure: unknown) => Promise.reject(new DatabaseError(failure)));

  const db = drizzle(async (sql, params, method) => {
    const rows = await execute(sql, params);
    return { rows: method === 'get' ? rows[0]! : rows };
  });

  // On one connection a stray statement would join whatever transaction is open, and roll back with it.
  function enqueue<Result>(work: () => PromiseLike<Result>): Promise<Result> {
    // A closed connection's handle may since have been given to another notebook.
    if (closed) return Promise.reject(new Error('The notebook is closed'));
    const result = queueEnd.then(work).catch((error: unknown) => Promise.reject(withoutParameters(error)));
    queueEnd = result.catch(() => undefined);
    return result;
  }

  async function transact<Result>(
    work: (writer: Writer) => PromiseLike<Result>,
    eraseAfterwards: Writer['eraseAfterwards'],
  ): Promise<Result> {
    const now = clock.now();
    try {
      await execute('BEGIN IMMEDIATE');
      const result = await work({ db, execute, now, at: now.toISOString(), newId: crypto.newId, eraseAfterwards });
      await execute('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has already rolled back, and refuses to do so again.
      await execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    read: (work) => enqueue(() => work({ db, execute, now: clock.now() })),
    async write(work, topics) {
      let erase = false;
      function eraseAfterwards(): Promise<void> {
        erase = true;
        return oweRebuild(execute);
      }
      const result = await enqueue(() => transact(work, eraseAfterwards));
      await Promise.allSettled([...listeners].map(async (listener) => listener(topics)));
      if (erase && !closed) void enqueue(() => eraseTraces(execute, 'inUse'));
      return result;
    },
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close() {
      announceClosing();
      return (closed ??= enqueue(() => connection.close()));
    },
    closing: new Promise((resolve) => (announceClosing = resolve)),
  };
}
