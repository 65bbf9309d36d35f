import './libraries';
import { pbkdf2Sync, webcrypto } from 'node:crypto';
import fs from 'node:fs';
import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { deleteItemAsync, disk, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { PDFDocument } from 'pdf-lib';
import { Platform } from 'react-native';
import { openBackup } from '@/backup-file/read-backup';
import { startBackup } from '@/backup-file/write-backup';
import { openNotebook } from '@/db/open-notebook';
import { clock } from '@/native/clock';
import { deviceCrypto } from '@/native/crypto';
import { database } from '@/native/database';
import { files } from '@/native/files';
import { keyStore } from '@/native/key-store';
import { print } from '@/native/print';
import { share } from '@/native/share';
import { stretch } from '@/secrets/stretch';
import { RoundbookDevice } from '../../modules/roundbook-device';
import { wardOf } from '../support/notebook';

const ANDROID = Platform.OS === 'android';
const ports = { clock, crypto: deviceCrypto, database, keyStore, device: { appVersion: '1.0.0' } };
const keyHex = 'ab'.repeat(32);

const namesIn = (folder = Paths.cache) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? namesIn(entry) : entry.name));

function leave(...path) {
  const file = new File(...path);
  file.create({ intermediates: true });
  file.write('abc');
  return file;
}

afterEach(async () => {
  jest.useRealTimers();
  jest.clearAllMocks();
  await files.clear();
});

describe('the database and its key', () => {
  test('removing an item fails if the secure store silently keeps it', async () => {
    await keyStore.set('deleting-slots', '1');
    deleteItemAsync.mockResolvedValueOnce(undefined);
    await expect(keyStore.remove('deleting-slots')).rejects.toThrow('kept an item');
    await keyStore.remove('deleting-slots');
    expect(await keyStore.get('deleting-slots')).toBeNull();
  });

  if (ANDROID) {
    test("an item that can't reach the disk is refused, and the former one stays in force", async () => {
      await keyStore.set('verifier', 'old');
      disk.full = true;
      for (const name of ['verifier', 'fresh']) await expect(keyStore.set(name, 'new')).rejects.toThrow();
      disk.full = false;
      expect([await keyStore.get('verifier'), await keyStore.get('fresh')]).toEqual(['old', null]);
    });
  }

  test('a notebook is kept under a raw, device-only key in the no-backup folder, and opens with no other', async () => {
    const { notebook, ids, record } = await wardOf([{ name: 'أحمد', mrn: '007' }], ports);
    expect(await record(ids[0])).toMatchObject({ name: 'أحمد', mrn: '007', unstable: false, dob: null });
    expect(await notebook.read(({ execute }) => execute('PRAGMA fullfsync'))).toEqual([[1]]);
    await notebook.close();
    const key = await keyStore.get('database-key-1');
    for (const call of setItemAsync.mock.calls) {
      expect(call[2]).toEqual({ keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY });
    }

    getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));
    expect(await openNotebook(ports)).toMatchObject({ problem: 'unavailable' });
    const storedKey = (value) =>
      getItemAsync.mockImplementation(async (name) => (/^database-key/.test(name) ? value : null));
    storedKey(null);
    expect(await openNotebook(ports)).toMatchObject({ problem: 'missing-key' });
    storedKey(keyHex);
    expect(await openNotebook(ports)).toMatchObject({ problem: 'unreadable' });
    storedKey(key);
    expect(await openNotebook(ports)).toMatchObject({ phase: 'ready' });
    expect(open).toHaveBeenLastCalledWith({
      name: 'notebook-1.db',
      location: '/mock/document/No Backup/',
      encryptionKey: `x'${key}'`,
      failOnCreate: true,
    });
  });

  test('nothing opens where it would be plaintext, and a missing file is not created', async () => {
    isSQLCipher.mockReturnValueOnce(false);
    await expect(database.open('a.db', { keyHex, create: true })).rejects.toThrow('no SQLCipher');
    await expect(database.open('a.db', { keyHex: '', create: true })).rejects.toThrow('256 bits');
    const plainSqlite = { executeRaw: async () => ({ rawRows: [] }), close: jest.fn() };
    open.mockReturnValueOnce(plainSqlite);
    await expect(database.open('a.db', { keyHex, create: true })).rejects.toThrow('in place of SQLCipher');
    expect(plainSqlite.close).toHaveBeenCalled();
    await expect(database.open('a.db', { keyHex, create: false })).rejects.toMatchObject({ code: 14 });
    expect(await database.exists('a.db')).toBe(false);
  });

  test('removing a database takes its side files, and can be repeated', async () => {
    const names = ['b.db', 'b.db-wal', 'b.db-shm', 'b.db-journal', 'c.db'];
    const left = names.map((name) => leave(RoundbookDevice.noBackupFolder(), name));
    await database.remove('b.db');
    await database.remove('b.db');
    expect(left.filter(({ exists }) => exists).map(({ name }) => name)).toEqual(['c.db']);
  });
});

describe("quick-crypto's subtle", () => {
  test('stretches a secret as Node does', async () => {
    const salt = (await deviceCrypto.randomBytes(32)).subarray(8, 24);
    const expected = pbkdf2Sync('كلمة سر', salt, 256_000, 32, 'sha256');
    expect([...(await stretch(deviceCrypto.subtle, 'كلمة سر', salt))]).toEqual([...expected]);
  });

  test('reads only its own part of a larger buffer', async () => {
    const pool = await deviceCrypto.randomBytes(100);
    async function seal(subtle) {
      const key = await subtle.importKey('raw', pool.subarray(1, 33), 'AES-GCM', false, ['encrypt']);
      const parameters = { name: 'AES-GCM', iv: pool.subarray(33, 45), additionalData: pool.subarray(45, 60) };
      return [...new Uint8Array(await subtle.encrypt(parameters, key, pool.subarray(60, 90)))];
    }
    expect(await seal(deviceCrypto.subtle)).toEqual(await seal(webcrypto.subtle));
  });

  test('reads a version 1 backup as WebCrypto does', async () => {
    const file = await files.create('backup.bin');
    await file.append(new Uint8Array(fs.readFileSync('test/fixtures/backup-v1.bin')));
    async function linesRead(subtle) {
      const all = [];
      for await (const { lines } of (await openBackup(subtle, file, 'correct horse')).chunks()) all.push(...lines);
      return all;
    }
    const lines = await linesRead(deviceCrypto.subtle);
    expect(lines).not.toEqual([]);
    expect(lines).toEqual(await linesRead(webcrypto.subtle));
  });

  test('writes a backup that it and WebCrypto both open, with the right passphrase only', async () => {
    const file = await files.create('share.bin');
    await (await startBackup(ports, file, { kind: 'share', passphrase: 'correct horse' })).finish();
    for (const subtle of [deviceCrypto.subtle, webcrypto.subtle]) {
      expect((await openBackup(subtle, file, 'correct horse')).header.kind).toBe('share');
    }
    await expect(openBackup(deviceCrypto.subtle, file, 'wrong horse')).rejects.toMatchObject({ problem: 'cannotOpen' });
  });
});

describe('temporary files', () => {
  const A4 = { width: 595, height: 842, margin: 36 };

  function printPdf() {
    printToFileAsync.mockImplementation(async () => {
      const pdf = await PDFDocument.create();
      for (const text of ['One', 'Two']) pdf.addPage().drawText(text);
      const file = leave(Paths.cache, 'Print', '1.pdf');
      file.write(await pdf.save());
      await files.sweep();
      return { uri: file.uri };
    });
    return print.toPdf('<p>', A4, 'handover.pdf', (pages) => `${pages} footers`);
  }

  test('a file is written and read in parts, in a folder that is kept out of backups', async () => {
    const file = await files.create('backup.bin');
    await file.append(Uint8Array.of(1, 2, 3));
    await file.append(Uint8Array.of(9, 4, 5).subarray(1));
    expect(file.size).toBe(5);
    expect([...(await file.read(2, 10))]).toEqual([3, 4, 5]);
    if (!ANDROID) expect(file.uri).toContain(RoundbookDevice.excludeFromBackup.mock.calls[0][0]);
  });

  test("a sweep deletes the last launch's files and spares those in use, which clearing deletes too", async () => {
    leave(Paths.cache, 'Print', 'old.pdf');
    leave(Paths.cache, 'DocumentPicker', 'old.csv');
    leave(Paths.cache, 'Temporary', 'earlier', 'shared.pdf');
    await files.create('backup.bin');
    await files.sweep();
    expect(namesIn()).toEqual(['backup.bin']);
    await files.clear();
    expect(namesIn()).toEqual([]);
  });

  test('a picked file outlasts the return from the picker as one unnamed copy, until it is removed', async () => {
    getDocumentAsync.mockImplementationOnce(async () => {
      const { uri } = leave(Paths.cache, 'DocumentPicker', '1.csv');
      await files.sweep();
      return { canceled: false, assets: [{ uri, name: 'Amina Haddad.csv' }] };
    });
    const file = await files.pick();
    await files.sweep();
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: ANDROID });
    expect(file).toMatchObject({ name: 'Amina Haddad.csv', size: 3 });
    expect(namesIn()).toEqual(['picked']);
    await file.remove();
    expect(namesIn()).toEqual([]);
  });

  test('a cancelled pick gives nothing, and what a failed one leaves is swept', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await files.pick()).toBeNull();
    getDocumentAsync.mockRejectedValueOnce(new Error('No space left'));
    await expect(files.pick()).rejects.toThrow('No space left');
    leave(Paths.cache, 'DocumentPicker', 'half.csv');
    await files.sweep();
    expect(namesIn()).toEqual([]);
  });

  test('a PDF ignores the text size, and on iOS gets a footer for each page', async () => {
    await printPdf();
    const job = (html, margin) => [
      {
        html,
        width: 595,
        height: 842,
        textZoom: 100,
        margins: { top: margin, right: margin, bottom: margin, left: margin },
      },
    ];
    expect(printToFileAsync.mock.calls).toEqual([job('<p>', 36), ...(ANDROID ? [] : [job('2 footers', 0)])]);
  });

  test('printing that never answers fails after a minute', async () => {
    jest.useFakeTimers();
    printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
    const failure = printPdf().catch(({ message }) => message);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await failure).toBe('Printing took too long');
  });

  test('a shared PDF is deleted after three minutes', async () => {
    const pdf = await printPdf();
    expect(namesIn()).toEqual(['handover.pdf']);

    jest.useFakeTimers();
    await share.file(pdf, 'application/pdf');
    expect(shareAsync).toHaveBeenCalledWith(pdf.uri, { mimeType: 'application/pdf' });
    await jest.advanceTimersByTimeAsync(179_000);
    await files.sweep();
    expect(namesIn()).toEqual(['handover.pdf']);
    await jest.advanceTimersByTimeAsync(1000);
    expect(namesIn()).toEqual([]);
  });

  test('a failed share is reported and deletes its file at once', async () => {
    shareAsync.mockRejectedValueOnce(new Error('Another share is in progress'));
    await expect(share.file(await printPdf(), 'application/pdf')).rejects.toThrow('in progress');
    expect(namesIn()).toEqual([]);
  });

  test("a file that can't be deleted holds up no other, and goes at a later sweep", async () => {
    const pdf = await printPdf();
    leave(Paths.cache, 'Print', 'old.pdf');
    const deletion = jest.spyOn(Directory.prototype, 'delete').mockImplementation(() => {
      throw new Error('Busy');
    });
    await expect(pdf.remove()).rejects.toThrow('Busy');
    await expect(files.sweep()).rejects.toThrow('Busy');
    expect(namesIn()).toEqual(['handover.pdf']);
    deletion.mockRestore();
    await files.sweep();
    expect(namesIn()).toEqual([]);
  });
});
