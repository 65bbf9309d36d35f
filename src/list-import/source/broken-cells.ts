import { readDetails, readNameCell } from '../message/sentence';
import { mayBeSomeone } from '../read/names';
import { bayAnnounced, isFooter, mayBePlace, saysGone, wardAnnounced } from '../read/other-rows';
import { isProse, namesSomeone, type Role, type Row } from '../table';
import { headsPatients } from './find-table';
import { columnsUnder, TITLE_ROWS } from './headings';

// A table that is copied from Word as text has tabs between its cells, and nothing to tell a line break within a cell
// from the end of a row. Only the count of tabs and the look of the first column can.

const BED_LIKE =
  /^(?!\p{N}{2,3} ?[mf]$)((bed|bay|side room|room|سرير) )?\p{L}{0,4}[ -]?\p{N}{1,4}([ ./-]?\p{L}|[ ./-]\p{N}{1,2})?$/iu;

const opensWithName = (cell = ''): boolean => mayBeSomeone(readNameCell(cell.slice(0, 200))?.name ?? cell.trim());

function startsRow({ cells }: Row, roles: readonly (Role | null)[]): boolean {
  const [first = ''] = cells;
  if (namesSomeone(roles[0]!)) return opensWithName(first) || (roles[0] !== 'name' && !/\p{N}/u.test(first));
  if (cells.length === 1) return false;
  return (
    BED_LIKE.test(first.trim()) ||
    (!readDetails(first) && opensWithName(cells[roles.findIndex(namesSomeone)])) ||
    (roles[0] === 'mrn' && /\d{4}/.test(first))
  );
}

function joined(pieces: readonly Row[]): Row {
  const cells = [...pieces[0]!.cells];
  for (const piece of pieces.slice(1)) cells.push(`${cells.pop()}\n${piece.cells[0]}`, ...piece.cells.slice(1));
  return { ...pieces[0]!, cells };
}

/** Where the row that starts at `from` has exactly its share of tabs, or `from` itself if it never has. */
function endOfRow(lines: readonly Row[], from: number, roles: readonly (Role | null)[]): number {
  let width = lines[from]!.cells.length;
  let at = from;
  while (width < roles.length && lines[at + 1]) {
    const line = lines[++at]!;
    if ((line.cells.length > 1 || width === 1) && startsRow(line, roles)) return from;
    width += line.cells.length - 1;
  }
  return width === roles.length ? at : from;
}

/** Puts together rows that line breaks within their cells have split. What doesn't add up is doubted. */
export function mendBrokenCells(all: readonly Row[]): readonly Row[] {
  const top = all.slice(0, TITLE_ROWS).findIndex(headsPatients);
  const quotesItsBreaks = all.some(({ cells }) => cells.some((cell) => cell.includes('\n')));
  if (top < 0 || quotesItsBreaks) return all;
  const columns = columnsUnder(all[top]!.cells.map((cell) => cell.trim()));
  const roles = columns.map(({ role }) => role);
  const lines = all.slice(top + 1);
  const grouped = lines[0]?.cells.length === 1 && !startsRow(lines[0], roles);
  const lastRole = roles.at(-1)!;
  const standsAlone = (text: string): boolean =>
    isFooter(text) ||
    saysGone(text) ||
    bayAnnounced(text) !== null ||
    ((grouped || !!wardAnnounced(text)) && mayBePlace(text));

  const rows: Row[] = [];
  let broken = false;
  for (let at = 0; at < lines.length; at += 1) {
    const [line, above] = [lines[at]!, rows.at(-1)];
    const alone = line.cells.length === 1 && !startsRow(line, roles);
    const text = line.cells[0]!.trim();
    if (!alone) {
      const end = endOfRow(lines, at, roles);
      broken ||= end > at;
      rows.push(joined(lines.slice(at, end + 1)));
      at = end;
    } else if (
      above?.cells[roles.length - 1] &&
      (!lastRole || isProse(lastRole) || lastRole === 'name') &&
      !BED_LIKE.test(text) &&
      !standsAlone(text)
    ) {
      above.cells[roles.length - 1] += `\n${text}`;
      if (lastRole && mayBeSomeone(text)) above.guessed = [lastRole];
    } else rows.push(line);
  }

  const isPiece = (row?: Row): boolean => !!row && row.cells.length > 1 && row.cells.length < roles.length;
  const isStray = (row?: Row): boolean =>
    isPiece(row) && !!row!.cells[0] && !startsRow(row!, roles) && !namesSomeone(roles[0]!);
  const doubted = rows.map((row, at): Row =>
    isPiece(row) && (broken || isStray(row) || isStray(rows[at + 1])) ? { ...row, doubt: 'shifted' } : row,
  );
  return [...all.slice(0, top + 1), ...doubted];
}
