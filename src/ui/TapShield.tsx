import type { ReactNode } from 'react';
import { I18nManager, View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 300;
const RADIUS = 48;

interface Spot {
  x: number;
  y: number;
}

const useShield = create<{ spot: Spot | null }>(() => ({ spot: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

/** Catches a double tap's second half, which would otherwise land on whatever the first put under the finger. */
export function raiseShield(spot: Spot): void {
  clearTimeout(timer);
  timer = setTimeout(() => useShield.setState({ spot: null }), DOUBLE_TAP_MS);
  useShield.setState({ spot });
}

/** For a second half that arrives before the shield is drawn. */
export function isShielded({ x, y }: Spot): boolean {
  const { spot } = useShield.getState();
  return !!spot && Math.hypot(x - spot.x, y - spot.y) < RADIUS - 1;
}

export function TapShield(): ReactNode {
  const { spot } = useShield();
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
