import { create } from 'zustand';
import type { AppPresence } from '@/ports/app-state';
import type { Reminder, ReminderPermission } from '@/ports/reminders';

const STORAGE_KEY = 'simulated-device';

/** What a phone would decide or remember by itself. The dev panel sets it, and it outlasts a reload. */
interface SimulatedDevice {
  face: 'match' | 'no-match' | 'unavailable';
  notifications: ReminderPermission;
  clockOffsetMs: number;
  scheduled: Reminder[];
  delivered: Reminder[];
}

export const useDevice = create<SimulatedDevice>(() => ({
  face: 'match',
  notifications: 'unasked',
  clockOffsetMs: 0,
  scheduled: [],
  delivered: [],
  ...(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<SimulatedDevice>),
}));

useDevice.subscribe((device) => localStorage.setItem(STORAGE_KEY, JSON.stringify(device)));

export const usePresence = create<{ presence: AppPresence }>(() => ({ presence: 'active' }));

/** The last thing that a stand-in did out of sight, for the dev panel to mention. */
export const useLastAction = create<{ action: string }>(() => ({ action: '' }));
