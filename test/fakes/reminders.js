/** `pending` holds what is scheduled, `calls` records each schedule and cancel, and `answer` is the user's reply. */
export function fakeReminders() {
  const listeners = new Set();
  const port = {
    state: 'unasked',
    answer: 'granted',
    exact: true,
    pending: new Map(),
    calls: [],
    permission: async () => port.state,
    requestPermission: async () => (port.state = port.state === 'unasked' ? port.answer : port.state),
    isExact: async () => port.exact,
    openSettings: async (page) => void port.calls.push(['openSettings', page]),
    scheduled: async () => [...port.pending.values()],
    async schedule(reminder) {
      port.calls.push(['schedule', reminder.id]);
      port.pending.set(reminder.id, reminder);
    },
    async cancel(id) {
      port.calls.push(['cancel', id]);
      port.pending.delete(id);
    },
    clear: async () => port.pending.clear(),
    onOpen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tap: (id) => listeners.forEach((listener) => listener(id)),
  };
  return port;
}
