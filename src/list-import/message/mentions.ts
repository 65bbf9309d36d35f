import { fold } from '@/text/fold';
import { bedCode } from '@/text/place';
import type { Written } from '../table';

const TITLED = /\b(?:Mrs?|Ms|Miss|mrs?)\.? (\p{L}{2,})/gu;
const BEDS = /(?:\bbed|سرير) ?(\p{L}?\d+\p{L}?)/gu;
/** "Tom: ABG" and "tom - ABG". */
const ADDRESSED = /(?:^|[:,;،] )(\p{L}+)(?=:| [-–])/gu;
const CAPITALISED = /\p{Lu}\p{Ll}{2,}/gu;

const found = (text: string, pattern: RegExp): string[] => [...text.matchAll(pattern)].map((match) => match.at(-1)!);
const wordsOf = (text: string): string[] => fold(text).match(/\p{L}+/gu) ?? [];
const pairsOf = (words: readonly string[]): string[] =>
  words.slice(1).map((word, at) => [words[at], word].sort().join(' '));

/** The ways in which a line may point to this patient. */
function signsOf({ name = '', bed }: Written): string[] {
  const words = wordsOf(name);
  return [...words, ...pairsOf([...words, words[0] ?? '']), ...(bed ? [`#${bedCode(fold(bed))}`] : [])];
}

/** Gives the test of whether a line that stands under one of these patients speaks of someone else. */
export function mentionsAmong(patients: readonly Written[]): (text: string, own: Written) => boolean {
  const everyone = new Set(patients.flatMap(signsOf));
  return (text, own) => {
    const plain = fold(text);
    // One word in small letters is no sign, since many names are also words.
    const listed = [
      ...found(text, CAPITALISED).map(fold),
      ...found(plain, ADDRESSED),
      ...pairsOf(wordsOf(plain)),
      ...found(plain, BEDS).map((bed) => `#${bedCode(bed)}`),
    ].filter((sign) => everyone.has(sign));
    const signs = [...listed, ...found(text, TITLED).map(fold)];
    return signs.length > 0 && new Set([...signsOf(own), ...signs]).size > new Set(signsOf(own)).size;
  };
}
