import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { FilesPort, TemporaryFile } from '@/ports/files';
import { ListRefusal, MEGABYTE, requireWithin } from '../refusal';
import { refusedTable, type Table } from '../table';
import { textTable } from './text-table';
import { workbookTables } from './workbook';

export interface PickedList {
  fileName: string;
  tables: Table[];
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ListRefusal('encoding');
  }
}

/** A file is judged by its first bytes, since pickers report names and types loosely. */
async function tablesIn(file: TemporaryFile): Promise<Table[]> {
  requireWithin('megabytes', file.size / MEGABYTE);
  const bytes = await file.read(0, file.size);
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (signature === 'PK\x03\x04') return workbookTables(bytes);
  if (signature === '\xd0\xcf\x11\xe0') throw new ListRefusal('oldWorkbook');
  if (/^(%PDF|\x89PNG|\xff\xd8\xff)/.test(signature)) throw new ListRefusal('notAList');
  return [textTable(decode(bytes))];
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
