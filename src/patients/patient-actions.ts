import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { Notebook } from '@/db/notebook';
import { currentWords } from '@/i18n/use-words';
import { isolate } from '@/text/direction';
import { confirm } from '@/ui/confirm';
import type { SwipeAction } from '@/ui/SwipeRows';
import { showToast } from '@/ui/toast';
import { deletePatient } from './delete-patients';
import { dischargePatient, readLooseEnds } from './discharge';
import type { PatientSummary } from './roster';

type Subject = Pick<PatientSummary, 'id' | 'name' | 'dischargedAt'>;

/** Discharge (or Readmit) and Delete, for a swipe or a menu. `onLeft` runs once the patient has left the list. */
export function leavingActions(notebook: Notebook, patient: Subject, onLeft?: () => void): SwipeAction[] {
  const {
    patients: { discharge, deleting },
    common,
    direction,
  } = currentWords();
  const name = isolate(patient.name, direction);

  async function dischargeNow(): Promise<void> {
    const open = await notebook.read((reader) => readLooseEnds(reader, patient.id));
    const message = [discharge.looseEnds(open.length), ...open.map((text) => `• ${text}`)].join('\n');
    if (open.length > 0 && !(await confirm({ title: discharge.question(name), message, confirm: discharge.action })))
      return;
    const undo = await dischargePatient(notebook, patient.id);
    showToast(discharge.done(name), { undo });
    onLeft?.();
  }

  async function deleteNow(): Promise<void> {
    const question = {
      title: deleting.question(name),
      message: deleting.warning,
      confirm: common.delete,
      danger: true,
    };
    if (!(await confirm(question))) return;
    await deletePatient(notebook, patient.id);
    showToast(deleting.done);
    onLeft?.();
  }

  return [
    patient.dischargedAt
      ? { label: discharge.readmit, icon: RotateCcw, run: () => router.push(`/patient/${patient.id}/readmit`) }
      : { label: discharge.action, icon: DoorOpen, run: dischargeNow },
    { label: common.delete, icon: Trash, danger: true, run: deleteNow },
  ];
}
