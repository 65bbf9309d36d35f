import type { Patient } from '@/db/schema';
import type { Age } from '@/patients/age';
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

/** Arabic says "two years" in one word. */
const DUAL = /^(سنت|عام|شهر|اسبوع|يوم)(ين|ان)/;

/** Above this, "M" beside a number is taken for the sex, unless the list shows otherwise. */
const MOST_MONTHS = { M: 24, m: 36 };
const INFANT_UNITS: Partial<Record<number, Age['unit']>> = { 1: 'months', 12: 'months', 52: 'weeks', 365: 'days' };
const LONGEST_AGE = 60;

/** What the other ages in a list show "m" to mean: its sex as "f" or "F" is written there, or a unit as "y" is. */
export type MeaningOfM = 'm' | 'M' | 'months' | undefined;

export function meaningOfM(ages: readonly string[]): MeaningOfM {
  const female = ages.find((age) => /^\d+ ?f$/i.test(age));
  if (female) return female.endsWith('f') ? 'm' : 'M';
  return ages.some((age) => /^\d+ ?(y|yrs?|d|w|wks?)( \d+ ?m)?$/i.test(age)) ? 'months' : undefined;
}

export interface AgeAndSex {
  /** With a fraction, if it is given in a smaller unit. */
  years?: number;
  /** An age under two, in the smallest unit that is given. */
  infant?: Age;
  sex?: Sex;
  /** "6m" may be six months or a boy of six. */
  ambiguous?: boolean;
}

const lookUp = <Value>(words: [Value, RegExp][], word = ''): Value | undefined =>
  words.find(([, pattern]) => pattern.test(word))?.[0];

function withInfantAge(found: AgeAndSex, perYear: number): AgeAndSex {
  const { years = Infinity } = found;
  if (years >= 2 || (perYear === 1 && Number.isInteger(years))) return found;
  // The margin keeps a sum of fractions from falling just short of its whole number.
  const count = Math.floor(years * (perYear === 1 ? 12 : perYear) + 1e-6);
  return { ...found, infant: { count, unit: INFANT_UNITS[perYear]! } };
}

/** Reads "67", "67M", "F/78", "67 y.o. male", "8 months" or "2y 3m". `statedSex` comes from a column of its own. */
export function readAgeAndSex(text: string, statedSex?: Sex, m?: MeaningOfM): AgeAndSex | null {
  if (text.length > LONGEST_AGE) return null;
  const plain = fold(text)
    .replaceAll('(s)', '')
    .replace(DUAL, (_, unit: string) => `2 ${unit === 'سنت' ? 'y' : unit}`)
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
  if (count) {
    const letter = text.includes('m') ? 'm' : 'M';
    const young = +count <= MOST_MONTHS[letter];
    const months = m === 'months' ? !!statedSex || letter === 'm' : !!statedSex && letter === 'm' && m !== 'm' && young;
    if (statedSex === 'F' || months) return withInfantAge({ years: +count / 12 }, 12);
    if (m !== letter && (m === 'months' || (letter === 'm' ? young || statedSex : young && statedSex)))
      return { ambiguous: true };
  }

  const words: string[] = plain.match(/\d+(?:[.,٫]\d+)?|\p{L}+/gu) ?? [];
  const sexWords = words.filter((word) => lookUp(SEX_WORDS, word)).length;
  const found: AgeAndSex = {};
  let finest = 1;
  for (let word = words.shift(); word; word = words.shift()) {
    if (/^\d/.test(word)) {
      const aged = found.years !== undefined;
      const perYear = words[0] === 'm' && (aged || sexWords > 1) ? 12 : lookUp(UNITS, words[0]);
      if (aged && (perYear ?? 1) === 1) return null;
      if (perYear) words.shift();
      finest = perYear ?? 1;
      found.years = (found.years ?? 0) + Number(word.replace(/[,٫]/, '.')) / (perYear ?? 1);
    } else {
      if (found.sex) return null;
      found.sex = lookUp(SEX_WORDS, word);
      if (!found.sex) return null;
    }
  }
  return Object.keys(found).length > 0 ? withInfantAge(found, finest) : null;
}
