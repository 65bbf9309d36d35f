import { router, useFocusEffect } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { useWords } from '@/i18n/use-words';
import { ALL_AREAS, rostersOf } from '@/patients/list-scope';
import type { Roster, RosterEntry } from '@/patients/roster';
import { listingOf, placeAt, type RoundPlace } from '@/patients/round-place';
import { useRoundPlace } from '@/patients/use-round-place';
import { EmptyState } from '@/ui/EmptyState';
import { useIsWide } from '@/ui/layout';
import { goBack, withParams } from '@/ui/navigation';
import { PatientList } from './list/PatientList';
import { PatientPager } from './PatientPager';
import { nextAreaAction, showEndOfRound } from './round-actions';
import { isInRound, type RoundStart } from './round-start';

const LIST_PANE_WIDTH = 372;

export interface PanesProps {
  rosters: Roster[];
  seenIds: ReadonlySet<string>;
  /** An area's, or `ALL_AREAS`. */
  areaId: string;
  /** Present where the route is a patient's page, and absent where it is the list. */
  start?: RoundStart;
  /** Present where the page was opened by name, and not from the list. */
  byName?: { onTurn(id: string): void };
}

// Each of these hooks draws its caller a second time, so they stand apart and mount only when they are needed.

function InPlaceOfBack({ run }: { run(): void }): ReactNode {
  usePreventRemove(true, run);
  return null;
}
function OnceUncovered({ run }: { run(): void }): ReactNode {
  useFocusEffect(run);
  return null;
}

/** One tree for both widths, so that rotating keeps the patient, the caret and the draft. */
export function RoundPanes({ rosters, seenIds, areaId, start, byName }: PanesProps): ReactNode {
  const words = useWords();
  const own = rostersOf(rosters, areaId);
  const [opened, setOpened] = useState(start);
  const listing = useMemo(() => listingOf(rosters, areaId), [rosters, areaId]);
  const roomForTwo = useIsWide();

  const placeFor = (chosen: RoundStart): RoundPlace =>
    placeAt(listing, chosen.patientId, (patient) => isInRound(patient, chosen, seenIds));
  const { current, order, turnTo, startAt } = useRoundPlace(listing, () => {
    const firstUnseen = listing.listed.find((id) => !seenIds.has(id)) ?? listing.listed[0];
    return start ? placeFor(start) : placeAt(listing, roomForTwo ? firstUnseen : undefined);
  });

  const wide = roomForTwo && (listing.listed.length > 0 || !!current);
  const { left, right } = useSafeAreaInsets();
  const pageWidth = useWindowDimensions().width - 2 * Math.max(left, right) - (wide ? LIST_PANE_WIDTH : 0);

  // These never change, so that a change to the list doesn't redraw every row.
  const open = useLatestCallback((chosen: RoundStart) => {
    Keyboard.dismiss();
    const { patientId, ...params } = chosen;
    if (!wide) return router.push(withParams(`/area/${areaId}/patient/${patientId}`, params));
    setOpened(chosen);
    startAt(placeFor(chosen));
    byName?.onTurn(chosen.patientId);
  });
  const turn = useLatestCallback((id: string) => {
    setOpened((former) => (former?.section ? { ...former, section: undefined, itemId: undefined } : former));
    turnTo(id);
    byName?.onTurn(id);
  });
  const closePage = useLatestCallback(() => (start ? goBack(`/area/${areaId}`) : turnTo(undefined)));
  // A page that was opened from the list has that list beneath it, too.
  const leave = useLatestCallback(() => (start && !byName ? router.dismissTo('/') : goBack()));

  const endRound = (unseen: RosterEntry[]): Promise<void> =>
    showEndOfRound(unseen, {
      turnTo: turn,
      closePage: wide ? undefined : closePage,
      onward: byName ? undefined : nextAreaAction(rosters, areaId, opened ?? {}, seenIds),
    });

  return (
    <View className="flex-1 flex-row">
      {/* A tablet that is turned upright shows the selected page in the list's place, and Back uncovers the list. */}
      {!start && !wide && current && <InPlaceOfBack run={closePage} />}
      {start && !current && <OnceUncovered run={closePage} />}
      {(wide || !start) && (
        <View
          className={wide ? 'border-e border-line' : current ? 'hidden' : 'flex-1'}
          style={wide && { width: LIST_PANE_WIDTH }}
        >
          <PatientList
            areaId={areaId}
            rosters={own}
            seenIds={seenIds}
            selectedId={current?.id}
            onOpen={open}
            onBack={leave}
          />
        </View>
      )}
      {(wide || current) && (
        <View className="flex-1">
          {current ? (
            <PatientPager
              current={current}
              round={{
                areaId: areaId === ALL_AREAS ? areaId : current.areaId,
                label: opened?.label,
                leavingBy: opened?.leavingBy,
              }}
              spot={opened?.patientId === current.id ? opened : undefined}
              areaName={rostersOf(rosters, current.areaId)[0]!.area.name}
              entries={listing.active}
              order={order}
              seenIds={seenIds}
              width={pageWidth}
              onTurn={turn}
              onEnd={endRound}
              onClose={wide ? undefined : closePage}
              onDeleted={byName && closePage}
            />
          ) : (
            <EmptyState icon={Stethoscope} {...words.patients.list.choose} />
          )}
        </View>
      )}
    </View>
  );
}
