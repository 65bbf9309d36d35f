import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';
import { usePorts } from '@/ports/use-ports';
import { calendarDate } from './calendar';

/** A value worked out from the clock each minute and on return to the app. It redraws only when it changes. */
export function useClockValue<Value extends string | number | boolean | null>(derive: (now: Date) => Value): Value {
  const { clock, appState } = usePorts();
  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const tick = (): void => {
        clearTimeout(timer);
        timer = setTimeout(tick, millisecondsInMinute - (clock.now().getTime() % millisecondsInMinute));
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
