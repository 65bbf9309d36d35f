import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/ui/Card';
import { Icon, type Glyph } from '@/ui/Icon';
import { Text } from '@/ui/Text';

interface Point {
  icon: Glyph;
  title: string;
  message: string;
}

/** A few short statements in one card. */
export function PointList({ points }: { points: readonly Point[] }): ReactNode {
  return (
    <Card className="gap-3.5">
      {points.map(({ icon, title, message }) => (
        <View key={title} className="flex-row gap-3.5">
          <Icon glyph={icon} tone="accent" />
          <View className="flex-1">
            <Text weight="strong">{title}</Text>
            <Text variant="label" weight="regular" tone="soft">
              {message}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
