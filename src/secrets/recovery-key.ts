import { base32crockford, base64 } from '@scure/base';
import { lastSlot, recoveryVerifierItem } from '@/db/slots';
import type { Ports } from '@/ports';
import { westernDigits } from '@/text/fold';
import { SALT_BYTES, stretch } from './stretch';

type KeyPorts = Pick<Ports, 'crypto' | 'keyStore' | 'database'>;

/** Both in base64. The verifier also wraps each full backup's file key. */
export interface RecoveryVerifier {
  salt: string;
  verifier: string;
}

/** 120 random bits as 24 characters of Crockford base 32, in six groups. */
export async function newRecoveryKey({ crypto }: Pick<Ports, 'crypto'>): Promise<string> {
  return base32crockford.encode(await crypto.randomBytes(15)).replace(/(.{4})(?=.)/g, '$1-');
}

export function canonicalRecoveryKey(typed: string): string {
  return westernDigits(typed)
    .toUpperCase()
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
}

/** Each slot has its own verifier, so setting up a new notebook leaves the old one's alone. */
export async function storeRecoveryVerifier(
  { crypto, keyStore, database }: KeyPorts,
  recoveryKey: string,
  slot?: number,
): Promise<void> {
  const salt = await crypto.randomBytes(SALT_BYTES);
  const verifier = await stretch(crypto.subtle, canonicalRecoveryKey(recoveryKey), salt);
  const stored: RecoveryVerifier = { salt: base64.encode(salt), verifier: base64.encode(verifier) };
  await keyStore.set(recoveryVerifierItem(slot ?? (await lastSlot(database))), JSON.stringify(stored));
}

export async function readRecoveryVerifier({
  keyStore,
  database,
}: Omit<KeyPorts, 'crypto'>): Promise<RecoveryVerifier | null> {
  const stored = await keyStore.get(recoveryVerifierItem(await lastSlot(database)));
  return stored === null ? null : (JSON.parse(stored) as RecoveryVerifier);
}

export async function isRecoveryKey(ports: KeyPorts, typed: string): Promise<boolean> {
  const stored = await readRecoveryVerifier(ports);
  if (!stored) return false;
  const verifier = await stretch(ports.crypto.subtle, canonicalRecoveryKey(typed), base64.decode(stored.salt));
  return base64.encode(verifier) === stored.verifier;
}
