import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { useMinute } from '@/time/use-now';
import { Field } from '@/ui/forms/Field';
import { Text } from '@/ui/Text';
import { Touchable, type TouchableProps } from '@/ui/Touchable';
import { dueChoices } from './due-choices';

const CHIP = 'min-h-12 grow items-center justify-center rounded-card px-2.5 py-1';

interface Props {
  onChoose(dueAt: string | null): unknown;
  /** The times that the text itself names, in words. */
  typed?: { times: string; onChoose(): unknown };
  /** Offers the full picker. Absent once it is in view. */
  onPick?(): void;
}

function DueChip({
  label,
  time,
  stressed,
  ...touchable
}: TouchableProps & { label: string; time?: string | null; stressed?: boolean }): ReactNode {
  return (
    <Touchable {...touchable} className={`${CHIP} max-w-full ${stressed ? 'bg-accent' : 'bg-accent-tint'}`}>
      <Text variant="label" tone={stressed ? 'on-accent' : 'accent-ink'}>
        {label}
      </Text>
      {!!time && (
        <Text variant="caption" tone={stressed ? 'on-accent' : 'soft'}>
          {time}
        </Text>
      )}
    </Touchable>
  );
}

/** Each chip shows the very time that it stands for, since a tap on it also saves. */
export function DueChoices({ onChoose, typed, onPick }: Props): ReactNode {
  const { followUps, dates } = useWords();
  const { form } = followUps;
  return (
    <Field label={form.choose}>
      <View role="group" aria-label={form.choose} className="flex-row flex-wrap gap-1.5">
        {typed && (
          <DueChip stressed testID="due-typed" label={form.asTyped} time={typed.times} onPress={typed.onChoose} />
        )}
        {dueChoices(useMinute()).map(({ choice, due }) => (
          <DueChip
            key={choice}
            testID={`due-${choice}`}
            label={form.choices[choice]}
            time={due && dates.time(due)}
            onPress={() => onChoose(due?.toISOString() ?? null)}
          />
        ))}
        {onPick && (
          <Touchable onPress={onPick} className={`${CHIP} border border-line bg-card`}>
            <Text variant="label">{form.pick}</Text>
          </Touchable>
        )}
      </View>
    </Field>
  );
}
