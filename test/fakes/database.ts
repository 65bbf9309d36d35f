import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import loadSqlite from '@journeyapps/wa-sqlite/dist/mc-wa-sqlite.mjs';
import { FacadeVFS } from '@journeyapps/wa-sqlite/src/FacadeVFS.js';
import * as SQLite from '@journeyapps/wa-sqlite/src/sqlite-constants.js';
import type { DatabasePort } from '@/ports/database';
import { wasmDatabase } from '../../dev/database/engine';

const OK = SQLite.SQLITE_OK;

/**
 * Set `beforeChange` to hear of each 'write', 'truncate' and 'delete' before it happens. A write also passes a function
 * that writes only its first half, and is refused if the answer is 'full'.
 */
export const disk: { beforeChange: ((change: string, writeHalf?: () => void) => 'full' | void) | null } = {
  beforeChange: null,
};

class NodeFiles extends FacadeVFS {
  mxPathname = 512;
  descriptors = new Map<number, number>();

  hasAsyncMethod() {
    return false;
  }

  /** As on a phone. Without it SQLite pads the log after each commit. */
  jDeviceCharacteristics() {
    return SQLite.SQLITE_IOCAP_POWERSAFE_OVERWRITE;
  }

  jOpen(name: string, id: number, flags: number, outFlags: DataView) {
    if (!(flags & SQLite.SQLITE_OPEN_CREATE) && !fs.existsSync(name)) return SQLite.SQLITE_CANTOPEN;
    this.descriptors.set(id, fs.openSync(name, fs.constants.O_RDWR | fs.constants.O_CREAT));
    outFlags.setInt32(0, flags, true);
    return OK;
  }

  jClose(id: number) {
    fs.closeSync(this.descriptors.get(id)!);
    return OK;
  }

  jRead(id: number, bytes: Uint8Array, offset: number) {
    const read = fs.readSync(this.descriptors.get(id)!, bytes.subarray(), 0, bytes.byteLength, offset);
    bytes.fill(0, read, bytes.byteLength);
    return read < bytes.byteLength ? SQLite.SQLITE_IOERR_SHORT_READ : OK;
  }

  jWrite(id: number, bytes: Uint8Array, offset: number) {
    const write = (length: number) => fs.writeSync(this.descriptors.get(id)!, bytes.subarray(), 0, length, offset);
    if (disk.beforeChange?.('write', () => write(bytes.byteLength >> 1)) === 'full') return SQLite.SQLITE_FULL;
    write(bytes.byteLength);
    return OK;
  }

  jTruncate(id: number, size: number) {
    disk.beforeChange?.('truncate');
    fs.ftruncateSync(this.descriptors.get(id)!, size);
    return OK;
  }

  jFileSize(id: number, size: DataView) {
    size.setBigInt64(0, BigInt(fs.fstatSync(this.descriptors.get(id)!).size), true);
    return OK;
  }

  jAccess(name: string, _flags: number, found: DataView) {
    found.setInt32(0, Number(fs.existsSync(name)), true);
    return OK;
  }

  jDelete(name: string) {
    disk.beforeChange?.('delete');
    fs.rmSync(name, { force: true });
    return OK;
  }
}

let engine: Promise<DatabasePort> | undefined;

async function startEngine() {
  const wasmBinary = fs.readFileSync('node_modules/@journeyapps/wa-sqlite/dist/mc-wa-sqlite.wasm');
  const module = await loadSqlite({ wasmBinary, locateFile: (name: string) => name });
  return wasmDatabase(module, new NodeFiles('node', module));
}

export function temporaryFolder(): string {
  return fs.mkdtempSync(path.join(process.env.TEST_FOLDER ?? os.tmpdir(), 'roundbook-'));
}

export interface FileDatabase extends DatabasePort {
  folder: string;
  /** Returns a result code for a statement to fail with. */
  fault: ((sql: string) => number | false) | null;
}

/** Real SQLCipher files in `folder`. */
export function fileDatabase(folder = temporaryFolder()): FileDatabase {
  const files = (): Promise<DatabasePort> => (engine ??= startEngine());
  const port: FileDatabase = {
    folder,
    fault: null,
    exists: async (name) => (await files()).exists(path.join(folder, name)),
    remove: async (name) => (await files()).remove(path.join(folder, name)),
    async open(name, options) {
      const { execute, close } = await (await files()).open(path.join(folder, name), options);
      return {
        close,
        async execute(sql, params) {
          const code = port.fault?.(sql);
          if (code) throw Object.assign(new Error('Injected failure'), { code });
          return execute(sql, params);
        },
      };
    },
  };
  return port;
}

/** A copy of the files as they stand, which is what a killed app leaves. */
export function afterKill({ folder }: FileDatabase): FileDatabase {
  const copy = fileDatabase();
  fs.cpSync(folder, copy.folder, { recursive: true });
  return copy;
}

export const fullDisk = (sql: string): number | false => sql === 'COMMIT' && SQLite.SQLITE_FULL;
