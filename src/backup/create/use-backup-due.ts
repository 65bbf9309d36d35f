import { useLiveQuery } from '@/db/use-notebook';
import { useToday } from '@/time/use-now';
import { isBackupDue } from './backup-due';

export function useBackupDue(): boolean {
  const key = ['backup-due', useToday()];
  return useLiveQuery({ key, read: isBackupDue, topics: ['settings', 'roster'] }).data ?? false;
}
