import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Drafts, SaveStatus } from './drafts';

export const DraftsContext = createContext<Drafts | null>(null);

export function useDrafts(): Drafts {
  const drafts = useContext(DraftsContext);
  if (!drafts) throw new Error('Autosave is not running');
  return drafts;
}

export function useSaveStatus(key: string): SaveStatus | undefined {
  return useStore(useDrafts().statuses, (statuses) => statuses[key]);
}

/** What to show for a text outside its editor: the draft until it is saved, then what is stored. */
export function useLatestText(key: string, stored: string): string {
  const drafts = useDrafts();
  return useStore(drafts.statuses, () => drafts.unsaved(key)) ?? stored;
}
