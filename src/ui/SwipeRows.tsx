import { createContext, memo, useContext, useMemo, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useWords } from '@/i18n/use-words';
import { classes } from './classes';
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

/** A list cell's only content. Its actions are drawn behind it, against the cell's end. */
export function SwipeRow({ rowId, actions, className, ...row }: RowProps): ReactNode {
  const swipe = useRowSwipe();
  const shift = useStore(swipe.store, (state) => (state.openId === rowId ? state.shift : 0));
  return (
    <>
      {shift !== 0 && (
        <View className="absolute bottom-1.5 end-0 top-0 items-end overflow-hidden" style={{ width: Math.abs(shift) }}>
          <Actions actions={actions} />
        </View>
      )}
      <View
        {...row}
        className={classes('mb-1.5', className)}
        style={shift !== 0 && { transform: [{ translateX: shift }] }}
        onStartShouldSetResponderCapture={() => swipe.noteTouch(rowId)}
      />
    </>
  );
}

const Actions = memo(function Actions({ actions }: Pick<RowProps, 'actions'>): ReactNode {
  const swipe = useRowSwipe();
  return (
    <View className="flex-1 flex-row gap-1.5 ps-1.5" style={{ width: ACTIONS_WIDTH }}>
      {actions.map(({ label, icon, danger, run }) => (
        <Touchable
          key={label}
          testID="swipe-action"
          className={`flex-1 items-center justify-center rounded-card ${danger ? 'bg-danger' : 'bg-accent'}`}
          onPress={() => {
            swipe.close();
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
  );
});
