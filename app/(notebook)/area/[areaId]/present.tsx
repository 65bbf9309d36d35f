import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PresentScreen } from '@/present/PresentScreen';

export default function PresentRoute(): ReactNode {
  const { areaId, patientId } = useLocalSearchParams<{ areaId: string; patientId?: string }>();
  return <PresentScreen key={areaId} areaId={areaId} patientId={patientId} />;
}
