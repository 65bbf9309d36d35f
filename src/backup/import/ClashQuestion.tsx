import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { OLDEST } from '@/db/edit-time';
import { isTooLong } from '@/db/text-size';
import { fieldLabel } from '@/earlier-versions/field-label';
import { useWords } from '@/i18n/use-words';
import { isSafetyClash } from '@/merge/rules/choices';
import type { Answer, Clash } from '@/merge/rules/merge-fields';
import type { Side } from '@/tables/declaration';
import { joinFields } from '@/text/direction';
import { LIMITS } from '@/text/limits';
import { differingLines, lineRuns, linesIn } from '@/text/line-diff';
import { withoutDictationMark } from '@/text/typed-text';
import { describeTime } from '@/time/describe-time';
import { useToday } from '@/time/use-now';
import { Tick } from '@/ui/forms/Checkbox';
import { TextField } from '@/ui/forms/Field';
import { TickRow } from '@/ui/lists/Rows';
import { Paragraphs } from '@/ui/Paragraphs';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { describeValue } from './describe-changes';

const SIDES = ['mine', 'theirs'] as const;

export interface SideNames {
  sides: Record<Side, string>;
  areas: Record<Side, string>;
}

interface Props {
  clash: Clash;
  names: SideNames;
  answer: Answer | undefined;
  onAnswer(answer: Answer): void;
}

export function ClashQuestion({ clash, names, answer, onAnswer }: Props): ReactNode {
  const words = useWords();
  const today = useToday();
  const labels = words.fileImport.clash;
  const { field, kind, gist, mine, theirs } = clash;
  const runs = useMemo(
    () => (kind === 'prose' && mine.says && theirs.says ? lineRuns(mine.says, theirs.says) : null),
    [kind, mine, theirs],
  );
  // An allergy is never shown in part.
  const partial = runs && !isSafetyClash(clash) && differingLines(mine.says!, theirs.says!);
  const title = labels.question(fieldLabel(field, words));

  function option(side: Side): ReactNode {
    const { editedAt } = clash[side];
    const text = partial
      ? partial[SIDES.indexOf(side)] || labels.nothingMore
      : describeValue(clash, side, names.areas, today, words);
    const time = editedAt && editedAt !== OLDEST && labels.edited(describeTime(editedAt, today, words));
    return (
      <Touchable
        key={side}
        testID={`clash-${side}`}
        role="radio"
        aria-checked={answer === side}
        onPress={() => onAnswer(side)}
        className="min-h-button flex-row items-center gap-3.5 px-card py-2"
      >
        <View className="flex-1">
          <Paragraphs weight="strong" align="start">
            {text}
          </Paragraphs>
          <Text variant="caption" tone="faint">
            {joinFields([names.sides[side], time], words.direction)}
          </Text>
        </View>
        <Tick checked={answer === side} />
      </Touchable>
    );
  }

  return (
    <View testID="import-clash" className="border-t border-line pb-1">
      <View className="px-card pt-3">
        <Text variant="label" tone="warn">
          {title}
        </Text>
        {!!gist && !mine.says?.startsWith(gist) && (
          <Text variant="caption" tone="soft" numberOfLines={2}>
            {gist}
          </Text>
        )}
        {partial && (
          <Text variant="caption" tone="soft">
            {labels.onlyDiffering}
          </Text>
        )}
      </View>
      <View role="radiogroup" aria-label={title}>
        {SIDES.map(option)}
        {runs && (
          <TickRow
            testID="clash-both"
            role="radio"
            label={labels.both}
            checked={typeof answer === 'object'}
            onPress={() => typeof answer === 'object' || onAnswer({ both: linesIn(runs, 'first', 'second', 'both') })}
          />
        )}
      </View>
      {typeof answer === 'object' && (
        <TextField
          multiline
          scrollEnabled={false}
          label={labels.joined}
          defaultValue={answer.both}
          error={isTooLong(answer.both) ? words.common.input.tooLong(LIMITS.longText) : undefined}
          onChangeText={(both) => onAnswer({ both: withoutDictationMark(both) })}
          className="px-card pb-3"
        />
      )}
    </View>
  );
}
