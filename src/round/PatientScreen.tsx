import { useState, type ReactNode } from 'react';
import { useRosters } from '@/patients/use-patient';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { DischargedPage } from './discharged/DischargedPage';
import { useRecord } from './page/use-page-content';
import type { RoundStart } from './round-start';
import { RoundScreen } from './RoundScreen';

/** A patient who was opened by name, as from Search. The page follows them to another area, and out of hospital. */
export function PatientScreen({ patientId: firstId, ...spot }: RoundStart): ReactNode {
  const [patientId, setPatientId] = useState(firstId);
  const page = useRecord(patientId);
  const rosters = useRosters();
  const home = rosters.data?.find(({ entries }) => entries.some(({ id }) => id === patientId))?.area;

  if (home)
    return (
      <RoundScreen
        key={home.id}
        areaId={home.id}
        start={{ ...(patientId === firstId && spot), patientId }}
        byName={{ onTurn: setPatientId }}
      />
    );
  return (
    <Screen>
      <Loaded alone query={rosters}>
        {() => (
          <Loaded alone query={page}>
            {({ patient }) => patient.dischargedAt && <DischargedPage patient={patient} spot={spot} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
