import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from './classes';
import { Icon, type Glyph } from './Icon';
import { useIsShort } from './layout';
import { Text } from './Text';
import { usePalette } from './theme';
import { Touchable } from './Touchable';

/** As in the system's own tab bars, four labels must fit at any text size. */
const MOST_GROWTH = 1.1;

export interface Tab {
  name: string;
  label: string;
  icon: Glyph;
  /** A count that needs attention, and how it is spoken. */
  badge?: { count: number; spoken: string };
}

export function TabBar({
  tabs,
  current,
  onSelect,
}: {
  tabs: Tab[];
  current?: string;
  onSelect(name: string): void;
}): ReactNode {
  const short = useIsShort();
  const bottom = Math.max(useSafeAreaInsets().bottom, short ? 8 : 16);
  const boxShadow = `0px 6px 20px ${usePalette().shadow}`;
  return (
    <View
      role="navigation"
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center px-gutter"
      style={{ bottom }}
    >
      <View
        role="tablist"
        className={classes('flex-row rounded-full border border-line bg-raised', !short && 'w-full max-w-dialog px-1')}
        style={{ boxShadow }}
      >
        {tabs.map(({ name, label, icon, badge }) => {
          const selected = name === current;
          return (
            <Touchable
              key={name}
              repeatable
              role="tab"
              aria-selected={selected}
              aria-label={badge ? `${label}, ${badge.spoken}` : label}
              onPress={() => onSelect(name)}
              className={short ? 'flex-row items-center gap-2 py-1.5 pe-4 ps-1.5' : 'flex-1 items-center gap-0.5 py-2'}
            >
              <View
                className={classes(
                  'items-center justify-center rounded-full',
                  short ? 'h-9 w-9' : 'h-11 w-11',
                  selected ? 'bg-accent' : 'border border-line bg-page',
                )}
              >
                <Icon glyph={icon} tone={selected ? 'on-accent' : 'faint'} />
              </View>
              <Text
                variant="caption"
                weight={selected ? 'strong' : 'regular'}
                tone={selected ? 'accent-ink' : 'faint'}
                numberOfLines={1}
                maxFontSizeMultiplier={MOST_GROWTH}
              >
                {label}
              </Text>
              {badge && (
                <View
                  className={classes(
                    'absolute min-w-5 rounded-full bg-danger px-1 py-px',
                    short ? '-top-1 start-7' : 'start-1/2 top-1 ms-2',
                  )}
                >
                  <Text
                    variant="caption"
                    weight="strong"
                    tone="on-danger"
                    align="center"
                    maxFontSizeMultiplier={MOST_GROWTH}
                  >
                    {badge.count}
                  </Text>
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
