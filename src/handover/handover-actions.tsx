import { Keyboard } from 'react-native';
import type { Drafts } from '@/autosave/drafts';
import type { Notebook, Undo } from '@/db/notebook';
import { currentWords } from '@/i18n/use-words';
import { confirm } from '@/ui/overlays/confirm';
import { openSheet } from '@/ui/overlays/sheet';
import { showToast } from '@/ui/overlays/toast';
import type { BlockField } from './blocks';
import { regenerate } from './edits';
import { insertEventNotes } from './event-notes';
import { OutdatedQuestions } from './OutdatedQuestions';
import type { OutdatedEdit } from './settle-handover';

export const draftKeyOf = ({ patientId, field }: BlockField): string => `handover:${patientId}:${field}`;

export async function askToRegenerate(
  notebook: Notebook,
  drafts: Drafts,
  entries: readonly BlockField[],
): Promise<void> {
  const words = currentWords().handover.regenerate;
  const edited = entries.filter(
    (entry) => entry.state !== 'generated' || drafts.unsaved(draftKeyOf(entry)) !== undefined,
  );
  if (edited.length === 0) return showToast(words.nothingEdited);
  const question = { title: words.question(edited.length), message: words.warning, confirm: words.action };
  if (!(await confirm({ ...question, danger: true }))) return;
  // A draft that is still waiting would bring its edit back.
  for (const entry of edited) drafts.discard(draftKeyOf(entry));
  offerUndo(await regenerate(notebook, edited));
}

export function offerUndo(undo: Undo): void {
  showToast(currentWords().handover.regenerate.done, { undo });
}

export function askKeepOrRegenerate(outdated: OutdatedEdit[]): Promise<BlockField[] | undefined> {
  const { question, hint } = currentWords().handover.outdated;
  return openSheet<BlockField[]>({
    title: question(outdated.length),
    subtitle: hint,
    render: (close) => <OutdatedQuestions outdated={outdated} onAnswer={close} />,
  });
}

export async function insertEvents(notebook: Notebook, drafts: Drafts, patientIds: readonly string[]): Promise<void> {
  const words = currentWords();
  // An open field would save its own text over them.
  Keyboard.dismiss();
  if (!(await drafts.flush())) throw new Error('A text is not saved yet');
  showToast(words.handover.eventsInserted(await insertEventNotes(notebook, patientIds, words)));
}
