import { LIMITS } from '@/text/limits';
import { onceEach } from '@/text/once-each';
import { matchesSearch, searchTerms, type SearchTerms } from '@/text/search-key';

/** No description of a patient is longer, and a pasted page would make a very large statement. */
export function isTooLongToSearch(query: string): boolean {
  return query.length > LIMITS.patientName + LIMITS.mrn + LIMITS.bed;
}

type Matcher = (patient: { searchKey: string }, areaName: string) => boolean;

export function matcherOf(termsIn: (areaName: string) => SearchTerms): Matcher {
  const terms = onceEach(termsIn);
  return ({ searchKey }, areaName) => matchesSearch(searchKey, terms(areaName));
}

/** Tells whether a patient is the one described by name, MRN, bed or place. A blank search matches everyone. */
export function exactMatcher(query: string): Matcher {
  return isTooLongToSearch(query) ? () => false : matcherOf((areaName) => searchTerms(query, areaName));
}
