import { useRef, type ReactNode } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps, type View, type ViewProps } from 'react-native';
import { attempt } from './attempt';
import { classes } from './classes';
import { notePressed } from './last-pressed';
import { isShielded, raiseShield } from './TapShield';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** May be async. Further presses wait for it, and a failure is shown to the user. */
  onPress(): unknown;
  /** Lets a quick second tap through. Only for a control that stays under the finger, such as a keypad's key. */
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
  const busy = useRef(false);

  async function press(event?: GestureResponderEvent): Promise<void> {
    const { pageX: x, pageY: y = 0 } = event?.nativeEvent ?? {};
    // A press from a keyboard or a screen reader has no place on the screen.
    const spot = x ? { x, y } : null;
    if (busy.current || (spot && isShielded(spot))) return;
    notePressed(view.current);
    if (repeatable) return attempt(onPress);
    if (spot) raiseShield(spot);
    busy.current = true;
    await attempt(onPress);
    busy.current = false;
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
