import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { ALWAYS_LTR, joinFields } from '@/text/direction';
import { westernDigits } from '@/text/fold';
import { describeTime } from '@/time/describe-time';
import { useToday } from '@/time/use-now';
import { Input, type InputHandle, type InputProps } from '@/ui/Input';
import { RowGroup } from '@/ui/lists/Rows';
import { Text } from '@/ui/Text';
import { isolateValue, setHeading, tableRows } from '../latest';
import type { Entering } from './use-entry';

interface Props {
  entering: Entering;
  onNext?(): void;
  ref?: Ref<InputHandle>;
}

/** A number pad has no slash and no sign, which a blood pressure or a base excess needs. */
const keyboardAfter = (value: string): InputProps =>
  /^[\d.,٫]+(?![\d.,٫/])/.test(westernDigits(value))
    ? { inputMode: 'decimal' }
    : { keyboardType: 'numbers-and-punctuation' };

/** An empty field for each of the patient's labels, with its last value beside the label and never in the field. */
export function LabelFields({ entering: { latest, entry, change }, onNext, ref }: Props): ReactNode {
  const words = useWords();
  const today = useToday();
  const [initial] = useState(entry.filled);
  const inputs = useRef<(InputHandle | null)[]>([]);
  useImperativeHandle(ref, () => inputs.current[0]!, []);
  const rows = tableRows(latest);

  function fill(label: string, value: string): void {
    const values = new Map([
      ...rows.map((row) => [row.label, ''] as const),
      ...entry.filled.map((each) => [each.label, each.value] as const),
      [label, value],
    ]);
    change({ filled: [...values].flatMap(([each, typed]) => (typed ? { label: each, value: typed } : [])) });
  }

  return (
    <RowGroup>
      {rows.map(({ label, value, set }, index) => (
        <View key={label} className="flex-row items-center ps-3.5">
          <View className="flex-1 py-0.5">
            <Text weight="strong">{label}</Text>
            <Text variant="caption" tone="soft">
              {joinFields(
                [isolateValue(value), setHeading(set, (time) => describeTime(time, today, words), words)],
                words.direction,
              )}
            </Text>
          </View>
          <Input
            bare
            ref={(input) => void (inputs.current[index] = input)}
            aria-label={label}
            autoFocus={index === 0}
            autoCorrect={false}
            {...keyboardAfter(value)}
            defaultValue={initial.find((each) => each.label === label)?.value}
            enterKeyHint="next"
            blurOnSubmit={false}
            onSubmitEditing={() => (index + 1 < rows.length ? inputs.current[index + 1]?.focus() : onNext?.())}
            onChangeText={(typed) => fill(label, typed)}
            style={ALWAYS_LTR}
            className="min-h-11 w-32 self-stretch border-s border-outline px-3.5 focus:bg-accent-tint"
          />
        </View>
      ))}
    </RowGroup>
  );
}
