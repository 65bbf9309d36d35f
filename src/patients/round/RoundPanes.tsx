import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useCallback, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
import { PatientPager } from './PatientPager';
import { followList, type RoundPlace } from './round-place';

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

  const [held, setHeld] = useState<RoundPlace | null>(() => {
    const currentId = openedId ?? (wide ? (listed.find((id) => !seenIds.has(id)) ?? listed[0]) : undefined);
    return currentId && listed.includes(currentId) ? { sort, order: listed, currentId } : null;
  });
  const place = useMemo(() => held && followList(held, sort, listed), [held, sort, listed]);
  if (place !== held) setHeld(place);

  // Read through a ref, so that a change to the list doesn't hand every row a new callback.
  const latest = useRef({ sort, order: listed });
  useLayoutEffect(() => {
    latest.current = { sort, order: listed };
  });
  const open = useCallback((currentId: string) => {
    Keyboard.dismiss();
    setHeld({ ...latest.current, currentId });
  }, []);
  const arrive = useCallback((currentId: string) => {
    const linked = latest.current.order.includes(currentId) ? { ...latest.current, currentId } : null;
    setHeld((former) => former ?? linked);
  }, []);
  const turnTo = useCallback((currentId: string) => setHeld((former) => former && { ...former, currentId }), []);
  const close = useCallback(() => setHeld(null), []);
  const goToList = useCallback(() => goBack(`/area/${areaId}`), [areaId]);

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
      {(wide || place) && (
        <View className={wide ? 'flex-1' : 'absolute inset-0 bg-page'}>
          {place ? (
            <PatientPager
              roster={roster}
              place={place}
              seenIds={seenIds}
              width={pageWidth}
              onTurn={turnTo}
              onClose={wide ? undefined : goToList}
            />
          ) : (
            <EmptyState icon={Stethoscope} {...words.patients.list.choose} />
          )}
        </View>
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
