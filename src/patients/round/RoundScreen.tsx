import type { ReactNode } from 'react';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { useRoster } from '../use-patient';
import { useSeenIds } from '../use-seen';
import { RoundPanes } from './RoundPanes';

/** An area's list and its patients' pages. It opens on `patientId`'s page if there is one. */
export function RoundScreen({ areaId, patientId }: { areaId: string; patientId?: string }): ReactNode {
  // Asked for first, so that the list never shows without its ticks.
  const seenIds = useSeenIds(areaId);
  const query = useRoster(areaId);
  return (
    <Screen width="full">
      <Loaded alone query={query}>
        {(roster) => <RoundPanes roster={roster} seenIds={seenIds} openedId={patientId} />}
      </Loaded>
    </Screen>
  );
}
