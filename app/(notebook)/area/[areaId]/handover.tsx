import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { HandoverScreen } from '@/handover/HandoverScreen';
import type { PatientFilter } from '@/patients/list-scope';

export default function HandoverRoute(): ReactNode {
  const { areaId, ...filter } = useLocalSearchParams<PatientFilter & { areaId: string }>();
  return <HandoverScreen key={areaId} areaId={areaId} filter={filter} />;
}
