import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Notebook, Reader } from '@/db/notebook';
import { changeSettings, readSettings } from '@/preferences/settings-queries';

const QUIET_DAYS = 7;
/** Work happens in a table's newest rows, and looking no further keeps a large notebook as quick as a small one. */
const NEWEST_ROWS = 500;

const CHANGED_SINCE = ['patient', 'note', 'followUp'].map(
  (table) => `EXISTS (SELECT 1 FROM (SELECT updatedAt FROM ${table} ORDER BY rowid DESC LIMIT ${NEWEST_ROWS})
    WHERE updatedAt > ?)`,
);

/** A time in the future comes from a wrong clock. Left standing, it would silence the reminder when it came round. */
export async function forgetFutureBackup(notebook: Notebook): Promise<void> {
  const ahead = await notebook.read(async (reader) => {
    const { lastBackupAt } = await readSettings(reader);
    return !!lastBackupAt && differenceInCalendarDays(reader.now, lastBackupAt) < 0;
  });
  if (ahead) await changeSettings(notebook, { lastBackupAt: null });
}

/** True once a week has passed since the last backup, or since setup, and patients' records have changed in it. */
export async function isBackupDue(reader: Reader): Promise<boolean> {
  const { lastBackupAt, noticeAcceptedAt } = await readSettings(reader);
  const days = differenceInCalendarDays(reader.now, lastBackupAt ?? noticeAcceptedAt);
  if (days >= 0 && days < QUIET_DAYS) return false;
  // A time in the future says nothing of what the backup holds.
  const since = CHANGED_SINCE.map(() => (days < 0 ? '' : (lastBackupAt ?? '')));
  const [row] = await reader.execute(`SELECT ${CHANGED_SINCE.join(' OR ')}`, since);
  return row?.[0] === 1;
}
