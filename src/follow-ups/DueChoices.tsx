import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { Field } from '@/ui/forms/Field';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { dueChoices } from './due-choices';
import { useMinute } from './use-follow-ups';

const CHIP = 'min-h-12 grow items-center justify-center rounded-card px-2.5 py-1';

interface Props {
  onChoose(dueAt: string | null): unknown;
  /** Offers the full picker. Absent once it is in view. */
  onPick?(): void;
}

/** Each chip shows the very time that it stands for, since a tap on it also saves. */
export function DueChoices({ onChoose, onPick }: Props): ReactNode {
  const { followUps, dates } = useWords();
  const { form } = followUps;
  return (
    <Field label={form.choose}>
      <View role="group" aria-label={form.choose} className="flex-row flex-wrap gap-1.5">
        {dueChoices(useMinute()).map(({ choice, due }) => (
          <Touchable
            key={choice}
            testID={`due-${choice}`}
            onPress={() => onChoose(due?.toISOString() ?? null)}
            className={`${CHIP} bg-accent-tint`}
          >
            <Text variant="label" tone="accent-ink">
              {form.choices[choice]}
            </Text>
            {due && (
              <Text variant="caption" tone="soft">
                {dates.time(due)}
              </Text>
            )}
          </Touchable>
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
