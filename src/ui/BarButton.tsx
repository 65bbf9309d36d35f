import type { ReactNode } from 'react';
import { classes } from './classes';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon: Glyph;
  /** Without an edge, for a row of tools. */
  quiet?: boolean;
  active?: boolean;
}

/** An icon above a word, so that several actions fit in a footer on the narrowest phone. */
export function BarButton({ label, icon, quiet, active, ...touchable }: Props): ReactNode {
  return (
    <Touchable
      {...touchable}
      className={classes(
        'min-w-16 grow items-center justify-center rounded-full',
        quiet ? 'min-h-11 px-1' : 'min-h-button border border-line bg-card px-3.5 py-1',
        active && 'bg-accent-tint',
      )}
    >
      <Icon glyph={icon} tone="accent-ink" size={18} />
      <Text variant="caption" weight="strong">
        {label}
      </Text>
    </Touchable>
  );
}
