import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TrendScreen } from '@/results/trend/TrendScreen';

export default function TrendRoute(): ReactNode {
  const { patientId, resultId } = useLocalSearchParams<{ patientId: string; resultId: string }>();
  return <TrendScreen key={resultId} patientId={patientId} resultId={resultId} />;
}
