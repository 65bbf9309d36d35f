import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { joinFields } from '@/text/direction';
import { Button } from '@/ui/Button';
import { Choices } from '@/ui/forms/Choices';
import { RowGroup } from '@/ui/lists/Rows';
import { Text } from '@/ui/Text';
import type { BlockField } from './blocks';
import { EditVersion, WhyOutdated } from './Outdated';
import type { OutdatedEdit } from './settle-handover';

type Verdict = 'keep' | 'regenerate';

interface Props {
  outdated: OutdatedEdit[];
  /** Gets the edits to regenerate. */
  onAnswer(unwanted: BlockField[]): void;
}

/** A sheet's content, asked before sharing. No answer is chosen in advance. */
export function OutdatedQuestions({ outdated, onAnswer }: Props): ReactNode {
  const words = useWords();
  const { fields, regenerate, outdated: labels } = words.handover;
  const [verdicts, setVerdicts] = useState<(Verdict | null)[]>(() => outdated.map(() => null));
  const options = [
    { value: 'keep', label: labels.keep },
    { value: 'regenerate', label: regenerate.action },
  ] as const;
  const entries = outdated.map(({ entry }) => entry);

  return (
    <>
      {outdated.length > 1 && (
        <Button small look="tinted" label={labels.regenerateAll} onPress={() => onAnswer(entries)} />
      )}
      <RowGroup>
        {outdated.map(({ patient, entry }, index) => {
          const subject = joinFields([patient.bed, patient.name, fields[entry.field]], words.direction);
          return (
            <View key={index} testID="outdated-edit" className="gap-2 px-card py-3.5">
              <Text level={3} variant="row">
                {subject}
              </Text>
              <WhyOutdated entry={entry} />
              <EditVersion entry={entry} which="value" />
              <EditVersion entry={entry} which="generated" />
              <Choices
                fill
                label={subject}
                options={options}
                value={verdicts[index] ?? null}
                onChange={(verdict) => setVerdicts(verdicts.map((each, place) => (place === index ? verdict : each)))}
              />
            </View>
          );
        })}
      </RowGroup>
      <Button
        label={verdicts.includes(null) ? labels.answerEach : words.common.continue}
        disabled={verdicts.includes(null)}
        onPress={() => onAnswer(entries.filter((_, index) => verdicts[index] === 'regenerate'))}
      />
    </>
  );
}
