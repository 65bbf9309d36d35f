import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AddResultsScreen } from '@/round/results/AddResultsScreen';

export default function AddResultsRoute(): ReactNode {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  return <AddResultsScreen key={patientId} patientId={patientId} />;
}
