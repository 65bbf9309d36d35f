import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { EarlierVersionsOf } from '@/backup/EarlierVersionsButton';
import { usePatientFollowUps } from '@/follow-ups/use-follow-ups';
import { Loaded } from '@/ui/Loaded';
import type { RosterEntry } from '../roster';
import { usePatient } from '../use-patient';
import { PageSections } from './PageSections';
import { PatientHeading } from './PatientHeading';

interface Props {
  patientId: string;
  /** Absent for a discharged patient. */
  entry?: RosterEntry;
  seen?: boolean;
  current?: boolean;
}

/** The name and the text beneath it come from one record and move together, so they can't be mismatched. */
export const PatientPage = memo(function PatientPage({ patientId, entry, seen, current = true }: Props): ReactNode {
  // Asked for first, so that nothing moves once the page shows.
  usePatientFollowUps(patientId);
  const query = usePatient(patientId);
  return (
    <Loaded query={query}>
      {(patient) => (
        <View testID={current ? 'patient-page' : 'neighbour-page'} className="flex-1">
          <PatientHeading patient={patient} seen={seen} />
          <EarlierVersionsOf patient={patient}>
            <PageSections patient={patient} entry={entry} />
          </EarlierVersionsOf>
        </View>
      )}
    </Loaded>
  );
});
