import { base64 } from '@scure/base';
import type { Settings } from '@/db/schema';
import type { CryptoPort } from '@/ports/crypto';
import { SALT_BYTES, stretch } from '@/secrets/stretch';
import { NO_LOCK } from './lock-rules';

export const PIN_DIGITS = { min: 4, max: 8 };

export type StoredPin = Pick<Settings, 'pinHash' | 'pinSalt'>;

/** The lock is on exactly when there is a PIN. */
export const WITHOUT_PIN = { ...NO_LOCK, pinHash: null, pinSalt: null };

/** The settings that turn the lock on with this PIN. */
export async function withPin(crypto: CryptoPort, pin: string): Promise<StoredPin & { lockEnabled: true }> {
  if (/\D/.test(pin) || pin.length < PIN_DIGITS.min || pin.length > PIN_DIGITS.max) throw new Error('Not a valid PIN');
  const pinSalt = base64.encode(await crypto.randomBytes(SALT_BYTES));
  return { lockEnabled: true, pinSalt, pinHash: await hashOf(crypto, pin, pinSalt) };
}

export async function isPin(crypto: CryptoPort, typed: string, { pinHash, pinSalt }: StoredPin): Promise<boolean> {
  return pinSalt !== null && (await hashOf(crypto, typed, pinSalt)) === pinHash;
}

/** Lets the pad answer at the last digit, with no further tap. */
export function pinLength({ pinHash }: StoredPin): number {
  return Number(pinHash?.split('$')[0] ?? 0);
}

/** `<number of digits>$<stretched PIN in base64>` */
async function hashOf({ subtle }: CryptoPort, pin: string, salt: string): Promise<string> {
  return `${pin.length}$${base64.encode(await stretch(subtle, pin, base64.decode(salt)))}`;
}
