import { createCipheriv, pbkdf2Sync } from 'node:crypto';
import { getTableColumns } from 'drizzle-orm/utils';
import fc from 'fast-check';
import { openBackup, readHeader } from '@/backup-file/read-backup';
import { fieldsOf } from '@/backup-file/rows';
import { OLDEST } from '@/db/edit-time';
import * as schema from '@/db/schema';
import { en } from '@/i18n/en';
import { BACKUP_TABLES } from '@/tables';
import { MemoryFile } from '../fakes/files';
import { linesOf, refusalOf, subtle } from './file-support';

const SECRET = 'caf\u00e9 horse';
const SALT = Buffer.alloc(16, 7);
const KEY = pbkdf2Sync(SECRET, SALT, 256_000, 32, 'sha256');
const AT = '2027-01-06T08:30:00.000Z';

const area = (row) => ({ table: 'area', row: { id: 'a', name: 'Ward 5', position: 0, createdAt: AT, ...row } });
const patient = (row) => ({
  table: 'patient',
  row: {
    ...{ id: 'p', areaId: 'a', name: 'أحمد', sex: 'M', roundPosition: 0, status: 'active', updatedAt: AT },
    ...{ unstable: false, followFlag: false, pmh: '', psh: '', problems: '', medications: '' },
    ...{ investigations: '', procedures: '', consultations: '', hospitalCourse: '', ...row },
  },
});
const note = (row) => ({
  table: 'note',
  row: { id: 'n', patientId: 'p', kind: 'round', body: 'K 5.9', noteDate: '2027-01-06', createdAt: AT, ...row },
});
const handover = (id) => ({
  table: 'handover',
  row: {
    ...{ id, areaId: 'a', patientId: 'p', illnessSeverity: 'stable', summary: 'Better', actionList: '' },
    ...{ situationAwareness: '', synthesis: '', editedAt: AT },
  },
});

/** A header line and sealed chunks, written from the format's description and not by the app's own writer. */
function partsOf(chunks, changes) {
  const header = JSON.stringify({
    ...{ format: 'wardnote-backup', version: 1, kind: 'full', kdf: 'PBKDF2-SHA256', iterations: 256_000 },
    ...{ salt: SALT.toString('base64'), createdAt: AT, appVersion: '1.0.0', ...changes },
  });
  const sealed = chunks.map((lines, index) => {
    const [nonce, length] = [Buffer.alloc(12), Buffer.alloc(4)];
    nonce.writeUInt32BE(index, 7);
    nonce[11] = Number(index === chunks.length - 1);
    const cipher = createCipheriv('aes-256-gcm', KEY, nonce).setAAD(Buffer.from(header));
    const plain = Array.isArray(lines) ? lines.map((line) => `${JSON.stringify(line)}\n`).join('') : lines;
    const body = Buffer.concat([cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    length.writeUInt32BE(body.length);
    return Buffer.concat([length, body]);
  });
  return [Buffer.from(`${header}\n`), ...sealed];
}

const fileOf = (chunks, changes) => Buffer.concat(partsOf(chunks, changes));
const [HEADER, ...CHUNKS] = partsOf([[area()], [patient()], [note()], [note({ id: 'm' })]]);
const GOOD = Buffer.concat([HEADER, ...CHUNKS]);

describe('opening a file', () => {
  test('gives its rows on every reading, with progress', async () => {
    const { chunks } = await openBackup(subtle, new MemoryFile('file', GOOD), SECRET);
    for (let reading = 0; reading < 2; reading += 1) {
      const seen = [];
      for await (const chunk of chunks()) seen.push(chunk);
      expect(seen.map(({ lines }) => lines[0].row.id)).toEqual(['a', 'p', 'n', 'm']);
      expect(seen.map(({ fraction }) => fraction === 1)).toEqual([false, false, false, true]);
    }
  });

  test('fills absent fields, gives times one form and drops unknown fields', async () => {
    const given = [
      area(),
      patient({ status: 'discharged', allergies: null, nameNormalized: 'x' }),
      note({ createdAt: '2027-01-06T11:30:00+03:00' }),
      handover('h'),
    ];
    const [a, p, n, h] = (await linesOf(fileOf([given]), SECRET)).map(({ row }) => row);
    expect(a).toMatchObject({ sort: 'round', updatedAt: OLDEST });
    expect(p).toMatchObject({ mrn: null, allergies: '', editTimes: {}, carriedOver: [], dischargedAt: AT });
    expect(p).not.toHaveProperty('nameNormalized');
    expect(n).toMatchObject({ createdAt: AT, updatedAt: OLDEST, copiedFromId: null });
    expect(h.editedFrom).toHaveProperty('summary');
  });

  test('a passphrase is exact but for its Unicode form, and a share file forgives case and separators', async () => {
    expect(await refusalOf(GOOD, 'cafe\u0301 horse')).toBe('opened');
    expect(await refusalOf(GOOD, 'Caf\u00e9 horse')).toBe('cannotOpen');
    expect(await refusalOf(GOOD, '')).toBe('cannotOpen');
    expect(await refusalOf(fileOf([[area()]], { kind: 'share' }), ' CAF\u00c9,\n-Horse. ')).toBe('opened');
  });
});

describe('a damaged file', () => {
  const refused = async (bytes) => expect(await refusalOf(bytes, SECRET)).toBe('cannotOpen');

  test('has one message', () => {
    expect(en.backup.problems.cannotOpen).toBe('Cannot open file: wrong passphrase or damaged file');
  });

  test('a changed byte anywhere, bar a raised version', async () => {
    const version = GOOD.indexOf('"version":') + '"version":'.length;
    const salt = GOOD.indexOf(SALT.toString('base64'));
    const flips = fc.sample(fc.integer({ min: 1, max: 255 }), GOOD.length);
    for (const [place, flip] of flips.entries()) {
      // Each changed salt costs a whole key derivation, so a few stand for the rest.
      if (place === version || (place > salt + 3 && place < salt + 20)) continue;
      const bytes = Buffer.from(GOOD);
      bytes[place] ^= flip;
      await refused(bytes);
    }
  });

  test('a cut anywhere, down to an empty file', async () => {
    for (let length = 0; length < GOOD.length; length += 1) await refused(GOOD.subarray(0, length));
  });

  test('swapped, missing or repeated chunks', async () => {
    const places = [0, 1, 2, 3];
    const orders = fc.oneof(fc.shuffledSubarray(places, { minLength: 4 }), fc.array(fc.constantFrom(...places)));
    await fc.assert(
      fc.asyncProperty(orders, async (order) => {
        fc.pre(order.join() !== places.join());
        await refused(Buffer.concat([HEADER, ...order.map((place) => CHUNKS[place])]));
      }),
    );
  });

  test('added bytes, a photo, or any other bytes', async () => {
    const jpeg = Buffer.from('ffd8ffe000104a46494600010100000100010000', 'hex');
    const png = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');
    const starts = fc.constantFrom(GOOD, HEADER, jpeg, png, Buffer.from('null\n'), Buffer.alloc(0));
    await fc.assert(
      fc.asyncProperty(starts, fc.uint8Array({ minLength: 1, maxLength: 6000, size: 'large' }), (start, rest) =>
        refused(Buffer.concat([start, rest])),
      ),
    );
  });

  test('a chunk over 8 MiB', () => refused(fileOf([Buffer.alloc(8 * 1024 * 1024, '\n')])));
});

describe('refused before any key is derived', () => {
  test.each([
    [{ iterations: 2_000_000_000 }, 'cannotOpen'],
    [{ kdf: 'scrypt' }, 'cannotOpen'],
    [{ version: 0 }, 'cannotOpen'],
    [{ appVersion: 'x'.repeat(4096) }, 'cannotOpen'],
    [{ schema: 99 }, 'newerVersion'],
    [{ version: 2, kdf: 'argon2id' }, 'newerVersion'],
  ])('header %#', async (changes, problem) => {
    await expect(readHeader(new MemoryFile('file', fileOf([[area()]], changes)))).rejects.toMatchObject({ problem });
  });

  test('a file over 1 GB, unread', async () => {
    const read = jest.fn();
    await expect(readHeader({ size: 1_000_000_001, read })).rejects.toMatchObject({ problem: 'tooLarge' });
    expect(read).not.toHaveBeenCalled();
  });

  test('a file that the device fails to read', async () => {
    const read = () => Promise.reject(new Error('Gone'));
    await expect(readHeader({ size: 10, read })).rejects.toMatchObject({ problem: 'unreadable' });
  });
});

test.each(
  [
    ['a wrong type', [area(), patient({ unstable: 1 })]],
    ['a missing name', [area(), patient({ name: null })]],
    ['a name past its limit', [area(), patient({ name: 'x'.repeat(121) })]],
    ['an impossible date', [area(), patient({ dob: '2027-02-30' })]],
    ['an id that is a path', [area({ id: '../settings' })]],
    ['a missing area', [patient()]],
    ['a missing patient', [area(), patient(), note({ patientId: 'a' })]],
    ['a child before its parent', [area(), note(), patient()]],
    ['a repeated id', [area(), patient(), note(), note()]],
    ['two handovers for one patient', [area(), patient(), handover('h'), handover('i')]],
    ['an unknown table', [{ table: 'constructor', row: {} }]],
    ['a line that is no row', [null]],
    ['a row that is no object', [{ table: 'area', row: 'Ward 5' }]],
    ['text that is not JSON', '{"table":'],
    ['bytes that are not UTF-8', Buffer.from([0xff, 0x0a])],
    [
      'remembered ids in a share file',
      [{ table: 'idAlias', row: { foreignId: 'p', localId: 'q' } }],
      { kind: 'share' },
    ],
  ].map(([name, lines, changes]) => ({ name, lines, changes })),
)('invalid rows are refused: $name', async ({ lines, changes }) => {
  expect(await refusalOf(fileOf([lines], changes), SECRET)).toBe('invalidRows');
});

test('a file holds every column but those worked out again, and no lock setting', () => {
  const leftOut = BACKUP_TABLES.filter((table) => table !== 'settings').flatMap((table) =>
    Object.keys(getTableColumns(schema[table])).filter((column) => !fieldsOf(table).includes(column)),
  );
  expect(leftOut).toEqual(['nameNormalized', 'mrnKey', 'bedSortKey', 'searchKey', 'notificationId']);
  expect(fieldsOf('settings')).toEqual(['seenResetTime', 'views', 'lastTemplateId']);
});
