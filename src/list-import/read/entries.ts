import {
  isProse,
  namesSomeone,
  showsPerson,
  withPart,
  type Doubt,
  type Role,
  type Row,
  type SkipReason,
  type Table,
} from '../table';
import { wholeName } from './cell-values';
import type { Remark, Source } from './listed-patient';
import { looksLikeName } from './names';
import { reasonToSkip, saysGone, wardAnnounced } from './other-rows';
import { writtenIn } from './written-row';

/** What the user has said about one row. */
export interface Correction {
  /** It is no patient, but more about the one above, or a heading. */
  as?: 'joined' | 'ward' | 'bay';
  /** It is a patient with these values, which take in the rows on `lines`. */
  edit?: Pick<Source, 'written' | 'lines'>;
  /** The record that it is, or null for nobody here. */
  recordId?: string | null;
}

/** By line. */
export type Corrections = Readonly<Partial<Record<number, Correction>>>;

/** A row on its way to being a patient or a skipped line. */
export interface Entry extends Source {
  row: Row;
  correction: Correction;
  skip: SkipReason | null;
  doubt?: Doubt;
  /** Its text, if it holds just one thing and so may be a heading. */
  alone?: string;
  remarks: Remark[];
}

/** A table of the team may follow the list, with these where its beds were. */
const STAFF_GRADE = /^(fy ?\d|sho|spr|reg(istrar)?|consultant|intern|resident|attending)$/i;

/** An edit settles these, since the user has then read the row. */
const SETTLED_BY_EDIT: readonly (Doubt | undefined)[] = ['unclear', 'between', 'shifted'];

/** What a row says, if that is one thing. A label, a count of patients or a column that isn't used may stand beside it. */
function loneText(cells: readonly string[], { columns, isMessage }: Table): string | undefined {
  const filled = cells.filter(Boolean);
  if (filled.length === 1 || isMessage) return filled.length === 1 ? filled[0] : undefined;
  const [first = '', second = ''] = filled;
  if (filled.length === 2 && (first.endsWith(':') || /^\(?\d+ (patients?|pts)/i.test(second))) return filled.join('\t');
  const [at = -1, ...others] = columns.flatMap(({ role }, index) => (role && cells[index] ? index : []));
  const text = others.length === 0 ? cells[at] : undefined;
  return text && (!namesSomeone(columns[at]!.role) || wardAnnounced(text)) ? text : undefined;
}

/** A ward or a bay that is merged down several patients is theirs. Anything else may be only the first one's. */
function mergedRemarks({ cells, merged }: Row, { columns }: Table): Remark[] {
  if (!merged?.length) return [];
  const shared = columns.flatMap(({ role }, index): Remark[] =>
    role && cells[index] && merged.includes(cells[index]) ? [{ role, written: cells[index], cause: 'fromAbove' }] : [],
  );
  if (shared.some(({ role }) => role === 'name')) return [];
  return shared.filter(({ role }) => role !== 'ward' && role !== 'room');
}

function entryOf(row: Row, table: Table, correction: Correction, mostRowsSayMore: boolean): Entry {
  const { columns, isMessage, inferred } = table;
  let { cells, doubt, struck = [] } = row;
  let written = writtenIn(cells, columns);
  if (
    row.whole &&
    !/^\P{N}+$/u.test(wholeName(written)) &&
    wholeName(writtenIn(row.whole, columns)) !== wholeName(written)
  ) {
    [cells, doubt, struck, written] = [row.whole, doubt ?? 'struck', [], writtenIn(row.whole, columns)];
  }
  const filled = cells.filter(Boolean);
  const text = row.text ?? (row.whole ?? cells).filter(Boolean).join('\t');
  const common = { row, correction, line: row.line, lines: [row.line], text };
  if (correction.edit && !correction.as) {
    const left = SETTLED_BY_EDIT.includes(doubt) ? undefined : doubt;
    return { ...common, written: correction.edit.written, skip: null, doubt: left, remarks: [] };
  }

  const name = wholeName(written);
  const alone = loneText(cells, table);
  const unheaded = (isMessage && !row.labelled) || inferred;
  if (cells.some((cell, index) => !columns[index]?.role && saysGone(cell))) doubt ??= 'gone';
  if (!isMessage && alone && mostRowsSayMore && (!!cells[0] || !looksLikeName(name))) doubt ??= 'unclear';
  if (STAFF_GRADE.test(written.bed ?? '')) doubt ??= 'unclear';
  if (unheaded && !showsPerson(written)) doubt ??= 'nameOnly';
  const remarks = [
    ...struck.map((words): Remark => ({ written: words, cause: 'struck' })),
    ...mergedRemarks(row, table),
    ...(row.guessed ?? []).flatMap((role): Remark[] =>
      written[role] ? [{ role, written: written[role], cause: 'guessed' }] : [],
    ),
  ];
  const skip = row.skip ?? reasonToSkip(name, row.text ?? filled[0] ?? '', written);
  return { ...common, written, alone, doubt, remarks, skip };
}

export function entriesOf(table: Table, corrections: Corrections): Entry[] {
  const { rows } = table;
  const mostRowsSayMore = rows.filter(({ cells }) => cells.filter(Boolean).length > 2).length >= rows.length / 2;
  return rows.map((row) => entryOf(row, table, corrections[row.line] ?? {}, mostRowsSayMore));
}

/** Exports and wrapped reports carry on in a row that has text alone, or repeats only the MRN. */
function carriesOn({ skip, written, doubt }: Entry, above: Entry): boolean {
  const roles = Object.keys(written) as Role[];
  const repeats = (role: Role): boolean => written[role] === above.written[role];
  return (
    skip === 'noName' && !doubt && showsPerson(above.written) && roles.every((role) => isProse(role) || repeats(role))
  );
}

/** Joins to the patient above each row that the user says is theirs, or that can be nobody else's. */
export function joinEntries(entries: readonly Entry[], { isMessage }: Table): void {
  let above: Entry | undefined;
  let adjacent = false;
  for (const entry of entries) {
    const asked = entry.correction.as === 'joined';
    if (!above || !(asked || (adjacent && !isMessage && carriesOn(entry, above)))) {
      adjacent = !entry.skip;
      if (adjacent) above = entry;
      continue;
    }
    const unread = entry.skip && entry.skip !== 'noName';
    const part = entry.row.asPart ?? (unread ? { unplaced: entry.text } : entry.written);
    if (!above.correction.edit?.lines.includes(entry.line)) above.written = withPart(above.written, part);
    if (!asked && !above.correction.edit) above.remarks.push({ written: entry.text, cause: 'carriedOn' });
    above.remarks.push(...entry.remarks);
    above.lines.push(entry.line);
    above.text += `\n${entry.text}`;
    entry.skip = 'joined';
  }
}
