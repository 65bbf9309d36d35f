import type { Notebook } from '@/db/notebook';
import type { Patient } from '@/db/schema';
import { currentWords } from '@/i18n/use-words';
import { bedAndName } from '@/patients/describe';
import { readPatient } from '@/patients/patient-row';
import { Button } from '@/ui/Button';
import { openSheet } from '@/ui/overlays/sheet';
import { showToast } from '@/ui/overlays/toast';
import type { FollowUpContent } from './follow-up-content';
import { addFollowUp, completeFollowUp, deleteFollowUp, editFollowUp, type OpenFollowUp } from './follow-up-queries';
import { FollowUpForm } from './FollowUpForm';
import { offerExactAlarms } from './reminder-offer';
import { useReminders } from './use-reminders';

/** Permission is asked for at the first timed item, and only once that item is safely stored. */
async function reportSaved(message: string, { dueAt }: FollowUpContent): Promise<void> {
  showToast(message);
  const status = dueAt && (await useReminders.getState().scheduler?.requestPermission());
  const { off, failed } = currentWords().followUps.savedWithoutReminder;
  if (status === 'failed') showToast(failed, { failure: true });
  if (status === 'denied' || status === 'unasked') showToast(off);
  if (status === 'inexact') offerExactAlarms();
}

export async function askNewFollowUp(notebook: Notebook, patient: Pick<Patient, 'id' | 'name' | 'bed'>): Promise<void> {
  const words = currentWords();
  const saved = await openSheet<FollowUpContent>({
    title: words.followUps.form.newTitle,
    subtitle: bedAndName(patient, words),
    render: (close) => (
      <FollowUpForm onSubmit={(content) => addFollowUp(notebook, patient.id, content).then(() => close(content))} />
    ),
  });
  if (saved) await reportSaved(words.followUps.added, saved);
}

export async function askToEditFollowUp(notebook: Notebook, item: OpenFollowUp): Promise<void> {
  const words = currentWords();
  const patient = await notebook.read((reader) => readPatient(reader, item.patientId));
  if (!patient) return;
  const saved = await openSheet<FollowUpContent>({
    title: words.followUps.form.editTitle,
    subtitle: bedAndName(patient, words),
    render: (close) => (
      <FollowUpForm
        initial={item}
        onSubmit={(content) => editFollowUp(notebook, item, content).then(() => close(content))}
      >
        <Button
          look="caution"
          label={words.common.delete}
          className="grow"
          onPress={async () => {
            showToast(words.followUps.deleted, { undo: await deleteFollowUp(notebook, item) });
            close();
          }}
        />
      </FollowUpForm>
    ),
  });
  if (saved) await reportSaved(words.followUps.saved, saved);
}

export async function markDone(notebook: Notebook, item: OpenFollowUp): Promise<void> {
  showToast(currentWords().followUps.done, { undo: await completeFollowUp(notebook, item) });
}
