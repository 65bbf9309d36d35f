import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewPatientScreen } from '@/admission/NewPatientScreen';

export default function NewPatientRoute(): ReactNode {
  const { areaId } = useLocalSearchParams<{ areaId: string }>();
  return <NewPatientScreen key={areaId} areaId={areaId} />;
}
