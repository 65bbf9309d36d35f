import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { ClipboardPort } from '@/ports/clipboard';
import type { FilesPort, TemporaryFile } from '@/ports/files';
import { ListRefusal, MEGABYTE, requireWithin } from '../refusal';
import { hasNames, refusedTable, tableOrRefusal, type Table } from '../table';
import { htmlTable } from './html-table';
import { officePart } from './office-file';
import { textTable } from './text-table';
import { wordTable } from './word-table';
import { workbookTables } from './workbook';

export interface PickedList {
  /** Null for a table from the clipboard. */
  fileName: string | null;
  tables: Table[];
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ListRefusal('encoding');
  }
}

export async function officeTables(bytes: Uint8Array): Promise<Table[]> {
  const body = officePart(bytes, /^word\/document\d?\.xml$/);
  return body === undefined ? workbookTables(bytes) : [wordTable(body)];
}

/** A file is judged by its first bytes, since pickers report names and types loosely. */
async function tablesIn(file: TemporaryFile): Promise<Table[]> {
  requireWithin('megabytes', file.size / MEGABYTE);
  const bytes = await file.read(0, file.size);
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (signature === 'PK\x03\x04') return officeTables(bytes);
  if (signature === '\xd0\xcf\x11\xe0') throw new ListRefusal('oldWorkbook');
  if (/^(%PDF|\x89PNG|\xff\xd8\xff)/.test(signature)) throw new ListRefusal('notAList');
  const text = decode(bytes);
  // Many hospital systems save a web page under the name .xls.
  return [text.trimStart().startsWith('<') ? htmlTable(text) : textTable(text)];
}

/** The clipboard's table, if it holds one of patients. Only this form keeps a cell's lines and struck words apart. */
export async function pastedTable(clipboard: ClipboardPort): Promise<PickedList | null> {
  const html = await clipboard.readHtml();
  const table = /<table/i.test(html) && tableOrRefusal(() => htmlTable(html));
  return table && hasNames(table) && !table.inferred ? { fileName: null, tables: [table] } : null;
}

/** Null if the user cancels. The picker's copy is deleted whatever it holds. */
export async function pickList(files: FilesPort): Promise<PickedList | null> {
  const file = await files.pick();
  if (!file) return null;
  try {
    return { fileName: file.name, tables: await tablesIn(file).catch((error: unknown) => [refusedTable(error)]) };
  } finally {
    await file.remove();
  }
}
