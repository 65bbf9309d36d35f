import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { HandoverScreen } from '@/handover/HandoverScreen';

export default function HandoverRoute(): ReactNode {
  const { areaId } = useLocalSearchParams<{ areaId: string }>();
  return <HandoverScreen key={areaId} areaId={areaId} />;
}
