import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { classes } from './classes';
import { Icon, type Glyph } from './Icon';
import { TINTS, type Tint } from './Tag';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

interface Props {
  title: string;
  message?: string;
  tint?: Tint;
  icon?: Glyph;
  action?: { label: string; onPress(): unknown };
}

/** A notice within a screen. A danger one is announced. */
export function Banner({ title, message, tint = 'neutral', icon, action }: Props): ReactNode {
  const [surface, tone] = TINTS[tint];
  useAnnouncement(tint === 'danger' && [title, message].filter(Boolean).join('\n'));
  return (
    <View
      role={tint === 'danger' ? 'alert' : undefined}
      className={classes(
        'flex-row flex-wrap items-center gap-2.5 rounded-card ps-4',
        action ? 'py-2 pe-2' : 'py-3 pe-4',
        surface,
      )}
    >
      {icon && <Icon glyph={icon} tone={tone} size={18} />}
      <View className="min-w-32 flex-1">
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        {!!message && (
          <Text variant="caption" tone="soft">
            {message}
          </Text>
        )}
      </View>
      {action && <Button small look="secondary" {...action} />}
    </View>
  );
}
