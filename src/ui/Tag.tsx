import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

/** Each tint's surface, and the tone of what sits on it. */
export const TINTS = {
  neutral: ['bg-well', 'soft'],
  accent: ['bg-accent-tint', 'accent-ink'],
  warn: ['bg-warn-tint', 'warn'],
  danger: ['bg-danger-tint', 'danger'],
} as const;

export type Tint = keyof typeof TINTS;

interface Props {
  label: string;
  /** For a label that means little without its icon. */
  spoken?: string;
  tint?: Tint;
  icon?: Glyph;
}

/** A small label that can't be pressed. */
export function Tag({ label, spoken, tint = 'neutral', icon }: Props): ReactNode {
  const [surface, tone] = TINTS[tint];
  return (
    <View className={classes('max-w-full shrink flex-row items-center gap-1 rounded-chip px-2 py-0.5', surface)}>
      {icon && <Icon glyph={icon} tone={tone} size={13} />}
      <Text aria-label={spoken} variant="caption" weight="strong" tone={tone} numberOfLines={3} className="shrink">
        {label}
      </Text>
    </View>
  );
}
