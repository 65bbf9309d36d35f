import { useCallback, useSyncExternalStore } from 'react';
import { usePorts } from '@/ports/use-ports';
import { calendarDate } from './calendar';

const MINUTE_MS = 60_000;

/** A value worked out from the clock each minute and on return to the app. It redraws only when it changes. */
export function useClockValue<Value extends string | number | boolean | null>(derive: (now: Date) => Value): Value {
  const { clock, appState } = usePorts();
  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const tick = (): void => {
        clearTimeout(timer);
        timer = setTimeout(tick, MINUTE_MS - (clock.now().getTime() % MINUTE_MS));
        notify();
      };
      tick();
      const unsubscribe = appState.subscribe(tick);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, appState],
  );
  return useSyncExternalStore(subscribe, () => derive(clock.now()));
}

export function useToday(): string {
  return useClockValue(calendarDate);
}
