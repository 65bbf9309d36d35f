import { useEffect } from 'react';
import { create } from 'zustand';
import type { BlockField } from './blocks';

/** The field that has the keyboard. It is kept outside the list, so that taking the keyboard redraws no block. */
const useOpenField = create<{ entry: BlockField | null }>(() => ({ entry: null }));

export function useTypingIn(entry: BlockField | null): void {
  useEffect(() => {
    if (!entry) return;
    useOpenField.setState({ entry });
    return () => useOpenField.setState((open) => (open.entry === entry ? { entry: null } : open));
  }, [entry]);
}

export function useTypingPatientId(): string | undefined {
  return useOpenField(({ entry }) => entry?.patientId);
}
