import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useLock } from '@/lock/use-lock';
import type { PatientFilter } from '@/patients/list-scope';
import { useRosters } from '@/patients/use-patient';
import { usePorts } from '@/ports/use-ports';
import { Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { Slides } from './Slides';

interface Props {
  areaId: string;
  filter: PatientFilter;
  patientId?: string;
}

/** A list's patients, one to a screen. It starts at `patientId`, or else at the top. */
export function PresentScreen({ areaId, filter, patientId }: Props): ReactNode {
  const { keepAwake } = usePorts();
  const query = useRosters();
  const locked = useLock((lock) => lock.locked);
  const inView = useIsFocused() && !locked;
  useEffect(() => (inView ? keepAwake.hold() : undefined), [inView, keepAwake]);
  return (
    <Screen width="full">
      {inView && <StatusBar hidden />}
      <Loaded alone query={query}>
        {(rosters) => (
          <Slides
            rosters={rosters}
            areaId={areaId}
            filter={filter}
            firstId={patientId}
            onClose={() => goBack(`/area/${areaId}`)}
          />
        )}
      </Loaded>
    </Screen>
  );
}
