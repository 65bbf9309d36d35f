import { Animated } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { createStore } from 'zustand/vanilla';
import type { Direction } from '@/text/direction';

export const ACTIONS_WIDTH = 172;

/** Slides one row of a list towards its start, uncovering the actions at its end. */
export class RowSwipe {
  readonly store = createStore<{ openId: string | null; shift: number }>(() => ({ openId: null, shift: 0 }));
  readonly gesture: PanGesture;
  private readonly shift = new Animated.Value(0);
  private touchedId: string | null = null;
  private dragged = false;
  private readonly sign: number;

  constructor(
    direction: Direction,
    private readonly still: boolean,
  ) {
    this.sign = direction === 'rtl' ? 1 : -1;
    this.shift.addListener(({ value }) => this.store.setState({ shift: value }));
    let uncoveredAtStart = 0;
    const uncovered = (distance: number): number => uncoveredAtStart + distance * this.sign;
    // Built in steps: Reanimated's Babel plugin would turn callbacks in one chain into worklets.
    const pan = Gesture.Pan().runOnJS(true).activeOffsetX([-14, 14]).failOffsetY([-12, 12]);
    pan.onStart(() => {
      this.dragged = true;
      uncoveredAtStart = this.touchedId === this.store.getState().openId ? ACTIONS_WIDTH : 0;
      this.shift.setValue(uncoveredAtStart * this.sign);
      this.store.setState({ openId: this.touchedId });
    });
    pan.onUpdate(({ translationX }) => {
      this.shift.setValue(Math.min(Math.max(uncovered(translationX), 0), ACTIONS_WIDTH) * this.sign);
    });
    pan.onEnd(({ translationX, velocityX }) => {
      this.slideTo(uncovered(translationX + velocityX / 10) > ACTIONS_WIDTH / 2 ? ACTIONS_WIDTH : 0);
    });
    this.gesture = pan;
  }

  /** Returns false, as a responder callback that only listens. */
  noteTouch(rowId: string | null): false {
    this.touchedId = rowId;
    this.dragged = false;
    return false;
  }

  /** Whether a press was really the end of a swipe, or a tap that only closes the open row. */
  absorbsPress(): boolean {
    const { dragged } = this;
    this.dragged = false;
    if (dragged) return true;
    if (this.store.getState().openId === null) return false;
    this.close();
    return true;
  }

  close(): void {
    this.slideTo(0);
  }

  private slideTo(uncovered: number): void {
    const slide = { toValue: uncovered * this.sign, duration: this.still ? 0 : 160, useNativeDriver: false };
    Animated.timing(this.shift, slide).start(({ finished }) => {
      if (finished && uncovered === 0) this.store.setState({ openId: null });
    });
  }
}
