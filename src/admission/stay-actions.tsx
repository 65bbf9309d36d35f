import { readAreas } from '@/areas/area-queries';
import type { Notebook } from '@/db/notebook';
import { currentWords } from '@/i18n/use-words';
import { bedAndName, bedText } from '@/patients/describe';
import { editDetails } from '@/patients/details';
import { setExpectedDischarge, setLabels } from '@/patients/labels';
import { differences } from '@/patients/patient-row';
import type { PatientRecord } from '@/patients/use-patient';
import { isolate, joinFields } from '@/text/direction';
import { openSheet } from '@/ui/overlays/sheet';
import { showToast } from '@/ui/overlays/toast';
import { LabelsForm } from './LabelsForm';
import { MoveForm } from './MoveForm';

export function askLabels(notebook: Notebook, patient: PatientRecord): Promise<void> {
  const words = currentWords();
  return openSheet({
    title: words.patients.labelling.title,
    subtitle: bedAndName(patient, words),
    render: (close) => (
      <LabelsForm
        patient={patient}
        onSave={async (labels, expectedOn) => {
          if (labels.join('\n') !== patient.labels) await setLabels(notebook, patient.id, labels);
          if (expectedOn !== patient.expectedDischargeOn) await setExpectedDischarge(notebook, patient.id, expectedOn);
          close();
        }}
      />
    ),
  });
}

export async function askToMove(notebook: Notebook, patient: PatientRecord): Promise<void> {
  const words = currentWords();
  const areas = await notebook.read(readAreas);
  await openSheet({
    title: words.patients.page.move,
    subtitle: bedAndName(patient, words),
    render: (close) => (
      <MoveForm
        patient={patient}
        areas={areas}
        onSave={async (bed, area) => {
          await editDetails(
            notebook,
            patient.id,
            differences({ bed: patient.bed ?? '', areaId: patient.areaId }, { bed, areaId: area.id }),
          );
          const place = joinFields([area.name, bedText({ bed: bed.trim() }, words)], words.direction);
          close();
          showToast(words.patients.form.moved(isolate(patient.name, words.direction), place));
        }}
      />
    ),
  });
}
