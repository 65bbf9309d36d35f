import { onceEach } from '@/text/once-each';
import { inFull, matchesSearch, readDescription, similarTerms, withoutArticle } from '@/text/search-key';
import { exactMatcher, isTooLongToSearch, matcherOf } from './exact-match';
import { lineFinder, type SoughtWord, type Stretch } from './line-finder';
import { PASSAGES, type Part, type PartRows, type Passage } from './record-parts';

export const MOST_IN_GROUP = 30;
const SHORT_WORD = 2;
const SHORTEST_TOPIC = 5;

/** How many patients are read at a time. Keys and saves get their turn between reads. */
const SLICES: Record<Part, number> = { heading: 200, sections: 50, followUps: 200, results: 50, notes: 15 };

/** What "the man with the GI bleed" says besides "GI bleed". */
const FILLER = new Set(
  `the a an that with who has had is was on in of for to and man woman lady gentleman boy girl patient
  مريض مريضه رجل سيده مراه ذي تي لي عنده عندها لديه لديها مصاب مصابه يعاني تعاني مع في من علي`.split(/\s+/),
);

interface Findable {
  id: string;
  searchKey: string;
  areaName: string;
}

export interface RecordHit<Patient> extends Omit<Passage, 'patientId' | 'text'> {
  patient: Patient;
  line: Stretch[];
}

/** Those whom a search finds besides its exact matches. Nobody is in two groups, or twice in one. */
export interface Further<Patient> {
  similar: Patient[];
  inRecord: RecordHit<Patient>[];
  done: boolean;
}

/** Reads each part for some patients. Of one patient's rows, the one most worth showing comes first. */
export type PartReaders<Patient> = { [Each in Part]: (patients: Patient[]) => Promise<PartRows[Each][]> };

/** One or two letters begin too many words. A space after them says that they are a word, such as "AF". */
export function reachesFurther(query: string): boolean {
  return query.trimStart().length > SHORT_WORD && !isTooLongToSearch(query);
}

function soughtWords(words: readonly string[], stillTyping: boolean): SoughtWord[] {
  const all = words.map((word) => withoutArticle(word.replace(/^[-'"(]+|[-'"),.?!،؟]+$/g, ''))).filter(Boolean);
  const telling = all.filter((word) => !FILLER.has(word));
  return (telling.length > 0 || all.length > 1 ? telling : all).map((word, index, { length }) => ({
    word,
    whole: word.length <= SHORT_WORD && !(stillTyping && index > 0 && index === length - 1),
  }));
}

type Finder = (text: string, topic?: string) => Stretch[] | null;

/** Gives each patient the finder of what their name and place leave unexplained, or null if that is nothing. */
function findersFor(query: string): (patient: Findable) => Finder | null {
  const readingIn = onceEach((areaName) => {
    const { bed, words } = readDescription(query, areaName);
    return { bed, sought: soughtWords(words, !/\s$/.test(query)) };
  });
  const finderOf = onceEach((sought) => lineFinder(JSON.parse(sought) as SoughtWord[]));
  return ({ searchKey, areaName }) => {
    const { bed, sought } = readingIn(areaName);
    const left = sought.filter(({ word }) => !matchesSearch(searchKey, inFull([[` ${word}`]])));
    const telling = left.some(({ word }) => /\p{L}.|.\p{L}|\d.+\d/u.test(word));
    if (!telling || !matchesSearch(searchKey, bed)) return null;
    const beyond = (topic: string): SoughtWord[] =>
      left.filter(({ word }) => word.length < SHORTEST_TOPIC || !` ${topic}`.includes(` ${word}`));
    const finderUnder = onceEach((topic) => finderOf(JSON.stringify(beyond(topic))));
    return (text, topic = '') => finderUnder(topic)(text);
  };
}

async function passagesIn<Patient, Each extends Part>(
  part: Each,
  readers: PartReaders<Patient>,
  patients: Patient[],
): Promise<Passage[]> {
  return (await readers[part](patients)).flatMap((row) => PASSAGES[part](row));
}

export interface Progress<Patient> {
  signal: AbortSignal;
  /** Called whenever there is more to show. Rows are only ever added at the end, so none moves under a finger. */
  report(found: Further<Patient>): void;
}

/** Looks among `patients` for similar names, and then through their records. */
export async function findFurther<Patient extends Findable>(
  query: string,
  patients: readonly Patient[],
  readers: PartReaders<Patient>,
  { signal, report }: Progress<Patient>,
): Promise<void> {
  const [isExact, isSimilar] = [exactMatcher(query), matcherOf((areaName) => similarTerms(query, areaName))];
  const others = patients.filter((each) => !isExact(each, each.areaName));
  const similar = others.filter((each) => isSimilar(each, each.areaName)).slice(0, MOST_IN_GROUP);
  const finderFor = findersFor(query);
  const sought = new Map(
    others.flatMap((patient) => {
      const find = !similar.includes(patient) && finderFor(patient);
      return find ? [[patient.id, { patient, find }] as const] : [];
    }),
  );
  const inRecord: RecordHit<Patient>[] = [];
  const tell = (done: boolean): void => void (signal.aborted || report({ similar, inRecord: [...inRecord], done }));
  const goesOn = (): boolean => !signal.aborted && inRecord.length < MOST_IN_GROUP;
  if (similar.length > 0) tell(false);

  for (const part of Object.keys(PASSAGES) as Part[]) {
    const waiting = [...sought.values()].map(({ patient }) => patient);
    while (waiting.length > 0 && goesOn()) {
      const slice = waiting.splice(0, SLICES[part]);
      const hits = new Map<string, RecordHit<Patient>>();
      for (const { patientId, text, ...origin } of await passagesIn(part, readers, slice)) {
        const candidate = sought.get(patientId);
        const line = candidate?.find(text, origin.topic);
        if (!line) continue;
        hits.set(patientId, { ...origin, patient: candidate!.patient, line });
        sought.delete(patientId);
      }
      inRecord.push(...slice.flatMap(({ id }) => hits.get(id) ?? []).slice(0, MOST_IN_GROUP - inRecord.length));
      if (hits.size > 0 && goesOn()) tell(false);
    }
  }
  tell(true);
}
