import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { File } from 'expo-file-system';
import type { DatabasePort, SqlConnection, SqlValue } from '@/ports/database';
import { RoundbookDevice } from '../../modules/roundbook-device';

const RAW_KEY = /^[0-9a-f]{64}$/;
const SIDE_FILES = ['-wal', '-shm', '-journal'];

const fileNamed = (name: string): File => new File(RoundbookDevice.noBackupFolder(), name);
const pathOf = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const database: DatabasePort = {
  exists: async (name) => fileNamed(name).exists,

  async open(name, { keyHex, create }) {
    // Plain SQLite ignores a key, and SQLCipher takes an empty one. Both would write plaintext without a word.
    if (!isSQLCipher()) throw new Error('This build has no SQLCipher');
    if (!RAW_KEY.test(keyHex)) throw new Error('The database key is not 256 bits');

    const db = open({
      name,
      location: pathOf(RoundbookDevice.noBackupFolder()),
      // Bare hex would be stretched as a passphrase.
      encryptionKey: `x'${keyHex}'`,
      failOnCreate: !create,
    });
    const connection: SqlConnection = {
      execute: async (sql, params = []) => (await db.executeRaw(sql, params)).rawRows as SqlValue[][],
      close: async () => db.close(),
    };
    try {
      const [version] = await connection.execute('PRAGMA cipher_version');
      if (!version) throw new Error('Another SQLite is linked in place of SQLCipher');
      return connection;
    } catch (error) {
      db.close();
      throw error;
    }
  },

  async remove(name) {
    // The database goes last, so that an interrupted removal is found and finished.
    for (const suffix of [...SIDE_FILES, '']) {
      const file = fileNamed(name + suffix);
      if (file.exists) file.delete();
    }
  },
};
