import fs from 'node:fs';
import path from 'node:path';
import { openNotebook } from '@/db/open-notebook';
import { databaseKeyItem, databaseName } from '@/db/slots';
import { setUpNotebook } from '@/setup/set-up-notebook';
import { MemoryFile } from '../fakes/files';
import { fakeClock, fakePorts } from '../fakes/ports';
import { DATABASE_KEY } from '../fixtures/keys';
import { everyRow, PASSPHRASE, receive } from './doctors';

// Both files hold one notebook as version 1 wrote it. Users have files like them, so they are never made again.

const RECOVERY_KEY = 'AAAA-BBBB-CCCC-DDDD-EEEE-FFFF';

let stored;

beforeAll(async () => {
  const ports = fakePorts();
  fs.copyFileSync('test/fixtures/notebook-v1.db', path.join(ports.database.folder, databaseName(1)));
  await ports.keyStore.set(databaseKeyItem(1), DATABASE_KEY);
  stored = await everyRow((await openNotebook(ports)).notebook);
});

test('a version 1 database opens, with rows in every table', () => {
  const sizes = Object.fromEntries(Object.entries(stored).map(([table, rows]) => [table, rows.length]));
  expect(sizes).toMatchObject({
    area: 2,
    patient: 3,
    note: 3,
    followUp: 2,
    handover: 1,
    template: 4,
    earlierVersion: 1,
    deletedId: 1,
    idAlias: 2,
    settings: 1,
  });
  expect(stored.patient.find(({ mrn }) => mrn === '00123')).toMatchObject({
    name: 'أحمد عبد الله',
    allergies: 'Penicillin (rash)',
    unstable: true,
  });
});

test.each([PASSPHRASE, RECOVERY_KEY])(
  'a version 1 backup restores the same rows on a fresh install: %s',
  async (passphrase) => {
    const ports = fakePorts({ clock: fakeClock('2027-06-01T09:00') });
    const notebook = await setUpNotebook(ports, { recoveryKey: 'GGGG-HHHH-JJJJ-KKKK-MMMM-NNNN' });
    const file = new MemoryFile('backup-v1.bin', fs.readFileSync('test/fixtures/backup-v1.bin'));
    await receive({ ports, notebook }, { file, passphrase });
    const { lastTemplateId } = stored.settings[0];
    expect(await everyRow(notebook)).toEqual({
      ...stored,
      settings: [expect.objectContaining({ seenResetTime: '08:00', lastTemplateId })],
    });
  },
);
