import { useLocalSearchParams } from 'expo-router';
import { usePageEntry } from '@/patients/round/PageHistory';

/** The layout draws the page. */
export default function PageRoute(): null {
  usePageEntry(useLocalSearchParams<{ patientId: string }>().patientId);
  return null;
}
