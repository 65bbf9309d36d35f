import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { CARD } from '../Card';
import { classes } from '../classes';
import { Tick } from '../forms/Checkbox';
import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text level={2} variant="label" tone="soft">
      {children}
    </Text>
  );
}

interface GroupProps extends Pick<ViewProps, 'role' | 'aria-label' | 'children'> {
  title?: string;
}

/** Rows in one card, with a hairline between them. */
export function RowGroup({ title, children, ...group }: GroupProps): ReactNode {
  return (
    <View className="gap-2">
      {!!title && <SectionLabel>{title}</SectionLabel>}
      <View {...group} className={classes(CARD, 'overflow-hidden')}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} className={index > 0 ? 'border-t border-line' : undefined}>
              {row}
            </View>
          ))}
      </View>
    </View>
  );
}

export interface RowProps extends TouchableProps {
  label: string;
  detail?: string;
  icon?: Glyph;
  danger?: boolean;
  /** Takes the chevron's place. Null leaves it empty. */
  trailing?: ReactNode;
}

/** A disabled row's detail says why, so it must stay legible. */
const UNDIMMED = { opacity: 1 };

export function Row({ label, detail, icon, danger, trailing, ...touchable }: RowProps): ReactNode {
  const { disabled } = touchable;
  const tone = disabled ? 'faint' : danger ? 'danger' : undefined;
  return (
    <Touchable
      {...touchable}
      style={disabled && UNDIMMED}
      className="min-h-button flex-row items-center gap-3.5 px-card py-2.5"
    >
      {icon && <Icon glyph={icon} tone={tone ?? 'accent'} />}
      <View className="flex-1">
        <Text weight="strong" tone={tone}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="caption" tone="faint">
            {detail}
          </Text>
        )}
      </View>
      {trailing === undefined ? <Icon glyph={ChevronRight} tone="faint" size={18} mirrored /> : trailing}
    </Touchable>
  );
}

export function TickRow({ checked = false, ...row }: RowProps & { checked?: boolean }): ReactNode {
  return <Row role="checkbox" aria-checked={checked} trailing={<Tick checked={checked} />} {...row} />;
}

export function SwitchRow({
  value,
  onChange,
  ...row
}: Omit<RowProps, 'onPress'> & { value: boolean; onChange(value: boolean): unknown }): ReactNode {
  const track = (
    <View
      className={classes(
        'h-7 w-12 justify-center rounded-full px-1',
        value ? 'items-end bg-accent' : 'items-start bg-outline',
        row.disabled && 'opacity-40',
      )}
    >
      <View className="h-5 w-5 rounded-full bg-on-accent" />
    </View>
  );
  return <Row {...row} role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={track} />;
}
