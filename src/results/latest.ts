import { millisecondsInHour } from 'date-fns/constants';
import type { Patient, Result } from '@/db/schema';
import type { Words } from '@/i18n/words';
import { directionOf, joinFields } from '@/text/direction';

export type ShownResult = Pick<
  Result,
  'id' | 'patientId' | 'label' | 'value' | 'takenAt' | 'position' | 'stayId' | 'dateInDoubt'
>;

/** The results that were taken together. */
export interface ResultSet {
  takenAt: string;
  /** Why they aren't to be taken for recent ones. */
  caveat: 'earlierStay' | 'dateInDoubt' | null;
  results: ShownResult[];
}

type Owner = Pick<Patient, 'stays'>;

/** Labels that differ only in case or spacing are one row. */
export const resultKey = (label: string): string => label.toLowerCase().replace(/\s/g, '');

/** A time past this came from a wrong clock. A colleague's clock may be a little ahead. */
export function lastCredibleTime(now: Date): string {
  return new Date(now.getTime() + millisecondsInHour).toISOString();
}

function caveatOf({ stayId, dateInDoubt }: ShownResult, { stays }: Owner): ResultSet['caveat'] {
  if (stayId !== null && stays.past.includes(stayId)) return 'earlierStay';
  return dateInDoubt ? 'dateInDoubt' : null;
}

/** Newest first, and those whose date is in doubt last. Each is in the order in which it was typed. */
export function resultSets(results: readonly ShownResult[], owner: Owner): ResultSet[] {
  const sets: ResultSet[] = [];
  const newer = (a: ShownResult, b: ShownResult): number =>
    Number(!b.dateInDoubt) - Number(!a.dateInDoubt) || Number(a.takenAt < b.takenAt) - Number(a.takenAt > b.takenAt);
  for (const each of [...results].sort((a, b) => newer(a, b) || a.position - b.position)) {
    const [last, caveat] = [sets.at(-1), caveatOf(each, owner)];
    if (last?.takenAt === each.takenAt && last.caveat === caveat) last.results.push(each);
    else sets.push({ takenAt: each.takenAt, caveat, results: [each] });
  }
  return sets;
}

/** For each label, the last taken. One that is or was dated in the future counts only where the label has no other. */
export function latestSets(results: readonly ShownResult[], owner: Owner, now: Date): ResultSet[] {
  const horizon = lastCredibleTime(now);
  const rankOf = ({ takenAt, dateInDoubt }: ShownResult): string =>
    `${Number(!dateInDoubt && takenAt <= horizon)}${takenAt}`;
  const best = new Map<string, string>();
  for (const each of results) {
    const key = resultKey(each.label);
    if (rankOf(each) > (best.get(key) ?? '')) best.set(key, rankOf(each));
  }
  return resultSets(
    results.filter((each) => best.get(resultKey(each.label)) === rankOf(each)),
    owner,
  );
}

/** Among Arabic, a value that starts with a sign would be turned round: "-4.2" into "4.2-", and "<5" into "5>". */
export function isolateValue(value: string): string {
  return /^[\p{L}\p{N}]/u.test(value) ? value : `\u2066${value}\u2069`;
}

/** "Hb 84". */
export function resultText({ label, value }: Pick<Result, 'label' | 'value'>): string {
  return directionOf(label) === 'rtl' ? `${label} \u2066${value}\u2069` : `${label} ${value}`;
}

/** The same, never parted at the end of a line. */
export function unbroken(result: Pick<Result, 'label' | 'value'>): string {
  return `${result.label}\u00a0${resultText(result).slice(result.label.length + 1)}`;
}

/** One for each label: its latest result, and the set that holds it. */
export function tableRows(latest: readonly ResultSet[]): (ShownResult & { set: ResultSet })[] {
  return [
    ...new Map(
      latest.flatMap((set) => set.results.map((each) => [resultKey(each.label), { ...each, set }] as const)),
    ).values(),
  ];
}

/** When a set was taken, and whether that was in an earlier stay. `when` words the time. */
export function setHeading(set: ResultSet, when: (takenAt: string) => string, words: Words): string {
  return set.caveat ? `${when(set.takenAt)} (${words.results[set.caveat]})` : when(set.takenAt);
}

/** "8 Jan 2027, 06:00: Hb 84 · Plt 76". */
export function setLine(set: ResultSet, when: (takenAt: string) => string, words: Words): string {
  // Where a line runs against its labels, a value that wrapped would land beside another label.
  const texts = set.results.map((each) => (words.direction === 'rtl' ? unbroken(each) : resultText(each)));
  return words.documents.labelled(setHeading(set, when, words), joinFields(texts, words.direction));
}
