import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { StoragePorts } from '@/ports';
import type { SqlConnection } from '@/ports/database';
import { DatabaseError, withoutParameters } from './database-error';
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
  close(): Promise<void>;
}

export function notebookOver(connection: SqlConnection, { clock, crypto }: StoragePorts): Notebook {
  const listeners = new Set<ChangeListener>();
  let queueEnd: Promise<unknown> = Promise.resolve();

  const execute: Reader['execute'] = (sql, params) =>
    connection.execute(sql, params).catch((failure: unknown) => Promise.reject(new DatabaseError(failure)));

  const db = drizzle(async (sql, params, method) => {
    const rows = await execute(sql, params);
    return { rows: method === 'get' ? rows[0]! : rows };
  });

  // On one connection a stray statement would join whatever transaction is open, and roll back with it.
  function enqueue<Result>(work: () => PromiseLike<Result>): Promise<Result> {
    const result = queueEnd.then(work).catch((error: unknown) => Promise.reject(withoutParameters(error)));
    queueEnd = result.catch(() => undefined);
    return result;
  }

  async function transact<Result>(work: (writer: Writer) => PromiseLike<Result>): Promise<Result> {
    const now = clock.now();
    try {
      await execute('BEGIN IMMEDIATE');
      const result = await work({ db, execute, now, at: now.toISOString(), newId: crypto.newId });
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
      const result = await enqueue(() => transact(work));
      await Promise.allSettled([...listeners].map(async (listener) => listener(topics)));
      return result;
    },
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () => enqueue(() => connection.close()),
  };
}
