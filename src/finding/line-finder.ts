import { fold } from '@/text/fold';
import { liftLines, withoutBullet } from '@/text/lifted-lines';

/** A folded word that must begin a word of the line, or with `whole`, be one. */
export interface SoughtWord {
  word: string;
  whole: boolean;
}

/** A stretch of the line that was found. */
export interface Stretch {
  text: string;
  matched: boolean;
}

/** What nearly all of a record is written in. Each of these folds to one character, whatever is beside it. */
const PLAIN = '\\n -~\u0621-\u063a\u0641-\u064a\u0660-\u0669،؛؟°·•±×–—‘’“”←↑→↓≤≥';
const PLAIN_FORMS = String.fromCharCode(...Array('≥'.charCodeAt(0) + 1).keys())
  .match(new RegExp(`[${PLAIN}]`, 'g'))!
  .map((typed) => ({ typed, folded: fold(typed) }));

/** Arabic joins "and", "with", "for" and "the" to the next word. */
const WORD_START = '(?<![\\p{L}\\p{N}])(?:[وف]?(?:[بك]?ال|لل|[بل])?)';
const LONGEST_QUOTE = 160;
const LEAD_UP = 60;

const escaped = (character: string): string => `\\u{${character.codePointAt(0)!.toString(16)}}`;

/** "xray" and "x-ray" find each other. */
function spelled(word: string, formsOf: (character: string) => string[]): string {
  const characters = [...word.replace(/(?<=\p{L})[-']|[-'](?=\p{L})/gu, '')];
  const isDigit = (index: number): boolean => /\d/.test(characters[index]!);
  const joint = (index: number): string => (index === 0 || (isDigit(index) && isDigit(index - 1)) ? '' : "[-–—'‘’]?");
  return characters.map((each, index) => `${joint(index)}[${formsOf(each).map(escaped).join('')}]`).join('');
}

/** Folding every note would be slow. This finds the lines worth folding: the word in plain text, or anything unusual. */
function clueTo(word: string): RegExp {
  const typedAs = (character: string): string[] =>
    PLAIN_FORMS.flatMap(({ typed, folded }) => (folded === character ? typed : []));
  return new RegExp(`[^${PLAIN}]|${spelled(word, typedAs)}`, 'gu');
}

function cutShort(text: string): string {
  return text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE).replace(/\s\S{0,30}$/, '')} …` : text;
}

/** A line keeps the headings that give it its meaning: "Stop: warfarin". */
function headingsOfLastLine(text: string): string {
  const last = liftLines(text).at(-1);
  return last && text.trimEnd().endsWith(last.text) ? last.headings.map((each) => `${cutShort(each)}: `).join('') : '';
}

function quote(heading: string, line: string, patterns: readonly RegExp[]): Stretch[] {
  const isMatch = (text: string): boolean => patterns.some((pattern) => pattern.test(fold(text)));
  const pieces = withoutBullet(line).split(/(\s+)/);
  let first = line.length > LONGEST_QUOTE ? Math.max(0, pieces.findIndex(isMatch)) : 0;
  for (let room = LEAD_UP; first > 0 && room >= pieces[first - 1]!.length; first -= 1)
    room -= pieces[first - 1]!.length;
  const shown = cutShort(pieces.slice(first).join(''));

  const stretches: Stretch[] = [];
  for (const text of `${heading}${first > 0 ? '… ' : ''}${shown.trimStart()}`.split(/(\s+)/)) {
    const [last, matched] = [stretches.at(-1), isMatch(text)];
    if (last?.matched === matched) last.text += text;
    else stretches.push({ text, matched });
  }
  return stretches;
}

/** Gives a function that quotes the first line of a text to hold all of these words. */
export function lineFinder(sought: readonly SoughtWord[]): (text: string) => Stretch[] | null {
  const patterns = sought.map(
    ({ word, whole }) =>
      new RegExp(WORD_START + spelled(word, (each) => [each]) + (whole ? '(?![\\p{L}\\p{N}])' : ''), 'u'),
  );
  const clue = clueTo(sought.reduce((longest, { word }) => (word.length > longest.length ? word : longest), ''));
  return (text) => {
    clue.lastIndex = 0;
    for (let found = clue.exec(text); found; found = clue.exec(text)) {
      const start = text.lastIndexOf('\n', found.index) + 1;
      const lineBreak = text.indexOf('\n', found.index);
      clue.lastIndex = lineBreak < 0 ? text.length : lineBreak;
      const line = text.slice(start, clue.lastIndex);
      const folded = fold(line);
      if (patterns.every((pattern) => pattern.test(folded)))
        return quote(headingsOfLastLine(text.slice(0, clue.lastIndex)), line, patterns);
    }
    return null;
  };
}
