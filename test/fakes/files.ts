import type { FilesPort, WritableFile } from '@/ports/files';

export class MemoryFile implements WritableFile {
  readonly uri: string;
  private parts: Buffer[];

  constructor(
    readonly name: string,
    bytes: Uint8Array = new Uint8Array(),
    private readonly onRemove: () => unknown = () => {},
  ) {
    this.uri = `memory:${name}`;
    this.parts = [Buffer.from(bytes)];
  }

  get bytes(): Buffer {
    if (this.parts.length > 1) this.parts = [Buffer.concat(this.parts)];
    return this.parts[0]!;
  }

  get size(): number {
    return this.parts.reduce((total, part) => total + part.length, 0);
  }

  async read(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>> {
    return new Uint8Array(this.bytes.subarray(offset, offset + length));
  }

  async append(bytes: Uint8Array): Promise<void> {
    this.parts.push(Buffer.from(bytes));
  }

  async remove(): Promise<void> {
    this.onRemove();
  }
}

export interface FakeFiles extends FilesPort {
  /** The temporary files that exist. */
  present: Set<MemoryFile>;
  /** What the user picks. Null cancels. */
  toPick: { name: string; bytes: Uint8Array } | null;
  create(name: string, bytes?: Uint8Array): Promise<MemoryFile>;
}

export function fakeFiles(): FakeFiles {
  const port: FakeFiles = {
    present: new Set(),
    toPick: null,
    async create(name, bytes) {
      const file: MemoryFile = new MemoryFile(name, bytes, () => port.present.delete(file));
      port.present.add(file);
      return file;
    },
    pick: async () => port.toPick && port.create(port.toPick.name, port.toPick.bytes),
    sweep: async () => {},
    clear: async () => port.present.clear(),
  };
  return port;
}
