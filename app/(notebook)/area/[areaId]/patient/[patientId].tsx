import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { RoundStart } from '@/round/round-start';
import { RoundScreen } from '@/round/RoundScreen';

export default function RoundRoute(): ReactNode {
  const { areaId, ...start } = useLocalSearchParams<RoundStart & { areaId: string }>();
  return <RoundScreen key={start.patientId} areaId={areaId} start={start} />;
}
