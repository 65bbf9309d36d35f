import Papa from 'papaparse';
import { looksLikeMessage, messageTable } from '../message/message-table';
import { LIST_LIMITS, ListRefusal, MEGABYTE, requireWithin } from '../refusal';
import { LONGEST_LINE, type Row, type Table } from '../table';
import { alignedPieces, alignedRows } from './aligned-rows';
import { mendBrokenCells } from './broken-cells';
import { findTable, LINE_BREAK, plainText, saysSomething } from './find-table';
import { headingScore, TITLE_ROWS } from './headings';

/** Nobody types these within a cell, so lists that use them seldom quote anything. */
const RULED = ['\t', '|', '│'];
const SEPARATORS = [...RULED, ';', ',', '؛', '،'];
const LINES_A_ROW = 50;
/** A spreadsheet may pad a row with empty cells as far as its own last column. */
const WIDEST_SHEET = 16_384;

/** Stops counting at the limit, where parsing would first make millions of cells. */
function isWiderThanAnySheet(line: string, delimiter: string): boolean {
  if (line.length < WIDEST_SHEET) return false;
  return line.replace(/"[^"]+"/g, '').split(delimiter, WIDEST_SHEET + 1).length > WIDEST_SHEET;
}

/** Splits delimited text into rows that know their line. */
export function splitRows(text: string, delimiter: string, quotesAreText = false): Row[] {
  const ruled = RULED.includes(delimiter);
  // Papa takes a quote as text if a space comes before it.
  const input = ruled ? text : text.replace(/(^|[,;،؛]) *("[^"]*(?:""[^"]*)*")/gm, '$1$2');
  const rows: Row[] = [];
  let line = 1;
  let broken = false;
  Papa.parse<string[]>(input, {
    delimiter,
    newline: '\n',
    fastMode: quotesAreText,
    step({ data: cells, errors }, parser) {
      // Two ditto marks read as one quoted cell, which would swallow the patient between them.
      broken = errors.length > 0 || (ruled && cells.some((cell) => cell.includes('\n') && cell.includes(delimiter)));
      if (broken) return parser.abort();
      const whole = cells.join('');
      if (saysSomething(whole)) rows.push({ line, cells });
      requireWithin('rows', rows.length - TITLE_ROWS);
      line += whole.split('\n').length;
    },
  });
  if (!broken) return rows;
  if (ruled) return splitRows(text, delimiter, true);
  throw new ListRefusal('brokenQuote', line);
}

function delimitedTable(text: string, delimiter: string, width: number): Table {
  if (text.split('\n').some((line) => isWiderThanAnySheet(line, delimiter))) {
    throw new ListRefusal('columns', LIST_LIMITS.columns);
  }
  const rows = splitRows(text, delimiter);
  if (delimiter === '\t') return findTable(mendBrokenCells(rows));
  // A separator typed within a cell pushes the rest of its row under the wrong headings.
  const padded = rows.filter(({ cells }) => cells.length > width && !cells.at(-1)).length > rows.length / 3;
  const overflows = ({ cells }: Row): boolean =>
    cells.length > width && (!padded || cells.slice(width).some(saysSomething));
  return findTable(rows.map((row) => (overflows(row) ? { ...row, doubt: 'shifted' } : row)));
}

/** The number of cells in most lines, if most agree. */
function usualWidth(lines: readonly string[][]): number {
  const widths = lines.map((cells) => cells.length);
  return widths.find((width) => widths.filter((each) => each === width).length > widths.length / 2) ?? 0;
}

/** Reads pasted or decoded text as whichever it is: a delimited table, aligned columns or a message. */
export function textTable(written: string, starts?: readonly string[]): Table {
  requireWithin('megabytes', written.length / MEGABYTE);
  requireWithin('rows', written.split(LINE_BREAK, LIST_LIMITS.rows * LINES_A_ROW + 1).length / LINES_A_ROW);
  // Excel's "sep=" line is left empty, so that lines keep their numbers.
  const text = plainText(written).replace(/^"?sep=.*/i, '');
  if (text.includes('\0')) throw new ListRefusal('encoding');
  if (/^(%PDF|\{\\rtf|<[!?a-z]|(\[\s*)?\{\s*")/i.test(text.trimStart())) throw new ListRefusal('notAList');

  const lines = text.split('\n');
  const top = lines
    .filter(saysSomething)
    .slice(0, TITLE_ROWS)
    .map((line) => line.slice(0, LONGEST_LINE));
  if (top.length === 0) throw new ListRefusal('empty');

  // Titles and prose mislead a count of separators, so the one that reveals the most headings wins.
  const trials = SEPARATORS.map((delimiter) => ({
    delimiter,
    rows: top.map((line) => Papa.parse<string[]>(line, { delimiter }).data[0] ?? []),
  }));
  let best = { score: 0, delimiter: '', line: '', width: 0 };
  for (const { delimiter, rows } of [...trials, { delimiter: '', rows: top.map(alignedPieces) }]) {
    for (const [index, cells] of rows.entries()) {
      // A lone "Name:" is a message's label with nothing after it.
      const score = cells.length > 1 || (delimiter === '\t' && !cells[0]?.endsWith(':')) ? headingScore(cells) : 0;
      if (score > best.score) best = { score, delimiter, line: top[index]!, width: cells.length };
    }
  }
  if (best.delimiter) return delimitedTable(text, best.delimiter, best.width);
  if (best.score > 0) return findTable(alignedRows(lines, best.line));

  const regular = trials.find(({ rows }) => usualWidth(rows) > 1);
  if (!regular || (regular.delimiter !== '\t' && looksLikeMessage(regular.rows))) return messageTable(lines, starts);
  return delimitedTable(text, regular.delimiter, usualWidth(regular.rows));
}
