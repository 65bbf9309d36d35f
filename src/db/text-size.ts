import { LIMITS } from '@/text/limits';

const CONTROL_CHARACTERS = /[\0-\x08\v\f\x0e-\x1f]/g;

/**
 * A row must fit one chunk of a backup, where a character takes up to three bytes. A control character takes six, so
 * it counts twice.
 */
export function isTooLong(text: string, limit: number = LIMITS.longText): boolean {
  if (text.length > limit) return true;
  return text.length * 2 > limit && text.length + (text.match(CONTROL_CHARACTERS)?.length ?? 0) > limit;
}
