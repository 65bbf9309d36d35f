import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { joinFields } from '@/text/direction';
import { isBlank } from '@/text/typed-text';
import { describeTime } from '@/time/describe-time';
import { useToday } from '@/time/use-now';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Paragraphs } from '@/ui/Paragraphs';
import { Text } from '@/ui/Text';
import type { BlockField, Severity } from './blocks';

export function EditVersion({ entry, which }: { entry: BlockField; which: 'value' | 'generated' }): ReactNode {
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

export function WhyOutdated({ entry: { edit } }: { entry: BlockField }): ReactNode {
  const words = useWords();
  const time = describeTime(edit!.at, useToday(), words);
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon glyph={History} tone="warn" size={15} />
      <Text variant="label" tone="warn" className="shrink">
        {joinFields([time, words.handover.outdated.reasons[edit!.staleness!]], words.direction)}
      </Text>
    </View>
  );
}

/** Marks a field in the handover, below its edit. */
export function OutdatedNotice({
  entry,
  onKeep,
  onRegenerate,
}: {
  entry: BlockField;
  onKeep(): unknown;
  onRegenerate(): unknown;
}): ReactNode {
  const { outdated, regenerate } = useWords().handover;
  return (
    <View testID="handover-outdated" className="gap-2 bg-warn-tint px-card py-3">
      <WhyOutdated entry={entry} />
      <EditVersion entry={entry} which="generated" />
      <View className="flex-row flex-wrap gap-2">
        <Button small look="secondary" label={outdated.keep} onPress={onKeep} className="grow" />
        <Button small label={regenerate.action} onPress={onRegenerate} className="grow" />
      </View>
    </View>
  );
}

/** It leaves the old read-back's words out, so that nobody takes them for today's. */
export function SetAsideNotice({ entry, onUndo }: { entry: BlockField; onUndo(): unknown }): ReactNode {
  const words = useWords();
  return (
    <View testID="handover-set-aside" className="flex-row items-center gap-2 bg-well ps-card">
      <Text variant="caption" tone="soft" className="flex-1 py-2">
        {words.handover.outdated.setAside(describeTime(entry.edit!.at, useToday(), words))}
      </Text>
      <Button small look="plain" label={words.common.undo} onPress={onUndo} />
    </View>
  );
}
