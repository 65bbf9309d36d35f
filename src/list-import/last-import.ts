import { createStore } from 'zustand/vanilla';
import type { Notebook, Undo } from '@/db/notebook';
import type { Tally } from './plan/plan';

export interface UndoableImport {
  notebook: Notebook;
  areaId: string;
  tally: Tally;
  undo: Undo;
}

/** The latest import, for as long as it can be undone. */
export const lastImport = createStore<UndoableImport | null>(() => null);

/** Undo holds the records as they were, so the offer ends with its notebook. */
export function offerUndo(offer: UndoableImport): void {
  lastImport.setState(offer, true);
  void offer.notebook.closing.then(() => lastImport.setState(null, true));
}
