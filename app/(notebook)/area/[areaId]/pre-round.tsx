import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { PatientFilter } from '@/patients/list-scope';
import { PreRoundScreen } from '@/round/results/PreRoundScreen';

export default function PreRoundRoute(): ReactNode {
  const { areaId, ...filter } = useLocalSearchParams<PatientFilter & { areaId: string }>();
  return <PreRoundScreen key={areaId} areaId={areaId} filter={filter} />;
}
