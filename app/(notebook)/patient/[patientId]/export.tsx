import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ExportScreen } from '@/templates/export/ExportScreen';

export default function ExportRoute(): ReactNode {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  return <ExportScreen key={patientId} patientId={patientId} />;
}
