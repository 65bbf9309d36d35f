import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RoundScreen } from '@/patients/round/RoundScreen';

export default function RoundLayout(): ReactNode {
  const { areaId } = useLocalSearchParams<{ areaId: string }>();
  return <RoundScreen key={areaId} areaId={areaId} />;
}
