import type { ReactNode } from 'react';
import { rostersOf } from '@/patients/list-scope';
import { useRosters } from '@/patients/use-patient';
import { useSeenIds } from '@/patients/use-seen';
import { useViews } from '@/preferences/use-settings';
import { Gone, Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { RoundPanes, type PanesProps } from './RoundPanes';

/** A list and its patients' pages. It opens on a page if it is given a `start`. */
export function RoundScreen(props: Omit<PanesProps, 'rosters' | 'seenIds'>): ReactNode {
  // Asked for first, so that the list never shows without its ticks or in the wrong view.
  useViews();
  const seenIds = useSeenIds();
  return (
    <Screen width="full">
      <Loaded alone query={useRosters()}>
        {(rosters) =>
          rostersOf(rosters, props.areaId).length > 0 ? (
            <RoundPanes {...props} rosters={rosters} seenIds={seenIds} />
          ) : (
            <Gone />
          )
        }
      </Loaded>
    </Screen>
  );
}
