import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { EarlierVersionsOf } from '@/earlier-versions/EarlierVersionsButton';
import type { RosterEntry } from '@/patients/roster';
import { Loaded } from '@/ui/Loaded';
import type { PageSpot } from '../round-start';
import { PageSections } from './PageSections';
import { PatientHeading } from './PatientHeading';
import { usePageContent } from './use-page-content';
import type { SectionInView } from './use-section-scroll';

interface Props {
  patientId: string;
  /** Absent for a discharged patient. */
  entry?: RosterEntry;
  seen?: boolean;
  current?: boolean;
  inView: SectionInView;
  spot?: PageSpot;
}

/** The name and the text beneath it come from one record and move together, so they can't be mismatched. */
export const PatientPage = memo(function PatientPage({
  patientId,
  seen,
  current = true,
  ...sections
}: Props): ReactNode {
  const query = usePageContent(patientId);

  return (
    <Loaded query={query}>
      {({ patient, ...content }) => (
        <View testID={current ? 'patient-page' : 'neighbour-page'} className="flex-1">
          <PatientHeading patient={patient} seen={seen} />
          <EarlierVersionsOf patient={patient}>
            <PageSections {...content} patient={patient} {...sections} />
          </EarlierVersionsOf>
        </View>
      )}
    </Loaded>
  );
});
