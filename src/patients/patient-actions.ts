import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { Notebook } from '@/db/notebook';
import { currentWords } from '@/i18n/use-words';
import { isolate } from '@/text/direction';
import type { SwipeAction } from '@/ui/lists/SwipeRows';
import { confirm } from '@/ui/overlays/confirm';
import { showToast } from '@/ui/overlays/toast';
import { deletePatient } from './delete-patients';
import { namedInFull } from './describe';
import { dischargePatient, readLooseEnds } from './discharge';
import type { PatientSummary } from './roster';

type Subject = Pick<PatientSummary, 'id' | 'name' | 'bed' | 'mrn' | 'dischargedAt'>;

/** Discharge (or Readmit) and Delete, for a swipe or a menu. */
export function leavingActions(notebook: Notebook, patient: Subject, onDeleted?: () => void): SwipeAction[] {
  const words = currentWords();
  const { common, direction } = words;
  const { discharge, deleting } = words.patients;
  const name = isolate(patient.name, direction);

  async function dischargeNow(): Promise<void> {
    const open = await notebook.read((reader) => readLooseEnds(reader, patient.id));
    const message = [discharge.looseEnds(open.length), ...open.map((text) => `• ${text}`)].join('\n');
    if (open.length > 0 && !(await confirm({ title: discharge.question(name), message, confirm: discharge.action })))
      return;
    const undo = await dischargePatient(notebook, patient.id);
    showToast(discharge.done(name), { undo });
  }

  async function deleteNow(): Promise<void> {
    const question = {
      title: deleting.question(name),
      message: `${namedInFull([patient], words)}\n\n${deleting.warning}`,
      confirm: common.delete,
      danger: true,
    };
    if (!(await confirm(question))) return;
    await deletePatient(notebook, patient.id);
    showToast(deleting.done);
    onDeleted?.();
  }

  return [
    patient.dischargedAt
      ? { label: discharge.readmit, icon: RotateCcw, run: () => router.push(`/patient/${patient.id}/readmit`) }
      : { label: discharge.action, icon: DoorOpen, run: dischargeNow },
    { label: common.delete, icon: Trash, danger: true, run: deleteNow },
  ];
}
