import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { usePorts } from '@/ports/use-ports';
import { Banner } from '@/ui/Banner';
import { useReminders } from './use-reminders';

/** Says what stands in the way of reminders, and leads to the cure. `expected` is whether any item is still ahead. */
export function RemindersBanner({ expected }: { expected: boolean }): ReactNode {
  const { off, inexact, failed } = useWords().followUps.reminders;
  const { reminders } = usePorts();
  const { status, scheduler } = useReminders();
  if (status === null || status === 'on' || (status === 'unasked' && !expected)) return null;

  const { action, onPress, ...notice } = {
    unasked: { ...off, onPress: () => scheduler?.requestPermission() },
    denied: { ...off, onPress: () => reminders.openSettings('notifications') },
    inexact: { ...inexact, onPress: () => scheduler?.requestExactAlarms() },
    failed: { ...failed, onPress: () => scheduler?.reconcile() },
  }[status];
  return (
    <View className="pb-1">
      <Banner
        tint={status === 'failed' ? 'danger' : 'warn'}
        icon={BellOff}
        {...notice}
        action={{ label: action, onPress }}
      />
    </View>
  );
}
