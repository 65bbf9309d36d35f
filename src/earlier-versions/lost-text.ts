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

/** Whether `whole` contains `part` as whole words: bed 12 doesn't contain bed 1, nor "2.5 mg" "5 mg". */
export function contains(whole: string, part: string): boolean {
  const wanted = part.trim();
  if (isBlank(wanted)) return true;
  const around = (index: number, reach: number): string => whole.slice(Math.max(index - reach, 0), index + reach);
  const splitsWord = (index: number): boolean =>
    index > 0 && (WITHIN_WORD.test(around(index, 1)) || DECIMAL.test(around(index, 2)));
  for (let start = whole.indexOf(wanted); start >= 0; start = whole.indexOf(wanted, start + 1)) {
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
