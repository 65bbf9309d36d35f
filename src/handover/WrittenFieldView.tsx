import { memo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AutosaveInput } from '@/autosave/AutosaveInput';
import { useLatestText } from '@/autosave/use-drafts';
import { useNotebook } from '@/db/use-notebook';
import { EarlierVersionsButton } from '@/earlier-versions/EarlierVersionsButton';
import { useWords } from '@/i18n/use-words';
import { isBlank } from '@/text/typed-text';
import { Paragraphs } from '@/ui/Paragraphs';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import type { BlockField, WrittenField } from './blocks';
import { saveEdit } from './edits';
import { FieldFrame, FieldHeading } from './FieldFrame';
import { draftKeyOf } from './handover-actions';
import { keepsOldLine } from './staleness';
import { useTypingIn } from './use-typing';

/** Plain text until it is tapped, so that a scroll never lands in an input and an unedited field can follow the record. */
export const WrittenFieldView = memo(function WrittenFieldView({
  entry,
}: {
  entry: BlockField<WrittenField>;
}): ReactNode {
  const { fields, hints } = useWords().handover;
  const notebook = useNotebook();
  // An edit is based on the record as it was shown at the tap, even if the record changes before the save lands.
  const [opened, setOpened] = useState<BlockField | null>(null);
  // Once the old lines have gone, whatever is typed is new, however like them it reads.
  const oldText = useRef('');
  const key = draftKeyOf(entry);
  const text = useLatestText(key, entry.value);
  useTypingIn(opened);

  function open(): void {
    oldText.current = entry.value;
    setOpened(entry);
  }

  return (
    <FieldFrame entry={entry}>
      {opened ? (
        <View className="grow px-card py-2.5">
          <FieldHeading active entry={entry} />
          <AutosaveInput
            bare
            multiline
            autoFocus
            scrollEnabled={false}
            aria-label={fields[entry.field]}
            placeholder={hints[entry.field]}
            target={{ key, save: (typed) => saveEdit(notebook, { ...opened, value: oldText.current }, typed) }}
            onChangeText={(typed) => {
              if (!keepsOldLine(oldText.current, opened.generated, typed)) oldText.current = '';
            }}
            stored={entry.value}
            onBlur={() => setOpened(null)}
            className="min-h-11"
          />
        </View>
      ) : (
        <Touchable repeatable onPress={open} className="grow px-card py-2.5">
          <FieldHeading entry={entry} />
          {isBlank(text) ? (
            <Text variant="caption" tone="faint">
              {hints[entry.field]}
            </Text>
          ) : (
            <Paragraphs>{text.trimEnd()}</Paragraphs>
          )}
        </Touchable>
      )}
      <EarlierVersionsButton patientId={entry.patientId} fields={[entry.field]} />
    </FieldFrame>
  );
});
