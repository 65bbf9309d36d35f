import { fold } from '@/text/fold';
import { bedCode } from '@/text/place';
import { mayBeSomeone } from '../read/names';
import type { Written } from '../table';

const STAFF_NAME = /(?:\b(?:[Dd]r|[Pp]rof)\.?|(?<!\p{L})د\.) \p{L}+/gu;
const TITLED = /\b(?:mrs?|ms|miss)\.? (\p{L}{2,})/gu;
/** A move to or from a bed is this patient's own. */
const BEDS = /(?:\b(?:bed|room)|سرير|غرفه)(?<!\b(?:to|from|of|was in) (?:\w+ )?\w+) ?(\p{L}?\d+\p{L}?)/gu;
/** "Tom: ABG" and "tom - ABG". */
const ADDRESSED = /(?:^|[:,;،] )(\p{L}+)(?=:| [-–])/gu;
/** A word with a capital, a code, or where there are no capitals the first word. */
const STANDS_OUT = /\p{Lu}\p{L}{2,}|\b[A-Z]{1,2}\d+\b|^\p{Lo}+/gu;

const NEWCOMER =
  /^(mrs?|ms)\.? |\b(new (admission|admit|patient|pt)|another (patient|pt)|the (man|woman|lady|gentleman|chap|one))|مريضة? (جديد|آخر)|حالة جديدة/i;
const NAME_THEN_MORE = /(?<!\b(?:Dr|Mrs?|Ms|Prof|by|with)\.? )\p{Lu}\p{Ll}{1,20} \p{Lu}\p{Ll}{1,20}(?=,| [-–] )/u;

const found = (text: string, pattern: RegExp): string[] => [...text.matchAll(pattern)].map((match) => match.at(-1)!);
const wordsOf = (text: string): string[] => fold(text).match(/\p{L}+/gu) ?? [];
const pairsOf = (words: readonly string[]): string[] =>
  words.slice(1).map((word, at) => [words[at], word].sort().join(' '));

/** The ways in which a line may point to this patient. */
function signsOf({ name = '', bed, room }: Written): string[] {
  const words = wordsOf(name);
  return [...words, ...pairsOf([...words, words[0] ?? '']), bedCode(fold(bed ?? room ?? ''))];
}

/** Whether a line with no label may bring in a patient whose start was missed. A diagnosis may look like a name. */
export function mayIntroduce(text: string, mayBeDiagnosis: boolean): boolean {
  if (NEWCOMER.test(text) || found(fold(text), BEDS).length > 0) return true;
  return !mayBeDiagnosis && mayBeSomeone(NAME_THEN_MORE.exec(text)?.[0]);
}

/** One word alone is only `perhaps` a mention, since many names are also words: "Will need OT". */
export type Mention = 'plainly' | 'perhaps' | null;

/** Gives the test of whether a line that stands under one of these patients speaks of another of them. */
export function mentionsAmong(patients: readonly Written[]): (text: string, own: Written) => Mention {
  const everyone = new Set(patients.flatMap(signsOf));
  return (written, own) => {
    const text = written.replace(STAFF_NAME, '');
    const plain = fold(text);
    const isAnothers = (sign: string): boolean => everyone.has(sign) && !signsOf(own).includes(sign);
    const signs = [
      found(plain, TITLED),
      found(plain, ADDRESSED),
      found(plain, BEDS).map(bedCode),
      pairsOf(wordsOf(plain)),
    ];
    if (signs.flat().some(isAnothers)) return 'plainly';
    return found(text, STANDS_OUT).map(fold).some(isAnothers) ? 'perhaps' : null;
  };
}
