import type { Settings } from '@/db/schema';
import { useWords } from '@/i18n/use-words';
import { describeTime } from '@/time/describe-time';
import { useToday } from '@/time/use-now';

/** When the last backup was made, in words. */
export function useLastBackup({ lastBackupAt }: Settings): string {
  const words = useWords();
  const today = useToday();
  const { last, never } = words.settings.backup;
  return lastBackupAt ? last(describeTime(lastBackupAt, today, words)) : never;
}
