import type { ReactNode } from 'react';
import { useAreas } from '@/areas/use-areas';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { editDetails } from '@/patients/details';
import { usePatient } from '@/patients/use-patient';
import { isolate } from '@/text/direction';
import { attempt } from '@/ui/attempt';
import { Loaded } from '@/ui/Loaded';
import { showToast } from '@/ui/overlays/toast';
import { Screen } from '@/ui/Screen';
import { AllDetails } from './DetailFields';
import { offerEarlierRecord } from './returning-actions';
import { StoredPatientForm } from './StoredPatientForm';
import type { FormValues } from './use-details-form';

export function EditPatientScreen({ patientId }: { patientId: string }): ReactNode {
  const {
    common,
    direction,
    patients: { form },
  } = useWords();
  const notebook = useNotebook();
  const query = usePatient(patientId);
  const areas = useAreas().data;

  async function save(values: FormValues, changes: Partial<FormValues>): Promise<void> {
    const movedTo = areas?.find(({ id }) => id === changes.areaId);
    await editDetails(notebook, patientId, changes);
    if (changes.mrn) void attempt(() => offerEarlierRecord(notebook, patientId, changes.mrn!));
    if (movedTo) showToast(form.moved(isolate(values.name, direction), isolate(movedTo.name, direction)));
  }

  return (
    <Screen aboveKeyboard>
      <Loaded alone query={query}>
        {(patient) => (
          <StoredPatientForm
            title={form.edit}
            initial={patient}
            submitLabel={common.save}
            save={save}
            fields={(control) => <AllDetails control={control} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
