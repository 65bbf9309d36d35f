import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { LIMITS } from '@/text/limits';
import { isBlank } from '@/text/typed-text';
import { describeTime, isOtherDay } from '@/time/describe-time';
import { useToday } from '@/time/use-now';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/forms/Choices';
import { Input, type InputHandle } from '@/ui/Input';
import { Text } from '@/ui/Text';
import { askTakenAt } from '../result-actions';
import { LabelFields } from './LabelFields';
import { Understood } from './Understood';
import type { Entering } from './use-entry';

export type EntryMode = 'text' | 'labels';

interface Props {
  entering: Entering;
  mode: EntryMode;
  onMode(mode: EntryMode): void;
  /** Where the keyboard goes on to: by Next from the last label, or by Return on an empty line of the text. */
  onNext?(): void;
  /** The first field. */
  ref?: Ref<InputHandle>;
}

/** A pasted table scrolls inside its box, so that what was understood stays in view. */
const TEXT_BOX = { maxHeight: 140 };

function EntryText({ entering: { entry, change }, onNext, ref }: Omit<Props, 'mode' | 'onMode'>): ReactNode {
  const { results } = useWords();
  const [initial] = useState(entry.text);
  return (
    <Input
      ref={ref}
      testID="results-text"
      autoFocus
      multiline
      autoCorrect={false}
      aria-label={results.text}
      placeholder={results.textHint}
      defaultValue={initial}
      invalid={entry.text.length > LIMITS.resultsEntry}
      onChangeText={(text) => {
        change({ text });
        if (text === `${entry.text}\n` && /(^|\n)\n$/.test(text)) onNext?.();
      }}
      style={TEXT_BOX}
    />
  );
}

/** One text or the patient's last labels, the time, and what will be saved. */
export function EntryFields({ entering, mode, onMode, onNext, ref }: Props): ReactNode {
  const { entry, latest, change, patient } = entering;
  const words = useWords();
  const today = useToday();
  const byLabel = mode === 'labels' && latest.length > 0;
  const takenAt = entry.pickedAt ?? entry.startedAt;
  const when = takenAt ? describeTime(takenAt, today, words) : words.results.now;
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Text aria-hidden variant="label" tone="soft" className="grow">
          {words.results.title}
        </Text>
        <Button
          small
          testID="results-time"
          look={isOtherDay(takenAt ?? undefined, today) ? 'primary' : 'secondary'}
          icon={Clock}
          label={when}
          aria-label={words.documents.labelled(words.results.taken, when)}
          onPress={async () => change({ pickedAt: (await askTakenAt(patient, takenAt)) ?? entry.pickedAt })}
        />
        {latest.length > 0 && (
          <Chip
            role="switch"
            label={words.results.lastLabels}
            selected={byLabel}
            onPress={() => onMode(byLabel ? 'text' : 'labels')}
          />
        )}
      </View>
      {byLabel ? (
        <LabelFields ref={ref} entering={entering} onNext={onNext} />
      ) : (
        <EntryText ref={ref} entering={entering} onNext={onNext} />
      )}
      {entry.text.length > LIMITS.resultsEntry && (
        <Banner tint="danger" title={words.common.input.tooLong(LIMITS.resultsEntry)} />
      )}
      <Understood entering={entering} skip={byLabel ? entry.filled.filter(({ value }) => !isBlank(value)).length : 0} />
    </View>
  );
}
