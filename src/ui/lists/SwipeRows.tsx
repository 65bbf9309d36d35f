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

/** A row whose actions slide in over its end. It stays still, so whom they concern stays in view. */
export function SwipeRow({ rowId, actions, children, ...row }: RowProps): ReactNode {
  const { openId, noteTouch } = useRowSwipe();
  const open = useStore(openId, (id) => id === rowId);
  return (
    <View {...row} onStartShouldSetResponderCapture={() => noteTouch(rowId)}>
      {children}
      {open && <Actions actions={actions} />}
    </View>
  );
}

const FILL = { flex: 1, width: ACTIONS_WIDTH };

function Actions({ actions }: { actions: SwipeAction[] }): ReactNode {
  const { uncovered, sign, close } = useRowSwipe();
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: (uncovered.get() - ACTIONS_WIDTH) * sign }] }));
  return (
    <View className="absolute inset-y-0 end-0 max-h-20 overflow-hidden">
      <Animated.View style={[FILL, slide]}>
        <View className="flex-1 flex-row gap-1 rounded-card bg-raised p-1">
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
