import { westernDigits } from '@/text/fold';
import { countsFromOne, looksLikeName } from '../read/cell-values';
import { spellingsOf } from '../read/date-spellings';
import { requireWithin } from '../refusal';
import { isProse, ROLES, type Role, type Row, type Table, type Written } from '../table';
import { saysSomething } from './find-table';
import { roleOfHeading, TITLE_ROWS } from './headings';
import { readSentence, statesAgeLater } from './sentence';

export const LONGEST_LINE = 5000;

const TIME = String.raw`\d{1,2}:\d\d(?::\d\d)?(?: ?(?:[ap]\.?m\.?|[صم]))?`;
const DAY = String.raw`\d{1,4}[./-]\d{1,2}(?:[./-]\d{1,4})?`;
const MOMENT = `(?:${DAY}[,،]? ${TIME}|${TIME}(?:[,،]? ${DAY})?)`;
const SENDER = String.raw`(?:[^:\d]{1,40}|\+[\d ()-]{7,20}):`;
/** What chat apps put before a copied message. */
const CHAT_STAMP = new RegExp(
  String.raw`^(?:(?:\[${MOMENT}\]|${MOMENT}(?: -)?) (?:${SENDER})?|[^\d]{1,40}, \[${MOMENT}\]$)`,
  'i',
);
const BULLET = /^[^\p{L}\p{N}(#]+/u;
const NUMBERING = /^[(#]?(\d{1,4})(?:\)|\.(?!\d)|- |\ufe0f?\u20e3)/;
const CHATTER =
  /^(good (morning|afternoon|evening|night)|(hi|hello|dear|thanks|thank you|regards|dr)\b|صباح الخير|مساء|السلام|شكر)|\b(list|handover|patients|team|round|today|(mon|tues|wednes|thurs|fri|satur|sun)day)\b|قائمة|مرضى/i;

/** Labels within a patient's block that no field takes. */
const OTHER_LABEL = /^(consultant|attending|doctor|nurse|team|diet|vitals|obs|status|notes?|الطبيب|ملاحظات) ?:/i;

interface Item {
  line: number;
  text: string;
  written: Written;
  number?: string;
  /** It has a bullet, a number or a "Name:" label, so it is meant as an entry. */
  marked?: boolean;
}

const hasIdentity = ({ ageYears, mrn, dob }: Written): boolean => !!(ageYears || mrn || dob);
const isPlaced = (written: Written): boolean => !!(written.bed || written.room) || hasIdentity(written);

function undecorated(text: string): Pick<Item, 'number' | 'marked'> & { body: string } {
  const stamp = CHAT_STAMP.exec(westernDigits(text))?.[0] ?? '';
  const said = text
    .slice(stamp.length)
    .replace(/([*_~])\1?(\S[^*_~]*)\1\1?(?!\w)/g, '$2')
    .trim();
  const entry = said.replace(BULLET, '');
  const [numbering = '', number] = NUMBERING.exec(westernDigits(entry)) ?? [];
  return { body: entry.slice(numbering.length).trim(), number, marked: !!number || entry !== said };
}

/** Whether lines with equally many commas are sentences all the same, which shows in cells that hold several things. */
export function looksLikeMessage(lines: readonly string[][]): boolean {
  const mixed = (cell: string): boolean => {
    const { body, marked } = undecorated(cell.trim());
    const written = readSentence(body);
    return (marked && !!body) || cell.includes(': ') || (!!written.name && isPlaced(written));
  };
  const sentences = lines.filter((cells) => cells.length <= 2 || cells.slice(0, 2).some(mixed));
  return sentences.length >= lines.length / 2;
}

/** One item a line, except that lines such as "Plan: CXR" belong to the patient directly above them. */
function itemsOf(lines: readonly string[]): Item[] {
  const items: Item[] = [];
  let open: Item | undefined;
  let bulletsFeed: Role | null = null;
  for (const [index, raw] of lines.entries()) {
    requireWithin('rows', items.length - TITLE_ROWS);
    const text = raw.trim();
    const { body, ...marks } = undecorated(text.length > LONGEST_LINE ? '' : text);
    const label = roleOfHeading(/^([^:]+):/.exec(body)?.[1] ?? '');
    if (OTHER_LABEL.test(body)) {
      items.push({ line: index + 1, text, written: {} });
      continue;
    }
    let written = readSentence(body);
    const fed: Role | null = marks.marked && !label && !isPlaced(written) ? bulletsFeed : null;
    if (fed) written = { [fed]: body };
    const roles = Object.keys(written) as Role[];
    const continues = label || fed || (hasIdentity(written) && !written.name && !written.bed && !written.diagnosis);

    if (open && continues && roles.every((role) => isProse(role) || !open?.written[role])) {
      requireWithin('rows', index + 1 - open.line);
      for (const role of roles) {
        const [before = '', more = ''] = [open.written[role], written[role]];
        open.written[role] = before && more ? `${before}\n${more}` : before + more;
      }
      open.text += `\n${text}`;
      open.marked ||= label === 'name';
    } else {
      const item = { line: index + 1, text, written, ...marks, marked: marks.marked || label === 'name' };
      if (saysSomething(text)) items.push(item);
      open = written.name || isPlaced(written) ? item : undefined;
    }
    bulletsFeed = fed ?? (isProse(label) && roles.length === 0 ? label : null);
  }
  return items;
}

function verdictOn({ text, written, marked }: Item, mostFacts: number): Pick<Row, 'skip' | 'doubt'> {
  const { name, bed, room, mrn, ageYears = '' } = written;
  if (text.length > LONGEST_LINE && !name) return { skip: 'tooLong' };
  if (Object.keys(spellingsOf(text)).length > 0) return { skip: 'title' };
  if (!name) return isPlaced(written) ? {} : { skip: 'notAPatient' };
  if (/(^| )~\S[^~]*\S~/.test(text)) return { doubt: 'struck' };

  const oneWord = !name.includes(' ');
  const nameLike = looksLikeName(oneWord ? `${name} ${name}` : name);
  // "B9 70M pneumonia" names nobody, and an age within the diagnosis means that the name is there too.
  const followsAge = !!ageYears && text.indexOf(ageYears) < text.indexOf(name) && /\p{L}/u.test(ageYears);
  if (followsAge && (!nameLike || (oneWord && !written.diagnosis))) return { doubt: 'unclear' };
  if (!ageYears && statesAgeLater(written.diagnosis ?? '')) return { doubt: 'unclear' };
  // A bare number or date may belong to a title, but "67M" and an MRN belong to patients.
  if (mrn || /\p{L}/u.test(ageYears)) return nameLike || name === name.toLowerCase() ? {} : { doubt: 'unclear' };

  const plausible = nameLike && !CHATTER.test(name) && !text.endsWith(':');
  const facts = Object.keys(written).length;
  if (!bed && !room && (!plausible || (oneWord && !marked && facts < 3))) return { skip: 'notAPatient' };
  const thin = facts < Math.min(mostFacts, 3) && (oneWord || !(bed ?? room));
  return plausible && !thin ? {} : { doubt: 'unclear' };
}

/** Reads a message that gives a line, or a block of labelled lines, to each patient. */
export function messageTable(lines: readonly string[]): Table {
  const items = itemsOf(lines);
  const numbers = items.flatMap(({ number }) => number ?? []);
  const hasBeds = items.some(({ written }) => written.name && written.bed);
  const inSequence = numbers.every((number, index) => +number === +numbers[0]! + index);
  if (!hasBeds && !inSequence && !countsFromOne(numbers)) {
    for (const item of items) if (item.number) [item.written.bed, item.number] = [item.number, undefined];
  }

  // Among beds 4D and 4E, "4F" is a bed and not a girl of four.
  if (items.some(({ written }) => /^\d+[a-e]$/i.test(written.bed ?? ''))) {
    for (const { text, written } of items) {
      const { bed, ageYears = '' } = written;
      if (bed || !/^\d+f$/i.test(ageYears) || !undecorated(text).body.startsWith(ageYears)) continue;
      written.bed = ageYears;
      delete written.ageYears;
    }
  }

  const mostFacts = Math.max(...items.map(({ written }) => (isPlaced(written) ? Object.keys(written).length : 0)));
  const judged = items.map((item) => ({ ...item, ...verdictOn(item, mostFacts) }));
  const entries = judged.filter(({ skip }) => !skip);
  requireWithin('rows', entries.length);
  const roles = ROLES.filter((role) => role === 'name' || entries.some(({ written }) => written[role]));
  return {
    // Numbers in sequence may yet be beds, so they are offered as a column that isn't used.
    columns: [...roles, null].map((role) => ({ heading: '', role })),
    rows: judged.map(({ line, text, skip, doubt, written, number = '' }) => ({
      line,
      text,
      skip,
      doubt,
      cells: [...roles.map((role) => written[role] ?? ''), hasBeds ? '' : number],
    })),
  };
}
