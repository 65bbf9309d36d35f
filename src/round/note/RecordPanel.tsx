import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { useMinute } from '@/time/use-now';
import { CARD } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { List } from '@/ui/lists/List';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import type { OpenRecord } from '../page/use-page-content';
import { recordParts } from './record-lines';

const NO_PADDING = {};

/** The record beside the note, to read while writing. A tap puts a line in the note. */
export function RecordPanel({ record, onInsert }: { record: OpenRecord; onInsert(line: string): void }): ReactNode {
  const words = useWords();
  const rows = recordParts(record, useMinute(), words).flatMap(({ title, lines }) =>
    lines.map((line, index) => ({ id: `${title} ${index}`, title: index === 0 && title, line })),
  );
  return (
    <View testID="record-panel" className={`${CARD} flex-[3] overflow-hidden`}>
      <List
        data={rows}
        initialNumToRender={16}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={NO_PADDING}
        renderItem={({ item: { title, line } }) => (
          <>
            {title && (
              <Text level={2} variant="label" tone="soft" className="bg-well px-3.5 py-0.5">
                {title}
              </Text>
            )}
            <Touchable
              accessibilityHint={words.notes.insertHint}
              onPress={() => onInsert(line)}
              className="min-h-11 flex-row items-center justify-between gap-2 border-t border-line px-3.5 py-1"
            >
              <Text className="shrink">{line}</Text>
              <Icon glyph={Plus} tone="accent-ink" size={16} />
            </Touchable>
          </>
        )}
      />
    </View>
  );
}
