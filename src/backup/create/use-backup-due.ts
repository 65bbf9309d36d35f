import { useEffect } from 'react';
import { useLiveQuery, useNotebook } from '@/db/use-notebook';
import { useToday } from '@/time/use-now';
import { forgetFutureBackup, isBackupDue } from './backup-due';

export function useBackupDue(): boolean {
  const [notebook, today] = [useNotebook(), useToday()];
  useEffect(() => void forgetFutureBackup(notebook).catch(() => undefined), [notebook, today]);
  const key = ['backup-due', today];
  return useLiveQuery({ key, read: isBackupDue, topics: ['settings', 'roster'] }).data ?? false;
}
