import type { ReactNode } from 'react';
import { I18nManager, View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 300;
const RADIUS = 48;

interface Press {
  control: unknown;
  /** A press from a keyboard or a screen reader has no place on the screen. */
  spot: { x: number; y: number } | null;
}

const useRecent = create<{ press: Press | null }>(() => ({ press: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

/** Catches a double tap's second half, which would otherwise land on whatever the first put under the finger. */
export function raiseShield(press: Press): void {
  clearTimeout(timer);
  timer = setTimeout(() => useRecent.setState({ press: null }), DOUBLE_TAP_MS);
  useRecent.setState({ press });
}

/** For a second half that arrives before the shield is drawn, or that comes from a keyboard. */
export function isShielded({ control, spot }: Press): boolean {
  const recent = useRecent.getState().press;
  if (!spot || !recent?.spot) return control === recent?.control;
  return Math.max(Math.abs(spot.x - recent.spot.x), Math.abs(spot.y - recent.spot.y)) < RADIUS - 1;
}

export function TapShield(): ReactNode {
  const spot = useRecent(({ press }) => press?.spot);
  if (!spot) return null;
  // A touch is measured from the true left, which React Native calls right on a right-to-left phone.
  const square = {
    [I18nManager.isRTL ? 'right' : 'left']: spot.x - RADIUS,
    top: spot.y - RADIUS,
    width: RADIUS * 2,
    height: RADIUS * 2,
  };
  return <View testID="tap-shield" aria-hidden collapsable={false} className="absolute" style={square} />;
}
