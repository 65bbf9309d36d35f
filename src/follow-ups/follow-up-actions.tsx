import { router } from 'expo-router';
import type { Notebook } from '@/db/notebook';
import type { Patient } from '@/db/schema';
import { currentWords } from '@/i18n/use-words';
import { bedAndName } from '@/patients/describe';
import { readPatient } from '@/patients/patient-row';
import { attempt } from '@/ui/attempt';
import { openSheet } from '@/ui/overlays/sheet';
import { showToast } from '@/ui/overlays/toast';
import { EditFollowUpForm } from './EditFollowUpForm';
import type { FollowUpContent } from './follow-up-content';
import { addFollowUps, completeFollowUp, deleteFollowUp, editFollowUp, setWaiting } from './follow-up-queries';
import type { ShownFollowUp } from './follow-up-reading';
import { NewFollowUpForm } from './NewFollowUpForm';
import { offerExactAlarms } from './reminder-actions';
import { useReminders } from './use-reminders';

/** It doesn't wait for the reminders, or the button that added one item would ignore the tap for the next. */
export function reportSaved(message: string, items: readonly FollowUpContent[]): void {
  showToast(message);
  if (items.some(({ dueAt }) => dueAt)) void attempt(checkReminders);
}

/** Permission is asked for at the first timed item, and only once that item is safely stored. */
async function checkReminders(): Promise<void> {
  const status = await useReminders.getState().scheduler?.requestPermission();
  const { off, failed } = currentWords().followUps.savedWithoutReminder;
  if (status === 'failed') showToast(failed, { failure: true });
  if (status === 'denied' || status === 'unasked') showToast(off);
  if (status === 'inexact') offerExactAlarms();
}

export async function askNewFollowUp(notebook: Notebook, patient: Pick<Patient, 'id' | 'name' | 'bed'>): Promise<void> {
  const words = currentWords();
  const added: FollowUpContent[] = [];
  const add = (items: FollowUpContent[]): Promise<unknown> =>
    addFollowUps(notebook, patient.id, items).then(() => added.push(...items));
  await openSheet({
    title: words.followUps.form.newTitle,
    subtitle: bedAndName(patient, words),
    render: (close) => <NewFollowUpForm onAdd={add} onDone={() => close()} />,
  });
  if (added.length > 0) reportSaved(words.followUps.added(added.length), added);
}

export async function askToEditFollowUp(notebook: Notebook, item: ShownFollowUp): Promise<void> {
  const words = currentWords();
  const patient = await notebook.read((reader) => readPatient(reader, item.patientId));
  if (!patient) return;
  const saved = await openSheet<FollowUpContent>({
    title: words.followUps.form.editTitle,
    subtitle: bedAndName(patient, words),
    render: (close) => (
      <EditFollowUpForm
        item={item}
        onSave={(content) => editFollowUp(notebook, item, content).then(() => close(content))}
        onWaiting={(waiting) => setWaiting(notebook, item, waiting)}
        onDelete={async () => {
          showToast(words.followUps.deleted, { undo: await deleteFollowUp(notebook, item) });
          close();
        }}
      />
    ),
  });
  if (saved) reportSaved(words.followUps.saved, [saved]);
}

export async function markDone(notebook: Notebook, item: ShownFollowUp): Promise<void> {
  const { followUps, results } = currentWords();
  showToast(followUps.done, {
    undo: await completeFollowUp(notebook, item),
    action: { label: results.addOne, onPress: () => router.push(`/patient/${item.patientId}/results`) },
  });
}
