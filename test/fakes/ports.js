import { randomBytes, randomUUID, webcrypto } from 'node:crypto';
import { fileDatabase } from './database';
import { fakeFiles } from './files';
import { fakeReminders } from './reminders';

/** Stands still unless moved. `set` winds the wall clock alone, as a user can. */
export function fakeClock(start = '2027-01-07T09:00') {
  let [wall, elapsed] = [new Date(start).getTime(), 0];
  return {
    now: () => new Date(wall),
    elapsed: () => elapsed,
    set: (time) => void (wall = new Date(time).getTime()),
    advance(ms) {
      wall += ms;
      elapsed += ms;
    },
  };
}

/** While `unavailable` it throws, as a locked iPhone's keychain does. */
export function fakeKeyStore() {
  const reach =
    (work) =>
    async (...values) => {
      if (port.unavailable) throw new Error('User interaction is not allowed');
      return work(...values);
    };
  const port = {
    items: new Map(),
    unavailable: false,
    get: reach((name) => port.items.get(name) ?? null),
    set: reach((name, value) => void port.items.set(name, value)),
    remove: reach((name) => void port.items.delete(name)),
  };
  return port;
}

function fakeAppState() {
  const listeners = new Set();
  let presence = 'active';
  return {
    current: () => presence,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    set(next) {
      presence = next;
      for (const listener of [...listeners]) listener(next);
    },
  };
}

/** A whole device. The database and the cryptography are real; the rest records what it is asked to do. */
export function fakePorts(overrides = {}) {
  const files = fakeFiles();
  const biometrics = {
    available: true,
    recognises: true,
    prompts: 0,
    isAvailable: async () => biometrics.available,
    async authenticate() {
      biometrics.prompts += 1;
      return biometrics.available && biometrics.recognises;
    },
  };
  const clipboard = { text: '', read: async () => clipboard.text, write: async (text) => void (clipboard.text = text) };
  const keepAwake = {
    holds: 0,
    hold() {
      keepAwake.holds += 1;
      return () => void (keepAwake.holds -= 1);
    },
  };
  const print = {
    jobs: [],
    async toPdf(html, page, fileName) {
      print.jobs.push({ html, page, fileName });
      return files.create(fileName, Buffer.from(html));
    },
  };
  const privacy = { calls: 0, blockCapture: async () => void (privacy.calls += 1) };
  const screenReader = {
    on: false,
    spoken: [],
    focused: null,
    isOn: async () => screenReader.on,
    announce: (message) => void screenReader.spoken.push(message),
    focus: (view) => void (screenReader.focused = view),
  };
  const share = {
    sent: [],
    text: async (text) => void share.sent.push({ text }),
    async file(file, mimeType) {
      share.sent.push({ name: file.name, mimeType, bytes: await file.read(0, file.size) });
      await file.remove();
    },
  };
  return {
    appState: fakeAppState(),
    biometrics,
    clipboard,
    clock: fakeClock(),
    crypto: {
      randomBytes: async (count) => new Uint8Array(randomBytes(count)),
      newId: () => randomUUID(),
      subtle: webcrypto.subtle,
    },
    database: overrides.database ?? fileDatabase(),
    device: { appVersion: '1.0.0', languages: () => ['en'], region: () => 'GB' },
    files,
    keepAwake,
    keyStore: fakeKeyStore(),
    layout: { Root: ({ children }) => children },
    print,
    privacy,
    reminders: fakeReminders(),
    screenReader,
    share,
    ...overrides,
  };
}
