import { createContext, useContext, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ACTIONS_WIDTH, RowSwipe, useListSwipe } from './use-row-swipe';

const RowSwipeContext = createContext<RowSwipe | null>(null);

export function useRowSwipe(): RowSwipe {
  const swipe = useContext(RowSwipeContext);
  if (!swipe) throw new Error('A SwipeRow needs a SwipeArea around its list');
  return swipe;
}

/** Wraps a list of `SwipeRow`s. They share its one gesture, which keeps a row cheap to mount. */
export function SwipeArea({ children }: { children: ReactNode }): ReactNode {
  const swipe = useListSwipe();
  return (
    <RowSwipeContext value={swipe}>
      <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
        <View
          collapsable={false}
          className="flex-1 touch-pan-y"
          onStartShouldSetResponderCapture={() => swipe.noteTouch(null)}
        >
          {children}
        </View>
      </GestureDetector>
    </RowSwipeContext>
  );
}

export interface SwipeAction {
  label: string;
  icon: Glyph;
  danger?: boolean;
  run(): unknown;
}

interface RowProps extends ViewProps {
  rowId: string;
  actions: SwipeAction[];
}

/** A list cell's only content. Its actions follow it in from the cell's end. */
export function SwipeRow({ rowId, actions, testID, ...row }: RowProps): ReactNode {
  const { openId, slidingId, uncovered, sign, noteTouch } = useRowSwipe();
  const open = useStore(openId, (id) => id === rowId);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: slidingId.get() === rowId ? uncovered.get() * sign : 0 }],
  }));
  return (
    <View testID={testID} className="mb-1.5">
      {open && <Actions actions={actions} />}
      <Animated.View style={slide} onStartShouldSetResponderCapture={() => noteTouch(rowId)}>
        <View {...row} />
      </Animated.View>
    </View>
  );
}

const FILL = { flex: 1, width: ACTIONS_WIDTH };

function Actions({ actions }: Pick<RowProps, 'actions'>): ReactNode {
  const { uncovered, sign, close } = useRowSwipe();
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: (uncovered.get() - ACTIONS_WIDTH) * sign }] }));
  return (
    <View className="absolute inset-y-0 end-0">
      <Animated.View style={[FILL, slide]}>
        <View className="flex-1 flex-row gap-1.5 ps-1.5">
          {actions.map(({ label, icon, danger, run }) => (
            <Touchable
              key={label}
              testID="swipe-action"
              className={`flex-1 items-center justify-center rounded-card ${danger ? 'bg-danger' : 'bg-accent'}`}
              onPress={() => {
                close();
                return run();
              }}
            >
              <Icon glyph={icon} tone={danger ? 'on-danger' : 'on-accent'} size={18} />
              <Text
                variant="caption"
                weight="strong"
                tone={danger ? 'on-danger' : 'on-accent'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </Animated.View>
    </View>
  );
}
