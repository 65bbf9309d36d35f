import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { usePorts } from '@/ports/use-ports';
import { triesLeft, waitLeftMs } from './attempts';
import type { StoredPin } from './pin';
import type { PinGuard, PinVerdict } from './pin-guard';

const TICK_MS = 250;

export const PinGuardContext = createContext<PinGuard | null>(null);

interface GuardedPin {
  check(typed: string): Promise<PinVerdict>;
  triesLeft: number;
  /** Counts down to zero. */
  waitSeconds: number;
}

export function usePinGuard(stored: StoredPin): GuardedPin {
  const guard = useContext(PinGuardContext);
  if (!guard) throw new Error('The lock is not running');
  const { clock } = usePorts();
  const attempts = useStore(guard.attempts);

  // If the count can't be read, checking a PIN fails too, and says so.
  useEffect(() => void guard.load(stored).catch(() => undefined), [guard, stored]);

  const countDown = (notify: () => void) => {
    if (waitLeftMs(attempts, clock.elapsed()) === 0) return () => undefined;
    const timer = setInterval(() => {
      if (waitLeftMs(attempts, clock.elapsed()) === 0) clearInterval(timer);
      notify();
    }, TICK_MS);
    return () => clearInterval(timer);
  };
  const waitSeconds = useSyncExternalStore(countDown, () => Math.ceil(waitLeftMs(attempts, clock.elapsed()) / 1000));

  return { check: (typed) => guard.check(typed, stored), triesLeft: triesLeft(attempts), waitSeconds };
}
