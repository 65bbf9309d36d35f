import { unzipSync } from 'fflate/browser';
import type { Sheet } from 'hucre/xlsx';
import { LIST_LIMITS, ListRefusal, MEGABYTE, requireWithin } from '../refusal';
import { refusedTable, tableOrRefusal, type Row, type Table } from '../table';
import { findTable, plainText } from './find-table';
import { TITLE_ROWS } from './headings';

const LAST_SHEET_ROW = 1_048_576;
const GREATEST_DEFLATE_RATIO = 1032;

/** Reads only the zip's directory. The reader holds each part to its stated size, unless that is zero. */
function unpackedSize(bytes: Uint8Array): number {
  let total = 0;
  unzipSync(bytes, {
    filter({ size, originalSize }) {
      total += originalSize || size * GREATEST_DEFLATE_RATIO;
      return false;
    },
  });
  return total;
}

function cellText(value: unknown, format = ''): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // An MRN that shows as 00123 is often the number 123 in the format 00000.
  if (Number.isInteger(value) && /^0+$/.test(format)) return String(value).padStart(format.length, '0');
  return plainText(String(value ?? ''));
}

const isFilled = (values: readonly unknown[]): boolean => values.some((value) => value !== null);
const isHidden = ({ hidden, veryHidden }: Sheet): boolean => !!(hidden || veryHidden);

function rowsOf(sheet: Sheet): Row[] {
  const rows = new Map<number, Row>();
  for (const [index, values] of sheet.rows.entries()) {
    if (!isFilled(values)) continue;
    const styles = values.map((_, column) => sheet.cells?.get(`${index},${column}`)?.style);
    const cells = values.map((value, column) => cellText(value, styles[column]?.numFmt));
    const struck = cells.some((cell, column) => cell && styles[column]?.font?.strikethrough) ? 'struck' : undefined;
    rows.set(index, { line: index + 1, cells, doubt: sheet.rowDefs?.get(index)?.hidden ? 'hidden' : struck });
  }
  // A ward or a name that is merged down several rows belongs to each of them.
  for (const { startRow, endRow, startCol } of sheet.merges ?? []) {
    const text = rows.get(startRow)?.cells[startCol];
    for (let index = startRow + 1; text && index <= Math.min(endRow, sheet.rows.length); index += 1) {
      rows.get(index)?.cells.splice(startCol, 1, text);
    }
  }
  return [...rows.values()];
}

/** A table for each visible sheet that holds anything. One that can't be read is given as its refusal. */
export async function workbookTables(bytes: Uint8Array): Promise<Table[]> {
  const { colToLetter, readXlsx } = await import('hucre/xlsx');
  // One column past the limit shows that a sheet passes it.
  const range = `A1:${colToLetter(LIST_LIMITS.columns)}${LAST_SHEET_ROW}`;
  // The reader fills in every empty cell, so further out only the rows that can hold headings are read.
  const farHeadings = { range: `${colToLetter(LIST_LIMITS.columns)}1:XFD${TITLE_ROWS}`, maxRows: TITLE_ROWS };
  let sheets: { sheet: string; rows: Row[] }[];
  let hiddenSheets: string[];
  let tooWide: Sheet[];
  try {
    requireWithin('unpackedMegabytes', unpackedSize(bytes) / MEGABYTE);
    const filled = (await readXlsx(bytes, { readStyles: true, range })).sheets.filter(({ rows }) =>
      rows.some(isFilled),
    );
    sheets = filled.filter((sheet) => !isHidden(sheet)).map((sheet) => ({ sheet: sheet.name, rows: rowsOf(sheet) }));
    hiddenSheets = filled.filter(isHidden).map(({ name }) => name);
    tooWide = (await readXlsx(bytes, farHeadings)).sheets.filter(({ rows }) => rows.some((row) => row.some(Boolean)));
  } catch (error) {
    throw error instanceof ListRefusal ? error : new ListRefusal('damagedWorkbook');
  }
  if (sheets.length === 0) throw new ListRefusal(hiddenSheets.length > 0 ? 'hiddenSheet' : 'empty');
  return sheets.map(({ sheet, rows }) => ({
    ...(tooWide.some(({ name }) => name === sheet)
      ? refusedTable(new ListRefusal('columns', LIST_LIMITS.columns))
      : tableOrRefusal(() => findTable(rows))),
    sheet,
    hiddenSheets,
  }));
}
