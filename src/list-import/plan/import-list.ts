import { purgeLog } from '@/db/deletion';
import type { Notebook } from '@/db/notebook';
import { lastImport, type UndoableImport } from '../last-import';
import { applyPlan } from './apply-plan';
import { tallyOf, type Plan } from './plan-import';

/** Writes a plan in one transaction, and offers to undo it until the next edit, which undoing could wipe out. */
export async function importList(notebook: Notebook, areaId: string, plan: Plan): Promise<void> {
  const reverse = await notebook.write((writer) => applyPlan(writer, plan));
  const stands = (): boolean => lastImport.getState() === offer;
  const offer: UndoableImport = {
    notebook,
    areaId,
    tally: tallyOf(plan),
    async undo() {
      await notebook.write(async (writer) => {
        if (!stands()) throw new Error('The notebook has been edited since the import');
        await reverse(writer);
      });
      await purgeLog(notebook);
    },
  };
  lastImport.setState(offer, true);

  const stopWatching = notebook.onChange((topics) => {
    if (topics?.every((topic) => topic === 'settings' || topic === 'templates')) return;
    stopWatching();
    if (stands()) lastImport.setState(null, true);
  });
}
