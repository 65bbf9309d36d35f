import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { usePalette } from './theme';
import { Touchable } from './Touchable';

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
  const bottom = Math.max(useSafeAreaInsets().bottom, 16);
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
        className="w-full max-w-dialog flex-row rounded-full border border-line bg-raised px-3"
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
              className="flex-1 items-center gap-0.5 py-2"
            >
              <View
                className={`h-11 w-11 items-center justify-center rounded-full ${selected ? 'bg-accent' : 'border border-line bg-page'}`}
              >
                <Icon glyph={icon} tone={selected ? 'on-accent' : 'faint'} />
                {badge && (
                  <View className="absolute -end-1.5 -top-1 min-w-5 rounded-full bg-danger px-1 py-px">
                    <Text variant="caption" weight="strong" tone="on-danger" align="center" maxFontSizeMultiplier={1.2}>
                      {badge.count}
                    </Text>
                  </View>
                )}
              </View>
              <Text
                variant="caption"
                weight={selected ? 'strong' : 'regular'}
                tone={selected ? 'accent-ink' : 'faint'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
