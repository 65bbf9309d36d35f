import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RoundScreen } from '@/round/RoundScreen';

export default function RoundRoute(): ReactNode {
  const { areaId, patientId, unseen } = useLocalSearchParams<{ areaId: string; patientId: string; unseen?: string }>();
  return <RoundScreen key={patientId} areaId={areaId} start={{ patientId, unseenOnly: !!unseen }} />;
}
