import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { StoreApi } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { useWords } from '@/i18n/use-words';

export const ACTIONS_WIDTH = 160;
const SLIDE = { duration: 160 };

export interface RowSwipe {
  gesture: PanGesture;
  /** The row that has been swiped. */
  openId: StoreApi<string | null>;
  /** How much of its actions shows. */
  uncovered: SharedValue<number>;
  /** Which way along the screen they slide. */
  sign: number;
  /** Returns false, as a responder callback that only listens. */
  noteTouch(rowId: string | null): false;
  /** Whether a press was really the end of a swipe, or a tap that only closes the open row. */
  absorbsPress(): boolean;
  close(): void;
}

/**
 * Slides in the actions of one of a list's rows, on the UI thread. `ReanimatedSwipeable` follows the system's direction
 * and not the app's, and gives each row two gestures of its own.
 */
export function useListSwipe(): RowSwipe {
  const sign = useWords().direction === 'rtl' ? 1 : -1;

  const uncovered = useSharedValue(0);
  const atStart = useSharedValue(0);

  return useMemo(() => {
    const [openId, touchedId] = [createStore<string | null>(() => null), createStore<string | null>(() => null)];
    const setOpen = (id: string | null): void => openId.setState(id);
    const openTouched = (): void => setOpen(touchedId.getState() ?? openId.getState());
    function slideTo(width: number): void {
      'worklet';
      uncovered.set(
        withTiming(width, SLIDE, (finished) => {
          if (finished && width === 0) scheduleOnRN(setOpen, null);
        }),
      );
    }

    const gesture = Gesture.Pan()
      .activeOffsetX([-14, 14])
      .failOffsetY([-12, 12])
      .onStart(() => {
        atStart.set(uncovered.get() === ACTIONS_WIDTH ? ACTIONS_WIDTH : 0);
        uncovered.set(atStart.get());
        scheduleOnRN(openTouched);
      })
      .onUpdate(({ translationX }) =>
        uncovered.set(Math.min(Math.max(atStart.get() + translationX * sign, 0), ACTIONS_WIDTH)),
      )
      .onEnd(({ velocityX }) =>
        slideTo(uncovered.get() + (velocityX / 10) * sign > ACTIONS_WIDTH / 2 ? ACTIONS_WIDTH : 0),
      );

    const close = (): void => slideTo(0);
    return {
      ...{ gesture, openId, uncovered, sign, close },
      noteTouch(rowId) {
        touchedId.setState(rowId);
        if (rowId && openId.getState() && rowId !== openId.getState()) close();
        return false;
      },
      absorbsPress() {
        const open = openId.getState() !== null;
        if (open) close();
        return open;
      },
    };
  }, [sign, uncovered, atStart]);
}
