import type { Reminder, ReminderPermission, RemindersPort } from '@/ports/reminders';

const IOS_PENDING_LIMIT = 64;

export interface FakeReminders extends RemindersPort {
  state: ReminderPermission;
  /** The user's reply to the prompt. */
  answer: ReminderPermission;
  exact: boolean;
  prompts: number;
  pending: Map<string, Reminder>;
  shown: Map<string, Reminder>;
  calls: [call: string, subject: string][];
  /** Picks the ids that the system fails to schedule. */
  refuses(id: string): boolean;
  deliverDue(now: Date): void;
  tap(id: string): void;
}

export function fakeReminders(): FakeReminders {
  const listeners = new Set<(id: string) => void>();
  let launchingTap: string | null = null;
  const port: FakeReminders = {
    state: 'unasked',
    answer: 'granted',
    exact: true,
    prompts: 0,
    pending: new Map(),
    shown: new Map(),
    calls: [],
    refuses: () => false,
    permission: async () => port.state,
    async requestPermission() {
      port.prompts += 1;
      if (port.state === 'unasked') port.state = port.answer;
      return port.state;
    },
    isExact: async () => port.exact,
    openSettings: async (page) => void port.calls.push(['openSettings', page]),
    scheduled: async () => [...port.pending.values()],
    onShow: async () => [...port.shown.values()],
    reword: async (reminder) => void port.shown.set(reminder.id, reminder),
    async schedule(reminder) {
      port.calls.push(['schedule', reminder.id]);
      if (port.state !== 'granted' || port.refuses(reminder.id)) throw new Error('Failed to schedule notification');
      if (port.pending.has(reminder.id) || port.pending.size < IOS_PENDING_LIMIT)
        port.pending.set(reminder.id, reminder);
    },
    async cancel(id) {
      port.calls.push(['cancel', id]);
      port.pending.delete(id);
      port.shown.delete(id);
    },
    async clear() {
      port.pending.clear();
      port.shown.clear();
    },
    onOpen(listener) {
      listeners.add(listener);
      if (launchingTap) listener(launchingTap);
      launchingTap = null;
      return () => void listeners.delete(listener);
    },
    deliverDue(now) {
      for (const reminder of port.pending.values()) {
        if (new Date(reminder.dueAt) > now) continue;
        port.pending.delete(reminder.id);
        port.shown.set(reminder.id, reminder);
      }
    },
    /** With the app closed, the tap launches it. */
    tap(id) {
      port.shown.delete(id);
      if (listeners.size === 0) launchingTap = id;
      for (const listener of listeners) listener(id);
    },
  };
  return port;
}
