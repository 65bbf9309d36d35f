import { pbkdf2Sync } from 'node:crypto';
import { waitLeftMs } from '@/lock/attempts';
import { isPin, pinLength, WITHOUT_PIN, withPin } from '@/lock/pin';
import { PinGuard } from '@/lock/pin-guard';
import { isRecoveryKey, newRecoveryKey, storeRecoveryVerifier } from '@/secrets/recovery-key';
import { fakeClock, fakePorts } from '../fakes/ports';
import { quickPorts } from '../fakes/quick-ports';

async function guarded() {
  const ports = quickPorts();
  const stored = await withPin(ports.crypto, '1234');
  const device = {
    ports,
    guard: new PinGuard(ports),
    check: (pin) => device.guard.check(pin, stored),
    fail: (times) => Promise.all(Array.from({ length: times }, () => device.check('0000'))),
    secondsLeft: () => waitLeftMs(device.guard.attempts.getState(), ports.clock.elapsed()) / 1000,
    restart(wallClock) {
      ports.clock = fakeClock(wallClock);
      device.guard = new PinGuard(ports);
      return device.guard.load(stored);
    },
  };
  return device;
}

test('a PIN is stored salted and stretched', async () => {
  const { crypto } = fakePorts();
  const [first, second] = await Promise.all([withPin(crypto, '004271'), withPin(crypto, '004271')]);
  const expected = pbkdf2Sync('004271', Buffer.from(first.pinSalt, 'base64'), 256_000, 32, 'sha256');
  expect(first.pinHash).toBe(`6$${expected.toString('base64')}`);
  expect(second.pinHash).not.toBe(first.pinHash);
  expect(pinLength(first)).toBe(6);
  expect(await isPin(crypto, '', WITHOUT_PIN)).toBe(false);
});

test.each(['', '123', '123456789', '12a4', '12 34'])('"%s" is refused as a PIN', async (pin) => {
  await expect(withPin(quickPorts().crypto, pin)).rejects.toThrow('Not a valid PIN');
});

test('five wrong PINs lead to 60 s in which even the right one is refused', async () => {
  const { ports, check, fail } = await guarded();
  expect(await fail(7)).toEqual([...Array(5).fill('wrong'), 'wait', 'wait']);
  ports.clock.advance(59_999);
  expect(await check('1234')).toBe('wait');
  ports.clock.advance(1);
  expect(await check('1234')).toBe('right');
});

test('the right PIN at the fifth try clears the count, also for the next launch', async () => {
  const { check, fail, restart, secondsLeft } = await guarded();
  await fail(4);
  expect(await check('1234')).toBe('right');
  await restart();
  await fail(4);
  expect(secondsLeft()).toBe(0);
});

test.each(['2020-01-01T00:00', '2035-01-01T00:00'])(
  'the count and the wait survive a restart and a clock set to %s',
  async (time) => {
    const device = await guarded();
    await device.fail(3);
    await device.restart();
    jest.useFakeTimers();
    const stopSaving = device.guard.keepSavingWait();
    await device.fail(2);
    device.ports.clock.advance(20_000);
    device.ports.clock.set(time);
    expect(device.secondsLeft()).toBe(40);

    await jest.advanceTimersByTimeAsync(20_000);
    stopSaving();
    jest.useRealTimers();
    await device.restart(time);
    expect(device.secondsLeft()).toBe(40);
    expect(await device.check('1234')).toBe('wait');

    device.ports.clock.advance(40_000);
    await device.fail(5);
    expect(device.secondsLeft()).toBe(120);
  },
);

test('quitting while a PIN is being checked still spends the try', async () => {
  const { ports, check, fail, restart, secondsLeft } = await guarded();
  await fail(4);
  jest.spyOn(ports.crypto.subtle, 'deriveBits').mockRejectedValueOnce(new Error('Killed'));
  await expect(check('0000')).rejects.toThrow('Killed');
  await restart();
  expect(secondsLeft()).toBe(60);
});

test('no PIN is judged while the try can’t be counted, and it works again afterwards', async () => {
  const { ports, check } = await guarded();
  jest.spyOn(ports.keyStore, 'set').mockRejectedValueOnce(new Error('Disk full'));
  await expect(check('1234')).rejects.toThrow('Disk full');
  expect(await check('1234')).toBe('right');
});

test('a new PIN starts with no failures and no wait', async () => {
  const { ports, guard, fail } = await guarded();
  await fail(5);
  expect(await guard.check('987654', await withPin(ports.crypto, '987654'))).toBe('right');
});

test('the recovery key is 24 characters, and is taken however it is spaced or cased', async () => {
  const ports = quickPorts();
  expect(await newRecoveryKey(ports)).toMatch(/^([0-9A-HJKMNP-TV-Z]{4}(-|$)){6}$/);
  await storeRecoveryVerifier(ports, 'AB01-CD23-EF45-GH67-JK89-MNPQ');
  for (const typed of ['ab01cd23ef45gh67jk89mnpq', ' ABOl  cd23–EF45\nGH67 JK٨٩ mnpq ']) {
    expect(await isRecoveryKey(ports, typed)).toBe(true);
  }
  for (const typed of ['', 'AB01-CD23-EF45-GH67-JK89-MNPR']) expect(await isRecoveryKey(ports, typed)).toBe(false);
  expect([...ports.keyStore.items.values()].join()).not.toMatch(/AB01-?CD23/);
});
