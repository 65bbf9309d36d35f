import { westernDigits } from '@/text/fold';
import { LIMITS } from '@/text/limits';
import { isBlank, withoutDictationMark } from '@/text/typed-text';
import { resultKey } from './latest';
import {
  isBound,
  isLabelWord,
  isLedByRemark,
  isLink,
  isNotNow,
  isProse,
  isRange,
  isRemark,
  isState,
  isSureUnit,
  isUnit,
  isValue,
  namesSpecimen,
} from './result-words';

export interface TypedResult {
  label: string;
  value: string;
}

/** A stretch of what was typed: a result, a laboratory's range for one, or text that is neither. */
export type ResultPiece = ({ kind: 'result' } & TypedResult) | { kind: 'range' | 'text'; text: string };

interface Token {
  /** With Western digits, for matching. What is kept is cut from the line itself. */
  text: string;
  start: number;
  end: number;
}

const MOST_LABEL_WORDS = 4;
const LONGEST_TOKEN = 60;
/** A bracket, a range or a bound with its spaces, a separator, or a word. A comma or colon between digits is no separator. */
const TOKEN =
  /[([][^()[\]]{0,100}[)\]]|[x×] 10[^\s,;]+|[\d.]{1,9} [-–] [\d.]+|[<>≤≥]=? ?[\d.]+(?![^\s;])|[,;،؛|:=]|(?:\d[,:]\d|[^\s,;،؛|:=(])(?:(?<=\d)[,:](?=\d)|[^\s,;،؛|:=(])*|\(/gu;

const isBreak = (text: string): boolean => /^[,;،؛|]$/.test(text);
const isColon = (text: string): boolean => text === ':' || text === '=';
const isBracket = (text: string): boolean => /^[([].*[)\]]$/.test(text);
const fits = ({ label, value }: TypedResult): boolean =>
  label.length <= LIMITS.resultLabel && value.length <= LIMITS.resultValue;

/** Reads one line from the start, a label and its value at a time. */
class LineReader {
  readonly pieces: ResultPiece[] = [];
  private readonly tokens: Token[];

  constructor(
    private readonly line: string,
    private readonly knownKeys: ReadonlySet<string>,
  ) {
    const matches = [...westernDigits(line).matchAll(TOKEN)];
    // A full stop after a number is no part of it.
    this.tokens = matches.map(({ 0: whole, index }) => {
      const text = whole.replace(/(?<=\d)\.$/, '');
      return {
        text: text.length > LONGEST_TOKEN && !isBracket(text) ? '?' : text,
        start: index,
        end: index + text.length,
      };
    });
    let textFrom: number | undefined;
    let ofSpecimen = false;
    for (let at = 0; at < this.tokens.length;) {
      // After "Urine osm 450", a plain "Na 20" may be the urine's or the blood's.
      const named = namesSpecimen(`${this.word(at)} ${this.word(at + 1)}`);
      const read = (named || !ofSpecimen) && this.readResult(at);
      ofSpecimen ||= named;
      if (read) {
        this.keepText(textFrom, at);
        this.pieces.push(...read.pieces);
        [textFrom, at] = [undefined, read.next];
      } else {
        if (!isBreak(this.word(at))) textFrom ??= at;
        at = this.endOfText(at);
      }
    }
    this.keepText(textFrom, this.tokens.length);
  }

  /** What follows in a sentence is part of it, even where it looks like a result. */
  private endOfText(from: number): number {
    for (let at = from; ; at += 1) {
      const word = this.word(at);
      // A heading, a date or a condition holds for the rest of its line: "Transfuse if Hb <70, Plt <10".
      if (word === ':' || isProse(word) || (at === from && /^\d/.test(word))) return this.tokens.length;
      if (this.endsAt(at) || (at <= from + 1 && isState(word))) return at + 1;
    }
  }

  private word(at: number): string {
    return this.tokens[at]?.text ?? '';
  }

  private endsAt(at: number): boolean {
    return at >= this.tokens.length || isBreak(this.word(at));
  }

  private cut(from: number, to: number): string {
    return this.line.slice(this.tokens[from]!.start, this.tokens[to - 1]!.end);
  }

  private keepText(from: number | undefined, to: number): void {
    if (from !== undefined)
      this.pieces.push({ kind: 'text', text: this.cut(from, isBreak(this.word(to - 1)) ? to - 1 : to) });
  }

  private labelsAValue(at: number): boolean {
    if (isLedByRemark(`${this.word(at)} ${this.word(at + 1)}`)) return true;
    return isColon(this.word(at + 1)) || (isValue(this.word(at + 1)) && !isSureUnit(this.word(at)));
  }

  private readResult(from: number): { pieces: ResultPiece[]; next: number } | null {
    let labelEnd = from;
    while (
      labelEnd - from < MOST_LABEL_WORDS &&
      (isLabelWord(this.word(labelEnd)) || (labelEnd > from && isBracket(this.word(labelEnd))))
    )
      labelEnd += 1;
    const valueFrom = labelEnd + Number(isColon(this.word(labelEnd)));
    if (labelEnd === from || !isValue(this.word(valueFrom))) return null;
    const label = this.cut(from, labelEnd);
    // In "K 5.9 repeated Na 131", the first of several words may belong to the value before.
    const startsPlainly =
      from === 0 || isBreak(this.word(from - 1)) || this.labelsAValue(from) || /^\p{Lu}/u.test(label);
    const holdsAnother = /\d[\d.]+ +[^([]/.test(westernDigits(label));
    if ((!startsPlainly || holdsAnother) && !this.knownKeys.has(resultKey(label))) return null;

    const valueEnd = this.endOfRemarks(valueFrom + 1);
    const ranged = isRange(this.word(valueEnd));
    // Straight after the number it is more likely an arrow: "CRP 212 >142".
    if (valueEnd === valueFrom + 1 && isBound(this.word(valueEnd))) return null;
    const next = ranged ? this.endOfRemarks(valueEnd + 1) : valueEnd;
    const afterRange = next > valueEnd + 1 ? ` ${this.cut(valueEnd + 1, next)}` : '';
    const typed = { label, value: (this.cut(valueFrom, valueEnd) + afterRange).replace(/\s+/g, ' ') };
    if (!fits(typed) || !(this.endsAt(next) || this.startsAnother(next))) return null;
    const range = { kind: 'range', text: `${label} ${ranged ? this.cut(valueEnd, valueEnd + 1) : ''}` } as const;
    return { pieces: [{ kind: 'result', ...typed }, ...(ranged ? [range] : [])], next };
  }

  /** Passes the units and remarks that belong to the number before. */
  private endOfRemarks(from: number): number {
    for (let at = from; ; at += 1) {
      const word = this.word(at);
      if (isRange(word)) return at;
      const withUnit =
        isValue(word) && (/\d\p{L}/u.test(word) || (isUnit(this.word(at + 1)) && /\D$/.test(this.word(at - 1))));
      const linked = isValue(word) && isLink(this.word(at - 1));
      const remark = (isUnit(word) || isRemark(word)) && !this.labelsAValue(at);
      if (!(isBracket(word) || isLink(word) || withUnit || linked || remark)) return at;
    }
  }

  /** Words that run on after a number make it part of a sentence: "CXR: 2 small effusions". */
  private startsAnother(at: number): boolean {
    if (!isLabelWord(this.word(at))) return false;
    return (
      /^\p{Lu}/u.test(this.word(at)) ||
      this.labelsAValue(at) ||
      this.knownKeys.has(resultKey(this.word(at) + this.word(at + 1)))
    );
  }
}

/** A row of a laboratory's table: its label, its value, then units, flags and a range in any order. */
function tableRow(line: string): ResultPiece[] | null {
  const [label = '', first = '', ...others] = line.split('\t').map((cell) => cell.trim());
  const rest = others.filter(Boolean);
  const ranges = rest.filter((cell) =>
    isRange(westernDigits(cell).replace(/^(ref\w*\.?|normal|range|:| )+| \p{L}\S*$/giu, '')),
  );
  const remarks = rest.filter((cell) => !ranges.includes(cell));
  const typed = { label, value: [first, ...remarks].join(' ') };
  const startsWithNumber = (cell: string): boolean => isValue(westernDigits(cell).replace(/(?<=\d) .*/, ''));
  if (
    !/\p{L}/u.test(label) ||
    !startsWithNumber(first) ||
    remarks.some((cell) => startsWithNumber(cell) && !isSureUnit(cell)) ||
    !fits(typed)
  )
    return null;
  return [
    { kind: 'result', ...typed },
    ...ranges.map((range) => ({ kind: 'range', text: `${label} ${range}` }) as const),
  ];
}

function linePieces(line: string, knownKeys: ReadonlySet<string>): ResultPiece[] {
  if (isBlank(line)) return [];
  const row = line.includes('\t') && line.length < LIMITS.resultValue ? tableRow(line) : null;
  // With its value missing, a row's next number is its range.
  if (!row && /^[^\t]+\t *\t/.test(line)) return [{ kind: 'text', text: line.trim() }];
  return row ?? new LineReader(line, knownKeys).pieces;
}

/** Sorts a text into results and the rest, and drops nothing. `knownLabels` are those that the patient has already. */
export function parseResults(text: string, knownLabels: readonly string[] = []): ResultPiece[] {
  const knownKeys = new Set(knownLabels.map(resultKey));
  // Under "CSF:" or "Yesterday", lines aren't the blood results of now. A blank line or another heading ends that.
  let setApart = false;
  return withoutDictationMark(text)
    .split(/\r?\n/)
    .flatMap((line): ResultPiece[] => {
      const heading = line.length < LIMITS.resultLabel && !/\p{N}/u.test(line) && line.trim();
      if (heading && (namesSpecimen(heading) || isNotNow(heading)) && /:$|^\S+( \S+)?$/.test(heading)) setApart = true;
      else if (heading === '' || (heading && heading.endsWith(':'))) setApart = false;
      return setApart ? [{ kind: 'text', text: line.trim() }] : linePieces(line, knownKeys);
    });
}
