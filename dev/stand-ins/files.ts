import type { FilesPort, WritableFile } from '@/ports/files';

/** Lives in the page's memory, so there is nothing to sweep. */
export class BlobFile implements WritableFile {
  readonly uri: string;

  constructor(
    readonly name: string,
    public blob: Blob = new Blob(),
  ) {
    this.uri = `memory:${name}`;
  }

  get size(): number {
    return this.blob.size;
  }

  async read(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>> {
    return new Uint8Array(await this.blob.slice(offset, offset + length).arrayBuffer());
  }

  async append(bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    this.blob = new Blob([this.blob, bytes]);
  }

  async remove(): Promise<void> {
    this.blob = new Blob();
  }
}

export const files: FilesPort = {
  create: async (name) => new BlobFile(name),
  pick: () =>
    new Promise((resolve) => {
      const chooser = Object.assign(document.createElement('input'), { type: 'file' });
      chooser.onchange = chooser.oncancel = () => {
        const picked = chooser.files?.[0];
        resolve(picked ? new BlobFile(picked.name, picked) : null);
      };
      chooser.click();
    }),
  sweep: async () => undefined,
  clear: async () => undefined,
};
