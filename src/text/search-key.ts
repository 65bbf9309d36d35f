import { fold, foldCode } from './fold';

const ARTICLE = 'ال';
const JOINERS = /[-'.,"()/،]+/g;

/** Words that are written both apart from and joined to the next: عبد الله, ابو بكر, El Sayed. */
const LOOSE_PARTICLE = /(^| )(عبد|ابو|al|el|abd|abdel|abdul|abu) (?=\S)/g;
const JOINED_PARTICLE = /(^| )(عبد(?=ال)|ابو(?=[^ -]{2}))/g;

function withoutArticle(word: string): string {
  return word.startsWith(ARTICLE) && word !== 'الله' ? word.slice(ARTICLE.length) : word;
}

/** Each way in which a typed word may begin: O'Brien gives o'brien, obrien and brien. */
function nameWords(name: string): string[] {
  const words = fold(name).replace(LOOSE_PARTICLE, '$1$2-').replace(JOINED_PARTICLE, '$1$2-').split(' ');
  return words.flatMap((word) => {
    const tails = word.split(JOINERS).map((_, index, parts) => parts.slice(index).join(''));
    return [word, ...tails, ...tails.map(withoutArticle)];
  });
}

/** Everything that a patient is found by, each word behind a space, so that a prefix match is a substring match. */
export function searchKeyOf({ name, mrn, bed }: { name: string; mrn: string | null; bed: string | null }): string {
  const mrnCode = foldCode(mrn ?? '');
  const words = new Set([...nameWords(name), mrnCode, mrnCode.replace(JOINERS, ''), foldCode(bed ?? '')]);
  words.delete('');
  return [...words].map((word) => ` ${word}`).join('');
}

/** One entry for each typed word: a search key matches if it contains one spelling from every entry. */
export type SearchTerms = string[][];

export function searchTerms(query: string): SearchTerms {
  const folded = fold(query);
  if (!folded) return [];
  const asOneCode = foldCode(query);
  return [...new Set(folded.split(' '))].map((word) => {
    // Bed 3-2 is not bed 32, so only words with no digits lose their joiners.
    const bare = word.replace(JOINERS, '');
    const joined = bare !== word && /^\p{L}\D*$/u.test(word) ? bare : word;
    const spellings = new Set([word, joined, withoutArticle(joined) || joined, asOneCode]);
    return [...spellings].map((spelling) => ` ${spelling}`);
  });
}

export function matchesSearch(searchKey: string, terms: SearchTerms): boolean {
  return terms.every((spellings) => spellings.some((spelling) => searchKey.includes(spelling)));
}
