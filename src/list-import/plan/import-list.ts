import type { Notebook } from '@/db/notebook';
import type { Words } from '@/i18n/words';
import { lastImport, offerUndo, type UndoableImport } from '../last-import';
import { applyPlan } from './apply-plan';
import { tallyOf, type Plan } from './plan';

/** Writes a plan in one transaction, and offers to undo it until the next edit, which undoing could wipe out. */
export async function importList(notebook: Notebook, areaId: string, plan: Plan, words: Words): Promise<void> {
  // With no patient to change, only how the list is read is remembered.
  if (!Object.values(tallyOf(plan)).some(Boolean)) {
    return void (await notebook.write((writer) => applyPlan(writer, plan, words), ['settings']));
  }
  let offer: UndoableImport | undefined;
  /** Since the import began, its own included. */
  let writes = -Infinity;
  const edited = (): boolean => writes > 1;

  // Watching starts first, because an edit can land while the screens are still catching up with the import.
  const stopWatching = notebook.onChange((topics) => {
    if (!topics?.every((topic) => topic === 'settings' || topic === 'templates')) writes += 1;
    if (!edited()) return;
    stopWatching();
    if (lastImport.getState() === offer) lastImport.setState(null, true);
  });

  try {
    const reverse = await notebook.write((writer) => {
      writes = 0;
      return applyPlan(writer, plan, words);
    });
    const undo = (): Promise<void> =>
      notebook.write(async (writer) => {
        if (edited()) throw new Error('The notebook has been edited since the import');
        await reverse(writer);
      });
    offer = { notebook, areaId, tally: tallyOf(plan), undo };
    if (!edited()) offerUndo(offer);
  } catch (error) {
    stopWatching();
    throw error;
  }
}
