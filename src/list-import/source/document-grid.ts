import { requireWithin } from '../refusal';
import type { Row } from '../table';
import { headsPatients, saysSomething } from './find-table';
import { gridRow, mergedCells, textOf, type Run } from './grid';
import { TITLE_ROWS } from './headings';

interface GridLine {
  cells: Run[][];
  hidden?: boolean;
  marks?: Pick<Row, 'skip' | 'doubt'>;
}

interface OpenTable {
  lines: GridLine[];
  row?: GridLine;
  above?: GridLine;
  cell?: Run[];
  /** For each column, how many more rows its last cell reaches down. */
  reaches: number[];
}

const DEEPEST_NESTING = 20;

const hasWords = (runs: readonly Run[]): boolean => runs.some(({ text }) => saysSomething(text));

/** Collects a document's tables, and the paragraphs between them, as one grid. HTML and Word both feed it. */
export class DocumentGrid {
  readonly hiddenColumns = new Set<number>();
  hasTable = false;
  private readonly lines: GridLine[] = [];
  private readonly open: OpenTable[] = [];
  private paragraph: Run[] = [];
  /** That of the last table with a patient list's headings. */
  private listWidth?: number;
  private depth = 0;

  write(text: string, look?: Omit<Run, 'text'>): void {
    (this.open.at(-1)?.cell ?? this.paragraph).push({ text, struck: look?.struck, raised: look?.raised });
  }

  endLine(): void {
    const cell = this.open.at(-1)?.cell;
    if (cell) {
      while (cell.at(-1)?.text.trim() === '') cell.pop();
      cell.push({ text: '\n' });
    } else {
      if (hasWords(this.paragraph)) this.lines.push({ cells: [this.paragraph], marks: { skip: 'title' } });
      this.paragraph = [];
    }
  }

  /** Whether the next text would start a line, or follow a space. */
  get afterSpace(): boolean {
    return /^\s?$/.test((this.open.at(-1)?.cell ?? this.paragraph).at(-1)?.text.slice(-1) ?? '');
  }

  startTable(): void {
    this.endLine();
    if (++this.depth <= DEEPEST_NESTING) this.open.push({ lines: [], reaches: [] });
  }

  startRow(hidden = false): void {
    this.endRow();
    const table = this.open.at(-1);
    if (table) table.row = { cells: [], hidden };
  }

  startCell({ rows = 1, hidden = false } = {}): void {
    const table = this.open.at(-1);
    if (!table) return;
    const { cells } = (table.row ??= { cells: [] });
    this.fillFromAbove(table);
    if (hidden && !table.row.hidden) this.hiddenColumns.add(cells.length);
    table.reaches[cells.length] = rows - 1;
    requireWithin('columns', cells.push((table.cell = [])));
  }

  /** Adds empty cells, for the further columns that the last one spans. */
  pad(columns: number): void {
    const table = this.open.at(-1);
    for (let added = 0; table?.row && added < columns; added += 1) {
      const { cells } = table.row;
      table.reaches[cells.length] = table.reaches[cells.length - 1] ?? 0;
      requireWithin('columns', cells.push([]));
    }
  }

  /** A ward or a name that is merged down several rows belongs to each of them. */
  repeatCellAbove(): void {
    const { row, above } = this.open.at(-1) ?? {};
    row?.cells.splice(-1, 1, above?.cells[row.cells.length - 1] ?? []);
  }

  endCell(): void {
    const table = this.open.at(-1);
    if (table) table.cell = undefined;
  }

  endTable(): void {
    if (this.depth === 0 || this.depth-- > DEEPEST_NESTING) return;
    this.endRow();
    const { lines } = this.open.pop()!;
    const headings = lines.slice(0, TITLE_ROWS).find(({ cells }) => headsPatients({ cells: cells.map(textOf) }));
    // A table within a cell is that cell's text, unless the outer one only lays out the page.
    if (this.open.length > 0 && !headings) return this.writeOut(lines);
    this.hasTable ||= lines.length > 0;
    this.listWidth = headings?.cells.length ?? this.listWidth;
    const unlikeList = !!this.listWidth && !lines.some(({ cells }) => cells.length === this.listWidth);
    for (const line of lines) this.lines.push(unlikeList ? { ...line, marks: { doubt: 'shifted' } } : line);
    requireWithin('rows', this.lines.length - TITLE_ROWS);
  }

  rows(): Row[] {
    return this.lines.map(({ cells, hidden, marks }, index) => ({
      ...gridRow(index + 1, cells, hidden),
      merged: mergedCells(cells, this.lines[index - 1]?.cells),
      ...marks,
    }));
  }

  /** A document with no table, as a message. Struck words are marked as chat apps mark them. */
  asText(): string {
    const marked = ({ text, struck }: Run): string => (struck && text.trim() ? ` ~${text.trim()}~ ` : text);
    return this.lines.map(({ cells }) => cells.flat().map(marked).join('')).join('\n');
  }

  private endRow(): void {
    const table = this.open.at(-1);
    if (!table?.row) return;
    this.fillFromAbove(table);
    if (table.row.cells.some(hasWords)) requireWithin('rows', table.lines.push(table.row) - TITLE_ROWS);
    [table.above, table.row, table.cell] = [table.row, undefined, undefined];
  }

  private fillFromAbove({ row, above, reaches }: OpenTable): void {
    for (let column = row!.cells.length; reaches[column]! > 0; column += 1) {
      reaches[column]! -= 1;
      row!.cells.push(above?.cells[column] ?? []);
    }
  }

  private writeOut(lines: readonly GridLine[]): void {
    for (const { cells } of lines) {
      for (const runs of cells) {
        for (const run of runs) this.write(run.text === '\n' ? ' ' : run.text, run);
        if (!this.afterSpace) this.write(' ');
      }
      this.endLine();
    }
  }
}
