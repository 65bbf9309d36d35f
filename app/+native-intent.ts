import { whenUnlocked } from '@/lock/lock-store';

/** A link waits for the lock. One that launches the app needn't, as no screen is mounted before the first unlock. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | Promise<string> {
  return initial ? path : whenUnlocked().then(() => path);
}
