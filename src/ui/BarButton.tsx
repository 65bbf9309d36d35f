import type { ReactNode } from 'react';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** An icon above a word, so that three actions fit in a footer on the narrowest phone. */
export function BarButton({ label, icon, ...touchable }: TouchableProps & { label: string; icon: Glyph }): ReactNode {
  return (
    <Touchable
      {...touchable}
      className="min-h-button min-w-16 grow items-center justify-center rounded-full border border-line bg-card px-3.5 py-1"
    >
      <Icon glyph={icon} tone="accent-ink" size={18} />
      <Text variant="caption" weight="strong">
        {label}
      </Text>
    </Touchable>
  );
}
