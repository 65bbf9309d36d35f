import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '@/ui/Icon';
import { Text } from '@/ui/Text';

/** A few short things to know, each beside its icon. */
export function Points({ points }: { points: readonly (readonly [icon: Glyph, text: string])[] }): ReactNode {
  return (
    <View className="gap-3 px-1">
      {points.map(([icon, text]) => (
        <View key={text} className="flex-row gap-3">
          <View className="pt-0.5">
            <Icon glyph={icon} tone="accent-ink" size={18} />
          </View>
          <Text tone="soft" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
