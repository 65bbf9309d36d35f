import { useEffect } from 'react';
import { useNotebook } from '@/db/use-notebook';
import { currentWords, useWords } from '@/i18n/use-words';
import { usePorts } from '@/ports/use-ports';
import { startReminders } from './reminder-scheduler';
import { useOverdueCount } from './use-follow-ups';
import { useReminderTaps } from './use-reminder-taps';
import { useReminders } from './use-reminders';

export function ReminderService(): null {
  const notebook = useNotebook();
  const ports = usePorts();
  const { language } = useWords();
  const overdue = useOverdueCount();
  const scheduler = useReminders((reminders) => reminders.scheduler);
  useReminderTaps();

  useEffect(() => {
    const started = startReminders({
      notebook,
      ports,
      words: currentWords,
      onStatus: (status) => useReminders.setState({ status }),
    });
    useReminders.setState({ scheduler: started });
    return () => {
      started.stop();
      useReminders.setState(useReminders.getInitialState());
    };
  }, [notebook, ports]);

  // An item that falls due frees a place among the nearest.
  useEffect(() => void scheduler?.reconcile(), [scheduler, language, overdue]);
  return null;
}
