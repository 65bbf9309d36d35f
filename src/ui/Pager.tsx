import {
  startTransition,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { I18nManager, Keyboard, View, type ViewStyle } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';
import { useWords } from '@/i18n/use-words';
import { useAfterPaint } from './after-paint';
import { Concealable } from './Concealable';

const TURN = { duration: 200 };
const FLICK_SPEED = 300;
const LONG_DRAG_SHARE = 0.3;
const EDGE_WIDTH = 16;
/** The neighbours wait this long, so that opening a page never pays for three. */
const NEIGHBOUR_DELAY_MS = 250;

interface Props {
  ids: readonly string[];
  currentId: string;
  onTurn(id: string): void;
  /** Takes a swipe that begins at the screen's starting edge, as iOS's swipe-back would. */
  onSwipeBack?(): void;
  width: number;
  /** A page that is `opening` is drawn for one frame, and may leave its lower part to the next. */
  renderPage(id: string, current: boolean, opening?: boolean): ReactNode;
}

/** Swipes between pages and mounts three at most. `currentId` alone decides which one shows. */
export function Pager(props: Props): ReactNode {
  // A carousel that is resized unmounts its pages for a moment, caret and all. So after a rotation it goes on
  // counting in the old width, and is replaced at the next turn.
  const [lastTurn, setLastTurn] = useState({ fromId: props.currentId, id: props.currentId, width: props.width });
  if (lastTurn.id !== props.currentId) setLastTurn({ fromId: lastTurn.id, id: props.currentId, width: props.width });
  // The carousel takes longer to mount than a page does, so the page is shown first.
  if (!useAfterPaint()) return props.renderPage(props.currentId, true, true);
  return <Pages key={lastTurn.width} step={lastTurn.width} leavingId={lastTurn.fromId} {...props} />;
}

function Pages({
  ids,
  currentId,
  onTurn,
  onSwipeBack,
  width,
  step,
  leavingId,
  renderPage,
}: Props & { step: number; leavingId: string }): ReactNode {
  // The carousel follows only the system's direction, which the app's language may differ from.
  const rtl = useWords().direction === 'rtl';
  const reversed = rtl !== Boolean(I18nManager.isRTL);
  const pages = useMemo(() => (reversed ? [...ids].reverse() : [...ids]), [ids, reversed]);
  const index = Math.max(pages.indexOf(currentId), 0);
  const offset = useSharedValue(-index * step);
  const touchX = useSharedValue(0);
  const [firstIndex] = useState(index);
  // Unless it is told its height, the carousel keeps each page at the one that it first measured.
  const [height, setHeight] = useState<number>();
  const [restingId, setRestingId] = useState<string | null>(null);
  const restingIndex = restingId === null ? NaN : pages.indexOf(restingId);

  const latest = useRef({ pages, index, width, onTurn, onSwipeBack });
  useLayoutEffect(() => {
    latest.current = { ...latest.current, onTurn, onSwipeBack };
  });
  useEffect(() => {
    const former = latest.current;
    const slides = former.pages === pages && Math.abs(former.index - index) === 1;
    latest.current = { ...former, pages, index, width };
    offset.set(slides ? withTiming(-index * step, TURN) : -index * step);
    const timer = setTimeout(() => startTransition(() => setRestingId(pages[index] ?? null)), NEIGHBOUR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [offset, pages, index, width, step]);

  // The carousel turns only on a flick, and reports it late. Deciding here also serves a slow, long drag.
  const release = useCallback(
    (distance: number, speed: number, startX: number): void => {
      const at = latest.current;
      const flicked = Math.abs(speed) > FLICK_SPEED;
      const turns = flicked ? speed * distance > 0 : Math.abs(distance) > at.width * LONG_DRAG_SHARE;
      if (turns && at.onSwipeBack && (rtl ? at.width - startX : startX) < EDGE_WIDTH) return at.onSwipeBack();
      const next = turns ? at.pages[at.index + Math.sign(distance) * (I18nManager.isRTL ? 1 : -1)] : undefined;
      if (next === undefined) return offset.set(withTiming(-at.index * step, TURN));
      Keyboard.dismiss();
      at.onTurn(next);
    },
    [offset, step, rtl],
  );

  const configurePan = useCallback(
    (pan: CarouselPanGesture): void => {
      pan
        .activeOffsetX([-12, 12])
        .failOffsetY([-12, 12])
        .onBegin(({ x }) => {
          'worklet';
          touchX.set(x);
        })
        .onEnd(({ translationX, velocityX }, completed) => {
          'worklet';
          scheduleOnRN(release, completed ? translationX : 0, velocityX, touchX.get());
        });
    },
    [release, touchX],
  );

  const pitch = I18nManager.isRTL ? -width : width;
  const place = useCallback(
    (pagesAway: number): ViewStyle => {
      'worklet';
      return { transform: [{ translateX: pagesAway * pitch }] };
    },
    [pitch],
  );

  return (
    <View testID="pager" className="flex-1 touch-pan-y">
      <Carousel
        data={pages}
        keyExtractor={(id) => id}
        loop={false}
        overscrollEnabled={false}
        defaultIndex={Math.min(firstIndex, pages.length - 1)}
        // Without looping, a window of two is the page and one to each side.
        renderWindowSize={2}
        itemSize={step}
        itemAnimation={place}
        style={{ width, height, flex: 1 }}
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
        scrollOffsetValue={offset}
        onConfigurePanGesture={configurePan}
        renderItem={({ item: id, index: position }) => (
          <Concealable concealed={id !== currentId} className="flex-1" style={{ width }}>
            {(id === currentId || id === leavingId || Math.abs(position - restingIndex) <= 1) &&
              renderPage(id, id === currentId)}
          </Concealable>
        )}
      />
    </View>
  );
}
