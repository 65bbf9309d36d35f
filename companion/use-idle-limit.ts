import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

export const IDLE_MINUTES = 10;

const CHECK_MS = 1000;
const SIGNS_OF_USE = ['keydown', 'input', 'pointerdown', 'pointermove', 'wheel'];

/** While `active`, calls `onIdle` after ten minutes without use. True during the last of them. */
export function useIdleLimit(active: boolean, onIdle: () => void): boolean {
  const [lastMinute, setLastMinute] = useState(false);
  const expire = useLatestCallback(onIdle);

  useEffect(() => {
    if (!active) return;
    // The wall clock can be set back, and the steady one may stop while the computer sleeps.
    const clocks = (): { wall: number; steady: number } => ({ wall: Date.now(), steady: performance.now() });
    const listening = new AbortController();
    const timer = setInterval(check, CHECK_MS);
    let usedAt = clocks();

    function stop(): void {
      listening.abort();
      clearInterval(timer);
    }

    function check(): void {
      const { wall, steady } = clocks();
      const minutes = Math.max(wall - usedAt.wall, steady - usedAt.steady) / millisecondsInMinute;
      if (minutes < IDLE_MINUTES) return setLastMinute(minutes >= IDLE_MINUTES - 1);
      stop();
      expire();
    }

    function noteUse(): void {
      // The nudge of the mouse that wakes a sleeping computer comes too late to count.
      check();
      usedAt = clocks();
      setLastMinute(false);
    }

    const options = { capture: true, passive: true, signal: listening.signal };
    for (const type of SIGNS_OF_USE) window.addEventListener(type, noteUse, options);
    return stop;
  }, [active, expire]);

  return lastMinute;
}
