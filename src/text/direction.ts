export type Direction = 'ltr' | 'rtl';

/** The style of an MRN or a key, whose groups of digits keep their order in every language. */
export const ALWAYS_LTR = { direction: 'ltr', writingDirection: 'ltr' } as const;

/** The style of a bed. It runs the way of its own letters, or "12ب" and "ب12" would look the same. */
export function ownDirection(code: string): Record<'direction' | 'writingDirection', Direction> {
  return directionOf(code) === 'rtl' ? { direction: 'rtl', writingDirection: 'rtl' } : ALWAYS_LTR;
}

export type Fields = readonly (string | null | undefined | false)[];

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const ARABIC = /[\u0600-\u06ff\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc]/;

export function hasArabic(text: string): boolean {
  return ARABIC.test(text);
}

/** A paragraph runs the way of its first letter or direction mark. Null if it has none. */
export function directionOf(paragraph: string): Direction | null {
  const letter = /[\p{L}\u200e\u200f]/u.exec(paragraph)?.[0];
  if (!letter) return null;
  return letter === '\u200f' || RIGHT_TO_LEFT.test(letter) ? 'rtl' : 'ltr';
}

/** Stops a field from being reordered with its neighbours. Left-to-right text among its like needs no marks. */
export function isolate(field: string, surrounding: Direction = 'ltr'): string {
  return surrounding === 'rtl' || RIGHT_TO_LEFT.test(field) ? `\u2068${field}\u2069` : field;
}

/** One line of fields that stay in the order given, whatever their scripts. Blank fields are left out. */
export function joinFields(fields: Fields, direction: Direction, separator = ' · '): string {
  return anchored(fields.flatMap((field) => (field ? [isolate(field, direction)] : [])).join(separator), direction);
}

/** Whatever guesses a line's direction from its first letter must not take it from an isolated field. */
export function anchored(line: string, direction: Direction): string {
  return /^[^\p{L}\n]*\u2068/u.test(line) ? (direction === 'rtl' ? '\u200f' : '\u200e') + line : line;
}

export interface DirectionRun {
  direction: Direction;
  text: string;
}

/** Splits text between paragraphs wherever its direction changes. */
export function directionRuns(text: string, fallback: Direction): DirectionRun[] {
  const runs: DirectionRun[] = [];
  for (const paragraph of text.split('\n')) {
    const last = runs.at(-1);
    const direction = directionOf(paragraph) ?? last?.direction ?? fallback;
    if (last?.direction === direction) last.text += `\n${paragraph}`;
    else runs.push({ direction, text: paragraph });
  }
  return runs;
}
