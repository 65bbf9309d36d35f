import { useMemo, useState, type ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { mrnLabel } from '@/patients/describe';
import { rostersOf, type PatientFilter } from '@/patients/list-scope';
import type { Roster } from '@/patients/roster';
import { listingOf, placeFrom } from '@/patients/round-place';
import { useRosters } from '@/patients/use-patient';
import { useRoundPlace } from '@/patients/use-round-place';
import type { EntryMode } from '@/results/entry/EntryFields';
import { joinFields } from '@/text/direction';
import { Gone, Loaded } from '@/ui/Loaded';
import { goBack, useVisit } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { useRecord } from '../page/use-page-content';
import { PreRoundStop } from './PreRoundStop';

interface Props {
  areaId: string;
  filter: PatientFilter;
}

/** Walks a list before the round, to copy in the night's events and the morning's results. It ticks nobody. */
export function PreRoundScreen(props: Props): ReactNode {
  return (
    <Screen aboveKeyboard>
      <Loaded alone query={useRosters()}>
        {(rosters) => <Walk {...props} rosters={rosters} />}
      </Loaded>
    </Screen>
  );
}

function Walk({ rosters, areaId, filter }: Props & { rosters: Roster[] }): ReactNode {
  const words = useWords();
  const visit = useVisit();
  const listing = useMemo(() => listingOf(rosters, areaId), [rosters, areaId]);
  const { current, order, turnTo } = useRoundPlace(listing, () => placeFrom(listing, filter));
  const [mode, setMode] = useState<EntryMode>('text');
  const index = order.indexOf(current?.id ?? '');
  const [previous, next] = [-1, 1].map((step) => listing.active.get(order[index + step] ?? ''));
  const record = useRecord(current?.id ?? '');
  // With the next record at hand, its field takes the keyboard straight from this one.
  useRecord(next?.id ?? '');

  if (!current) return <Gone />;
  const facts = [
    words.results.preRound.title,
    words.patients.page.position(index + 1, order.length),
    rostersOf(rosters, current.areaId)[0]!.area.name,
  ];
  const alike = current.lookalikes.map((kind) => words.patients.lookalikes[kind]);
  return (
    <Loaded alone query={record}>
      {(read) => (
        <PreRoundStop
          key={`${read.patient.id} ${visit}`}
          record={read}
          caption={joinFields([...facts, ...alike, alike.length > 0 && mrnLabel(current.mrn, words)], words.direction)}
          {...{ mode, previous, next }}
          onMode={setMode}
          onTurn={turnTo}
          onClose={() => goBack(`/area/${areaId}`)}
        />
      )}
    </Loaded>
  );
}
