import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import type { KeyStorePort } from '@/ports/key-store';

const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const keyStore: KeyStorePort = {
  get: (name) => getItemAsync(name, OPTIONS),
  set: (name, value) => setItemAsync(name, value, OPTIONS),
  async remove(name) {
    await deleteItemAsync(name, OPTIONS);
    // On iOS the library ignores a refusal. An order to delete all data that stayed would take the next notebook too.
    if ((await getItemAsync(name, OPTIONS)) !== null) throw new Error('The secure store kept an item');
  },
};
