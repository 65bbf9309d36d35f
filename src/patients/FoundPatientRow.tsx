import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { describeDay } from '@/time/describe-time';
import { CARD } from '@/ui/Card';
import { mrnLabel } from './describe';
import { PatientLink } from './PatientLink';
import type { PatientSummary } from './roster';

interface Props {
  patient: PatientSummary & { areaName: string };
  today: string;
  testID: string;
  /** Takes the place of opening the patient's page. */
  onPress?(): void;
  /** A control at the row's end. */
  children?: ReactNode;
}

/** A patient outside their own list, so the row names their area. */
export function FoundPatientRow({ patient, today, testID, onPress, children }: Props): ReactNode {
  const words = useWords();
  const { id, areaName, mrn, dischargedAt } = patient;
  return (
    <View testID={testID} className={`${CARD} mb-2 grow flex-row items-center pe-2`}>
      <PatientLink
        wholeDetails
        patient={patient}
        today={today}
        details={[mrnLabel(mrn, words), areaName]}
        status={dischargedAt && words.patients.discharge.when(describeDay(dischargedAt, today, words))}
        muted={!!dischargedAt}
        onPress={onPress ?? (() => router.push(`/patient/${id}`))}
      />
      {children}
    </View>
  );
}
