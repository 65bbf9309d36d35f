import { router } from 'expo-router';
import FileLock from 'lucide-react-native/icons/file-lock';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/Banner';
import { useBackupDue } from './create/use-backup-due';

export function BackupNudge(): ReactNode {
  const { title, action } = useWords().backup.nudge;
  if (!useBackupDue()) return null;
  return (
    <Banner icon={FileLock} title={title} action={{ label: action, onPress: () => router.push('/backup/full') }} />
  );
}
