import { randomBytes, randomUUID, webcrypto } from 'node:crypto';
import type { Ports } from '@/ports';
import type { AppPresence } from '@/ports/app-state';
import type { PageSetup } from '@/ports/print';
import { fileDatabase, type FileDatabase } from './database';
import { fakeFiles, type FakeFiles } from './files';
import { fakeReminders, type FakeReminders } from './reminders';

/** What a test can set or see, beyond each port itself. */
interface Handles {
  appState: { set(presence: AppPresence): void };
  biometrics: { available: boolean; recognises: boolean; prompts: number };
  clipboard: { text: string; html?: string };
  /** `set` winds the wall clock alone, as a user can. */
  clock: { set(time: string | number): void; advance(ms: number): void };
  database: FileDatabase;
  files: FakeFiles;
  keepAwake: { holds: number };
  keyStore: { items: Map<string, string>; unavailable: boolean };
  print: { jobs: { html: string; page: PageSetup; fileName: string }[] };
  privacy: { calls: number };
  reminders: FakeReminders;
  screenReader: { on: boolean; spoken: string[]; focused: unknown };
  share: { sent: object[] };
}

/** The controls are views, and come with `renderApp`. */
export type FakePorts = Omit<Ports, 'controls'> & Handles;

/** Stands still unless moved. */
export function fakeClock(start = '2027-01-07T09:00'): FakePorts['clock'] {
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
export function fakeKeyStore(): FakePorts['keyStore'] {
  function reach(): Map<string, string> {
    if (port.unavailable) throw new Error('User interaction is not allowed');
    return port.items;
  }
  const port: FakePorts['keyStore'] = {
    items: new Map(),
    unavailable: false,
    get: async (name) => reach().get(name) ?? null,
    set: async (name, value) => void reach().set(name, value),
    remove: async (name) => void reach().delete(name),
  };
  return port;
}

function fakeAppState(): FakePorts['appState'] {
  const listeners = new Set<(presence: AppPresence) => void>();
  let presence: AppPresence = 'active';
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
export function fakePorts(overrides: Partial<FakePorts> = {}): FakePorts {
  const files = fakeFiles();
  const biometrics: FakePorts['biometrics'] = {
    available: true,
    recognises: true,
    prompts: 0,
    isAvailable: async () => biometrics.available,
    async authenticate() {
      biometrics.prompts += 1;
      return biometrics.available && biometrics.recognises;
    },
  };
  const clipboard: FakePorts['clipboard'] = {
    text: '',
    read: async () => clipboard.text,
    readHtml: async () => clipboard.html ?? clipboard.text,
    write: async (text) => void (clipboard.text = text),
    writeSecret: (text) => clipboard.write(text),
  };
  const keepAwake: FakePorts['keepAwake'] = {
    holds: 0,
    hold() {
      keepAwake.holds += 1;
      return () => void (keepAwake.holds -= 1);
    },
  };
  const print: FakePorts['print'] = {
    jobs: [],
    async toPdf(html, page, fileName) {
      print.jobs.push({ html, page, fileName });
      return files.create(fileName, Buffer.from(html));
    },
  };
  const privacy: FakePorts['privacy'] = { calls: 0, blockCapture: async () => void (privacy.calls += 1) };
  const screenReader: FakePorts['screenReader'] = {
    on: false,
    spoken: [],
    focused: null,
    isOn: async () => screenReader.on,
    announce: (message) => void screenReader.spoken.push(message),
    focus: (view) => void (screenReader.focused = view),
  };
  const share: FakePorts['share'] = {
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
    device: {
      appVersion: '1.0.0',
      languages: () => ['en'],
      region: () => 'GB',
      hasChangedZone: () => false,
      reload: async () => {},
    },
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
