import { createStore } from 'zustand/vanilla';
import type { Notebook } from '@/db/notebook';
import type { Words } from '@/i18n/words';
import type { Ports } from '@/ports';
import type { AppPresence } from '@/ports/app-state';
import type { ClockPort } from '@/ports/clock';
import { readSettings } from '@/preferences/settings-queries';
import { AT_LAUNCH, nextLockState, type LockEvent, type LockState, type Moment } from './lock-rules';

export const lockStore = createStore<LockState>(() => AT_LAUNCH);

export function tellLock(event: LockEvent): void {
  lockStore.setState((state) => nextLockState(state, event));
}

const momentOf = (clock: ClockPort): Moment => ({ wall: clock.now().getTime(), elapsed: clock.elapsed() });

/** Puts a notebook's lock settings in force, now and whenever they change. */
export async function guardNotebook(notebook: Notebook, type: 'opened' | 'set-up'): Promise<void> {
  tellLock({ type, policy: await notebook.read(readSettings) });
  notebook.onChange(async (topics) => {
    if (topics?.includes('settings')) tellLock({ type: 'policy-changed', policy: await notebook.read(readSettings) });
  });
}

export function followPresence({ appState, clock }: Pick<Ports, 'appState' | 'clock'>): () => void {
  const report = (presence: AppPresence): void => tellLock({ type: 'presence', presence, at: momentOf(clock) });
  report(appState.current());
  return appState.subscribe(report);
}

/** Shows the system's face prompt, unless one is already up. A match unlocks. */
export async function askFace(
  { biometrics, clock }: Pick<Ports, 'biometrics' | 'clock'>,
  words: Words,
): Promise<boolean> {
  if (lockStore.getState().face === 'asking') return false;
  tellLock({ type: 'face-asked' });
  const prompt = { message: words.lock.face.prompt, cancelLabel: words.common.cancel };
  const recognised = await biometrics.authenticate(prompt).catch(() => false);
  tellLock({ type: 'face-answered', recognised, at: momentOf(clock) });
  return recognised;
}

/** For links and reminder taps. They can arrive just before the return that decides whether to lock. */
export function whenUnlocked(): Promise<void> {
  return new Promise((resolve) => {
    const check = ({ locked, away, policy }: LockState): void => {
      if (locked || (away && policy.lockEnabled)) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = lockStore.subscribe(check);
    check(lockStore.getState());
  });
}
