import type { ReactNode } from 'react';
import { Tick } from '@/ui/Checkbox';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface Props {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

/** A statement to tick before going on. */
export function Agreement({ label, checked, onChange }: Props): ReactNode {
  return (
    <Touchable
      repeatable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className="min-h-12 flex-row items-center gap-3 px-1"
    >
      <Tick checked={checked} />
      <Text weight="strong" className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}
