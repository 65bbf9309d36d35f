import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { useWords } from '@/i18n/use-words';
import { useAfterPaint } from '@/ui/after-paint';
import { classes } from '@/ui/classes';
import { Concealable } from '@/ui/Concealable';
import { EmptyState } from '@/ui/EmptyState';
import { useIsWide } from '@/ui/layout';
import { goBack } from '@/ui/navigation';
import { PatientList } from '../list/PatientList';
import { sortPatients } from '../order';
import type { Roster } from '../roster';
import { PageHistory } from './PageHistory';
import { PagePane } from './PagePane';
import { followList, nextToSee, type RoundPlace } from './round-place';
import { useStandby } from './use-standby';

const LIST_PANE_WIDTH = 372;

interface Props {
  roster: Roster;
  seenIds: ReadonlySet<string>;
  openedId?: string;
}

/** One tree for both widths, so that rotating a tablet keeps the patient, the caret and the draft. */
export function RoundPanes({ roster, seenIds, openedId }: Props): ReactNode {
  const { id: areaId, sort } = roster.area;
  const words = useWords();
  const wide = useIsWide() && roster.entries.length > 0;
  const { left, right } = useSafeAreaInsets();
  const pageWidth = useWindowDimensions().width - 2 * Math.max(left, right) - (wide ? LIST_PANE_WIDTH : 0);
  const sorted = useMemo(() => sortPatients(roster.entries, sort), [roster.entries, sort]);
  const listed = useMemo(() => sorted.map(({ id }) => id), [sorted]);

  const placeAt = (currentId?: string): RoundPlace | null =>
    currentId && listed.includes(currentId) ? { sort, order: listed, currentId } : null;
  const [held, setHeld] = useState(() => placeAt(openedId ?? (wide ? nextToSee(listed, seenIds) : undefined)));
  const place = useMemo(() => held && followList(held, sort, listed), [held, sort, listed]);
  if (place !== held) setHeld(place);

  // These never change, so that a change to the list doesn't redraw every row.
  const open = useLatestCallback((currentId: string) => {
    Keyboard.dismiss();
    setHeld(placeAt(currentId));
  });
  const arrive = useLatestCallback((currentId: string) => setHeld((former) => former ?? placeAt(currentId)));
  const turnTo = useCallback((currentId: string) => setHeld((former) => former && { ...former, currentId }), []);
  const close = useCallback(() => setHeld(null), []);
  const goToList = useCallback(() => goBack(`/area/${areaId}`), [areaId]);

  const standby = useStandby(listed, seenIds, place?.currentId);
  const pagerId = place?.currentId ?? standby?.id;
  const covered = !wide && place !== null;
  const listAway = useAfterPaint(covered);

  return (
    <View className="flex-1 flex-row">
      {!(covered && openedId) && (
        <Concealable
          concealed={listAway}
          className={classes(wide ? 'border-e border-line' : 'flex-1', listAway && 'invisible')}
          style={wide && { width: LIST_PANE_WIDTH }}
        >
          <PatientList
            roster={roster}
            sorted={sorted}
            seenIds={seenIds}
            selectedId={(wide && place?.currentId) || null}
            onOpen={open}
          />
        </Concealable>
      )}
      {wide && !place ? (
        <View className="flex-1">
          <EmptyState icon={Stethoscope} {...words.patients.list.choose} />
        </View>
      ) : (
        pagerId && (
          <PagePane
            open={place !== null}
            besideList={wide}
            roster={roster}
            order={place?.order ?? listed}
            currentId={pagerId}
            blank={!place && !standby?.drawn}
            seenIds={seenIds}
            width={pageWidth}
            onTurn={turnTo}
            onClose={wide ? undefined : goToList}
          />
        )
      )}
      {!openedId && (
        <PageHistory
          areaId={areaId}
          coveringId={covered ? place.currentId : null}
          open={place !== null}
          onEnter={arrive}
          onLeave={close}
        />
      )}
    </View>
  );
}
