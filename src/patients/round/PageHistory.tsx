import { router, Slot, useIsFocused, useNavigation } from 'expo-router';
import {
  createContext,
  memo,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import useLatestCallback from 'use-latest-callback';
import { afterPaint } from '@/ui/after-paint';
import { goBack } from '@/ui/navigation';

const EntryContext = createContext<((patientId: string) => () => void) | null>(null);

/** For the route that stands for an open page: arriving at it opens the page, and leaving it closes it. */
export function usePageEntry(patientId: string): void {
  const enter = useContext(EntryContext);
  useLayoutEffect(() => enter?.(patientId), [enter, patientId]);
}

interface Props {
  areaId: string;
  /** The patient whose page covers the list. */
  coveringId: string | null;
  /** Whether a page shows, over the list or beside it. */
  open: boolean;
  onEnter(patientId: string): void;
  onLeave(): void;
}

/**
 * A page opens over its list without waiting for the router, which takes longer than drawing it. This gives it an
 * entry in the history afterwards, so that every kind of Back closes it.
 */
export const PageHistory = memo(function PageHistory({ areaId, coveringId, open, onEnter, onLeave }: Props): ReactNode {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const [entered, setEntered] = useState(false);
  const covering = coveringId !== null;

  const addEntry = useLatestCallback(() => router.push(`/area/${areaId}/patient/${coveringId}`));
  useEffect(
    () => (covering && focused && !entered ? afterPaint(addEntry) : undefined),
    [covering, focused, entered, addEntry],
  );

  // The page closes by itself when its list empties. Its entry would then swallow the next Back.
  useEffect(() => {
    if (entered && focused && !open) return afterPaint(() => goBack(`/area/${areaId}`));
  }, [entered, focused, open, areaId]);

  // iOS's swipe-back would take the list away with the page, so the pager answers that swipe itself.
  useEffect(() => {
    if (!entered || !covering) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, entered, covering]);

  const enter = useCallback(
    (patientId: string) => {
      setEntered(true);
      onEnter(patientId);
      return () => {
        setEntered(false);
        onLeave();
      };
    },
    [onEnter, onLeave],
  );

  return (
    <EntryContext value={enter}>
      <Slot />
    </EntryContext>
  );
});
