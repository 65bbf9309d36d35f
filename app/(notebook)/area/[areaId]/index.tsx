import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RoundScreen } from '@/round/RoundScreen';

export default function ListRoute(): ReactNode {
  const { areaId } = useLocalSearchParams<{ areaId: string }>();
  return <RoundScreen key={areaId} areaId={areaId} />;
}
