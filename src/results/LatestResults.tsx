import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Patient } from '@/db/schema';
import { useWords } from '@/i18n/use-words';
import { joinFields } from '@/text/direction';
import { describeTime } from '@/time/describe-time';
import { useMinute, useToday } from '@/time/use-now';
import { Text, type TextProps } from '@/ui/Text';
import { latestSets, setHeading, unbroken, type ShownResult } from './latest';

interface Props extends Pick<TextProps, 'variant'> {
  patient: Pick<Patient, 'stays'>;
  results: readonly ShownResult[];
}

/** The last value of each label, under the time at which it was taken. */
export function LatestResults({ patient, results, variant }: Props): ReactNode {
  const words = useWords();
  const today = useToday();
  return latestSets(results, patient, useMinute()).map((set) => (
    <View key={set.results[0]!.id} testID="latest-results" className="flex-row flex-wrap gap-x-1.5">
      <Text variant={variant} weight="regular" tone="soft" className="max-w-full">
        {setHeading(set, (time) => describeTime(time, today, words), words)}
      </Text>
      <Text
        variant={variant}
        weight={set.caveat ? 'regular' : 'strong'}
        tone={set.caveat ? 'soft' : 'ink'}
        className="max-w-full"
      >
        {joinFields(set.results.map(unbroken), words.direction)}
      </Text>
    </View>
  ));
}
