import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import loadSqlite from '@journeyapps/wa-sqlite/dist/mc-wa-sqlite.mjs';
import { FacadeVFS } from '@journeyapps/wa-sqlite/src/FacadeVFS.js';
import * as SQLite from '@journeyapps/wa-sqlite/src/sqlite-constants.js';
import { wasmDatabase } from '../../dev/database/engine';

const OK = SQLite.SQLITE_OK;

/**
 * Set `beforeChange` to hear of each 'write', 'truncate' and 'delete' before it happens. A write also passes a function
 * that writes only its first half, and is refused if the answer is 'full'.
 */
export const disk = { beforeChange: null };

class NodeFiles extends FacadeVFS {
  mxPathname = 512;
  descriptors = new Map();

  hasAsyncMethod() {
    return false;
  }

  /** As on a phone. Without it SQLite pads the log after each commit. */
  jDeviceCharacteristics() {
    return SQLite.SQLITE_IOCAP_POWERSAFE_OVERWRITE;
  }

  jOpen(name, id, flags, outFlags) {
    if (!(flags & SQLite.SQLITE_OPEN_CREATE) && !fs.existsSync(name)) return SQLite.SQLITE_CANTOPEN;
    this.descriptors.set(id, fs.openSync(name, fs.constants.O_RDWR | fs.constants.O_CREAT));
    outFlags.setInt32(0, flags, true);
    return OK;
  }

  jClose(id) {
    fs.closeSync(this.descriptors.get(id));
    return OK;
  }

  jRead(id, bytes, offset) {
    const read = fs.readSync(this.descriptors.get(id), bytes.subarray(), 0, bytes.byteLength, offset);
    bytes.fill(0, read, bytes.byteLength);
    return read < bytes.byteLength ? SQLite.SQLITE_IOERR_SHORT_READ : OK;
  }

  jWrite(id, bytes, offset) {
    const write = (length) => fs.writeSync(this.descriptors.get(id), bytes.subarray(), 0, length, offset);
    if (disk.beforeChange?.('write', () => write(bytes.byteLength >> 1)) === 'full') return SQLite.SQLITE_FULL;
    write(bytes.byteLength);
    return OK;
  }

  jTruncate(id, size) {
    disk.beforeChange?.('truncate');
    fs.ftruncateSync(this.descriptors.get(id), size);
    return OK;
  }

  jFileSize(id, size) {
    size.setBigInt64(0, BigInt(fs.fstatSync(this.descriptors.get(id)).size), true);
    return OK;
  }

  jAccess(name, flags, found) {
    found.setInt32(0, Number(fs.existsSync(name)), true);
    return OK;
  }

  jDelete(name) {
    disk.beforeChange?.('delete');
    fs.rmSync(name, { force: true });
    return OK;
  }
}

let engine;

async function startEngine() {
  const wasmBinary = fs.readFileSync('node_modules/@journeyapps/wa-sqlite/dist/mc-wa-sqlite.wasm');
  const module = await loadSqlite({ wasmBinary, locateFile: (name) => name });
  return wasmDatabase(module, new NodeFiles('node', module));
}

export function temporaryFolder() {
  return fs.mkdtempSync(path.join(process.env.TEST_FOLDER ?? os.tmpdir(), 'roundbook-'));
}

/** Real SQLCipher files in `folder`. Set `fault` to a function of the SQL that returns a result code to fail with. */
export function fileDatabase(folder = temporaryFolder()) {
  const call = async (method, name, ...rest) =>
    (await (engine ??= startEngine()))[method](path.join(folder, name), ...rest);
  const port = {
    folder,
    fault: null,
    exists: (name) => call('exists', name),
    remove: (name) => call('remove', name),
    async open(name, options) {
      const { execute, close } = await call('open', name, options);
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
export function afterKill({ folder }) {
  const copy = fileDatabase();
  fs.cpSync(folder, copy.folder, { recursive: true });
  return copy;
}

export const fullDisk = (sql) => sql === 'COMMIT' && SQLite.SQLITE_FULL;
