import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '../classes';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** The mark alone, for a row that is itself the checkbox. */
export function Tick({ checked }: { checked: boolean }): ReactNode {
  return (
    <View
      className={classes(
        'h-7 w-7 items-center justify-center rounded-full border-[1.5px]',
        checked ? 'border-accent bg-accent' : 'border-outline',
      )}
    >
      {checked && <Icon glyph={Check} tone="on-accent" size={16} bold />}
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
