import { fold, foldCode } from './fold';
import { soundsOf } from './name-sounds';
import { apartFromArea, bedCode, roomsAsBeds, statedBed } from './place';

// A key is a list of entries, each between spaces, so that a prefix match is a substring match. A capital marks what an
// entry is, and can't be typed, because folded text has none. Keys are stored: changing one needs a migration.
const BED = 'B';
const BED_NUMBER = 'T';
const MRN = 'M';
const MRN_LETTERS = 'L';
const MRN_NUMBER = 'N';
const MRN_DIGITS = 'D';
const END = 'E';
const SOUND = 'S';

/** Fewer digits than this are more likely a bed than a part of an MRN. */
const FEWEST_DIGITS = 4;
const FEWEST_LETTERS_HEARD = 3;
/** Two long names are never written as one, and their sounds would fill the key. */
const LONGEST_JOINED_SOUND = 7;

const ARTICLE = 'ال';
const JOINERS = /[-'.,"()/،]+/g;

/** Words that are written both apart from and joined to the next: عبد الله, ابو بكر, El Sayed. */
const LOOSE_PARTICLE = /(?<=^| )(عبد|ابو|al|el|abd|abdel|abdul|abu) (?=\S)/g;
const JOINED_PARTICLE = /(?<=^| )(عبد(?=ال)|ابو(?=[^ -]{2}))/g;

/** How a caller leads up to a name or a place: "Mrs", "the lady in". */
const LEAD_UP =
  /^((the|a) (man|woman|lady|gentleman|chap|boy|girl|patient) (in|called|named)|(mrs?|ms|miss)\.?|السيده) (?=\S)/;
/** "AMU3" may be an area and a bed. */
const RUN_TOGETHER = /^([a-z]{3,})-?(\d{1,3})$/;

const joined = (word: string): string => word.replace(JOINERS, '');
const compounds = (name: string): string[] =>
  name.replace(LOOSE_PARTICLE, '$1-').replace(JOINED_PARTICLE, '$1-').split(' ');
const marked = (mark: string, entries: (string | undefined)[]): string[] =>
  entries.flatMap((entry) => (entry ? mark + entry : []));

export function withoutArticle(word: string): string {
  return word.startsWith(ARTICLE) && word !== 'الله' ? word.slice(ARTICLE.length) : word;
}

const ownSounds = (word: string): string[] => (word.length < FEWEST_LETTERS_HEARD ? [] : soundsOf(word));

/** How a word sounds when run into the next, since نور الدين is also written نورالدين. */
function soundsWithNext(words: readonly string[], index: number): string[] {
  if (!words[index] || !words[index + 1]) return [];
  return soundsOf(joined(words[index] + words[index + 1])).filter(({ length }) => length <= LONGEST_JOINED_SOUND);
}

/** Each way in which a typed word may begin: O'Brien gives o'brien, obrien and brien. Then how each sounds. */
function nameEntries(name: string): string[] {
  const entries = compounds(name).flatMap((word, place, words) => {
    const parts = word.split(JOINERS);
    const tails = parts.map((_, index) => parts.slice(index).join(''));
    const sounds = [...[...new Set([...tails, ...parts])].flatMap(ownSounds), ...soundsWithNext(words, place)];
    return [word, ...tails, ...tails.map(withoutArticle), ...marked(SOUND, sounds)];
  });
  return [...name.split(' '), ...entries];
}

/** H-002210 has the letters h and the number 2210. */
function mrnParts(code: string): { letters: string; number: string; digits: string } {
  const [, letters, number] = /^(\p{L}*)0*(.*)$/u.exec(joined(code))!;
  return { letters: letters!, number: number!, digits: code.replace(/\D/g, '') };
}

function mrnEntries(code: string): string[] {
  if (!code) return [];
  const { letters, number, digits } = mrnParts(code);
  return [...marked(MRN, [code, joined(code)]), MRN_LETTERS + letters + MRN_NUMBER + number, MRN_DIGITS + digits + END];
}

/** "Room 14" is found by 14. B14 is too, but only when the search says that 14 is a bed. */
function bedEntries(bed: string): string[] {
  const code = bedCode(bed);
  return [
    ...marked(BED, [code, bed.replaceAll(' ', '-'), code.replace(/^\p{L}{3,}/u, ''), statedBed(bed)?.code]),
    ...marked(BED_NUMBER, [/^\D+(\d.*)/.exec(code)?.[1]]),
  ];
}

/** Everything that a patient is found by, apart from their area and their record. */
export function searchKeyOf({ name, mrn, bed }: { name: string; mrn: string | null; bed: string | null }): string {
  const entries = new Set([
    ...nameEntries(fold(name)),
    ...mrnEntries(foldCode(mrn ?? '')),
    ...bedEntries(fold(bed ?? '')),
  ]);
  entries.delete('');
  return ` ${[...entries].join(' ')} `;
}

function asName(word: string): string[] {
  const bare = /^\p{L}\D*$/u.test(word) ? joined(word) : word;
  return marked(' ', [word, bare, withoutArticle(bare)]);
}

function asMrn(typed: string): string[] {
  const code = typed.replaceAll(' ', '');
  const { letters, number, digits } = mrnParts(code);
  const whole = letters ? ` ${MRN_LETTERS}${letters}${MRN_NUMBER}${number}` : MRN_NUMBER + number;
  const starts = marked(` ${MRN}`, [code, letters || digits.length >= FEWEST_DIGITS ? joined(code) : '']);
  if (digits.length < FEWEST_DIGITS) return number ? [...starts, `${whole} `] : starts;
  const loosely = letters ? ` ${MRN_LETTERS}${MRN_NUMBER}${number} ` : joined(code) + END;
  return [...starts, loosely, number.length < FEWEST_DIGITS ? `${whole} ` : whole];
}

function asBed(typed: string, certainly: boolean): string[] {
  // Two zeros more likely start an MRN than a bed.
  const code = !certainly && typed.startsWith('00') ? typed : bedCode(typed);
  return [...marked(` ${BED}`, [code || typed]), ...marked(` ${BED_NUMBER}`, [certainly ? code : ''])];
}

/** One entry for each typed word: a search key matches if it contains one spelling from every entry. */
export type SearchTerms = string[][];

interface Description {
  /** What the key must match if the search states a bed. */
  bed: SearchTerms;
  /** The folded words that say neither the bed nor the area. */
  words: string[];
  namesArea: boolean;
}

/** Reads a search as it applies to the patients of one area. */
export function readDescription(query: string, areaName: string): Description {
  const folded = roomsAsBeds(
    fold(query)
      .replace(/^mrn:? (?=\S*\d)/, '')
      .replace(LEAD_UP, ''),
  );
  const stated = statedBed(folded);
  const all = (stated?.rest ?? folded.replace(RUN_TOGETHER, '$1 $2')).split(' ').filter(Boolean);
  const rest = stated || all.length > 1 ? apartFromArea(all, fold(areaName)) : all;
  // An area only narrows a search, or nobody called Victoria could be found on Victoria Ward.
  const words = stated || rest.length > 0 ? rest : all;
  const bed = stated ? [[...asBed(stated.code, true), ` ${stated.phrase}`]] : [];
  return { bed, words, namesArea: words.length < all.length };
}

function termsOf(query: string, { bed, words, namesArea }: Description): SearchTerms {
  const asCode = (typed: string): string[] => [...asMrn(typed), ...(bed.length > 0 ? [] : asBed(typed, namesArea))];
  const together = [` ${words.join('')}`, ...asCode(words.join(' '))];
  const wholeBed = asBed(fold(query), false);
  return [...words.map((word) => [...asName(word), ...asCode(word), ...together]), ...bed].map((spellings) => [
    ...new Set([...spellings, ...wholeBed]),
  ]);
}

/** Finds by name, MRN and bed. With `areaName`, the terms are for that area's patients, and the search may name it. */
export function searchTerms(query: string, areaName = ''): SearchTerms {
  return termsOf(query, readDescription(query, areaName));
}

/** Like `searchTerms`, but each word may also be one that sounds the same. Never for telling who somebody is. */
export function similarTerms(query: string, areaName = ''): SearchTerms {
  const description = readDescription(query, areaName);
  const words = compounds(description.words.join(' ')).filter(Boolean);
  return termsOf(query, { ...description, words }).map((spellings, index) => {
    const own = ownSounds(joined(words[index] ?? ''));
    const sounds = [...own, ...soundsWithNext(words, index - 1), ...soundsWithNext(words, index)];
    return [...spellings, ...marked(` ${SOUND}`, sounds).map((sound) => `${sound} `)];
  });
}

/** The terms that match whole entries only: bed 3 and not bed 30, Ali and not Alice. */
export function inFull(terms: SearchTerms): SearchTerms {
  return terms.map((spellings) => spellings.map((spelling) => `${spelling.trimEnd()} `));
}

export function matchesSearch(searchKey: string, terms: SearchTerms): boolean {
  return terms.every((spellings) => spellings.some((spelling) => searchKey.includes(spelling)));
}
