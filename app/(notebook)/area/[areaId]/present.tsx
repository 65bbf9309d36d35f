import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { PatientFilter } from '@/patients/list-scope';
import { PresentScreen } from '@/present/PresentScreen';

export default function PresentRoute(): ReactNode {
  const { areaId, patientId, ...filter } = useLocalSearchParams<
    PatientFilter & { areaId: string; patientId?: string }
  >();
  return <PresentScreen key={areaId} areaId={areaId} patientId={patientId} filter={filter} />;
}
