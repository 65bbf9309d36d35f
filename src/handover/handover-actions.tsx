import type { Drafts } from '@/autosave/drafts';
import type { Notebook } from '@/db/notebook';
import { currentWords } from '@/i18n/use-words';
import { bedAndName } from '@/patients/describe';
import { joinFields } from '@/text/direction';
import { confirm } from '@/ui/confirm';
import { openSheet } from '@/ui/sheet';
import { showToast } from '@/ui/toast';
import type { Entry } from './blocks';
import { regenerate, type OutdatedEdit, type Verdict } from './edits';
import { OutdatedQuestion } from './Outdated';

export const draftKeyOf = ({ patientId, field }: Entry): string => `handover:${patientId}:${field}`;

export async function askToRegenerate(notebook: Notebook, drafts: Drafts, entries: readonly Entry[]): Promise<void> {
  const words = currentWords().handover.regenerate;
  const edited = entries.filter(
    (entry) => entry.state !== 'generated' || drafts.unsaved(draftKeyOf(entry)) !== undefined,
  );
  if (edited.length === 0) return showToast(words.nothingEdited);
  const question = { title: words.question(edited.length), message: words.warning, confirm: words.action };
  if (!(await confirm({ ...question, danger: true }))) return;
  // A draft that is still waiting would bring its edit back.
  for (const entry of edited) drafts.discard(draftKeyOf(entry));
  await regenerate(notebook, edited);
  showToast(words.done);
}

export function askKeepOrRegenerate({ patient, entry, position, all }: OutdatedEdit): Promise<Verdict | undefined> {
  const words = currentWords();
  const place = all > 1 && words.patients.page.position(position, all);
  return openSheet<Verdict>({
    title: bedAndName(patient, words),
    subtitle: joinFields([words.handover.fields[entry.field], place], words.direction),
    render: (close) => <OutdatedQuestion entry={entry} onAnswer={close} />,
  });
}
