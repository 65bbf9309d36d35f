import { OLDEST } from '@/db/edit-time';
import type { EarlierVersion } from '@/db/schema';
import { isBlank } from '@/text/typed-text';

export type LostText = Omit<EarlierVersion, 'id' | 'keptAt'>;

export interface FieldText {
  field: string;
  text: string | null;
  editedAt: string | undefined;
}

const WITHIN_WORD = /^[\p{L}\p{M}\p{N}]{2}$/u;
const DECIMAL = /\p{N}[.,٫]\p{N}/u;

/** Every place where `part` starts, by Knuth-Morris-Pratt. Calling `indexOf` for each is quadratic in a repetitive text. */
function* startsOf(part: string, whole: string): Generator<number> {
  const borders = new Uint32Array(part.length);
  function extend(length: number, unit: string): number {
    let matched = length;
    while (matched > 0 && part[matched] !== unit) matched = borders[matched - 1]!;
    return matched + Number(part[matched] === unit);
  }
  for (let index = 1; index < part.length; index += 1) borders[index] = extend(borders[index - 1]!, part[index]!);
  for (let index = 0, matched = 0; index < whole.length; index += 1) {
    matched = extend(matched, whole[index]!);
    if (matched === part.length) yield index + 1 - matched;
  }
}

/** Whether `whole` contains `part` as whole words: bed 12 doesn't contain bed 1, nor "2.5 mg" "5 mg". */
export function contains(whole: string, part: string): boolean {
  const wanted = part.trim();
  if (isBlank(wanted)) return true;
  const around = (index: number, reach: number): string => whole.slice(Math.max(index - reach, 0), index + reach);
  const splitsWord = (index: number): boolean =>
    index > 0 && (WITHIN_WORD.test(around(index, 1)) || DECIMAL.test(around(index, 2)));
  for (const start of startsOf(wanted, whole)) {
    if (!splitsWord(start) && !splitsWord(start + wanted.length)) return true;
  }
  return false;
}

export function lostText(
  owner: Pick<LostText, 'patientId' | 'ownerId'>,
  { field, text, editedAt = OLDEST }: FieldText,
): LostText[] {
  return text ? [{ ...owner, field, text, editedAt: editedAt === OLDEST ? null : editedAt }] : [];
}
