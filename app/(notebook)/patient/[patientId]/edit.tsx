import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditPatientScreen } from '@/admission/EditPatientScreen';

export default function EditPatientRoute(): ReactNode {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  return <EditPatientScreen key={patientId} patientId={patientId} />;
}
