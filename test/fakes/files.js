export class MemoryFile {
  constructor(name, bytes = new Uint8Array(), onRemove = () => {}) {
    Object.assign(this, { name, uri: `memory:${name}`, parts: [Buffer.from(bytes)], onRemove });
  }

  get bytes() {
    if (this.parts.length > 1) this.parts = [Buffer.concat(this.parts)];
    return this.parts[0];
  }

  get size() {
    return this.parts.reduce((total, part) => total + part.length, 0);
  }

  async read(offset, length) {
    return new Uint8Array(this.bytes.subarray(offset, offset + length));
  }

  async append(bytes) {
    this.parts.push(Buffer.from(bytes));
  }

  async remove() {
    this.onRemove(this);
  }
}

/** `present` holds the temporary files that exist. Set `toPick` to `{ name, bytes }`, or leave it to cancel. */
export function fakeFiles() {
  const port = {
    present: new Set(),
    toPick: null,
    async create(name, bytes) {
      const file = new MemoryFile(name, bytes, () => port.present.delete(file));
      port.present.add(file);
      return file;
    },
    pick: async () => port.toPick && port.create(port.toPick.name, port.toPick.bytes),
    sweep: async () => {},
    clear: async () => port.present.clear(),
  };
  return port;
}
