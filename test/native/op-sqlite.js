// op-sqlite's interface over the real encrypted test database.
import { File } from 'expo-file-system';
import { fileDatabase } from '../fakes/database';

const engine = fileDatabase();

export const isSQLCipher = jest.fn(() => true);

export const open = jest.fn(({ name, location, encryptionKey, failOnCreate }) => {
  // The adapter looks for its files through expo-file-system, whose test disk is in memory.
  const marker = new File(`file://${encodeURI(location)}`, name);
  const fresh = !marker.exists;
  if (fresh && failOnCreate) throw Object.assign(new Error('could not open database'), { code: 14 });
  if (fresh) marker.create({ intermediates: true });

  const [, keyHex] = /^x'([0-9a-f]{64})'$/.exec(encryptionKey);
  const opened = Promise.resolve(fresh && engine.remove(name)).then(() => engine.open(name, { keyHex, create: true }));
  return {
    async executeRaw(sql, params) {
      const connection = await opened;
      if (params.some((value) => value !== null && typeof value === 'object')) throw new Error('Not a scalar');
      // The library prepares any further statement and never runs it. A trigger's body is part of one statement.
      if (/;\s*\S/.test(sql.replace(/\bBEGIN\b.*\bEND\b|'[^']*'/gs, ''))) throw new Error('More than one statement');
      return { rawRows: sql === 'PRAGMA cipher_version' ? [['4 community']] : await connection.execute(sql, params) };
    },
    close: jest.fn(() => void opened.then((connection) => connection.close())),
  };
});
