import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  title: string;
  message: string;
  /** What to do next, as buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  return (
    <View className="w-full max-w-dialog grow items-center justify-center gap-2 self-center px-4 py-10">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-accent-tint">
        <Icon glyph={icon} tone="accent-ink" size={28} />
      </View>
      <Text level={2} variant="heading" align="center">
        {title}
      </Text>
      <Text tone="soft" align="center">
        {message}
      </Text>
      {children && <View className="mt-4 gap-2.5 self-stretch">{children}</View>}
    </View>
  );
}
