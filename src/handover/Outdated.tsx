import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { isBlank } from '@/text/typed-text';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Paragraphs } from '@/ui/Paragraphs';
import { Text } from '@/ui/Text';
import type { Entry, Severity } from './blocks';
import type { Verdict } from './edits';

interface Props {
  entry: Entry;
  onAnswer(verdict: Verdict): unknown;
}

function Version({ entry, which }: { entry: Entry; which: 'value' | 'generated' }): ReactNode {
  const { outdated, severities } = useWords().handover;
  const text = entry.field === 'illnessSeverity' ? severities[entry[which] as Severity] : entry[which].trim();
  return (
    <View>
      <Text variant="label" tone="soft">
        {which === 'value' ? outdated.yours : outdated.record}
      </Text>
      {isBlank(text) ? <Text tone="soft">{outdated.nothing}</Text> : <Paragraphs>{text}</Paragraphs>}
    </View>
  );
}

function Answers({ small, onAnswer }: { small?: boolean } & Pick<Props, 'onAnswer'>): ReactNode {
  const { outdated, regenerate } = useWords().handover;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button small={small} look="secondary" label={outdated.keep} onPress={() => onAnswer('keep')} className="grow" />
      <Button small={small} label={regenerate.action} onPress={() => onAnswer('regenerate')} className="grow" />
    </View>
  );
}

/** Marks a field in the handover, below its edit. */
export function OutdatedNotice({ entry, onAnswer }: Props): ReactNode {
  const { title } = useWords().handover.outdated;
  return (
    <View testID="handover-outdated" className="gap-2 bg-warn-tint px-card py-3">
      <View className="flex-row items-center gap-1.5">
        <Icon glyph={History} tone="warn" size={15} />
        <Text variant="label" tone="warn" className="shrink">
          {title}
        </Text>
      </View>
      <Version entry={entry} which="generated" />
      <Answers small onAnswer={onAnswer} />
    </View>
  );
}

/** A sheet's content, asked before sharing. */
export function OutdatedQuestion({ entry, onAnswer }: Props): ReactNode {
  const { title } = useWords().handover.outdated;
  return (
    <>
      <Banner tint="warn" icon={History} title={title} />
      <Card className="gap-3">
        <Version entry={entry} which="value" />
        <Version entry={entry} which="generated" />
      </Card>
      <Answers onAnswer={onAnswer} />
    </>
  );
}
