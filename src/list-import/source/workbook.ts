import { Parser } from 'htmlparser2';
import type { Cell, Sheet } from 'hucre/xlsx';
import { format } from 'numfmt';
import { LIST_LIMITS, ListRefusal } from '../refusal';
import { refusedTable, tableOrRefusal, type Table } from '../table';
import { gridRow, mergedCells, visibleTable, type Run } from './grid';
import { TITLE_ROWS } from './headings';
import { officePart } from './office-file';

const LAST_SHEET_ROW = 1_048_576;
/** The names of the tabs that hold cells. The reader refuses a whole workbook if it is asked for a chart's tab. */
function worksheetNames(bytes: Uint8Array): Set<string | undefined> {
  const tagsIn = (path: RegExp): Record<string, string>[] => {
    const tags: Record<string, string>[] = [];
    new Parser({ onopentag: (_, given) => tags.push(given) }, { xmlMode: true }).end(officePart(bytes, path));
    return tags;
  };
  const links = tagsIn(/_rels\/workbook\d?\.xml\.rels$/);
  const ids = new Set(links.flatMap(({ Id, Type }) => (Type?.endsWith('/worksheet') ? Id : [])));
  const tabs = tagsIn(/workbook\d?\.xml$/);
  const isLinked = (tab: Record<string, string>): boolean =>
    Object.keys(tab).some((key) => key.endsWith(':id') && ids.has(tab[key]));
  return new Set(tabs.filter(isLinked).map(({ name }) => name));
}

function cellText(value: unknown, pattern = 'General'): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // An MRN that shows as 012-34-56 is often the number 123456. General and scientific formats would round a long one.
  if (typeof value !== 'number' || /^(general|@)$|0e\+/i.test(pattern)) return String(value ?? '');
  return format(pattern, value, { throws: false, invalid: String(value) });
}

function runsOf(value: unknown, cell?: Cell): Run[] {
  const struck = cell?.style?.font?.strikethrough;
  if (value === null) return [];
  if (!cell?.richText) return [{ text: cellText(value, cell?.style?.numFmt), struck }];
  return cell.richText.map(({ text, font }) => ({
    text,
    struck: font ? font.strikethrough : struck,
    raised: font?.vertAlign === 'superscript',
  }));
}

const isFilled = (values: readonly unknown[]): boolean => values.some((value) => value !== null);
const isHidden = ({ hidden, veryHidden }: Sheet): boolean => !!(hidden || veryHidden);

function sheetTable(sheet: Sheet): Table {
  const rows = new Map<number, Run[][]>();
  for (const [index, values] of sheet.rows.entries()) {
    if (isFilled(values))
      rows.set(
        index,
        values.map((value, column) => runsOf(value, sheet.cells?.get(`${index},${column}`))),
      );
  }
  // A ward or a name that is merged down several rows belongs to each of them.
  for (const { startRow, endRow, startCol } of sheet.merges ?? []) {
    const runs = rows.get(startRow)?.[startCol];
    for (let index = startRow + 1; runs && index <= Math.min(endRow, sheet.rows.length); index += 1) {
      rows.get(index)?.splice(startCol, 1, runs);
    }
  }
  return visibleTable(
    [...rows].map(([index, cells]) => ({
      ...gridRow(index + 1, cells, sheet.rowDefs?.get(index)?.hidden),
      merged: mergedCells(cells, rows.get(index - 1)),
    })),
    new Set(sheet.columns?.flatMap((column, index) => (column?.hidden || column?.width === 0 ? index : []))),
  );
}

/** A table for each visible sheet that holds anything. One that can't be read is given as its refusal. */
export async function workbookTables(bytes: Uint8Array): Promise<Table[]> {
  const { colToLetter, readXlsx } = await import('hucre/xlsx');
  // One column past the limit shows that a sheet passes it.
  const range = `A1:${colToLetter(LIST_LIMITS.columns)}${LAST_SHEET_ROW}`;
  // The reader fills in every empty cell, so further out only the rows that can hold headings are read.
  const farHeadings = { range: `${colToLetter(LIST_LIMITS.columns)}1:XFD${TITLE_ROWS}`, maxRows: TITLE_ROWS };
  const names = worksheetNames(bytes);
  const sheets = ({ name }: { name: string }): boolean => names.has(name);
  try {
    const filled = (await readXlsx(bytes, { readStyles: true, range, sheets })).sheets.filter(({ rows }) =>
      rows.some(isFilled),
    );
    const hiddenSheets = filled.filter(isHidden).map(({ name }) => name);
    if (filled.length === hiddenSheets.length) throw new ListRefusal(filled.length > 0 ? 'hiddenSheet' : 'empty');
    const tooWide = (await readXlsx(bytes, { ...farHeadings, sheets })).sheets.filter(({ rows }) =>
      rows.some((row) => row.some(Boolean)),
    );
    return filled
      .filter((sheet) => !isHidden(sheet))
      .map((sheet) => ({
        ...(tooWide.some(({ name }) => name === sheet.name)
          ? refusedTable(new ListRefusal('columns', LIST_LIMITS.columns))
          : tableOrRefusal(() => sheetTable(sheet))),
        sheet: sheet.name,
        hiddenSheets,
      }));
  } catch (error) {
    throw error instanceof ListRefusal ? error : new ListRefusal('damagedFile');
  }
}
