import { useDeferredValue, type ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { useAfterPaint } from '@/ui/after-paint';
import { classes } from '@/ui/classes';
import { Concealable } from '@/ui/Concealable';
import { ParkedContext } from '@/ui/parked';
import { useAnnouncement } from '@/ui/use-announcement';
import { useOverlayFocus } from '@/ui/use-overlay-focus';
import { bedAndName } from '../describe';
import { PatientPager, type PagerProps } from './PatientPager';

interface Props extends Omit<PagerProps, 'startRef'> {
  /** Until it is, the pager waits out of sight and out of reach. */
  open: boolean;
  besideList: boolean;
}

export function PagePane({ open, besideList, seenIds, ...pager }: Props): ReactNode {
  const words = useWords();
  const current = pager.roster.entries.find(({ id }) => id === pager.currentId)!;
  const unhurriedSeenIds = useDeferredValue(seenIds);
  // Showing it takes one style. Bringing it into reach touches all of it, so that waits for the first frame.
  const inReach = useAfterPaint(open);
  // Focus stays on the button that turned the page, which says nothing of whose page it now is.
  useAnnouncement(inReach && bedAndName(current, words));
  const start = useOverlayFocus({ open: inReach, covering: !besideList });
  return (
    <Concealable
      concealed={!inReach}
      className={classes(besideList ? 'flex-1' : 'absolute inset-0 bg-page', !open && '-z-10 opacity-0')}
    >
      <ParkedContext value={!open}>
        <PatientPager {...pager} seenIds={open ? seenIds : unhurriedSeenIds} startRef={start} />
      </ParkedContext>
    </Concealable>
  );
}
