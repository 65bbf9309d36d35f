import { useEffect } from 'react';
import { create } from 'zustand';
import type { Entry } from './blocks';

/** The field that has the keyboard. It is kept outside the list, so that taking the keyboard redraws no block. */
const useOpenEntry = create<{ entry: Entry | null }>(() => ({ entry: null }));

export function useTypingIn(entry: Entry | null): void {
  useEffect(() => {
    if (!entry) return;
    useOpenEntry.setState({ entry });
    return () => useOpenEntry.setState((open) => (open.entry === entry ? { entry: null } : open));
  }, [entry]);
}

export function useTypingPatientId(): string | undefined {
  return useOpenEntry(({ entry }) => entry?.patientId);
}
