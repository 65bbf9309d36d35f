import { useEffect, useState, useSyncExternalStore } from 'react';
import type { AppPresence } from './app-state';
import { usePorts } from './use-ports';

export function usePresence(): AppPresence {
  const { appState } = usePorts();
  return useSyncExternalStore(appState.subscribe, appState.current);
}

/** Counts the times that the user has left the app. As a `key`, it drops a secret that was half typed. */
export function useAbsences(): number {
  const { appState } = usePorts();
  const [absences, setAbsences] = useState(0);
  useEffect(
    () => appState.subscribe((presence) => presence === 'background' && setAbsences((former) => former + 1)),
    [appState],
  );
  return absences;
}
