import { countsFromOne } from '../read/cell-values';
import { bayAnnounced, wardAnnounced } from '../read/other-rows';
import { ListRefusal, requireWithin } from '../refusal';
import { namesSomeone, valuesIn, type Column, type Role, type Row, type Table } from '../table';
import { columnsUnder, headingScore, joinTiers, roleOfHeading, TITLE_ROWS } from './headings';
import { inferRoles } from './infer-roles';

/** Direction marks and zero-width spaces. The joiners stay, since Persian spelling needs them. */
const INVISIBLE = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffc]/g;

/** A terminal's colours and its end-of-file mark. */
const TERMINAL_CODES = /\x1b\[[\d;]*m|\x1a/g;

const GLUCOSE_OR_GROUP = /^([\d.,]+|(A|B|AB|O) ?(Rh ?D? ?)?([+-](ve)?|pos|neg))$/i;
const OBSTETRIC = /^(gest|ga$|gravid|parity|para$|lmp)/i;

export const LINE_BREAK = /\r\r?\n|[\n\r\v\f\u0085\u2028\u2029]/g;

export function plainText(text: string): string {
  return text
    .replace(LINE_BREAK, '\n')
    .replace(INVISIBLE, '')
    .replace(TERMINAL_CODES, '')
    .replace(/[\u00a0\u2007\u2009\u202f]/g, ' ');
}

/** False for an empty row, and for a rule drawn with dashes. */
export function saysSomething(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

const widthOf = (rows: readonly Row[]): number =>
  Math.max(0, ...rows.map(({ cells }) => cells.findLastIndex(Boolean) + 1));

const hasDigits = ({ cells }: Row): boolean => cells.some((cell) => /\p{N}/u.test(cell));

export const headsPatients = ({ cells }: Pick<Row, 'cells'>): boolean =>
  headingScore(cells) > 1 && columnsUnder(cells).some(({ role }) => namesSomeone(role));

/** Two lists that share their rows would give one patient another's diagnosis. */
function standSideBySide(headings: readonly string[]): boolean {
  const repeated = headings.filter((heading, index) => headings.indexOf(heading) < index);
  return headsPatients({ cells: repeated });
}

function withoutHeadings(rows: Row[]): Table {
  const [first, ...others] = rows.filter(({ cells }) => cells.filter(Boolean).length > 1);
  // Words above numbers are headings, even in a language that isn't known here.
  const header = first && others.length > 0 && !hasDigits(first) && others.every(hasDigits) ? first : undefined;
  const body = header || !first ? others : [first, ...others];
  const roles = inferRoles(Array.from({ length: widthOf(rows) }, (_, column) => valuesIn(first ? body : rows, column)));
  return {
    columns: roles.map((role, index) => ({ role, heading: header?.cells[index] ?? '' })),
    rows: rows.filter((row) => row !== header),
    inferred: true,
  };
}

/** Where each column of a later row of headings belongs. Headings that are new join `headings`. */
function placesAmong(headings: string[], later: readonly string[], secondTier: boolean): number[] {
  const meaning = (heading: string): string => roleOfHeading(heading) ?? heading;
  const meanings = headings.map(meaning);
  const places: number[] = [];
  for (const [index, heading] of later.entries()) {
    const wanted = meaning(heading);
    const alike = [headings.indexOf(heading), ...meanings.flatMap((each, at) => (each === wanted ? at : []))];
    const candidates = secondTier && !heading ? [index] : alike;
    places.push(candidates.find((at) => at in meanings && !places.includes(at)) ?? headings.push(heading) - 1);
  }
  requireWithin('columns', headings.length);
  return places;
}

function underHeadings(rows: Row[], at: number): Table {
  const width = widthOf(rows.slice(at));
  const padded = ({ cells }: Row): string[] => Array.from({ length: width }, (_, index) => cells[index] ?? '');
  const [upper, next] = [padded(rows[at]!), rows[at + 1]];
  const tiered = !!next && !hasDigits(next) && padded(next).some((own, index) => !upper[index] && roleOfHeading(own));
  const headings = tiered ? joinTiers(upper, padded(next)) : upper;
  if (standSideBySide(headings)) throw new ListRefusal('sideBySide');
  let places: number[] | undefined;

  // A list pasted together from several may order its columns differently under each row of headings.
  const body = rows.slice(at + 1).map((row, below): Row => {
    if (tiered && below === 0) return { ...row, skip: 'headings' };
    if (!row.cells.some((cell) => /^\p{L}?\p{N}/u.test(cell)) && headsPatients(row)) {
      places = placesAmong(headings, padded(row), below === 0);
      return { ...row, skip: 'headings' };
    }
    if (!places) return row;
    const placed = (given: readonly string[]): string[] => {
      const cells = headings.map(() => '');
      for (const [index, place] of places!.entries()) cells[place] = given[index] ?? '';
      return cells;
    };
    return { ...row, cells: row.skip ? row.cells : placed(row.cells), whole: row.whole && placed(row.whole) };
  });

  const titles = rows.slice(0, at).map((row): Row => ({ ...row, skip: 'title' }));
  return {
    columns: byTheirCells(columnsUnder(headings), body),
    headingLine: rows[at]!.line,
    rows: [...titles, ...body],
  };
}

/** Some headings mean one thing or another by what stands under them. */
function byTheirCells(columns: readonly Column[], body: readonly Row[]): Column[] {
  const isFree = (role: Role): boolean => columns.every((column) => column.role !== role);
  return columns.map((column, index): Column => {
    if (/^id$/i.test(column.heading) && countsFromOne(valuesIn(body, index))) return { ...column, role: null };
    // BG is also blood glucose or group, and in obstetrics EDD is the date of delivery.
    if (/^bg$/i.test(column.heading) && valuesIn(body, index).some((value) => GLUCOSE_OR_GROUP.test(value)))
      return { ...column, role: null };
    if (/^edd$/i.test(column.heading) && columns.some(({ heading }) => OBSTETRIC.test(heading)))
      return { ...column, role: null };
    if (!/^((current|patient) )?loc(ation)?$|^(ال)?موقع$/i.test(column.heading)) return column;
    const values = valuesIn(body, index);
    const role = values.some((value) => bayAnnounced(value)) ? 'room' : 'ward';
    const namesPlaces =
      !column.role || values.every((value) => /^ward \w+$/i.test(value) || (wardAnnounced(value) && !/\d/.test(value)));
    return namesPlaces && isFree(role) ? { ...column, role } : column;
  });
}

/** Finds the headings in a grid of cells, and what each column holds. */
export function findTable(grid: readonly Row[]): Table {
  const rows = grid
    .filter(({ cells }) => cells.some(saysSomething))
    .map((row) => ({ ...row, cells: row.cells.map((cell) => cell.trim()) }));
  requireWithin('rows', rows.length - TITLE_ROWS);
  requireWithin('columns', widthOf(rows));

  const top = rows.slice(0, TITLE_ROWS);
  let at = top.findIndex(headsPatients);
  if (at < 0) {
    if (headingScore(top.map(({ cells }) => cells[0] ?? '')) > 2) throw new ListRefusal('sideways');
    at = top.findIndex(({ cells }) => headingScore(cells) > 0);
  }
  const table = at < 0 ? withoutHeadings(rows) : underHeadings(rows, at);
  requireWithin('rows', table.rows.filter(({ skip }) => !skip).length);
  return table;
}
