import { useEffect } from 'react';
import { useNotebook } from '@/db/use-notebook';
import { useClockValue } from '@/time/use-now';
import { clearOldTicks } from './seen';

/** Checks for a new round day at start, on return to the app and each minute, which also retries a failure. */
export function SeenReset(): null {
  const notebook = useNotebook();
  const minute = useClockValue((now) => `${now.toDateString()} ${now.getHours()}:${now.getMinutes()}`);
  useEffect(() => void clearOldTicks(notebook).catch(() => undefined), [notebook, minute]);
  return null;
}
