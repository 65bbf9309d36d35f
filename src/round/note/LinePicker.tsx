import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { isBlank } from '@/text/typed-text';
import { Button } from '@/ui/Button';
import { Checkbox } from '@/ui/forms/Checkbox';
import { useSubmit } from '@/ui/forms/use-submit';
import { Input } from '@/ui/Input';
import { RowGroup } from '@/ui/lists/Rows';
import { showToast } from '@/ui/overlays/toast';
import { Text } from '@/ui/Text';

/** A plan is at a note's end, so a long note shows that first. */
const STEP = 40;

interface Props {
  lines: string[];
  limit: number;
  /** Says that a line has been lifted before. */
  remarkOn(line: string): string | undefined;
  /** The buttons, given the lines that are ticked and the one way to save them. */
  children(chosen: string[], submit: (save: () => Promise<unknown>) => Promise<void>): ReactNode;
}

/** A note's own lines, to tick and to reword. None is ticked in advance. */
export function LinePicker({ lines, limit, remarkOn, children }: Props): ReactNode {
  const words = useWords();
  const [texts, setTexts] = useState(lines);
  const [ticked, setTicked] = useState<Partial<Record<number, boolean>>>({});
  const [first, setFirst] = useState(lines.length - STEP);
  const submit = useSubmit(() => showToast(words.common.input.tooLong(limit), { failure: true }));

  function row(line: string, index: number): ReactNode {
    const tooLong = !!ticked[index] && texts[index]!.length > limit;
    const remark = tooLong ? words.common.input.tooLong(limit) : remarkOn(texts[index]!);
    return (
      <View key={index} testID="note-line" className="flex-row">
        <Checkbox
          label={texts[index]!}
          checked={!!ticked[index]}
          onChange={(checked) => setTicked((before) => ({ ...before, [index]: checked }))}
        />
        <View className="flex-1 pe-3">
          <Input
            bare
            multiline
            scrollEnabled={false}
            submitBehavior="blurAndSubmit"
            aria-label={words.followUps.editLabel(line)}
            defaultValue={line}
            onChangeText={(typed) => {
              setTexts((before) => before.map((text, each) => (each === index ? typed : text)));
              setTicked((before) => ({ ...before, [index]: true }));
            }}
            className="min-h-12 py-3.5"
          />
          {remark && (
            <Text variant="caption" weight="strong" tone={tooLong ? 'danger' : 'warn'} className="pb-1.5">
              {remark}
            </Text>
          )}
        </View>
      </View>
    );
  }

  return (
    <>
      {first > 0 && (
        <Button small look="plain" label={words.common.reorder.showEarlier} onPress={() => setFirst(first - STEP)} />
      )}
      <RowGroup>{lines.map((line, index) => index >= first && row(line, index))}</RowGroup>
      {children(
        texts.filter((text, index) => ticked[index] && !isBlank(text)),
        submit,
      )}
    </>
  );
}
