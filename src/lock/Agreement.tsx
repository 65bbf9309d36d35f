import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tick } from '@/ui/forms/Checkbox';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface Props {
  label: string;
  /** Says what waits for the tick. */
  hint?: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

/** A statement to tick before going on. */
export function Agreement({ label, hint, checked, onChange }: Props): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className="min-h-12 flex-row items-center gap-3 px-1"
    >
      <Tick checked={checked} />
      <View className="flex-1">
        <Text weight="strong">{label}</Text>
        {!!hint && (
          <Text variant="caption" tone="soft">
            {hint}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
