import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nManager, Keyboard, View, type ViewStyle } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { SLOTS, type Ring } from './page-ring';

const TURN = { duration: 200 };
/** A swipe from the screen's edge is the system's, for going back. */
const EDGE_WIDTH = 16;
const FLICK_SPEED = 300;
const LONG_DRAG_SHARE = 0.3;

const dismissKeyboard = (): void => Keyboard.dismiss();

interface Props {
  ring: Ring;
  /** One for each slot. */
  contents: ReactNode[];
  width: number;
  atStart: boolean;
  atEnd: boolean;
  /** A swipe towards the slot at `step`, 1 or -1. Returns whether the ring will turn. */
  onSwipe(step: number): boolean;
}

/** Moves a ring's slots under the finger, and brings them to rest where the ring stands. */
export function SlotCarousel(props: Props): ReactNode {
  // A carousel that is resized unmounts its pages for a moment, caret and all. So after a rotation it goes on
  // counting in the old width, and is replaced at the next turn.
  const [lastTurn, setLastTurn] = useState({ ring: props.ring, width: props.width });
  if (lastTurn.ring !== props.ring) setLastTurn({ ring: props.ring, width: props.width });
  return <SizedCarousel key={lastTurn.width} size={lastTurn.width} {...props} />;
}

/** Drops the `onLayout` that the carousel adds, with which it would hold a page at the height that it first had. */
function Unmeasured({ children }: { children: ReactNode }): ReactNode {
  return children;
}

function SizedCarousel({ ring, contents, width, size, atStart, atEnd, onSwipe }: Props & { size: number }): ReactNode {
  const [turnsAtMount] = useState(ring.turns);
  const resting = (turnsAtMount - ring.turns) * size;
  const offset = useSharedValue(0);
  useEffect(() => offset.set(withTiming(resting, TURN)), [offset, resting, ring]);

  // The carousel turns only on a flick, and reports it late. Deciding here also serves a slow, long drag.
  const release = useLatestCallback((distance: number, speed: number): void => {
    const flicked = Math.abs(speed) > FLICK_SPEED;
    const swiped = flicked ? speed * distance > 0 : Math.abs(distance) > width * LONG_DRAG_SHARE;
    const turns = swiped && onSwipe(Math.sign(distance) * (I18nManager.isRTL ? 1 : -1));
    if (!turns) offset.set(withTiming(resting, TURN));
  });

  const configurePan = useCallback(
    (pan: CarouselPanGesture): void => {
      pan
        .activeOffsetX([-12, 12])
        .failOffsetY([-12, 12])
        .hitSlop({ horizontal: -EDGE_WIDTH })
        .onStart(() => {
          'worklet';
          scheduleOnRN(dismissKeyboard);
        })
        .onEnd(({ translationX, velocityX }, completed) => {
          'worklet';
          scheduleOnRN(release, completed ? translationX : 0, velocityX);
        });
    },
    [release],
  );

  // A ring has no ends of its own, so a drag past the first or last page is taken back out.
  const least = atEnd ? resting : -Infinity;
  const most = atStart ? resting : Infinity;
  const pitch = I18nManager.isRTL ? -width : width;
  const place = useCallback(
    (slotsAway: number): ViewStyle => {
      'worklet';
      const overshoot = offset.get() - Math.min(Math.max(offset.get(), least), most);
      return { transform: [{ translateX: (slotsAway - overshoot / size) * pitch }] };
    },
    [offset, least, most, size, pitch],
  );
  const style = useMemo(() => ({ width, flex: 1 }), [width]);

  return (
    <View testID="pager" className="flex-1 touch-pan-y">
      <Carousel
        loop
        data={SLOTS}
        itemSize={size}
        itemAnimation={place}
        style={style}
        scrollOffsetValue={offset}
        onConfigurePanGesture={configurePan}
        renderItem={({ item }) => <Unmeasured>{contents.at((item + turnsAtMount) % SLOTS.length)}</Unmeasured>}
      />
    </View>
  );
}
