import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PatientScreen } from '@/round/PatientScreen';

export default function PatientRoute(): ReactNode {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  return <PatientScreen key={patientId} patientId={patientId} />;
}
