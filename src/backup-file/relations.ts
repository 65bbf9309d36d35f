import { BACKUP_TABLES, TABLES, type BackupTable } from '@/tables';
import { BackupError } from './backup-error';
import type { BackupKind } from './header';
import type { BackupLine } from './rows';

export const TABLES_OF: Record<BackupKind, readonly BackupTable[]> = {
  full: BACKUP_TABLES,
  share: BACKUP_TABLES.filter((table) => TABLES[table].shared),
};

/** Gives a check to call on each line in turn. It refuses a repeated id, and a row that comes before its parent. */
export function relationCheck(kind: BackupKind): (line: BackupLine) => void {
  const seen = new Map(TABLES_OF[kind].map((table) => [table, new Set<string>()]));
  const handedOver = new Set<string>();
  const has = (table: BackupTable, id: string): boolean => seen.get(table)!.has(id);
  const isNew = (ids: Set<string>, id: string): boolean => ids.size < ids.add(id).size;

  function fits({ table, row }: BackupLine): boolean {
    const ids = seen.get(table);
    if (!ids) return false;
    if (table === 'settings') return isNew(ids, table);
    if (table === 'idAlias') return isNew(ids, row.foreignId);
    // Its patient may have been deleted too.
    if (table === 'deletedId') return isNew(ids, row.id);
    if (table === 'handover' && !isNew(handedOver, row.patientId)) return false;
    if ('areaId' in row && !has('area', row.areaId)) return false;
    if ('patientId' in row && !has('patient', row.patientId)) return false;
    return isNew(ids, row.id);
  }

  return (line) => {
    if (!fits(line)) throw new BackupError('invalidRows');
  };
}
