import fc from 'fast-check';
import { addArea } from '@/areas/area-queries';
import { readHeader } from '@/backup-file/read-backup';
import { fieldsOf } from '@/backup-file/rows';
import { forgetFutureBackup, isBackupDue } from '@/backup/create/backup-due';
import { makeFullBackup, makeShareFile } from '@/backup/create/make-files';
import { newOneTimePassphrase } from '@/backup/create/one-time-passphrase';
import { isLongEnough } from '@/backup/create/passphrase';
import * as schema from '@/db/schema';
import { saveNote } from '@/notes/note-queries';
import { deletePatient } from '@/patients/delete-patients';
import { saveField } from '@/patients/record';
import { changeSettings } from '@/preferences/settings-queries';
import { canonicalRecoveryKey, storeRecoveryVerifier } from '@/secrets/recovery-key';
import { BACKUP_TABLES } from '@/tables';
import { TEXT_FIELDS } from '@/tables/patient-fields';
import { LIMITS } from '@/text/limits';
import { createSample } from '../../dev/samples';
import { fakePorts } from '../fakes/ports';
import { addFollowUp } from '../support/follow-ups';
import { RECOVERY_KEY, wardOf } from '../support/notebook';
import { linesOf, refusalOf, subtle } from './file-support';

const SECRET = 'correct horse';
const DAY_MS = 86_400_000;

function quickPorts() {
  const ports = fakePorts();
  ports.crypto.subtle = subtle;
  return ports;
}

const writeNote = (notebook, patientId, body, id = `note-${patientId}`) =>
  saveNote(notebook, { id, patientId, kind: 'round', title: null, body, copiedFromId: null });
const rowsIn = (lines, name) => lines.filter(({ table }) => table === name).map(({ row }) => row);

describe('a full backup', () => {
  test('holds every row, across pages, and nothing readable', async () => {
    const ports = quickPorts();
    const notebook = await createSample(ports, 'usual');
    const file = await makeFullBackup(ports, notebook, SECRET);
    const lines = await linesOf(file.bytes, SECRET);
    for (const table of BACKUP_TABLES) {
      const columns = Object.fromEntries(fieldsOf(table).map((field) => [field, schema[table][field]]));
      expect(rowsIn(lines, table)).toEqual(await notebook.read(({ db }) => db.select(columns).from(schema[table])));
    }
    expect(rowsIn(lines, 'note')).toHaveLength(600);
    expect(file.name).toBe('roundbook-backup-2027-01-07-0900.bin');
    expect(file.bytes.includes('"name"')).toBe(false);
  });

  test('keeps any text as typed', async () => {
    const { ports, notebook, ids } = await wardOf(['Sam'], quickPorts());
    const typed = fc.string({
      unit: fc.oneof(fc.constantFrom(...'\n\r"\\\u2028\u200f'), fc.string({ unit: 'grapheme' })),
    });
    const bodies = fc.sample(typed, 50);
    for (const [index, body] of bodies.entries()) await writeNote(notebook, ids[0], body, `n${index}`);
    const lines = await linesOf((await makeFullBackup(ports, notebook, SECRET)).bytes, SECRET);
    expect(rowsIn(lines, 'note').map(({ body }) => body)).toEqual(bodies);
  });

  test('holds a patient whose every text is at its limit', async () => {
    const { ports, notebook, ids } = await wardOf(['Sam'], quickPorts());
    const longest = '€'.repeat(LIMITS.longText);
    const texts = Object.fromEntries(TEXT_FIELDS.map((field) => [field, longest]));
    await notebook.write(({ db }) => db.update(schema.patient).set(texts));
    await writeNote(notebook, ids[0], 'After the long row');
    const lines = await linesOf((await makeFullBackup(ports, notebook, SECRET)).bytes, SECRET);
    expect(rowsIn(lines, 'patient')).toMatchObject([texts]);
    expect(rowsIn(lines, 'note')).toHaveLength(1);
  });

  test('opens with the recovery key that was current when it was made', async () => {
    const { ports, notebook } = await wardOf(['Sam'], quickPorts());
    const newKey = '0123-4567-89AB-CDEF-GHJK-MNPQ';
    const older = await makeFullBackup(ports, notebook, 'twentyfourletterslongxyz');
    await storeRecoveryVerifier(ports, newKey);
    const newer = await makeFullBackup(ports, notebook, canonicalRecoveryKey(newKey));

    expect(await refusalOf(older.bytes, 'twentyfourletterslongxyz')).toBe('opened');
    expect(await refusalOf(older.bytes, RECOVERY_KEY)).toBe('opened');
    expect(await refusalOf(older.bytes, newKey)).toBe('cannotOpen');
    expect(await refusalOf(newer.bytes, 'ol23 4567 89ab cdef ghjk mnpq')).toBe('opened');
    expect((await readHeader(older)).salt).not.toBe((await readHeader(newer)).salt);
  });

  test('is one snapshot, whatever is written meanwhile', async () => {
    const { ports, notebook, ids, rows } = await wardOf(['Sam'], quickPorts());
    await writeNote(notebook, ids[0], 'Before');
    const fractions = [];
    let deleting;
    const file = await makeFullBackup(ports, notebook, SECRET, (fraction) => {
      deleting ??= deletePatient(notebook, ids[0]);
      fractions.push(fraction);
    });
    await deleting;
    expect(await rows(schema.note)).toEqual([]);
    expect(rowsIn(await linesOf(file.bytes, SECRET), 'note')).toMatchObject([{ body: 'Before' }]);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  test('says so when the recovery key is lost', async () => {
    const { ports, notebook } = await wardOf([], quickPorts());
    ports.keyStore.items.clear();
    await expect(makeFullBackup(ports, notebook, SECRET)).rejects.toMatchObject({ problem: 'noRecoveryKey' });
  });

  test('leaves no file after a full disk, a bad write or a cancel', async () => {
    const { ports, notebook } = await wardOf(['Sam'], quickPorts());
    const writingWith = (change) => ({
      ...ports,
      files: {
        async create(name) {
          const file = await ports.files.create(name);
          const append = file.append.bind(file);
          return Object.assign(file, { append: async (bytes) => append(await change(bytes)) });
        },
      },
    });
    const fail = () => Promise.reject(new Error('Stopped'));
    const spoilChunks = (bytes) => (bytes.length > 500 ? bytes.reverse() : bytes);
    for (const [device, report] of [[writingWith(fail)], [writingWith(spoilChunks)], [ports, fail]]) {
      await expect(makeFullBackup(device, notebook, SECRET, report)).rejects.toMatchObject({ problem: 'notWritten' });
      expect(ports.files.present.size).toBe(0);
    }
  });
});

test('a share file holds the chosen patients and says nothing of others', async () => {
  const { ports, notebook, ids, add, areaId } = await wardOf(['Chosen', 'Neighbour', 'Deleted'], quickPorts());
  for (const id of [...ids, await add({ name: 'Elsewhere', areaId: await addArea(notebook, 'ICU') })]) {
    await writeNote(notebook, id, 'Plan');
    await addFollowUp(notebook, id, { text: 'Chase', dueAt: null });
  }
  await deletePatient(notebook, ids[2]);
  const words = await newOneTimePassphrase(ports);
  const file = await makeShareFile(ports, notebook, [ids[0]], words);

  const lines = await linesOf(file.bytes, words.toUpperCase().replaceAll(' ', '-'));
  expect(lines.map(({ table, row }) => [table, row.patientId ?? row.id])).toEqual([
    ['area', areaId],
    ['patient', ids[0]],
    ['note', ids[0]],
    ['followUp', ids[0]],
  ]);
  expect(await readHeader(file)).not.toHaveProperty('recovery');
});

describe('passphrases', () => {
  test('every word is as likely as any other, and none has a hyphen', async () => {
    let next = 0;
    // Each 13-bit value once, in an order that scatters those past the list's end.
    const randomBytes = async () => new Uint8Array(Uint16Array.of((next++ * 37) % 8192).buffer).reverse();
    const drawn = [];
    while (drawn.length < 7772) drawn.push(...(await newOneTimePassphrase({ crypto: { randomBytes } })).split(' '));
    expect(drawn).toHaveLength(1296 * 6);
    expect(new Set(drawn.slice(0, 7772)).size).toBe(7772);
    expect(drawn.join('')).toMatch(/^[a-z]+$/);
  });

  test.each([
    ['1234567', false],
    ['12345678', true],
    ['🐴🐴🐴🐴', false],
    ['        ', false],
    ['كلمة سر طويلة', true],
  ])('"%s" is long enough: %s', (typed, enough) => expect(isLongEnough(typed)).toBe(enough));
});

test('a backup is due once a week has passed with changes', async () => {
  const { ports, notebook, add } = await wardOf();
  const dueAfter = (days) => {
    ports.clock.advance(days * DAY_MS);
    return notebook.read(isBackupDue);
  };
  const backUp = () => changeSettings(notebook, { lastBackupAt: ports.clock.now().toISOString() });

  expect(await dueAfter(8)).toBe(false);
  const id = await add('Sam');
  expect(await dueAfter(0)).toBe(true);

  for (const change of [() => writeNote(notebook, id, 'Plan'), () => saveField(notebook, id, 'pmh', 'Asthma')]) {
    await backUp();
    expect(await dueAfter(1)).toBe(false);
    await change();
    expect([await dueAfter(5), await dueAfter(1)]).toEqual([false, true]);
  }

  await backUp();
  expect(await dueAfter(30)).toBe(false);
});

test('a backup made with the clock ahead does not silence the reminder', async () => {
  const { ports, notebook } = await wardOf(['Sam']);
  await changeSettings(notebook, { lastBackupAt: '2028-01-07T14:00:00.000Z' });
  ports.clock.advance(8 * DAY_MS);
  expect(await notebook.read(isBackupDue)).toBe(true);
  await forgetFutureBackup(notebook);
  ports.clock.set('2028-01-08T09:00');
  expect(await notebook.read(isBackupDue)).toBe(true);
});
