import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { readmitPatient, type Readmission } from '@/patients/readmit';
import { usePatient } from '@/patients/use-patient';
import { isolate } from '@/text/direction';
import { useToday } from '@/time/use-now';
import { Loaded } from '@/ui/Loaded';
import { showToast } from '@/ui/overlays/toast';
import { Screen } from '@/ui/Screen';
import { BedAndMrn, DetailChoice, DetailDate, DetailText } from './DetailFields';
import { StoredPatientForm } from './StoredPatientForm';
import type { FormValues } from './use-details-form';

function stayFields(control: Control<FormValues>, withAllergies: boolean): ReactNode {
  return (
    <>
      <DetailChoice control={control} name="areaId" />
      <BedAndMrn control={control} />
      <DetailDate control={control} name="admittedOn" />
      <DetailText control={control} name="diagnosis" />
      {withAllergies && <DetailText control={control} name="allergies" />}
    </>
  );
}

export interface Returning {
  patientId: string;
  /** What has been typed about the new stay already. */
  stay?: Readmission;
}

export function ReadmitScreen({ patientId, stay }: Returning): ReactNode {
  const {
    direction,
    patients: { discharge },
  } = useWords();
  const notebook = useNotebook();
  const today = useToday();
  const query = usePatient(patientId);
  // As it was on opening, since saving this form makes the patient active too.
  const [status, setStatus] = useState(query.data?.status);
  if (!status && query.data) setStatus(query.data.status);
  if (status === 'active' && query.data?.status === 'active') return <Redirect href={`/patient/${patientId}`} />;

  async function save({ name, areaId, bed, mrn, admittedOn, diagnosis, allergies }: FormValues): Promise<void> {
    await readmitPatient(notebook, patientId, { areaId, bed, mrn, admittedOn, diagnosis, allergies });
    showToast(discharge.readmitted(isolate(name, direction)));
  }

  return (
    <Screen aboveKeyboard>
      <Loaded alone query={query}>
        {(patient) => (
          <StoredPatientForm
            title={discharge.readmit}
            initial={{ ...patient, bed: null, admittedOn: today, ...stay, newAllergies: stay?.allergies }}
            submitLabel={discharge.readmit}
            save={save}
            fields={(control) => stayFields(control, !!stay?.allergies)}
          />
        )}
      </Loaded>
    </Screen>
  );
}
