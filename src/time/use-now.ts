import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import type { Ports } from '@/ports';
import { usePorts } from '@/ports/use-ports';
import { calendarDate, wholeMinute } from './calendar';

const tickers = new WeakMap<Ports, (notify: () => void) => () => void>();

/** One timer serves every listener, and runs only while there is one. */
function tickerOf(ports: Ports): (notify: () => void) => () => void {
  const known = tickers.get(ports);
  if (known) return known;
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;
  function tick(): void {
    clearTimeout(timer);
    timer = setTimeout(tick, millisecondsInMinute - (ports.clock.now().getTime() % millisecondsInMinute));
    for (const notify of listeners) notify();
  }
  function subscribe(notify: () => void): () => void {
    if (listeners.size === 0) {
      tick();
      unsubscribe = ports.appState.subscribe(tick);
    }
    listeners.add(notify);
    return () => {
      listeners.delete(notify);
      if (listeners.size > 0) return;
      clearTimeout(timer);
      unsubscribe?.();
    };
  }
  tickers.set(ports, subscribe);
  return subscribe;
}

/** A value worked out from the clock each minute and on return to the app. It redraws only when it changes. */
export function useClockValue<Value extends string | number | boolean | null>(derive: (now: Date) => Value): Value {
  const ports = usePorts();
  const { clock } = ports;
  return useSyncExternalStore(tickerOf(ports), () => derive(clock.now()));
}

export function useToday(): string {
  return useClockValue(calendarDate);
}

/** The start of the current minute, by which every screen judges what is overdue or old. */
export function useMinute(): Date {
  const minute = useClockValue(wholeMinute);
  return new Date(minute);
}
