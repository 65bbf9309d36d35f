import { currentWords } from '@/i18n/use-words';
import { showToast } from '@/ui/overlays/toast';
import { useReminders } from './use-reminders';

/** For a timed item that has just been saved where the system may deliver its reminder late. */
export function offerExactAlarms(): void {
  const { savedWithoutReminder, reminders } = currentWords().followUps;
  const onPress = (): unknown => useReminders.getState().scheduler?.requestExactAlarms();
  showToast(savedWithoutReminder.inexact, { action: { label: reminders.inexact.action, onPress } });
}
