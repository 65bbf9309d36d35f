import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { joinFields } from '@/text/direction';
import { openSheet } from '@/ui/overlays/sheet';
import { Paragraphs } from '@/ui/Paragraphs';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { leftOutLines, type Scoped } from './scope';

/** Stands by the share buttons, and says what they send: which areas, and which flagged patients are left out. */
export function ScopeNotice({ scoped: { rosters, leftOut, conditions } }: { scoped: Scoped }): ReactNode {
  const words = useWords();
  const title = words.handover.leftOut(leftOut.length);
  const lines = leftOutLines(leftOut, words);
  const areas = (
    <Text variant="caption" tone="soft" className="w-full">
      {words.handover.sends(joinFields([...rosters.map(({ area }) => area.name), ...conditions], words.direction))}
    </Text>
  );
  if (lines.length === 0) return areas;
  const showAll = (): Promise<void> =>
    openSheet({
      title,
      render: () => (
        <View>
          <Paragraphs>{lines.join('\n')}</Paragraphs>
        </View>
      ),
    });
  return (
    <Touchable
      testID="handover-left-out"
      onPress={showAll}
      className="min-h-11 w-full justify-center rounded-chip bg-warn-tint px-2.5 py-1"
    >
      {areas}
      <Text variant="caption" weight="strong" tone="warn" numberOfLines={3}>
        {words.documents.labelled(title, joinFields(lines, words.direction))}
      </Text>
    </Touchable>
  );
}
