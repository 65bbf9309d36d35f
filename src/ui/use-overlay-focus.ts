import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { usePorts } from '@/ports/use-ports';
import { useIsConcealed } from './Concealable';
import { lastPressed, notePressed } from './last-pressed';

/** The view with this ref takes the focus on mounting, and afterwards hands it back to the control that opened it. */
export function useOverlayFocus(covering = true): RefObject<View | null> {
  const { screenReader } = usePorts();
  const concealed = useIsConcealed();
  const target = useRef<View>(null);
  const focus = useEffectEvent((view: View | null) => view && !concealed && screenReader.focus(view));
  // Only as it opens: a rotation must not take the focus from a field.
  const covers = useEffectEvent(() => covering);

  useEffect(() => {
    if (!covers()) return;
    const opener = lastPressed();
    focus(target.current);
    return () => {
      // A menu that leads on to a dialog passes its opener along.
      notePressed(opener);
      focus(opener);
    };
  }, []);
  return target;
}
