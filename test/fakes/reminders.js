const IOS_PENDING_LIMIT = 64;

/**
 * `pending` holds what is scheduled and `shown` what has been delivered. `calls` records each schedule and cancel,
 * `answer` is the user's reply to the prompt, and `refuses` picks the ids that the system fails to schedule.
 */
export function fakeReminders() {
  const listeners = new Set();
  let launchingTap = null;
  const port = {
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
