import { isBlank } from '@/text/typed-text';

export const MIN_PASSPHRASE_LENGTH = 8;

/** Counts what the user sees as typed, so four emoji aren't eight characters. */
export function isLongEnough(passphrase: string): boolean {
  return !isBlank(passphrase) && [...passphrase.normalize('NFC')].length >= MIN_PASSPHRASE_LENGTH;
}
