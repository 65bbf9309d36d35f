import type { Subtle } from '@/ports/crypto';

export const PBKDF2_ITERATIONS = 256_000;
export const SALT_BYTES = 16;

/** 32 bytes of PBKDF2-SHA256 over the secret's NFC form in UTF-8. */
export async function stretch(subtle: Subtle, secret: string, salt: Uint8Array): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new TextEncoder().encode(secret.normalize('NFC'));
  const material = await subtle.importKey('raw', bytes, 'PBKDF2', false, ['deriveBits']);
  const parameters = { name: 'PBKDF2', hash: 'SHA-256', salt: new Uint8Array(salt), iterations: PBKDF2_ITERATIONS };
  return new Uint8Array(await subtle.deriveBits(parameters, material, 256));
}
