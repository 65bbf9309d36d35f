import type { ReactNode } from 'react';
import { I18nManager, View } from 'react-native';
import { create } from 'zustand';

export const DOUBLE_TAP_MS = 300;
const RADIUS = 48;

const useShield = create<{ spot: { x: number; y: number } | null }>(() => ({ spot: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

/** Catches a double tap's second half, which would otherwise land on whatever the first put under the finger. */
export function shieldSpot(x: number, y: number): void {
  clearTimeout(timer);
  timer = setTimeout(() => useShield.setState({ spot: null }), DOUBLE_TAP_MS);
  useShield.setState({ spot: { x, y } });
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
