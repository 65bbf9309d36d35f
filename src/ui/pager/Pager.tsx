import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { I18nManager } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { Concealable, useIsConcealed } from '../Concealable';
import { idInSlot, moveRing, SLOTS, type Ring } from './page-ring';
import { SlotCarousel } from './SlotCarousel';

/** The neighbours wait this long, so that opening a page never pays for three. */
const NEIGHBOUR_DELAY_MS = 250;

interface Props {
  ids: readonly string[];
  currentId: string;
  onTurn(id: string): void;

  width: number;
  renderPage(id: string, current: boolean): ReactNode;
}

/** Swipes between pages and mounts three at most. `currentId` alone decides which one shows. */
export function Pager({ ids, currentId, onTurn, width, renderPage }: Props): ReactNode {
  // The carousel follows only the system's direction, which the app's language may differ from.
  const rtl = useWords().direction === 'rtl';
  const reversed = rtl !== Boolean(I18nManager.isRTL);
  const pages = reversed ? [...ids].reverse() : ids;
  const index = pages.indexOf(currentId);

  // A pager that is about to be uncovered must not show the page that it held before, even sliding away.
  const concealed = useIsConcealed();
  const [ring, setRing] = useState<Ring>({ currentId, turns: 0 });
  if (ring.currentId !== currentId) setRing(moveRing(ring, pages, currentId, !concealed));

  const [rested, setRested] = useState<Ring>();
  useEffect(() => {
    if (concealed) return;
    const timer = setTimeout(() => startTransition(() => setRested(ring)), NEIGHBOUR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [ring, concealed]);

  function swipe(step: number): boolean {
    const nextId = pages[index + step];
    if (nextId === undefined) return false;

    onTurn(nextId);
    return true;
  }

  const contents = SLOTS.map((slot) => {
    const id = idInSlot(ring, pages, slot);
    if (id === undefined || !(id === currentId || id === ring.leavingId || rested === ring)) return null;
    return (
      <Concealable key={id} concealed={id !== currentId} className="flex-1" style={{ width }}>
        {renderPage(id, id === currentId)}
      </Concealable>
    );
  });

  return (
    <SlotCarousel
      ring={ring}
      contents={contents}
      width={width}
      atStart={index === 0}
      atEnd={index === pages.length - 1}
      onSwipe={swipe}
    />
  );
}
