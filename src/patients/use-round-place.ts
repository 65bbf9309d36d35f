import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWords } from '@/i18n/use-words';
import { useAnnouncement } from '@/ui/use-announcement';
import { bedAndName } from './describe';
import type { RosterEntry } from './roster';
import { followList, swipeOrder, type Listing, type RoundPlace } from './round-place';

export interface Round {
  /** Undefined while no page is open, and once nobody is left. */
  current: RosterEntry | undefined;
  order: string[];
  turnTo(id: string | undefined): void;
  startAt(place: RoundPlace): void;
}

/** Holds a place in a round while its list changes. A new `listing` counts as a change, so it must be memoised. */
export function useRoundPlace(listing: Listing, first: () => RoundPlace): Round {
  const words = useWords();
  const [held, startAt] = useState(first);
  const place = held.listing === listing ? held : followList(held, listing);
  if (place !== held) startAt(place);

  // A page that turned back beneath another screen would do so unseen.
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('blur', () =>
        startAt((former) => (former.displacedId ? { ...former, displacedId: undefined } : former)),
      ),
    [navigation],
  );
  const turnTo = (currentId?: string) => startAt((former) => ({ ...former, currentId, displacedId: undefined }));

  const current = listing.active.get(place.currentId ?? '');
  // Focus stays on the button that turned the page, which says nothing of whose page it now is.
  useAnnouncement(current && bedAndName(current, words));
  return { current, order: swipeOrder(place), turnTo, startAt };
}
