import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PatientScreen } from '@/round/PatientScreen';
import type { PageSpot } from '@/round/round-start';

export default function PatientRoute(): ReactNode {
  const { patientId, section, itemId } = useLocalSearchParams<PageSpot & { patientId: string }>();
  return <PatientScreen key={patientId} patientId={patientId} section={section} itemId={itemId} />;
}
