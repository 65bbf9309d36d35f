import type { ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';
import { useWords } from '@/i18n/use-words';
import type { Words } from '@/i18n/words';
import { ALWAYS_LTR } from '@/text/direction';
import { briefDay, describeTime, isOtherDay } from '@/time/describe-time';
import { Text } from '@/ui/Text';
import { resultKey, resultText, setHeading, type ResultSet } from './latest';

/** The columns' row is mirrored and each column mirrored back, so it rests at the newest and older ones load without a jump. */
export const MIRRORED = { transform: [{ scaleX: -1 }] };

const centredOn = (top: number): TextStyle => ({ top, transform: [{ translateY: '-50%' }] });

export function dayOf({ takenAt }: ResultSet, today: string, words: Words): string {
  return isOtherDay(takenAt, today) ? briefDay(takenAt, today, words) : words.dates.today;
}

interface Props {
  set: ResultSet;
  /** One for each of the table's rows. */
  keys: string[];
  today: string;
  width: number;
  height: number;
  headHeight: number;
}

/** Only the cells that hold something are drawn, each as a text with no view around it. */
export function ResultColumn({ set, keys, today, width, height, headHeight }: Props): ReactNode {
  const words = useWords();
  const { takenAt, caveat } = set;
  const day = dayOf(set, today, words);
  const heading = setHeading(set, (time) => describeTime(time, today, words), words);
  const cells = keys.map((): ResultSet['results'] => []);
  for (const each of set.results) cells[keys.indexOf(resultKey(each.label))]?.push(each);
  return (
    <View testID="results-column" style={[MIRRORED, { width, height: headHeight + keys.length * height }]}>
      <Text
        variant="caption"
        weight={day === words.dates.today ? 'strong' : 'regular'}
        tone={caveat ? 'warn' : 'soft'}
        align="center"
        style={centredOn(headHeight / 2)}
        className="absolute inset-x-0.5"
      >
        {[caveat && words.results[caveat], day, words.dates.time(new Date(takenAt))].filter(Boolean).join('\n')}
      </Text>
      {cells.map(
        (cell, row) =>
          cell.length > 0 && (
            <Text
              key={keys[row]}
              aria-label={`${cell.map(resultText).join(', ')}, ${heading}`}
              variant="label"
              tone={caveat ? 'soft' : 'ink'}
              align="center"
              numberOfLines={2}
              style={[ALWAYS_LTR, centredOn(headHeight + (row + 0.5) * height)]}
              className="absolute inset-x-0.5"
            >
              {cell.map(({ value }) => value).join('; ')}
            </Text>
          ),
      )}
    </View>
  );
}
