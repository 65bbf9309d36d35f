import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { JoinScreen } from '@/backup/import/JoinScreen';

export default function JoinRoute(): ReactNode {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  return <JoinScreen key={patientId} patientId={patientId} />;
}
