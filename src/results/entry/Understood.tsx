import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/Button';
import { classes } from '@/ui/classes';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { isolateValue } from '../latest';
import { askToCorrect } from '../result-actions';
import type { Entering } from './use-entry';

const STEP = 40;

/** What will be saved, as it is typed. The first `skip` pieces are in view already, in their own fields. */
export function Understood({
  entering: { patient, entry, pieces, change },
  skip,
}: {
  entering: Entering;
  skip: number;
}): ReactNode {
  const words = useWords();
  const [most, setMost] = useState(STEP);
  const shown = pieces.slice(skip);
  if (shown.length === 0) return null;

  async function correct({ from, to }: (typeof pieces)[number]): Promise<void> {
    const corrected = await askToCorrect(patient, to);
    if (corrected) change({ corrections: [...entry.corrections, { from, to: corrected }] });
  }

  const ranges = shown.flatMap(({ to }) => (to.kind === 'range' ? to.text : []));
  const others = shown.filter(({ to }) => to.kind !== 'range');
  return (
    <View
      testID="results-understood"
      role="group"
      aria-label={words.results.understood}
      className="flex-row flex-wrap gap-1"
    >
      {others.slice(0, most).map(({ from, to }, index) => (
        <Touchable
          key={index}
          accessibilityHint={words.results.correct}
          onPress={() => correct({ from, to })}
          className={classes(
            'min-h-11 min-w-11 max-w-full justify-center rounded-chip px-2.5 py-0.5',
            to.kind === 'result' ? 'bg-accent-tint' : 'bg-well',
          )}
        >
          <Text variant="caption" tone="soft">
            {to.kind === 'result' ? to.label : words.results.keptAsText}
          </Text>
          <Text weight={to.kind === 'result' ? 'strong' : 'regular'} numberOfLines={4}>
            {to.kind === 'result' ? isolateValue(to.value) : to.text}
          </Text>
        </Touchable>
      ))}
      {others.length > most && (
        <Button small look="plain" label={words.common.showMore} onPress={() => setMost(most + STEP)} />
      )}
      {ranges.length > 0 && (
        <Text variant="caption" tone="soft" className="w-full">
          {words.documents.labelled(words.results.keptAsText, words.results.ranges(ranges.join('; ')))}
        </Text>
      )}
    </View>
  );
}
