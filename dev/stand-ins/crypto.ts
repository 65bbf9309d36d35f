import type { CryptoPort } from '@/ports/crypto';

export const webCrypto: CryptoPort = {
  randomBytes: async (count) => crypto.getRandomValues(new Uint8Array(count)),
  newId: () => crypto.randomUUID(),
  subtle: crypto.subtle,
};
