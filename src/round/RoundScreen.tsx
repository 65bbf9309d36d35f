import type { ReactNode } from 'react';
import { useRosters } from '@/patients/use-patient';
import { useSeenIds } from '@/patients/use-seen';
import { Gone, Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { RoundPanes, type PanesProps } from './RoundPanes';

/** An area's list and its patients' pages. It opens on a page if it is given a `start`. */
export function RoundScreen(props: Omit<PanesProps, 'rosters' | 'seenIds'>): ReactNode {
  // Asked for first, so that the list never shows without its ticks.
  const seenIds = useSeenIds();
  return (
    <Screen width="full">
      <Loaded alone query={useRosters()}>
        {(rosters) =>
          rosters.some(({ area }) => area.id === props.areaId) ? (
            <RoundPanes {...props} rosters={rosters} seenIds={seenIds} />
          ) : (
            <Gone />
          )
        }
      </Loaded>
    </Screen>
  );
}
