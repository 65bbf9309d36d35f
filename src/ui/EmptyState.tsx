import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { useIsShort } from './layout';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  title: string;
  message: string;
  /** Set where it is all that the screen shows. */
  alone?: boolean;
  /** What to do next, as buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, alone, children }: Props): ReactNode {
  const short = useIsShort();
  return (
    <View
      className={`w-full max-w-dialog grow items-center justify-center gap-2 self-center px-gutter ${short ? 'py-2' : 'py-10'}`}
    >
      {!short && (
        <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-accent-tint">
          <Icon glyph={icon} tone="accent-ink" size={28} />
        </View>
      )}
      <Text level={alone ? 1 : 2} variant="heading" align="center">
        {title}
      </Text>
      <Text tone="soft" align="center">
        {message}
      </Text>
      {children && <View className="mt-4 gap-2.5 self-stretch">{children}</View>}
    </View>
  );
}
