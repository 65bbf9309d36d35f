import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface Point {
  icon: Glyph;
  title?: string;
  message: string;
}

/** A few short statements in one card. */
export function PointList({ points }: { points: readonly Point[] }): ReactNode {
  return (
    <Card className="gap-3.5">
      {points.map(({ icon, title, message }) => (
        <View key={message} className="flex-row gap-3.5">
          <Icon glyph={icon} tone="accent" />
          <View className="flex-1">
            {!!title && <Text weight="strong">{title}</Text>}
            <Text variant={title ? 'label' : 'body'} weight="regular" tone="soft">
              {message}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
