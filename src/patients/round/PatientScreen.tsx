import { useState, type ReactNode } from 'react';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { DischargedPage } from '../discharged/DischargedPage';
import { usePageContent } from '../page/use-page-content';
import { RoundScreen } from './RoundScreen';

export function PatientScreen({ patientId }: { patientId: string }): ReactNode {
  const query = usePageContent(patientId);
  // The round stays in the area where it began, even if its first patient is then moved or discharged.
  const [areaId, setAreaId] = useState<string>();
  if (!areaId && query.data?.patient.status === 'active') setAreaId(query.data.patient.areaId);

  if (areaId) return <RoundScreen areaId={areaId} patientId={patientId} />;
  return (
    <Screen>
      <Loaded alone query={query}>
        {({ patient }) => <DischargedPage patient={patient} />}
      </Loaded>
    </Screen>
  );
}
