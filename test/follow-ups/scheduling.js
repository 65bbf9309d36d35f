import { insertRows } from '@/db/batches';
import { followUp } from '@/db/schema';
import { newFollowUpRow } from '@/follow-ups/follow-up-queries';
import { startReminders } from '@/follow-ups/reminder-scheduler';
import { en } from '@/i18n/en';

export const MINUTE_MS = 60_000;

export const inMinutes = ({ clock }, minutes) =>
  minutes === null ? null : new Date(clock.now().getTime() + minutes * MINUTE_MS).toISOString();

/** Stores many items in one write, as a restore does. */
export function restoreItems(notebook, items) {
  return notebook.write((writer) =>
    insertRows(
      writer,
      followUp,
      items.map((item) => newFollowUpRow(writer, { text: 'Restored', ...item })),
    ),
  );
}

/** The scheduler as a launch starts it. `seen` gathers its statuses, and holds the words that it uses. */
export function launchReminders(notebook, ports) {
  const seen = { statuses: [], words: en };
  const scheduler = startReminders({
    notebook,
    ports,
    words: () => seen.words,
    onStatus: (status) => seen.statuses.push(status),
  });
  scheduler.reconcile();
  return { scheduler, seen };
}

/** Lets passes finish without asking for one. The database and the fakes use no timers, so one turn is enough. */
export const settled = () => new Promise(setImmediate);
