import { countsFromOne } from '../read/cell-values';
import { isOtherTalk, looksLikeName } from '../read/names';
import { requireWithin } from '../refusal';
import { namesSomeone, ROLES, showsPerson, withPart, type Doubt, type Row, type Table } from '../table';
import { Block } from './block';
import { undecorated } from './decoration';
import { groupLines } from './group-lines';
import { isLikeOtherBeds, layoutOf, type Layout } from './layout';
import { linesOf } from './lines';
import { statesAgeLater } from './marks';
import { readSentence } from './sentence';

const HAS_LEFT =
  /(^|[,;،-] )(RIP|died|deceased|passed away|discharged|transferred (to|out)|went home|توفيت?|خرجت?)(?!\p{L})/iu;
const HAS_MOVED = /\bmoved\b.{0,40}\bbed \w?\d/i;

/** Whether lines with equally many commas are sentences all the same, which shows in cells that hold several things. */
export function looksLikeMessage(lines: readonly string[][]): boolean {
  const mixed = (cell: string): boolean => {
    const { body, marker } = undecorated(cell.trim());
    const written = readSentence(body);
    const worded = /^(bed|room|سرير|غرفة) /i.test(body);
    return (!!marker && !!body) || worded || cell.includes(': ') || (!!written.name && showsPerson(written));
  };
  const sentences = lines.filter((cells) => cells.length <= 2 || cells.slice(0, 2).some(mixed));
  return sentences.length >= lines.length / 2;
}

/** Whether what was taken for the name may be something else, or hold other words. */
function isUnclear({ lines, written }: Block, layout: Layout): boolean {
  const { name = '', mrn, ageYears = '', diagnosis } = written;
  const source = lines.find((line) => line.written.name === name);
  if (!source || source.label === 'name') return false;
  if (source.buried) return !!source.written.unplaced;
  const { body } = source;
  const oneWord = !name.includes(' ');
  const nameLike = looksLikeName(oneWord ? `${name} ${name}` : name);
  const statedAge = /\p{L}/u.test(ageYears);
  const hasBed = !!(written.bed ?? written.room);

  // "B9 70M pneumonia" names nobody, and an age within the diagnosis means that the name is there too.
  const followsAge = statedAge && !!source.written.ageYears && body.indexOf(ageYears) < body.indexOf(name);
  if (followsAge && (!nameLike || !diagnosis)) return true;
  if (statesAgeLater(` ${diagnosis ?? ''}`) && (!ageYears || /\p{Lu}\p{Ll}+ \p{Lu}\p{Ll}+,? \(?\d/u.test(diagnosis!)))
    return true;
  if (isOtherTalk(name) || / \p{N}/u.test(name.replace(/(twin|triplet) \d/i, ''))) return true;
  if (!layout.surnameFirst && /^\S+ [^,]*\p{Ll}, (?![JS]n?r\b|I[IV])/u.test(name)) return true;
  if (layout.bedFirst && !hasBed && (mrn || ageYears) && (oneWord || !statedAge)) return true;
  const typedSmall = name === name.toLowerCase() && (layout.lowerCase || source.bed === 'worded');
  // A bare number or date may belong to a title, but "67M" and an MRN belong to patients.
  if (mrn || statedAge) return (!nameLike && !typedSmall) || (oneWord && !statedAge && !hasBed);
  if (!nameLike) return !(typedSmall && hasBed && ageYears);
  if (ageYears) return oneWord && !hasBed;

  const runsOn = /\p{Ll} \S+ \p{Lu}{2,}$/u.test(name) || (layout.diagnosed && !diagnosis && name.split(' ').length > 2);
  return runsOn || (source.bed === 'bare' && layout.identified && (oneWord || !isLikeOtherBeds(written, layout)));
}

function doubtOn(block: Block, layout: Layout): Doubt | undefined {
  if (block.lines.some(({ crossedOff }) => crossedOff)) return 'struck';
  if (layout.unsure) return 'between';
  const { diagnosis = '' } = block.written;
  if (HAS_LEFT.test(diagnosis)) return 'gone';
  if (HAS_MOVED.test(diagnosis)) return 'unclear';
  return block.doubt ?? (isUnclear(block, layout) ? 'unclear' : undefined);
}

/** Settles what only the other lines can: whether numbering is the beds, and whether "4F" is one. */
function settleBeds(blocks: readonly Block[]): void {
  const numbers = blocks.flatMap(({ first }) => first.number ?? []);
  const inSequence = numbers.every((number, index) => +number === +numbers[0]! + index);
  if (!blocks.some(({ written }) => written.name && written.bed) && !inSequence && !countsFromOne(numbers)) {
    for (const { first, written } of blocks) if (first.number) written.bed = first.number;
  }
  if (!blocks.some(({ written }) => /^\d+[a-e]$/i.test(written.bed ?? ''))) return;
  for (const { first, written } of blocks) {
    const { bed, ageYears = '' } = written;
    if (bed || !/^\d+f$/i.test(ageYears) || !first.body.startsWith(ageYears)) continue;
    written.bed = ageYears;
    delete written.ageYears;
  }
}

/** Where some lines say "gout - NKDA", the end of "gout - penicillin" may be an allergy. */
function markBareAllergens(blocks: readonly Block[]): void {
  if (!blocks.some(({ first }) => /[,|–-] nkd?a\b/i.test(first.body))) return;
  for (const { first, written, guessed } of blocks) {
    if (!written.allergies && /(,| [|–-]) \p{L}+$/u.test(first.written.diagnosis ?? '')) guessed.add('diagnosis');
  }
}

/** Reads a message that gives a line, or a block of lines, to each patient. `starts` are lines that the user says begin one. */
export function messageTable(raws: readonly string[], starts: readonly string[] = []): Table {
  const lines = linesOf(raws, starts);
  const layout = layoutOf(lines);
  const groups = groupLines(lines, layout);
  const blocks = groups.filter((group) => group instanceof Block);
  requireWithin('rows', blocks.length);
  settleBeds(blocks);
  markBareAllergens(blocks);

  const roles = ROLES.filter((role) => role === 'name' || blocks.some(({ written }) => written[role]));
  const rows = groups.map((group): Row => {
    const { line, text, body, number = '', written: opening, sentOn } = group.first;
    if (!(group instanceof Block)) return { line, text, cells: [body], skip: group.skip };
    return {
      line,
      text: group.lines.map((each) => each.text).join('\n'),
      cells: [...roles.map((role) => group.written[role] ?? ''), roles.includes('bed') ? '' : number],
      doubt: doubtOn(group, layout),
      labelled: group.lines.some(({ label }) => namesSomeone(label)),
      guessed: [...group.guessed],
      sentOn,
      struck: group.lines.flatMap(({ struck }) => struck),
      asPart: opening.name ? withPart({ unplaced: body }, group.rest) : undefined,
    };
  });
  // Numbers in sequence may yet be beds, so they are offered as a column that isn't used.
  return { columns: [...roles, null].map((role) => ({ heading: '', role })), rows, isMessage: true };
}
