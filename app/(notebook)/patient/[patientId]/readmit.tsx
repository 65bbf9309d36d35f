import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReadmitScreen } from '@/admission/ReadmitScreen';

export default function ReadmitRoute(): ReactNode {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  return <ReadmitScreen key={patientId} patientId={patientId} />;
}
