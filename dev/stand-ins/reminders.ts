import type { RemindersPort } from '@/ports/reminders';
import { clock } from './clock';
import { useDevice, usePresence } from './simulated-device';

const listeners = new Set<(id: string) => void>();

/** A tap that nothing has listened for yet, like the one that launches a phone app. */
let launchingTap: string | null = null;

function deliverDue(): void {
  const { scheduled, delivered, notifications } = useDevice.getState();
  const due = scheduled.filter(({ dueAt }) => new Date(dueAt) <= clock.now());
  if (due.length === 0) return;
  useDevice.setState({
    scheduled: scheduled.filter((reminder) => !due.includes(reminder)),
    delivered:
      notifications === 'granted'
        ? [...delivered.filter(({ id }) => !due.some((each) => each.id === id)), ...due]
        : delivered,
  });
}

setInterval(deliverDue, 1000);
useDevice.subscribe(deliverDue);

// On a phone the permission is changed outside the app, which hears of it on its return.
useDevice.subscribe(({ notifications }, former) => {
  if (notifications !== former.notifications && usePresence.getState().presence === 'active') {
    usePresence.setState({ presence: 'active' });
  }
});

export function dismissReminder(id: string): void {
  useDevice.setState(({ delivered }) => ({ delivered: delivered.filter((reminder) => reminder.id !== id) }));
}

export function tapReminder(id: string): void {
  dismissReminder(id);
  if (listeners.size === 0) launchingTap = id;
  for (const listener of listeners) listener(id);
}

export const reminders: RemindersPort = {
  permission: async () => useDevice.getState().notifications,
  async requestPermission() {
    if (useDevice.getState().notifications === 'unasked') useDevice.setState({ notifications: 'granted' });
    return useDevice.getState().notifications;
  },
  isExact: async () => true,
  openSettings: async () => useDevice.setState({ notifications: 'granted' }),
  async scheduled() {
    deliverDue();
    return useDevice.getState().scheduled;
  },
  onShow: async () => useDevice.getState().delivered,
  reword: async (reminder) =>
    useDevice.setState(({ delivered }) => ({
      delivered: delivered.map((each) => (each.id === reminder.id ? reminder : each)),
    })),
  schedule: async (reminder) =>
    useDevice.setState(({ scheduled }) => ({
      scheduled: [...scheduled.filter(({ id }) => id !== reminder.id), reminder],
    })),
  async cancel(id) {
    useDevice.setState(({ scheduled }) => ({ scheduled: scheduled.filter((each) => each.id !== id) }));
    dismissReminder(id);
  },
  clear: async () => useDevice.setState({ scheduled: [], delivered: [] }),
  onOpen(listener) {
    listeners.add(listener);
    if (launchingTap) listener(launchingTap);
    launchingTap = null;
    return () => void listeners.delete(listener);
  },
};
