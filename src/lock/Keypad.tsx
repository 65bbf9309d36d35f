import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { classes } from '@/ui/classes';
import { Icon, type Glyph } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

/** The key beside zero. */
export interface CornerKey {
  label: string;
  icon: Glyph;
  disabled?: boolean;
  onPress(): unknown;
}

interface Props {
  onDigit(digit: string): void;
  onDelete(): void;
  disabled?: boolean;
  /** The next digit completes the PIN, and may take the keypad away. */
  lastDigit?: boolean;
  corner?: CornerKey;
}

export function Keypad({ onDigit, onDelete, disabled, lastDigit, corner }: Props): ReactNode {
  const words = useWords();
  const { height } = useWindowDimensions();
  const key = classes(
    'flex-1 items-center justify-center rounded-full border',
    height < 480 ? 'h-11' : height < 700 ? 'h-14' : 'h-16',
  );
  // A keypad runs from left to right in every language.
  const row = classes('gap-2.5', words.direction === 'rtl' ? 'flex-row-reverse' : 'flex-row');

  const digitKey = (digit: string): ReactNode => (
    <Touchable
      key={digit}
      repeatable={!lastDigit}
      disabled={disabled}
      onPress={() => onDigit(digit)}
      className={classes(key, 'border-line bg-card')}
    >
      <Text variant="large" weight="strong">
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View className="gap-2.5">
      {['123', '456', '789'].map((digits) => (
        <View key={digits} className={row}>
          {[...digits].map(digitKey)}
        </View>
      ))}
      <View className={row}>
        {corner ? (
          <Touchable
            aria-label={corner.label}
            disabled={corner.disabled}
            onPress={corner.onPress}
            className={classes(key, 'border-accent bg-accent')}
          >
            <Icon glyph={corner.icon} tone="on-accent" size={24} />
          </Touchable>
        ) : (
          <View className={classes(key, 'border-transparent')} />
        )}
        {digitKey('0')}
        <Touchable
          repeatable
          aria-label={words.lock.pad.delete}
          disabled={disabled}
          onPress={onDelete}
          className={classes(key, 'border-transparent')}
        >
          <Icon glyph={Delete} tone="soft" size={24} />
        </Touchable>
      </View>
    </View>
  );
}
