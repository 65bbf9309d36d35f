import { fold } from '@/text/fold';
import { LIST_LIMITS } from '../refusal';
import { isProse, namesSomeone, ROLES, type Column, type Role } from '../table';
import { HEADING_NAMES } from './heading-names';

const LONGEST_HEADING = 60;

/** How many rows of titles may stand above the headings. */
export const TITLE_ROWS = 50;

// Words that don't change what a heading means, as they stand in a key.
const OPENING_WORDS =
  /^(patients?|pt|childs?|client|latest|recent|current|known|active|primary|main|working|provisional|outstanding|todays|relevant|regular|رقم)+/;
const CLOSING_WORDS =
  /(number|list|time|description|desc|details|text|today|onadmission|مريض|رباعي|ثلاثي|مبديي|اولي|رييسي|حاليه?|سابقه?|مطلوبه|دواييه|معروفه)+$/;

/** A prefix that says whose details these are, when they aren't the patient's. */
const SOMEONE_ELSE =
  /^(nok|kin|next|parent|mother|father|guardian|carer|contact|gp|doctor|dr|consultant|nurse|staff|user)/;

/** "Meds (stopped)" and "Jobs (done)" hold the opposite of what their first word says. */
const NOT_CURRENT =
  /\b(stopped|held|discontinued|done|completed?|previous|old|yesterday|family|home|pre-?admission)\b|موقوف|منجز/i;

/** Columns that are known by a word within their heading. Their cells keep the heading where they need it. */
const KEYWORDS: [Role, RegExp][] = [
  ['allergies', /allerg(?!.*\b(date|time|by|checked|reviewed|band|code|id)\b)/],
  ['resusStatus', /\b(resus|dna?cpr|dna?r|cpr)\b(?!.*\b(date|time|by|discussed|reviewed|bay|bed)\b)/],
  ['results', /^(hb|hgb|wcc|wbc|plts?|crp|na|k|urea|cr|creat(inine)?|egfr|inr|lactate|bp|hr|rr|temp|spo2|news2?)$/],
];

const spaced = (heading: string): string => fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2').replaceAll('_', ' '));

const keyOf = (heading: string): string =>
  spaced(heading)
    .replace(/#|\b(no|num|nr)\b/g, 'number')
    .replace(/\bnm\b/, 'name')
    .replace(/(^| )ال/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');

interface Meaning {
  role: Role;
  /** Lower is surer. */
  rank: number;
}

const MEANINGS = new Map<string, Meaning>(
  ROLES.flatMap(
    (role) => HEADING_NAMES[role]?.split(',').map((name, rank) => [keyOf(name), { role, rank }] as const) ?? [],
  ),
);

function wholeMeaning(heading: string): Meaning | undefined {
  if (heading.length > LONGEST_HEADING) return undefined;
  const key = keyOf(heading);
  const numbered = MEANINGS.get(key.replace(/\d$/, ''));
  if (numbered && isProse(numbered.role)) return numbered;
  const opened = key.replace(OPENING_WORDS, '');
  const forms = [key, key.replace(/^patient/, ''), opened, opened.replace(CLOSING_WORDS, '')];
  return forms.map((form) => MEANINGS.get(form)).find(Boolean);
}

/** Also reads "Ward/Bed" and "DOB (dd/mm/yyyy)", which rank below any plain heading. */
function meaningOf(heading: string): Meaning | undefined {
  if (!heading || heading.length > LONGEST_HEADING) return undefined;
  const whole = wholeMeaning(heading);
  const parts = heading.split(/[/&,+([\n]| and | - /i);
  if (whole || parts.length === 1) return whole;
  const meanings = parts.map(wholeMeaning);
  const has = (wanted: Role): boolean => meanings.some((meaning) => meaning?.role === wanted);
  if (!meanings[0] || (isProse(meanings[0].role) && NOT_CURRENT.test(heading))) return undefined;
  const rank = meanings[0].rank + MEANINGS.size;
  if (has('name') || (has('firstName') && has('lastName'))) return { role: 'name', rank };
  return { role: has('bed') ? 'bed' : meanings[0].role, rank };
}

export function roleOfHeading(heading: string): Role | null {
  return meaningOf(heading)?.role ?? null;
}

/** A database's export may start most of its headings with one word: PAT_FIRST_NAME, PAT_DOB. */
function meaningsOf(headings: readonly string[]): (Meaning | undefined)[] {
  const parts = headings.map((heading) =>
    /^([A-Z]{1,20}(?=[_. ])|[A-Z]?[a-z]{1,20}(?=[_. A-Z]))[_. ]?(.{1,60})$/.exec(heading),
  );
  const shares = (prefix: string): boolean => {
    const count = parts.filter((other) => other?.[1] === prefix).length;
    return count > 1 && count * 2 >= Math.min(headings.length, 6) && !SOMEONE_ELSE.test(prefix.toLowerCase());
  };
  return headings.map((heading, at) => {
    const [, prefix = '', rest = ''] = parts[at] ?? [];
    return meaningOf(heading) ?? (prefix && shares(prefix) && !wholeMeaning(prefix) ? meaningOf(rest) : undefined);
  });
}

function roleByKeyword(heading: string): Role | null {
  if (heading.length > LONGEST_HEADING) return null;
  return KEYWORDS.find(([, pattern]) => pattern.test(spaced(heading)) || pattern.test(fold(heading)))?.[0] ?? null;
}

/** One row of headings from two, where the upper groups the lower. "Name" under "Next of kin" is not the patient's. */
export function joinTiers(upper: readonly string[], lower: readonly string[]): string[] {
  return lower.map((own, index) => {
    const group = upper.slice(0, index + 1).findLast(Boolean) ?? '';
    if (!own) return upper[index]!;
    return SOMEONE_ELSE.test(keyOf(group)) || NOT_CURRENT.test(`${group} ${own}`) ? `${group} ${own}` : own;
  });
}

const isPlan = (heading: string): boolean => /^(\S+ )?(plan|الخطه)( \(.*\))?$/.test(spaced(heading));

export function columnsUnder(headings: readonly string[]): Column[] {
  const meanings = meaningsOf(headings);
  const hasJobs = headings.some((heading, at) => meanings[at]?.role === 'jobs' && !isPlan(heading));
  return headings.map((heading, index) => {
    const own = meanings[index];
    if (!own) return { heading, role: roleByKeyword(heading) };
    // Beside a column of jobs, a plan may be "Analgesia", which nobody would tick off.
    if (own.role === 'jobs' && hasJobs && isPlan(heading)) return { heading, role: null, asks: true };
    const beaten = meanings.some(
      (other, at) => other?.role === own.role && (other.rank < own.rank || (other.rank === own.rank && at < index)),
    );
    return { heading, role: beaten && !isProse(own.role) ? null : own.role };
  });
}

/** How many roles a row names, or 0 if it isn't a row of headings. */
export function headingScore(cells: readonly string[]): number {
  const meanings = cells.length > 1 ? meaningsOf(cells.slice(0, LIST_LIMITS.columns)) : cells.map(wholeMeaning);
  const roles = [...new Set(meanings.flatMap((meaning) => meaning?.role ?? []))];
  // "Bloods, antibiotics" could as well be part of a patient's line.
  return roles.some(namesSomeone) || roles.filter((role) => !isProse(role)).length > 1 ? roles.length : 0;
}
