import type { Patient } from '@/db/schema';
import { fold } from '@/text/fold';

type Sex = Patient['sex'];

const SEX_WORDS: [Sex, RegExp][] = [
  ['M', /^(m|male|man|boy|ذكر|ذ|رجل)$/],
  ['F', /^(f|female|woman|girl|انثي|ا|ث|امراه)$/],
  ['other', /^(x|o|other|nonbinary|intersex|اخر)$/],
  ['unknown', /^(u|unk)$/],
];

/** Each unit of age, and how many of it make a year. */
const UNITS: [number, RegExp][] = [
  [1, /^(y|yrs?|years?|سنه|سنوات|سنين|عاما?|اعوام)$/],
  [12, /^(mos?|mths?|months?|شهرا?|اشهر|شهور)$/],
  [52, /^(w|wks?|weeks?|اسبوعا?|اسابيع)$/],
  [365, /^(d|days?|يوما?|ايام)$/],
];

/** Wards write three months as 3/12. */
const FRACTIONS: Record<string, string> = { 12: ' mo ', 52: ' wk ', 7: ' d ', 365: ' d ' };

/** Nobody older is given an age in months. */
const MOST_MONTHS = 24;

export interface AgeAndSex {
  /** With a fraction, if it is given in a smaller unit. */
  years?: number;
  sex?: Sex;
  /** "6m" may be six months or a boy of six. */
  ambiguous?: boolean;
}

const lookUp = <Value>(words: [Value, RegExp][], word = ''): Value | undefined =>
  words.find(([, pattern]) => pattern.test(word))?.[0];

/** Reads "67", "67M", "F/78", "67 y.o. male", "8 months" or "2y 3m". `statedSex` comes from a column of its own. */
export function readAgeAndSex(text: string, statedSex?: Sex): AgeAndSex | null {
  const plain = fold(text)
    .replace('♂', ' male ')
    .replace('♀', ' female ')
    .replace(/\/(12|52|7|365)(?!\d)/, (whole, parts: string, at: number, all: string) =>
      /\d/.test(all.charAt(at - 1)) ? FRACTIONS[parts]! : whole,
    )
    .replace(/y[./]?o(?!l)|y(?=[mf]$)/, ' y ')
    .replace(/(\d ?)(m|wk?|d)[./]o\b/, (_, count: string, unit: string) => `${count} ${unit === 'm' ? 'mo' : unit} `)
    .replace(/\bold\b/, '')
    .replace(/non.binary/, 'nonbinary');
  if (/^-|[<>+]/.test(plain)) return null;

  const [, count] = /^(\d+) ?m$/.exec(plain) ?? [];
  if (count && (+count <= MOST_MONTHS || statedSex === 'F')) {
    const lowerCase = text.includes('m');
    if (statedSex === 'F' || (statedSex && lowerCase)) return { years: +count / 12 };
    if (statedSex || lowerCase) return { ambiguous: true };
  }

  const words: string[] = plain.match(/\d+(?:[.,٫]\d+)?|\p{L}+/gu) ?? [];
  const sexWords = words.filter((word) => lookUp(SEX_WORDS, word)).length;
  const found: AgeAndSex = {};
  for (let word = words.shift(); word; word = words.shift()) {
    if (/^\d/.test(word)) {
      const aged = found.years !== undefined;
      const perYear = words[0] === 'm' && (aged || sexWords > 1) ? 12 : lookUp(UNITS, words[0]);
      if (aged && (perYear ?? 1) === 1) return null;
      if (perYear) words.shift();
      found.years = (found.years ?? 0) + Number(word.replace(/[,٫]/, '.')) / (perYear ?? 1);
    } else {
      if (found.sex) return null;
      found.sex = lookUp(SEX_WORDS, word);
      if (!found.sex) return null;
    }
  }
  return Object.keys(found).length > 0 ? found : null;
}
