import { useState, type ReactNode } from 'react';
import { usePatientFollowUps } from '@/follow-ups/use-follow-ups';
import { useNotes } from '@/notes/use-notes';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { DischargedPage } from '../discharged/DischargedPage';
import { usePatient } from '../use-patient';
import { RoundScreen } from './RoundScreen';

export function PatientScreen({ patientId }: { patientId: string }): ReactNode {
  // Asked for first, so that nothing moves once the page shows.
  usePatientFollowUps(patientId);
  const query = usePatient(patientId);
  // Read now, beside the record, so that the page arrives whole.
  useNotes(patientId);
  // The round stays in the area where it began, even if its first patient is then moved or discharged.
  const [areaId, setAreaId] = useState<string>();
  if (!areaId && query.data?.status === 'active') setAreaId(query.data.areaId);

  if (areaId) return <RoundScreen areaId={areaId} patientId={patientId} />;
  return (
    <Screen>
      <Loaded query={query}>{(patient) => <DischargedPage patient={patient} />}</Loaded>
    </Screen>
  );
}
