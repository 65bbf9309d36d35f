import { SQLITE_OK } from '@journeyapps/wa-sqlite';
import { AccessHandlePoolVFS } from '@journeyapps/wa-sqlite/src/examples/AccessHandlePoolVFS.js';

const RUN_BYTES = 2 ** 20;

/**
 * The browser's private file system, with consecutive writes joined into one. A private window copies the whole file
 * each time that it grows, so writing a large notebook page by page takes minutes. A sync still means "on disk".
 */
export class BrowserFiles extends AccessHandlePoolVFS {
  private readonly run = { file: 0, offset: 0, length: 0, bytes: new Uint8Array(RUN_BYTES) };

  jWrite(file: number, bytes: Uint8Array, offset: number): number {
    const { run } = this;
    const continues = file === run.file && offset === run.offset + run.length;
    if (!continues || run.length + bytes.byteLength > RUN_BYTES) {
      const status = this.writeRun();
      if (status !== SQLITE_OK) return status;
      Object.assign(run, { file, offset });
    }
    run.bytes.set(bytes.subarray(), run.length);
    run.length += bytes.byteLength;
    return SQLITE_OK;
  }

  jRead(file: number, bytes: Uint8Array, offset: number): number {
    return this.writeRun() || super.jRead(file, bytes, offset);
  }

  jSync(file: number, flags: number): number {
    return this.writeRun() || super.jSync(file, flags);
  }

  jTruncate(file: number, size: number): number {
    return this.writeRun() || super.jTruncate(file, size);
  }

  jFileSize(file: number, size: DataView): number {
    return this.writeRun() || super.jFileSize(file, size);
  }

  jClose(file: number): number {
    return this.writeRun() || super.jClose(file);
  }

  private writeRun(): number {
    const { file, offset, length, bytes } = this.run;
    this.run.length = 0;
    return length === 0 ? SQLITE_OK : super.jWrite(file, bytes.subarray(0, length), offset);
  }
}
