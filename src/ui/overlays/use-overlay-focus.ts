import { useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { usePorts } from '@/ports/use-ports';
import { useIsConcealed } from '../Concealable';
import { lastPressed, notePressed } from '../last-pressed';

/** The view with this ref takes the focus as its overlay opens, and hands it back to the control that opened it. */
export function useOverlayFocus(covering = true): RefObject<View | null> {
  const { screenReader } = usePorts();
  const concealed = useIsConcealed();
  const target = useRef<View>(null);
  const focus = useLatestCallback((view: View | null) => view && !concealed && screenReader.focus(view));
  // Only as it opens: a rotation must not take the focus from a field.
  const [coveredAtFirst] = useState(covering);
  useEffect(() => {
    if (!coveredAtFirst) return;
    const opener = lastPressed();
    focus(target.current);
    return () => {
      // A menu that leads on to a dialog passes its opener along.
      notePressed(opener);
      focus(opener);
    };
  }, [coveredAtFirst, focus]);
  return target;
}
