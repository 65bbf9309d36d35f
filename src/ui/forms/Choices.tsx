import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { classes } from '../classes';
import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  selected: boolean;
  icon?: Glyph;
}

/** A pill that is on or off. */
export function Chip({ label, selected, icon, role = 'checkbox', className, ...touchable }: ChipProps): ReactNode {
  const tone = selected ? 'on-accent' : 'soft';
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      {...touchable}
      className={classes(
        'min-h-11 min-w-14 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-3',
        selected ? 'border-accent bg-accent' : 'border-line bg-card',
        className,
      )}
    >
      {icon && <Icon glyph={icon} tone={tone} size={15} />}
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

interface ChoicesProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; testID?: string }[];
  value: Value;
  onChange(value: Value): unknown;
  /** Stretches the pills across the row. */
  fill?: boolean;
}

/** One choice among a few, as a row of pills. */
export function Choices<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  fill,
}: ChoicesProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="shrink flex-row flex-wrap gap-1.5">
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          testID={option.testID}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          className={fill ? 'grow' : undefined}
        />
      ))}
    </View>
  );
}

/** One line of chips, which scrolls sideways if they don't fit. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow items-center gap-1.5 px-gutter pb-2"
      >
        {children}
      </ScrollView>
    </View>
  );
}
