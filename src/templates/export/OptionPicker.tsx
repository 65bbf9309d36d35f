import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon, type Glyph } from '@/ui/Icon';
import { Row, RowGroup } from '@/ui/lists/Rows';
import { choose, type Option } from '@/ui/overlays/menu';

export interface Picker<Value> {
  title: string;
  icon: Glyph;
  options: readonly Option<Value>[];
  selected: Value;
  onChange(value: Value): unknown;
}

/** For a phone: one row, which opens the options in a sheet. */
export function PickerRow<Value>({ icon, onChange, ...request }: Picker<Value>): ReactNode {
  const { title, options, selected } = request;
  async function pick(): Promise<void> {
    const value = await choose(request);
    if (value !== undefined) await onChange(value);
  }
  const label = options.find(({ value }) => value === selected)?.label ?? '';
  return <Row icon={icon} label={label} detail={title} onPress={pick} />;
}

/** For a tablet: every option in view. */
export function PickerList<Value>({ title, options, selected, onChange }: Picker<Value>): ReactNode {
  return (
    <RowGroup role="radiogroup" aria-label={title} title={title}>
      {options.map(({ value, label }) => (
        <Row
          key={String(value)}
          role="radio"
          aria-checked={value === selected}
          label={label}
          trailing={value === selected ? <Icon glyph={Check} tone="accent" /> : null}
          onPress={() => onChange(value)}
        />
      ))}
    </RowGroup>
  );
}
