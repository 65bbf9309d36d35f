import { getRandomBytesAsync, randomUUID } from 'expo-crypto';
import type { CryptoPort } from '@/ports/crypto';

export const deviceCrypto: CryptoPort = {
  // The synchronous form falls back to Math.random in development builds.
  randomBytes: async (count) => new Uint8Array(await getRandomBytesAsync(count)),
  newId: () => randomUUID(),
  get subtle() {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- It brings Node's streams, which start-up can do without.
    return require('react-native-quick-crypto').subtle;
  },
};
