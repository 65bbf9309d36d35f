import { addDays } from 'date-fns/addDays';
import { isExists } from 'date-fns/isExists';
import { fold } from '@/text/fold';
import { calendarDate, noonOn } from '@/time/calendar';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface DateParts {
  /** As written, so perhaps two digits or none. */
  year?: number;
  month: number;
  day: number;
}

/** Each date that a text could mean. `certain` stands alone, for a spelling that only reads one way. */
export type Spellings = Partial<Record<DateOrder | 'certain', DateParts>>;

const LONGEST_DATE = 60;
const SPREADSHEET_EPOCH = '1899-12-30';
const LEAP_YEAR = 2000;

const MONTHS = [
  'jan|january|يناير|كانونالثاني|جانفي',
  'feb|february|فبراير|شباط|فيفري',
  'mar|march|مارس|اذار',
  'apr|april|ابريل|نيسان|افريل',
  'may|مايو|ايار|ماي',
  'jun|june|يونيو|يونيه|حزيران|جوان',
  'jul|july|يوليو|يوليه|يوليوز|تموز|جويليه',
  'aug|august|اغسطس|اب|اوت|غشت',
  'sep|sept|september|سبتمبر|ايلول|شتنبر',
  'oct|october|اكتوبر|تشرينالاول',
  'nov|november|نوفمبر|تشرينالثاني|نونبر',
  'dec|december|ديسمبر|كانونالاول|دجنبر',
].map((names) => names.split('|'));

const TIME_OF_DAY = /(t| |, | at )\d{1,2}:\d\d[\d:.]* ?([ap]\.?m\.?|[صم])? ?(z|utc|gmt|bst)?([+-][\d:]+)?$/;
const FILLER = /\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b|\bof\b|\(.*\)|م$/g;

function existing(candidates: Partial<Record<keyof Spellings, (string | undefined)[]>>): Spellings {
  const spellings: Spellings = {};
  for (const [order, [year, month, day]] of Object.entries(candidates)) {
    const parts = { year: year ? +year : undefined, month: Number(month), day: Number(day) };
    const fullYear = year?.length === 4 ? +year : LEAP_YEAR + (parts.year ?? 0);
    if (/^(\d\d|[12]\d{3})?$/.test(year ?? '') && isExists(fullYear, parts.month - 1, parts.day)) {
      spellings[order as keyof Spellings] = parts;
    }
  }
  return spellings;
}

export function spellingsOf(text: string): Spellings {
  if (text.length > LONGEST_DATE) return {};
  const plain = fold(text)
    .replace(TIME_OF_DAY, '')
    .replace(FILLER, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/(كانون|تشرين) /, '$1')
    .replace(/^([1-9]\d{4})([.,]\d+)?$/, (_, days: string) => calendarDate(addDays(noonOn(SPREADSHEET_EPOCH), +days)))
    .replace(/^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/, '$1-$2-$3')
    .replace(/^(\d\d)(\d\d)(\d{4})$/, '$1-$2-$3');
  const numbers: string[] = plain.match(/\d+/g) ?? [];
  const words: string[] = plain.match(/\p{L}+/gu) ?? [];
  const [first = '', second, third] = numbers;
  if (numbers.length + words.length > 3 || words.length > 1) return {};

  if (words[0]) {
    const month = String(MONTHS.findIndex((names) => names.includes(words[0]!)) + 1);
    return existing({ certain: first.length === 4 ? [first, month, second] : [second, month, first] });
  }
  if (first.length === 4) return existing({ certain: numbers });
  return existing({ dayFirst: [third, second, first], monthFirst: [third, first, second], yearFirst: numbers });
}

export function isHijri(text: string): boolean {
  return text.length <= LONGEST_DATE && /(^|\D)1[34]\d\d(\D|$)/.test(fold(text));
}
