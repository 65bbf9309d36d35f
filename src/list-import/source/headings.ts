import { fold } from '@/text/fold';
import { isProse, namesSomeone, ROLES, type Column, type Role } from '../table';
import { HEADING_NAMES } from './heading-names';

const LONGEST_HEADING = 60;

/** How many rows of titles may stand above the headings. */
export const TITLE_ROWS = 50;

// Words that don't change what a heading means, as they stand in a key.
const OPENING_WORDS =
  /^(patients?|pt|current|known|active|primary|main|working|provisional|outstanding|todays|relevant|regular|رقم)+/;
const CLOSING_WORDS =
  /(number|list|time|today|onadmission|مريض|رباعي|ثلاثي|مبديي|اولي|رييسي|حاليه?|سابقه?|مطلوبه|دواييه|معروفه)+$/;

const keyOf = (heading: string): string =>
  fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2').replaceAll('_', ' '))
    .replace(/#|\b(no|num|nr)\b/g, 'number')
    .replace(/(^| )ال/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');

interface Meaning {
  role: Role;
  /** Lower is surer. */
  rank: number;
}

const MEANINGS = new Map<string, Meaning>(
  ROLES.flatMap((role) => HEADING_NAMES[role].split(',').map((name, rank) => [keyOf(name), { role, rank }] as const)),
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
  if (!meanings[0]) return undefined;
  const rank = meanings[0].rank + MEANINGS.size;
  if (has('name') || (has('firstName') && has('lastName'))) return { role: 'name', rank };
  return { role: has('bed') ? 'bed' : meanings[0].role, rank };
}

export function roleOfHeading(heading: string): Role | null {
  return meaningOf(heading)?.role ?? null;
}

export function columnsUnder(headings: readonly string[]): Column[] {
  const meanings = headings.map(meaningOf);
  return headings.map((heading, index) => {
    const own = meanings[index];
    if (!own) return { heading, role: null };
    const beaten = meanings.some(
      (other, at) => other?.role === own.role && (other.rank < own.rank || (other.rank === own.rank && at < index)),
    );
    return { heading, role: beaten && !isProse(own.role) ? null : own.role };
  });
}

/** How many roles a row names, or 0 if it isn't a row of headings. */
export function headingScore(cells: readonly string[]): number {
  const meanings = cells.map(cells.length > 1 ? meaningOf : wholeMeaning);
  const roles = [...new Set(meanings.flatMap((meaning) => meaning?.role ?? []))];
  // "Bloods, antibiotics" could as well be part of a patient's line.
  return roles.some(namesSomeone) || roles.filter((role) => !isProse(role)).length > 1 ? roles.length : 0;
}
