import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { Button, IconButton } from '@/ui/Button';
import { tellLock } from './lock-store';
import { useLock } from './use-lock';

/** Shows nothing while the lock is off. */
export function LockNowButton({ round }: { round?: boolean }): ReactNode {
  const label = useWords().lock.lockNow;
  if (!useLock(({ policy }) => policy.lockEnabled)) return null;
  const button = { label, icon: LockKeyhole, onPress: () => tellLock({ type: 'lock-now' }) };
  return round ? <IconButton {...button} /> : <Button small look="secondary" {...button} />;
}
