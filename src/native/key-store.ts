import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { Platform } from 'react-native';
import type { KeyStorePort } from '@/ports/key-store';

const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const NEVER_STORED = 'never-stored';

/**
 * On Android the library ignores a write that fails to reach the disk, and reads the value back from memory until the
 * app ends. Any deletion writes the same file again, and does report a failure.
 */
async function setOnDisk(name: string, value: string): Promise<void> {
  const former = await getItemAsync(name, OPTIONS).catch(() => null);
  await setItemAsync(name, value, OPTIONS);
  try {
    await deleteItemAsync(NEVER_STORED, OPTIONS);
  } catch (error) {
    await (former === null ? deleteItemAsync(name, OPTIONS) : setItemAsync(name, former, OPTIONS));
    throw error;
  }
}

export const keyStore: KeyStorePort = {
  get: (name) => getItemAsync(name, OPTIONS),
  set: Platform.OS === 'android' ? setOnDisk : (name, value) => setItemAsync(name, value, OPTIONS),
  async remove(name) {
    await deleteItemAsync(name, OPTIONS);
    // On iOS the library ignores a refusal. An order to delete all data that stayed would take the next notebook too.
    if ((await getItemAsync(name, OPTIONS)) !== null) throw new Error('The secure store kept an item');
  },
};
