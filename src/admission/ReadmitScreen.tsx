import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { readmitPatient } from '@/patients/readmit';
import { usePatient, type PatientRecord } from '@/patients/use-patient';
import { isolate } from '@/text/direction';
import { useToday } from '@/time/use-now';
import { Loaded } from '@/ui/Loaded';
import { showToast } from '@/ui/overlays/toast';
import { Screen } from '@/ui/Screen';
import { BedAndMrn, DetailChoice, DetailDate, DetailText } from './DetailFields';
import { StoredPatientForm } from './StoredPatientForm';
import type { FormValues, InitialDetails } from './use-details-form';

function stayFields(control: Control<FormValues>, typed: Partial<FormValues>): ReactNode {
  return (
    <>
      <DetailChoice control={control} name="areaId" />
      <BedAndMrn control={control} />
      {!!typed.allergies && <DetailText control={control} name="allergies" />}
      {!!typed.dob && <DetailDate control={control} name="dob" />}
      <DetailDate control={control} name="admittedOn" />
      <DetailText control={control} name="diagnosis" />
    </>
  );
}

/** The new stay as it was typed, with the allergies beneath those on record. Other details only fill the record's gaps. */
function withTyped(patient: PatientRecord, typed: Partial<FormValues>, today: string): InitialDetails {
  const { areaId = patient.areaId, bed = null, admittedOn = today, dob = null, allergies = '' } = typed;
  return {
    ...{ ...patient, areaId, bed, admittedOn },
    dob: patient.dob ?? dob,
    sex: patient.sex === 'unknown' ? (typed.sex ?? patient.sex) : patient.sex,
    diagnosis: typed.diagnosis || patient.diagnosis,
    newAllergies: allergies && [...new Set([patient.allergies.trim(), allergies.trim()])].filter(Boolean).join('\n'),
  };
}

export interface Returning {
  patientId: string;
  /** What had been typed about them as a new patient. */
  typed?: Partial<FormValues>;
  /** Takes the place of going back, once they are readmitted. */
  leave?(): void;
}

export function ReadmitScreen({ patientId, typed = {}, leave }: Returning): ReactNode {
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

  async function save({
    name,
    areaId,
    bed,
    mrn,
    admittedOn,
    diagnosis,
    allergies,
    dob,
    sex,
  }: FormValues): Promise<void> {
    await readmitPatient(notebook, patientId, { areaId, bed, mrn, admittedOn, diagnosis, allergies, dob, sex });
    showToast(discharge.readmitted(isolate(name, direction)));
  }

  return (
    <Screen aboveKeyboard>
      <Loaded alone query={query}>
        {(patient) => (
          <StoredPatientForm
            title={discharge.readmit}
            initial={withTyped(patient, typed, today)}
            leave={leave}
            submitLabel={discharge.readmit}
            save={save}
            fields={(control) => stayFields(control, typed)}
          />
        )}
      </Loaded>
    </Screen>
  );
}
