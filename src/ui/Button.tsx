import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { classes } from './classes';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { usePalette } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: ['bg-accent', 'on-accent'],
  secondary: ['border border-line bg-card', 'ink'],
  tinted: ['bg-accent-tint', 'accent-ink'],
  plain: ['', 'accent-ink'],
  quiet: ['', 'soft'],
  danger: ['bg-danger', 'on-danger'],
  caution: ['border border-line bg-card', 'danger'],
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: Glyph;
  /** Mirrors the icon in a right-to-left layout. */
  mirrored?: boolean;
  small?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  look = 'primary',
  icon,
  mirrored,
  small,
  busy,
  className,
  ...touchable
}: ButtonProps): ReactNode {
  const [surface, tone] = LOOKS[look];
  const palette = usePalette();
  return (
    <Touchable
      aria-busy={busy}
      {...touchable}
      className={classes(
        'max-w-full flex-row items-center justify-center gap-1.5 rounded-full px-4 py-2',
        small ? 'min-h-11' : 'min-h-button',
        surface,
        className,
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon glyph={icon} tone={tone} size={18} mirrored={mirrored} />
      )}
      <Text variant={small ? 'label' : 'body'} weight="strong" tone={tone} align="center" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

/** A round button. Its label is its spoken name. */
export function IconButton({
  label,
  look = 'secondary',
  icon,
  mirrored,
  size,
  className,
  ...touchable
}: Omit<ButtonProps, 'small' | 'busy'> & { icon: Glyph; size?: number }): ReactNode {
  const [surface, tone] = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      {...touchable}
      className={classes('h-11 w-11 items-center justify-center rounded-full', surface, className)}
    >
      <Icon glyph={icon} tone={tone} size={size} mirrored={mirrored} />
    </Touchable>
  );
}
