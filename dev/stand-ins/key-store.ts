import { del, get, set } from 'idb-keyval';
import type { KeyStorePort } from '@/ports/key-store';

// Not localStorage, which reaches the disk seconds later: a killed browser would keep the database and lose its key.
export const keyStore: KeyStorePort = {
  get: async (name) => (await get<string>(name)) ?? null,
  set: (name, value) => set(name, value),
  remove: (name) => del(name),
};
