import { useRef, type ReactNode } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps, type View, type ViewProps } from 'react-native';
import { attempt } from './attempt';
import { classes } from './classes';
import { notePressed } from './last-pressed';
import { DOUBLE_TAP_MS, shieldSpot } from './TapShield';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** May be async. Further presses wait for it, and a failure is shown to the user. */
  onPress(): unknown;
  /** For controls that are meant to be tapped quickly, such as a keypad or a tick. */
  repeatable?: boolean;
  style?: ViewProps['style'];
  children?: ReactNode;
}

export function Touchable({
  onPress,
  repeatable,
  role = 'button',
  className,
  ...pressable
}: TouchableProps): ReactNode {
  const view = useRef<View>(null);
  // A ref, because two taps in one frame would both read a state flag as unset.
  const guard = useRef({ busy: false, lastAt: -Infinity });

  async function press(event?: GestureResponderEvent): Promise<void> {
    notePressed(view.current);
    if (repeatable) return attempt(onPress);
    if (guard.current.busy || (event && event.timeStamp - guard.current.lastAt < DOUBLE_TAP_MS)) return;
    guard.current = { busy: true, lastAt: event?.timeStamp ?? -Infinity };
    // A press from a keyboard or a screen reader has no place on the screen.
    if (event?.nativeEvent?.pageX) shieldSpot(event.nativeEvent.pageX, event.nativeEvent.pageY);
    await attempt(onPress);
    guard.current.busy = false;
  }

  return (
    <Pressable
      {...pressable}
      ref={view}
      role={role}
      onPress={(event) => void press(event)}
      className={classes('active:opacity-60', pressable.disabled && 'opacity-40', className)}
    />
  );
}
