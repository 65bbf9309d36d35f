import { webcrypto } from 'node:crypto';
import { openBackup } from '@/backup-file/read-backup';
import { MemoryFile } from '../fakes/files';

const real = webcrypto.subtle;
const secrets = new WeakMap();
const stretched = new Map();

/** Real cryptography that stretches each secret and salt only once, so that thousands of damaged files are quick. */
export const subtle = {
  encrypt: (...values) => real.encrypt(...values),
  decrypt: (...values) => real.decrypt(...values),
  async importKey(format, bytes, ...rest) {
    const key = await real.importKey(format, bytes, ...rest);
    secrets.set(key, bytes);
    return key;
  },
  deriveBits(parameters, key, bits) {
    const asked = JSON.stringify([parameters, secrets.get(key), bits]);
    if (!stretched.has(asked)) stretched.set(asked, real.deriveBits(parameters, key, bits));
    return stretched.get(asked);
  },
};

export async function linesOf(bytes, secret) {
  const all = [];
  for await (const { lines } of (await openBackup(subtle, new MemoryFile('file', bytes), secret)).chunks()) {
    all.push(...lines);
  }
  return all;
}

/** Why a file is refused, or 'opened'. */
export const refusalOf = (bytes, secret) =>
  linesOf(bytes, secret).then(
    () => 'opened',
    (error) => error.problem ?? error,
  );
