import { LIMITS } from '@/text/limits';
import { isNameWord } from '../read/names';
import { wardAnnounced } from '../read/other-rows';
import { withPart, type Written } from '../table';
import { CLAUSES, labelIn, takeClauses } from './clauses';
import {
  AFTER_BREAK,
  AFTER_NAME,
  BARE_MRN,
  BREAK,
  ENDS_A_NAME,
  findMark,
  LABELLED,
  LEADING_BED,
  LEADING_BREAKS,
  LONG_NUMBER,
  STATED_AGE,
  STATED_SEX,
  statesAgeLater,
  takeMarks,
  WARD,
  type Mark,
} from './marks';

const STARTS_WITH_BREAK = new RegExp(`^${BREAK}`);
const SUFFIX = /^, (?:[JS]n?r\.?|II|III|IV(?=,? \(?\d{1,3} ?[MF]\b))(?![\p{L}\p{N}])/u;
/** A sex or a number after one of these words is part of the name: "Unknown male", "Twin 2". */
const GOES_ON = /(?:(?:unknown|unidentified|baby)\0(?:male|female|boy|girl)|(?:twin|triplet)\0[1-3])\b/i;
const NAME_AND_AGE = /(?<=[ ,:])\p{Lu}\p{Ll}{1,20}(?: \p{Lu}[\p{L}'’-]{1,20}){1,3},? \(?\d{1,3} ?\/?[MF]\b/u;
const WITHIN_PROSE = [...LABELLED, STATED_AGE];

function nameLength(text: string, enders: readonly Mark[], written: Written): number {
  for (const { index, 0: gap } of text.slice(0, LIMITS.patientName + 1).matchAll(/[^\p{L}\p{M}\p{N}'’.]/gu)) {
    if (STARTS_WITH_BREAK.test(text.slice(index, index + 2))) return index;
    const after = text.slice(index + gap.length);
    if (findMark(enders, after, written) && !GOES_ON.test(`${text.slice(0, index)}\0${after.slice(0, 8)}`))
      return index;
  }
  return text.length;
}

/** The comma in "SMITH, John 67M" is within the name. The one in "Ahmed, pneumonia" isn't. */
function givenNameLength(surname: string, rest: string, enders: readonly Mark[], written: Written): number {
  if (!/^, \p{Lu}\p{L}/u.test(rest) || SUFFIX.test(rest)) return 0;
  const after = rest.slice(2);
  if (findMark(AFTER_BREAK, after, written)) return 0;
  const given = nameLength(after, enders, written);
  const beyond = after.slice(given).replace(SUFFIX, '');
  const detail = findMark(AFTER_BREAK, beyond.replace(LEADING_BREAKS, ''), written);
  const capitals = /\p{Lu}{2}$/u.test(surname) && surname === surname.toUpperCase();
  const mixedCase = /^.\p{Ll}/u.test(after);
  const belongs =
    capitals || !surname.includes(' ')
      ? detail || /^ [-–—|]/.test(beyond) || (!beyond && !written.bed) || (capitals && mixedCase)
      : mixedCase && detail && after.slice(0, given).split(' ').every(isNameWord);
  return belongs ? 2 + given : 0;
}

/** In "John Smith chest pain", the name ends where the capitals do. */
function capitalisedLength(name: string): number {
  const words = name.split(' ');
  const count = words.findIndex((word) => !isNameWord(word));
  return count < 2 ? name.length : words.slice(0, count).join(' ').length;
}

function takeName(text: string, enders: readonly Mark[], written: Written): string {
  let length = nameLength(text, enders, written);
  if (!/\p{L}/u.test(text.slice(0, length))) return text;
  length += givenNameLength(text.slice(0, length), text.slice(length), enders, written);
  length += SUFFIX.exec(text.slice(length))?.[0].length ?? 0;
  if (!findMark(ENDS_A_NAME, text.slice(length).replace(LEADING_BREAKS, ''), written)) {
    length = capitalisedLength(text.slice(0, length));
  }
  written.name = text.slice(0, length).replace(/(\S{4})\.$/, '$1');
  return text.slice(length);
}

/** Picks apart a line such as "B2 - Sam Cole 67M - Pneumonia. Plan: CXR". */
export function readSentence(text: string): Written {
  const written: Written = {};
  // "F12" and "4F" are beds, unless the second is the only age that the line gives.
  const ageMayLead = !/^[mf]\d/i.test(text) && !statesAgeLater(text);
  const leading = [...LABELLED, WARD, ...(ageMayLead ? [STATED_AGE] : []), LEADING_BED, BARE_MRN, STATED_AGE];
  let rest = takeMarks(leading, text, written);
  const [before, role, after = ''] = labelIn(rest.split(CLAUSES, 1)[0]!) ?? [];
  if (before === '' && role === 'name' && after) rest = rest.slice(rest.indexOf(':') + 1).trimStart();
  if (before !== '' || role === 'name') rest = takeMarks(AFTER_BREAK, takeName(rest, AFTER_NAME, written), written);
  return takeClauses(rest.replace(/^\(([^()]*)\)$/, '$1'), 'diagnosis', written, WITHIN_PROSE);
}

/** Finds the patient in "AMU 7 Joan Birch 80F" or "new one in bed 9, Lucy Webb 23F". */
export function readBuried(text: string): Written | null {
  const start = NAME_AND_AGE.exec(text)?.index;
  if (!start) return null;
  const before = text.slice(0, start).replace(/[ ,:–-]{1,4}$/, '');
  const [, ward, bed] = /^(\p{Lu}\w{1,20}),? (?:bed )?(\d{1,3}[a-e]?)$/iu.exec(before) ?? [];
  const place =
    ward && wardAnnounced(ward) ? { ward, bed } : { bed: /\bbed (\w?\d{1,3})$/i.exec(before)?.[1], unplaced: before };
  return withPart(readSentence(text.slice(start)), place);
}

/** Picks apart a line that names nobody, such as "84F, MRN 4400871, CAP". Null unless it starts with such a detail. */
export function readDetails(text: string): Written | null {
  const written: Written = {};
  if (!findMark([...ENDS_A_NAME, STATED_SEX], text)) return null;
  return takeClauses(takeMarks(AFTER_BREAK, text, written), 'diagnosis', written, WITHIN_PROSE);
}

/** Picks apart a name cell such as "COLE, Sam (67 M) 0012345". Null if it holds no name, or nothing else. */
export function readNameCell(text: string): Written | null {
  const written: Written = {};
  // A name may wrap, or give the surname a line of its own.
  const unwrapped = text.replace(/^name: */i, '').replace(/^([\p{L}'’-]+,?) *\n(?=[\p{L}'’ -]{3,}(\n|$))/u, '$1 ');
  const afterName = takeName(takeMarks([...LABELLED, LONG_NUMBER], unwrapped, written), ENDS_A_NAME, written);
  const unplaced = afterName
    .split('\n')
    .map((line) => takeMarks(AFTER_BREAK, line, written))
    .filter(Boolean);
  if (!written.name || (Object.keys(written).length === 1 && !afterName.startsWith('\n'))) return null;
  return takeClauses(unplaced.join('\n'), 'unplaced', written, WITHIN_PROSE);
}
