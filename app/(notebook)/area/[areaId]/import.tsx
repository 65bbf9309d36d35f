import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ListImportScreen } from '@/list-import/ListImportScreen';

export default function ListImportRoute(): ReactNode {
  const { areaId } = useLocalSearchParams<{ areaId: string }>();
  return <ListImportScreen key={areaId} areaId={areaId} />;
}
