import { create } from 'zustand';
import type { ReminderScheduler, ReminderStatus } from './reminder-scheduler';

interface Reminders {
  scheduler: ReminderScheduler | null;
  status: ReminderStatus | null;
}

/** Filled in by `ReminderService` for as long as a notebook is open. */
export const useReminders = create<Reminders>(() => ({ scheduler: null, status: null }));
