import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewPatientScreen } from '@/patients/form/NewPatientScreen';

export default function NewPatientRoute(): ReactNode {
  const { areaId } = useLocalSearchParams<{ areaId: string }>();
  return <NewPatientScreen key={areaId} areaId={areaId} />;
}
