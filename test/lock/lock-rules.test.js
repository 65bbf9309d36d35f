import fc from 'fast-check';
import { afterFailure, NO_FAILURES, waitLeftMs } from '@/lock/attempts';
import { AT_LAUNCH, AUTO_LOCK_SECONDS, nextLockState, NO_LOCK } from '@/lock/lock-rules';

const at = (wall, elapsed = wall) => ({ wall: wall * 1000, elapsed: elapsed * 1000 });
const presence = (value) => (wall, elapsed) => ({ type: 'presence', presence: value, at: at(wall, elapsed) });
const [leave, pause, resume] = ['background', 'inactive', 'active'].map(presence);
const face = (recognised, second) => ({ type: 'face-answered', recognised, at: at(second) });
const [PIN, ASK_FACE, LOCK_NOW] = ['pin-accepted', 'face-asked', 'lock-now'].map((type) => ({ type }));

const after = (state, ...events) => events.reduce(nextLockState, state);
const launched = (policy) =>
  after(AT_LAUNCH, resume(0), { type: 'opened', policy: { ...NO_LOCK, lockEnabled: true, ...policy } });
const inUse = (policy) => after(launched(policy), PIN);

test('the app starts locked until it knows otherwise', () => {
  expect(after(AT_LAUNCH, resume(0), leave(1), resume(2))).toMatchObject({ locked: true, everUnlocked: false });
  expect(launched({ autoLockSeconds: 300 })).toMatchObject({ locked: true, everUnlocked: false });
  expect(launched(NO_LOCK)).toMatchObject({ locked: false, everUnlocked: true });
});

test('with the lock off, leaving covers the app and nothing locks it', () => {
  expect(after(launched(NO_LOCK), leave(0))).toMatchObject({ locked: false, covered: true });
  expect(after(launched(NO_LOCK), leave(0), resume(9999), LOCK_NOW)).toMatchObject({ locked: false, covered: false });
});

test('an inactive app is covered and not locked', () => {
  expect(after(inUse(), pause(0))).toMatchObject({ locked: false, covered: true });
  expect(after(inUse(), pause(0), resume(600))).toMatchObject({ locked: false, covered: false });
});

test.each([
  ['no time, with no delay', 0, [100, 100], true],
  ['just under a minute', 60, [159, 159], false],
  ['exactly a minute', 60, [160, 160], true],
  ['just under five minutes', 300, [399, 399], false],
  ['five minutes', 300, [400, 400], true],
  ['an hour, with the wall clock set to look like a second', 300, [101, 3700], true],
  ['an hour of deep sleep', 300, [3700, 101], true],
  ['the wall clock went backwards', 300, [99, 101], true],
])('returning after %s', (_, autoLockSeconds, clocks, locked) => {
  expect(after(inUse({ autoLockSeconds }), leave(100), pause(...clocks), resume(...clocks)).locked).toBe(locked);
});

test('a second report of leaving does not restart the delay', () => {
  expect(after(inUse({ autoLockSeconds: 60 }), leave(0), leave(50), resume(70)).locked).toBe(true);
});

test('a PIN whose check ends after the user has left does not hold the app open', () => {
  expect(after(launched(), leave(0), PIN, resume(1)).locked).toBe(true);
});

test('leaving just as the PIN is removed does not strand the user at the lock', () => {
  expect(after(inUse(), leave(0), { type: 'policy-changed', policy: NO_LOCK }, resume(1)).locked).toBe(false);
});

describe('face unlock', () => {
  const policy = { biometricEnabled: true };

  test('is offered at launch and on each return, but not straight after Lock now', () => {
    expect(launched().face).toBe('idle');
    expect(launched(policy).face).toBe('due');
    expect(after(inUse(policy), LOCK_NOW)).toMatchObject({ locked: true, face: 'idle' });
    expect(after(inUse({ ...policy, autoLockSeconds: 300 }), LOCK_NOW, leave(0), resume(1)).face).toBe('due');
  });

  test.each([true, false])('a prompt that pauses the app starts no other (recognised: %s)', (recognised) => {
    const asking = after(launched(policy), ASK_FACE, leave(1));
    const outcome = { locked: !recognised, face: 'idle' };
    expect(after(asking, face(recognised, 5), resume(5.2))).toMatchObject(outcome);
    expect(after(asking, resume(5), face(recognised, 5.2))).toMatchObject(outcome);
  });

  test('a match made while leaving does not last until a later return', () => {
    expect(after(launched(policy), ASK_FACE, leave(1), face(true, 1), resume(10)).locked).toBe(true);
  });
});

test('nothing but a PIN or a recognised face unlocks', () => {
  const second = fc.integer({ min: -1000, max: 1000 });
  const move = fc
    .tuple(fc.constantFrom(leave, pause, resume), second, second)
    .map(([event, ...clocks]) => event(...clocks));
  const events = fc.array(fc.oneof(move, fc.constantFrom(ASK_FACE, LOCK_NOW, face(false, 0))));
  const policy = fc.record({ autoLockSeconds: fc.constantFrom(...AUTO_LOCK_SECONDS), biometricEnabled: fc.boolean() });
  fc.assert(fc.property(policy, events, (chosen, sequence) => after(launched(chosen), ...sequence).locked));
});

test('the first wait is 60 s, and each further five failures double it, up to 15 minutes', () => {
  let attempts = NO_FAILURES;
  const waits = {};
  for (let failure = 1; failure <= 30; failure += 1) {
    const now = failure * 3_600_000;
    attempts = afterFailure(attempts, now);
    if (waitLeftMs(attempts, now) > 0) waits[failure] = waitLeftMs(attempts, now) / 1000;
  }
  expect(waits).toEqual({ 5: 60, 10: 120, 15: 240, 20: 480, 25: 900, 30: 900 });
});
