import { westernDigits } from '@/text/fold';
import { isProse, type Role, type Written } from '../table';
import { roleOfHeading } from './headings';

const { raw } = String;

const BREAK = raw`(?: ?[,،;؛:|()[\]–—•·\t\n]| [-/]|[-/] | {2})`;
const WORD_END = raw`(?=$|[\s,،;؛:|()[\]–—/.-])`;
const CLAUSE_END = raw`(?=\.?$|${BREAK})`;

const SEX = '(?:male|female|[♂♀]\ufe0f?|ذكر|[أا]نث[ىي])';
const SEX_WITH_AGE = `(?:${SEX}|man|woman|boy|girl|[mf])`;
const NUMBER = raw`\d{1,3}(?:\.\d|/(?:12|52))?`;
const YEARS = raw`[ -]?(?:y[./]o\.?|years?|yrs?|yo|y|سن[ةه]|سنوات|عاما?ً?)(?:[ -]old)?`;
const SHORTER = '[ -]?(?:months?|mths?|mos?|weeks?|wks?|days?|شهرا?|[أا]شهر|شهور|يوما?|[أا]يام)';
const AGE = `${NUMBER}(?:${YEARS}|${SHORTER}(?:[ -]old)?)?`;
const AGE_AND_SEX = `${AGE}(?:m )?[ /,،-]{0,3}${SEX_WITH_AGE}|${SEX_WITH_AGE}[ /,،]{0,3}${AGE}|${NUMBER}${YEARS}`;
const DATE = raw`\d{1,4}[./-]\d{1,2}[./-]\d{2,4}|\d{1,2}[ -]?(?:jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)[a-z]*[ -]?\d{2,4}`;
const BED = raw`(?:[a-z]{1,4}-?|[أ-ي] ?)?\d{1,4}(?:[/-]?[a-z]|[./-]\d{1,2})?`;
const BED_PREFIX = 'icu|ccu|hdu|sr';

type Mark = readonly [Role, RegExp];

const mark = (role: Role, pattern: string): Mark => [role, new RegExp(`^(?:${pattern})${WORD_END}`, 'i')];

const LABELLED = [
  mark(
    'mrn',
    raw`(?:mrn|urn|id|(?:hosp|hospital|file|nhs)(?: no| number)?|(?:رقم )?(?:ال)?ملف)[ .:#]*(\d{3} \d{3} \d{4}|[a-z]{0,4}-?\d+(?:[/-]\d+)*[a-z]?)`,
  ),
  mark('dob', raw`(?:dob|d\.o\.b|born|مواليد)[ .:]*(${DATE})`),
  mark('admittedOn', raw`(?:admitted(?: on)?|adm|doa)[ .:]*(${DATE}|\d{1,2}/\d{1,2}${CLAUSE_END})`),
  mark('room', raw`(side room \d{1,3})`),
  mark('room', `(?:room|rm|bay|(?:ال)?غرف[ةه])[ .:#]*(${BED})|bay ([a-z])`),
  mark('bed', raw`(?:bed|cot|(?:ال)?سرير)(?: no| رقم)?[ .:#]*(${BED}|[a-z] \d{1,3})|bed ([a-z])`),
  mark('ageYears', `(?:aged?|العمر|عمرها?)[ :]*(${AGE_AND_SEX}|${AGE})`),
];
const STATED_AGE = mark('ageYears', `(${AGE_AND_SEX})`);
const WARD = mark('ward', raw`((?:ward|(?:ال)?جناح) \d{1,2}[a-e]?)`);
const LONG_NUMBER = mark('mrn', raw`#?([a-z]{0,3}-?\d{6,})`);
const BARE_MRN = mark('mrn', raw`#?([a-z]{0,3}-?\d{5,}|[a-z]{0,3}-?(?!19|20)\d{4}${CLAUSE_END})`);
const BARE_AGE = mark('ageYears', `(${AGE})${CLAUSE_END}|(${NUMBER}${SHORTER}[ -]old)`);
const LEADING_BED = mark('bed', raw`#?((?:${BED_PREFIX}|[a-z]) \d{1,2}|${BED})`);

/** What is plainly no part of a name, even with only a space before it. */
const ENDS_A_NAME = [...LABELLED, mark('dob', `(${DATE})`), STATED_AGE, LONG_NUMBER];
const AFTER_NAME = [
  ...ENDS_A_NAME,
  BARE_MRN,
  BARE_AGE,
  mark('bed', raw`([a-z]{1,2}\d{1,3}|\d{1,3}[a-e]|(?:${BED_PREFIX})[ -]?\d{1,2})(?:${CLAUSE_END}|(?= \d))`),
  mark('sex', `(${SEX})`),
];
const AFTER_BREAK = [...AFTER_NAME, WARD, mark('sex', `([mf])${CLAUSE_END}`)];

const LEADING_BREAKS = /^[\s,،;؛:|()[\]–—•·/.-]+/;
const STARTS_WITH_BREAK = new RegExp(`^${BREAK}`);
const LATER_AGE = new RegExp(`[ (,](?:${AGE_AND_SEX})${WORD_END}`, 'i');
/** A labelled MRN or date of birth that ends a clause needs only a space before it. */
const CLAUSES = /([,،;؛|\n]|\. | [-–—/] | (?=(?:mrn|dob)[ .:#]{0,3}[\w/.-]{0,20}\d(?:$|[,;]| mrn| dob)))/i;

function find(marks: readonly Mark[], text: string, written: Written): [Role, string, number] | undefined {
  const western = westernDigits(text);
  for (const [role, pattern] of marks) {
    const [whole, ...groups] = (!written[role] && pattern.exec(western)) || [];
    const value = groups.find(Boolean);
    if (whole && value) return [role, text.slice(whole.length - value.length, whole.length), whole.length];
  }
}

export function statesAgeLater(text: string): boolean {
  return LATER_AGE.test(westernDigits(text));
}

/** Moves marked values from the start of `text` into `written`, and returns what is left. */
function takeMarks(marks: readonly Mark[], text: string, written: Written): string {
  const rest = text.replace(LEADING_BREAKS, '');
  const found = find(marks, rest, written);
  if (!found) return text.endsWith(`(${rest}`) ? `(${rest}` : rest;
  const [role, value, length] = found;
  written[role] = value;
  return takeMarks(marks, rest.slice(length), written);
}

function nameLength(text: string, enders: readonly Mark[], written: Written): number {
  for (const { index, 0: gap } of text.matchAll(/[^\p{L}\p{M}\p{N}'’.]/gu)) {
    if (STARTS_WITH_BREAK.test(text.slice(index)) || find(enders, text.slice(index + gap.length), written))
      return index;
  }
  return text.length;
}

/** The comma in "SMITH, John 67M" is within the name. The one in "Ahmed, pneumonia" isn't. */
function takeName(text: string, enders: readonly Mark[], written: Written): string {
  let length = nameLength(text, enders, written);
  const surname = text.slice(0, length);
  const capitals = /\p{Lu}{2}$/u.test(surname) && surname === surname.toUpperCase();
  if ((capitals || !surname.includes(' ')) && /^, \p{Lu}\p{L}/u.test(text.slice(length))) {
    const after = text.slice(length + 2);
    const given = nameLength(after, enders, written);
    const beyond = after.slice(given);
    const detailsFollow = /^ [-–—|]/.test(beyond) || find(AFTER_BREAK, beyond.replace(LEADING_BREAKS, ''), written);
    const standsAlone = !beyond && !written.bed;
    if (!find(AFTER_BREAK, after, written) && (detailsFollow || standsAlone || (capitals && /^.\p{Ll}/u.test(after)))) {
      length += 2 + given;
    }
  }
  if (/\p{L}/u.test(surname)) written.name = text.slice(0, length).replace(/(\S{4})\.$/, '$1');
  return written.name ? text.slice(length) : text;
}

/** Finds "Plan:" or "Past medical history:" in a clause, and returns its role with the text on either side. */
function labelIn(clause: string): [string, Role, string] | undefined {
  const colon = clause.indexOf(':');
  const words = clause.slice(0, Math.max(colon, 0)).split(' ');
  for (let count = Math.min(words.length, 3); count > 0; count -= 1) {
    const before = words.slice(0, -count).join(' ');
    const role = roleOfHeading(words.slice(-count).join(' '));
    // "Family history:" isn't the patient's, so within a clause only a capital letter starts a label.
    if (role && (!before.trim() || (isProse(role) && /^[A-Z]/.test(words.at(-count)!) && !/family$/i.test(before)))) {
      return [before, role, clause.slice(colon + 1)];
    }
  }
}

/** Text after the patient's details is the diagnosis, until a label says otherwise. */
function takeClauses(text: string, written: Written): void {
  let prose: Role = 'diagnosis';
  const add = (role: Role, separator: string, words: string): void => {
    if (words.trim()) written[role] = written[role] ? written[role] + separator + words : words.trimStart();
  };
  const take = (separator: string, clause: string): void => {
    const marked = find([...LABELLED, STATED_AGE], clause.trim(), written);
    if (marked?.[2] === clause.trim().length) return add(marked[0], '', marked[1]);
    if (/^nkd?a$/i.test(clause.trim())) return add('allergies', separator, clause);
    const [before = '', role, after = ''] = labelIn(clause) ?? [];
    if (!role || (!isProse(role) && written[role])) return add(prose, separator, clause);
    add(prose, separator, before);
    if (!isProse(role)) return add(role, '', after.trim());
    prose = role;
    take('\n', after);
  };
  const parts = text.split(CLAUSES);
  for (let at = 0; at < parts.length; at += 2) take(parts[at - 1] ?? '', parts[at]!);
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
  takeClauses(rest.replace(/^\(([^()]*)\)$/, '$1'), written);
  return written;
}

/** Picks apart a name cell such as "COLE, Sam (67 M) 0012345". Null if anything in it is left unexplained. */
export function readNameCell(text: string): Written | null {
  const written: Written = {};
  const afterName = takeName(takeMarks([...LABELLED, LONG_NUMBER], text, written), ENDS_A_NAME, written);
  return takeMarks(AFTER_BREAK, afterName, written) || !written.name ? null : written;
}
