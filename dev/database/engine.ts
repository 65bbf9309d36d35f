import { Factory, SQLITE_OPEN_CREATE, SQLITE_OPEN_READWRITE, SQLITE_ROW } from '@journeyapps/wa-sqlite';
import type { DatabasePort, SqlConnection, SqlValue } from '@/ports/database';

const SIDE_FILES = ['-wal', '-journal'];

export interface FileSystem {
  name: string;
  jAccess(name: string, flags: number, found: DataView): number;
  jDelete(name: string, syncFolder: number): number;
}

interface WasmModule {
  ccall(name: string, returns: string, types: string[], values: unknown[]): number;
}

/** The database port on WebAssembly SQLite, writing SQLCipher 4 files. The browser and the tests both run it. */
export function wasmDatabase(module: WasmModule, files: FileSystem): DatabasePort {
  const sqlite = Factory(module);
  sqlite.vfs_register(files as never, false);
  module.ccall('sqlite3mc_vfs_create', 'number', ['string', 'number'], [files.name, 1]);

  function connectionTo(handle: number): SqlConnection {
    return {
      async execute(sql, params = []) {
        const rows: SqlValue[][] = [];
        let statements = 0;
        for await (const statement of sqlite.statements(handle, sql)) {
          if (++statements > 1) throw new Error("A phone's SQLite silently skips all but the first statement");
          sqlite.bind_collection(statement, params);
          while ((await sqlite.step(statement)) === SQLITE_ROW) rows.push(sqlite.row(statement) as SqlValue[]);
        }
        return rows;
      },
      close: async () => void (await sqlite.close(handle)),
    };
  }

  return {
    async exists(name) {
      const found = new DataView(new ArrayBuffer(4));
      files.jAccess(name, 0, found);
      return found.getInt32(0, true) === 1;
    },
    async open(name, { keyHex, create }) {
      const connection = connectionTo(
        await sqlite.open_v2(name, SQLITE_OPEN_READWRITE | (create ? SQLITE_OPEN_CREATE : 0)),
      );
      // These file systems have no shared memory, which a write-ahead log does without only under an exclusive lock.
      const pragmas = ["cipher = 'sqlcipher'", 'legacy = 4', `key = "x'${keyHex}'"`, 'locking_mode = EXCLUSIVE'];
      for (const pragma of pragmas) await connection.execute(`PRAGMA ${pragma}`);
      return connection;
    },
    async remove(name) {
      for (const suffix of [...SIDE_FILES, '']) files.jDelete(name + suffix, 1);
    },
  };
}
