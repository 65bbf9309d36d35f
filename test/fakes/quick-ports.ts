import { webcrypto } from 'node:crypto';
import type { Subtle } from '@/ports/crypto';
import { fakePorts, type FakePorts } from './ports';

const real = webcrypto.subtle as Subtle;

/** The real cipher with one round of key stretching, for tests that check dozens of secrets or files. */
export const quickSubtle: Subtle = {
  importKey: real.importKey.bind(real),
  encrypt: real.encrypt.bind(real),
  decrypt: real.decrypt.bind(real),
  deriveBits: (method, ...rest) => real.deriveBits({ ...(method as Pbkdf2Params), iterations: 1 }, ...rest),
};

export function quickPorts(overrides: Partial<FakePorts> = {}): FakePorts {
  const ports = fakePorts(overrides);
  ports.crypto.subtle = quickSubtle;
  return ports;
}
