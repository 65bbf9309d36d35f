import type { Row, Table } from '../table';
import { findTable, plainText, saysSomething } from './find-table';

/** A stretch of a cell's text. */
export interface Run {
  text: string;
  struck?: boolean;
  raised?: boolean;
}

export function textOf(runs: readonly Run[]): string {
  // Or ten to the ninth would read as 109.
  const written = ({ text, raised }: Run, at: number): string =>
    raised && !runs[at - 1]?.raised && /^\d-?\d/.test(`${runs[at - 1]?.text.slice(-1)}${text}`) ? `^${text}` : text;
  return plainText(runs.length === 1 ? runs[0]!.text : runs.map(written).join('')).trim();
}

/** A cell that is merged down several rows has the very same runs in each. */
export function mergedCells(cells: readonly Run[][], above: readonly Run[][] = []): string[] {
  return cells.filter((runs, column) => runs === above[column]).map(textOf);
}

/** A row as it looks, which is without its struck words. One that is struck from end to end is kept, and doubted. */
export function gridRow(line: number, cells: readonly (readonly Run[])[], hidden = false): Row {
  const whole = cells.map(textOf);
  const doubt = hidden ? 'hidden' : undefined;
  if (!cells.some((runs) => runs.some(({ struck }) => struck))) return { line, cells: whole, doubt };
  const kept = cells.map((runs) => textOf(runs.filter(({ struck }) => !struck)).replace(/\n\s*\n/g, '\n'));
  if (!kept.some(saysSomething)) return { line, cells: whole, doubt: doubt ?? 'struck' };
  const struck = cells.map((runs) => textOf(runs.map((run) => (run.struck ? run : { text: ' ' })))).filter(Boolean);
  return { line, cells: kept, whole, struck, doubt };
}

/** Finds the table among the columns that can be seen, and names the others. */
export function visibleTable(rows: readonly Row[], hidden: ReadonlySet<number>): Table {
  const filled = [...hidden].filter((column) => rows.some(({ cells }) => cells[column]));
  if (filled.length === 0) return findTable(rows);
  const visible = (cells: string[]): string[] => cells.map((cell, column) => (hidden.has(column) ? '' : cell));
  const table = findTable(
    rows.map((row) => ({ ...row, cells: visible(row.cells), whole: row.whole && visible(row.whole) })),
  );
  const headings = rows.find(({ line }) => line === table.headingLine)?.cells ?? [];
  return { ...table, hiddenColumns: filled.map((column) => headings[column] || String(column + 1)) };
}
