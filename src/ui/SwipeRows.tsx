import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useWords } from '@/i18n/use-words';
import { Icon, type Glyph } from './Icon';
import { ACTIONS_WIDTH, RowSwipe } from './row-swipe';
import { Text } from './Text';
import { Touchable } from './Touchable';

const RowSwipeContext = createContext<RowSwipe | null>(null);

export function useRowSwipe(): RowSwipe {
  const swipe = useContext(RowSwipeContext);
  if (!swipe) throw new Error('A SwipeRow needs a SwipeArea around its list');
  return swipe;
}

/** Wraps a list of `SwipeRow`s. They share its one gesture, which keeps a row cheap to mount. */
export function SwipeArea({ children }: { children: ReactNode }): ReactNode {
  const { direction } = useWords();
  const still = useReducedMotion();
  const swipe = useMemo(() => new RowSwipe(direction, still), [direction, still]);
  return (
    <RowSwipeContext value={swipe}>
      <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
        <View collapsable={false} className="flex-1" onStartShouldSetResponderCapture={() => swipe.noteTouch(null)}>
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

export function SwipeRow({
  id,
  actions,
  children,
}: {
  id: string;
  actions: SwipeAction[];
  children: ReactNode;
}): ReactNode {
  const swipe = useRowSwipe();
  const open = useStore(swipe.store, ({ openId }) => openId === id);
  return (
    <View
      className="mb-1.5 touch-pan-y overflow-hidden rounded-card"
      onStartShouldSetResponderCapture={() => swipe.noteTouch(id)}
    >
      {open && (
        <View className="absolute inset-y-0 end-0 flex-row gap-1.5 ps-1.5" style={{ width: ACTIONS_WIDTH }}>
          {actions.map(({ label, icon, danger, run }) => (
            <Touchable
              key={label}
              className={`flex-1 items-center justify-center rounded-card ${danger ? 'bg-danger' : 'bg-accent'}`}
              onPress={() => {
                swipe.close();
                return run();
              }}
            >
              <Icon glyph={icon} tone={danger ? 'on-danger' : 'on-accent'} size={18} />
              <Text variant="caption" weight="strong" tone={danger ? 'on-danger' : 'on-accent'} numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
      <Animated.View style={open ? { transform: [{ translateX: swipe.shift }] } : undefined}>
        <View className="rounded-card bg-page">{children}</View>
      </Animated.View>
    </View>
  );
}
