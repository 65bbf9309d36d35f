import type { Notebook } from '@/db/notebook';
import { concerns } from '@/db/topics';
import type { Words } from '@/i18n/words';
import type { Ports } from '@/ports';
import { planReminders } from './reminder-plan';
import { readReminderSources, recordReminders } from './reminder-queries';

export type ReminderStatus = 'on' | 'inexact' | 'unasked' | 'denied' | 'failed';

export interface ReminderScheduler {
  /** Resolves after a pass that began later than the call. It never rejects: a failure is a status. */
  reconcile(): Promise<ReminderStatus>;
  /** Shows the system's permission prompt if it has never been answered, then reconciles. */
  requestPermission(): Promise<ReminderStatus>;
  /** Opens the system's setting. The return to the app reconciles. */
  requestExactAlarms(): Promise<void>;
  stop(): void;
}

interface Options {
  notebook: Notebook;
  ports: Pick<Ports, 'reminders' | 'appState'>;
  words(): Words;
  onStatus(status: ReminderStatus): void;
}

/** Keeps the system's reminders equal to what the database calls for, so no write has to know about them. */
export function startReminders({ notebook, ports, words, onStatus }: Options): ReminderScheduler {
  const { reminders, appState } = ports;
  let running: Promise<unknown> = Promise.resolve();
  let waiting: Promise<ReminderStatus> | null = null;
  let stopped = false;

  async function readAccess(): Promise<ReminderStatus> {
    const permission = await reminders.permission();
    if (permission !== 'granted') return permission;
    return (await reminders.isExact()) ? 'on' : 'inexact';
  }

  /** Returns the items that it succeeded for. One refusal doesn't cost the others their turn. */
  async function tryEach<Item>(items: Item[], step: (item: Item) => Promise<void>): Promise<Item[]> {
    const succeeded: Item[] = [];
    for (const item of items) {
      if (stopped) break;
      const [outcome] = await Promise.allSettled([step(item)]);
      if (outcome.status === 'fulfilled') succeeded.push(item);
    }
    return succeeded;
  }

  async function pass(): Promise<ReminderStatus> {
    const access = await readAccess();
    const held = { pending: await reminders.scheduled(), shown: await reminders.onShow() };
    const sources = await notebook.read(readReminderSources);
    const permitted = access === 'on' || access === 'inexact';
    const { toSet, toReword, toWithdraw } = planReminders(sources, held, words(), permitted);
    const { channel } = words().followUps.reminders;
    const withdrawn = await tryEach(toWithdraw, (id) => reminders.cancel(id));
    const set = await tryEach(toSet, (reminder) => reminders.schedule(reminder, channel));
    const reworded = await tryEach(toReword, (reminder) => reminders.reword(reminder));
    if (!stopped) await recordReminders(notebook, { withdrawn, set: set.map(({ id }) => id) });
    return [withdrawn, set, reworded].flat().length === [toWithdraw, toSet, toReword].flat().length ? access : 'failed';
  }

  // Passes never overlap, and every request made during one shares the next.
  function reconcile(): Promise<ReminderStatus> {
    waiting ??= running.then(async () => {
      waiting = null;
      const status = stopped ? 'failed' : await pass().catch(() => 'failed' as const);
      if (!stopped) onStatus(status);
      return status;
    });
    return (running = waiting);
  }

  const subscriptions = [
    // Typing and ticks name other topics, so they cost nothing here. No write waits for the system.
    notebook.onChange((changed) => void (concerns(changed, ['roster']) && reconcile())),
    appState.subscribe((presence) => void (presence === 'active' && reconcile())),
  ];

  return {
    reconcile,
    async requestPermission() {
      const before = await reconcile();
      if (before !== 'unasked') return before;
      // A prompt that fails leaves the permission as it was, which the status then reports.
      await reminders.requestPermission(words().followUps.reminders.channel).catch(() => undefined);
      return reconcile();
    },
    requestExactAlarms: () => reminders.openSettings('exact-alarms'),
    stop() {
      stopped = true;
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
