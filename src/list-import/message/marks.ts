import { westernDigits } from '@/text/fold';
import type { Role, Written } from '../table';

// The shapes by which a bed, an age or a number is known within a sentence.

const { raw } = String;

const LONGEST_MARK = 100;

export const BREAK = raw`(?: ?[,،;؛:|()[\]–—•·\t\n]| [-/]|[-/] | {2})`;
const WORD_END = raw`(?=$|[\s,،;؛:|()[\]–—/.-])`;
const CLAUSE_END = raw`(?=\.?$|${BREAK})`;

const SEX = '(?:male|female|[♂♀]\ufe0f?|ذكر|[أا]نث[ىي])';
const SEX_WITH_AGE = `(?:${SEX}|man|woman|lady|gentleman|boy|girl|[mf])`;
const NUMBER = raw`\d{1,3}(?:\.\d|/(?:12|52))?`;
const YEAR_WORD = raw`[ -]?(?:y[./]o\.?|year\(s\)|years?|yrs?|yo|y|سن[ةه]|سنوات|عاما?ً?)`;
const YEARS = `${YEAR_WORD}(?:[ -]old)?`;
const SHORTER = raw`[ -]?(?:(?:month|week|day)(?:\(s\)|s)?|mths?|mos?|wks?|شهرا?|[أا]شهر|شهور|[أا]سبوعا?|[أا]سابيع|يوما?|[أا]يام)`;
const YEARS_AND_MONTHS = raw`\d{1,2}${YEAR_WORD} ?\d{1,2}(?:${SHORTER}|m)`;
const AGE = `(?:${YEARS_AND_MONTHS}|${NUMBER}(?:${YEARS}|${SHORTER}(?:[ -]old)?)?)`;
const GAP = '[ /,،-]{0,3}';
const AGE_AND_SEX = [
  `${AGE}(?:[mdw] )?${GAP}${SEX_WITH_AGE}`,
  // In "Kavitha M 28/F" the M is an initial.
  `${SEX_WITH_AGE}[ /,،]{0,3}(?!${AGE}${GAP}${SEX_WITH_AGE}${WORD_END})${AGE}`,
  YEARS_AND_MONTHS,
  `${NUMBER}${YEARS}(?! (?:of|ago|history|hx|post)\\b)`,
  `${NUMBER}${SHORTER}[ -]old`,
].join('|');
const DATE = raw`\d{1,4}[./-]\d{1,2}[./-]\d{2,4}|\d{1,2}[ -]?(?:jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)[a-z]*[ -]?\d{2,4}`;
const BED = raw`(?:[a-z]{1,4}-?|[أ-ي] ?)?\d{1,4}(?:[/-]?[a-zأ-ي]|[./-]\d{1,2})?`;
const BED_PREFIX = 'icu|ccu|hdu|sr';
/** After these, a number is an amount and no bed or age. */
const UNIT = raw`(?:(?:day|week|wk|month|hour|hr|min|unit|dose|bag|litre|liter|time|episode)s?|mg|mcg|g|kg|ml|l|mmol|x|[أا]يام|يوم|ساعات|ساعة|وحدات|وحدة)${WORD_END}`;

export type Mark = readonly [Role, RegExp];

const mark = (role: Role, pattern: string): Mark => [role, new RegExp(`^(?:${pattern})${WORD_END}`, 'i')];

export const PLACES = [
  mark('room', raw`(side ?room \d{1,3})`),
  mark('room', `(?:room|rm|bay|(?:ال)?غرف[ةه])[ .:#]*(${BED})|bay ([a-z])`),
  mark(
    'bed',
    raw`(?:bed|cot|cubicle|trolley|(?:ال)?سرير)(?: no| رقم)?[ .:#-]*(${BED}|[a-z] \d{1,3})|(?:bed|(?:ال)?سرير):? ([a-zأ-ي])`,
  ),
];
export const LABELLED = [
  mark(
    'mrn',
    raw`(?:mrn|urn|uhid|id|(?:hosp|hospital|file|nhs|ip)(?: no| number)?|(?:رقم )?(?:ال)?ملف)[ .:#]*(\d{3} \d{3} \d{4}|[a-z]{0,4}-?\d+(?:[/-]\d+)*[a-z]?)`,
  ),
  mark('dob', raw`(?:dob|d\.o\.b|born|مواليد)[ .:]*(${DATE})`),
  mark('admittedOn', raw`(?:admitted(?: on)?|adm|doa)[ .:]*(${DATE}|\d{1,2}/\d{1,2}${CLAUSE_END})`),
  ...PLACES,
  mark('ageYears', `(?:aged?|العمر|عمرها?)[ :]*(${AGE_AND_SEX}|${AGE})`),
];
export const STATED_AGE = mark('ageYears', `(${AGE_AND_SEX})`);
export const WARD = mark('ward', raw`((?:ward|(?:ال)?جناح) \d{1,2}[a-e]?)`);
export const LONG_NUMBER = mark('mrn', raw`#?([a-z]{0,3}-?\d{6,}|\d{3} \d{3} \d{4})`);
export const BARE_MRN = mark('mrn', raw`#?([a-z]{0,3}-?\d{5,}|[a-z]{0,3}-?(?!19|20)\d{4}${CLAUSE_END})`);
export const LEADING_BED = mark('bed', raw`#?((?:${BED_PREFIX}|[a-z]) \d{1,2}(?!\.\d)|${BED})(?! ${UNIT})`);
export const STATED_SEX = mark('sex', `(${SEX})`);

/** What is plainly no part of a name, even with only a space before it. */
export const ENDS_A_NAME = [...LABELLED, mark('dob', `(${DATE})`), STATED_AGE, LONG_NUMBER];
export const AFTER_NAME = [
  ...ENDS_A_NAME,
  BARE_MRN,
  mark('ageYears', raw`(${AGE})${CLAUSE_END}|(\d{1,3})(?= (?!${UNIT})[^\s\d]| \d{5})`),
  mark('bed', raw`([a-z]{1,2}\d{1,3}|\d{1,3}[a-e]|(?:${BED_PREFIX})[ -]?\d{1,2})(?:${CLAUSE_END}|(?= \d))`),
  STATED_SEX,
];
export const AFTER_BREAK = [...AFTER_NAME, WARD, mark('sex', `([mf])${CLAUSE_END}`)];

export const LEADING_BREAKS = /^[\s,،;؛:|()[\]–—•·/.-]+/;
const LATER_AGE = new RegExp(`[ (,](?:${AGE_AND_SEX})${WORD_END}`, 'i');

export interface Found {
  role: Role;
  value: string;
  length: number;
}

/** The first of `marks` that starts `text` and that `written` lacks. It looks only at the start, to stay linear. */
export function findMark(marks: readonly Mark[], text: string, written: Written = {}): Found | undefined {
  const start = westernDigits(text.length > LONGEST_MARK ? `${text.slice(0, LONGEST_MARK)}…` : text);
  for (const [role, pattern] of marks) {
    const match = written[role] ? null : pattern.exec(start);
    const value = match?.slice(1).find(Boolean);
    if (!match || !value) continue;
    const { length } = match[0];
    return { role, value: text.slice(length - value.length, length), length };
  }
}

export function statesAgeLater(text: string): boolean {
  return LATER_AGE.test(westernDigits(text));
}

/** Moves marked values from the start of `text` into `written`, and returns what is left. */
export function takeMarks(marks: readonly Mark[], text: string, written: Written): string {
  const rest = text.replace(LEADING_BREAKS, '');
  const found = findMark(marks, rest, written);
  if (!found) return text.endsWith(`(${rest}`) ? `(${rest}` : rest;
  written[found.role] = found.value;
  return takeMarks(marks, rest.slice(found.length), written);
}
