import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SharePatientsScreen } from '@/backup/create/SharePatientsScreen';

export default function ShareRoute(): ReactNode {
  const { areaIds, only } = useLocalSearchParams<{ areaIds?: string; only?: string }>();
  return <SharePatientsScreen areaIds={areaIds?.split(',') ?? []} patientIds={only?.split(',') ?? []} />;
}
