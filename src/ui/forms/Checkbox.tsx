import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '../classes';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** The mark alone, for a row that is itself the checkbox. `half` is paper's half-filled box. */
export function Tick({ checked, half, square }: { checked: boolean; half?: boolean; square?: boolean }): ReactNode {
  return (
    <View
      className={classes(
        'items-center justify-center border-[1.5px]',
        square ? 'h-[22px] w-[22px] overflow-hidden rounded-[6px]' : 'h-7 w-7 rounded-full',
        checked || half ? 'border-accent' : 'border-outline',
        checked && 'bg-accent',
      )}
    >
      {checked ? (
        <Icon glyph={Check} tone="on-accent" size={16} bold />
      ) : (
        half && <View className="mt-auto h-1/2 w-full bg-accent" />
      )}
    </View>
  );
}

interface Props {
  label: string;
  checked: boolean;
  onChange(checked: boolean): unknown;
}

export function Checkbox({ label, checked, onChange }: Props): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className="min-h-12 w-12 items-center justify-center self-stretch"
    >
      <Tick checked={checked} />
    </Touchable>
  );
}
