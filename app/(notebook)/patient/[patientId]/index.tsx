import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PatientScreen } from '@/round/PatientScreen';
import type { RoundStart } from '@/round/round-start';

export default function PatientRoute(): ReactNode {
  const start = useLocalSearchParams<RoundStart>();
  return <PatientScreen key={start.patientId} {...start} />;
}
