import fs from 'node:fs';
import path from 'node:path';
import { template } from '@/db/schema';
import { databaseKeyItem, databaseName, recoveryVerifierItem } from '@/db/slots';
import { followPresence, lockStore, tellLock, whenUnlocked } from '@/lock/lock-store';
import { PIN_ATTEMPTS_ITEM } from '@/lock/pin-guard';
import { storeDisplay } from '@/preferences/display-preferences';
import { changeSettings, readSettings } from '@/preferences/settings-queries';
import { isRecoveryKey } from '@/secrets/recovery-key';
import { orderDeletion } from '@/settings/delete-all';
import { setUpNotebook } from '@/setup/set-up-notebook';
import { shutDown, startAfterSetup, startUp } from '@/shell/start-up';
import { fullDisk } from '../fakes/database';
import { quickPorts } from '../fakes/quick-ports';
import { RECOVERY_KEY, wardOf } from '../support/notebook';

const CHOICES = { recoveryKey: '1111-2222-3333-4444-5555-6666', lock: { pin: '1234', faceUnlock: false } };

const fileOf = (ports, slot = 1) => path.join(ports.database.folder, databaseName(slot));
const everythingOn = (ports) => [
  ...fs.readdirSync(ports.database.folder),
  ...ports.keyStore.items.keys(),
  ...ports.reminders.pending.keys(),
  ...ports.files.present,
];

async function usedDevice() {
  const { ports, notebook } = await wardOf(['Amina Haddad'], quickPorts());
  await notebook.close();
  return ports;
}

async function launch(ports) {
  const opening = await startUp(ports);
  await shutDown(opening);
  return opening.problem ?? opening.phase;
}

/** The same device, on which the first `changes` stored changes happen and none after, as if the app were killed. */
function killedAfter(changes, ports) {
  const mortal =
    (work) =>
    async (...values) => {
      if (changes-- <= 0) throw new Error('Killed');
      return work(...values);
    };
  const wrap = (port, ...names) => ({
    ...port,
    ...Object.fromEntries(names.map((name) => [name, mortal(port[name])])),
  });
  async function open(...values) {
    const { execute, close } = await ports.database.open(...values);
    return { close, execute: (sql, params) => (sql === 'COMMIT' ? mortal(execute) : execute)(sql, params) };
  }
  return {
    ...ports,
    keyStore: wrap(ports.keyStore, 'set', 'remove'),
    database: { ...wrap(ports.database, 'remove'), open },
    files: wrap(ports.files, 'clear'),
    reminders: wrap(ports.reminders, 'clear'),
  };
}

describe('setup', () => {
  test('with a PIN it opens unlocked, locks at once on leaving, and starts locked next time', async () => {
    const ports = quickPorts();
    followPresence(ports);
    const { notebook } = await startAfterSetup(await setUpNotebook(ports, CHOICES));
    expect(await notebook.read(readSettings)).toMatchObject({
      lockEnabled: true,
      autoLockSeconds: 0,
      seenResetTime: '00:00',
    });
    expect(await notebook.read(({ db }) => db.$count(template))).toBe(3);
    expect(lockStore.getState().locked).toBe(false);
    ports.appState.set('background');
    expect(lockStore.getState().locked).toBe(true);

    ports.appState.set('active');
    tellLock({ type: 'pin-accepted' });
    await notebook.close();
    expect(await launch(ports)).toBe('ready');
    expect(lockStore.getState()).toMatchObject({ locked: true, everUnlocked: false });
  });

  test('on a full disk it leaves nothing, and can be tried again', async () => {
    const ports = quickPorts();
    ports.database.fault = fullDisk;
    await expect(setUpNotebook(ports, CHOICES)).rejects.toMatchObject({ code: 13 });
    expect(everythingOn(ports)).toEqual([]);
    ports.database.fault = null;
    await (await setUpNotebook(ports, CHOICES)).close();
    expect(await launch(ports)).toBe('ready');
  });

  test.each([0, 1, 2, 3])(
    'killed after %i changes, it leaves the former notebook and its recovery key in use',
    async (changes) => {
      const [fresh, used] = [quickPorts(), await usedDevice()];
      for (const ports of [fresh, used])
        await expect(setUpNotebook(killedAfter(changes, ports), CHOICES)).rejects.toThrow('Killed');
      expect(await launch(fresh)).toBe('first-run');
      expect(fs.readdirSync(fresh.database.folder)).toEqual([]);
      expect(await launch(used)).toBe('ready');
      expect(await isRecoveryKey(used, RECOVERY_KEY)).toBe(true);
    },
  );

  test('keys that outlast a reinstall mean a first run', async () => {
    const ports = await usedDevice();
    await ports.database.remove(databaseName(1));
    expect(await launch(ports)).toBe('first-run');
  });
});

describe('recovery', () => {
  async function upgrade(ports) {
    const { notebook } = await startUp(ports);
    await notebook.write(({ execute }) => execute('PRAGMA user_version = 999'));
    await notebook.close();
  }

  test.each([
    ['a missing key', 'missing-key', (ports) => ports.keyStore.remove(databaseKeyItem(1))],
    ['a wrong key', 'unreadable', (ports) => ports.keyStore.set(databaseKeyItem(1), 'ab'.repeat(32))],
    ['a damaged file', 'unreadable', (ports) => fs.writeFileSync(fileOf(ports), 'x'.repeat(200), { flag: 'r+' })],
    ['a key store that is locked for now', 'unavailable', (ports) => (ports.keyStore.unavailable = true)],
    ['a newer version’s file', 'newer-version', upgrade],
  ])('%s is named, and the file and keys are untouched', async (_, problem, cause) => {
    const ports = await usedDevice();
    await cause(ports);
    const [file, items] = [fs.readFileSync(fileOf(ports)), new Map(ports.keyStore.items)];
    expect(await launch(ports)).toBe(problem);
    expect(fs.readFileSync(fileOf(ports)).equals(file)).toBe(true);
    expect(ports.keyStore.items).toEqual(items);
  });

  test('a notebook whose lock settings can’t be read stays shut', async () => {
    const ports = await usedDevice();
    ports.database.fault = (sql) => sql.includes('from "settings"') && 10;
    expect(await launch(ports)).toBe('unavailable');
    ports.database.fault = null;
    expect(await launch(ports)).toBe('ready');
  });

  test('setting up again sets the old file aside with its keys', async () => {
    const ports = await usedDevice();
    fs.writeFileSync(fileOf(ports), 'damaged'.repeat(1000));
    const items = [...ports.keyStore.items];
    await (await setUpNotebook(ports, CHOICES)).close();
    expect(await launch(ports)).toBe('ready');
    expect(fs.readFileSync(fileOf(ports), 'utf8')).toBe('damaged'.repeat(1000));
    expect([...ports.keyStore.items]).toEqual(expect.arrayContaining(items));
    expect(await isRecoveryKey(ports, CHOICES.recoveryKey)).toBe(true);
    expect(await isRecoveryKey(ports, RECOVERY_KEY)).toBe(false);
  });
});

test('Delete all data leaves nothing, wherever it is interrupted', async () => {
  const outcomes = [];
  while (outcomes.at(-1) !== 'first-run') {
    const ports = await usedDevice();
    await (await setUpNotebook(ports, CHOICES)).close();
    fs.writeFileSync(`${fileOf(ports)}-wal`, 'set aside');
    for (const item of [databaseKeyItem(3), recoveryVerifierItem(3), PIN_ATTEMPTS_ITEM])
      await ports.keyStore.set(item, '{}');
    await storeDisplay(ports.keyStore, { appearance: 'dark' });
    await ports.reminders.requestPermission();
    await ports.reminders.schedule({ id: 'reminder' });
    await ports.files.create('handover.pdf');

    await orderDeletion(ports);
    outcomes.push(await launch(killedAfter(outcomes.length, ports)));
    expect(await launch(ports)).toBe('first-run');
    expect(everythingOn(ports)).toEqual([]);
  }
  expect(new Set(outcomes)).toEqual(new Set(['half-deleted', 'first-run']));
});

test('a tap that arrives just before a late return still waits for the PIN', async () => {
  const ports = quickPorts();
  followPresence(ports);
  const { notebook } = await startAfterSetup(await setUpNotebook(ports, CHOICES));
  await changeSettings(notebook, { autoLockSeconds: 60 });
  ports.appState.set('background');
  expect(lockStore.getState().locked).toBe(false);
  ports.clock.advance(60_000);

  const open = jest.fn();
  const tapped = whenUnlocked().then(open);
  ports.appState.set('active');
  await notebook.close();
  expect(open).not.toHaveBeenCalled();
  tellLock({ type: 'pin-accepted' });
  await tapped;
  expect(open).toHaveBeenCalledTimes(1);
});
