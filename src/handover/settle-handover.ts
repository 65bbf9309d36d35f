import type { Notebook, Undo } from '@/db/notebook';
import type { Words } from '@/i18n/words';
import type { PlainPatient } from '@/tables/patient-table';
import { blockFieldsOf, type AreaHandover, type BlockField } from './blocks';
import { keepEdits, markShared, regenerate } from './edits';
import { readHandover } from './handover-queries';
import type { Scope } from './scope';

export interface OutdatedEdit {
  patient: PlainPatient;
  entry: BlockField;
}

interface User {
  /** Resolves with the edits to regenerate. The rest are kept. */
  ask(outdated: OutdatedEdit[]): Promise<BlockField[] | undefined>;
  offerUndo(undo: Undo): void;
}

/** The handover as it goes out, with no outdated edit left in it. Null if the user gives no answer. */
export async function settleHandover(
  notebook: Notebook,
  scope: Scope,
  words: Words,
  user: User,
): Promise<AreaHandover[] | null> {
  const areas = await notebook.read((reader) => readHandover(reader, scope, words));
  const all = areas
    .flatMap(({ blocks }) => blocks)
    .flatMap((block) => blockFieldsOf(block).map((entry) => ({ patient: block.patient, entry })));
  const outdated = all.filter(({ entry }) => entry.state === 'outdated');
  if (outdated.length === 0) {
    await markShared(
      notebook,
      all.map(({ entry }) => entry),
    );
    return areas;
  }

  const unwanted = await user.ask(outdated);
  if (!unwanted) return null;
  await keepEdits(
    notebook,
    outdated.flatMap(({ entry }) => (unwanted.includes(entry) ? [] : entry)),
  );
  if (unwanted.length > 0) user.offerUndo(await regenerate(notebook, unwanted));
  return settleHandover(notebook, scope, words, user);
}
