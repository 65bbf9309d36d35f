import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { BedBadge } from '@/patients/BedBadge';
import { ageAndSex, mrnLabel } from '@/patients/describe';
import { Nameplate } from '@/patients/Nameplate';
import { describeDay } from '@/time/describe-time';
import { CARD } from '@/ui/Card';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import type { RecordHit } from './further-matches';
import { describeSource } from './record-parts';
import type { SearchHit } from './search-notebook';

interface Props {
  hit: RecordHit<SearchHit>;
  today: string;
  onPress(): void;
}

/** A patient, above the line of their record that matches. */
export function RecordHitRow({ hit, today, onPress }: Props): ReactNode {
  const words = useWords();
  const { patient, line } = hit;
  const { bed, name, mrn, areaName, dischargedAt } = patient;
  return (
    <Touchable testID="search-result" onPress={onPress} className={`${CARD} mb-2 grow gap-1.5 px-2.5 py-2`}>
      <View className="flex-row items-center gap-2.5">
        <BedBadge bed={bed} muted={!!dischargedAt} />
        <Nameplate facts={[ageAndSex(patient, today, words), mrnLabel(mrn, words), areaName]}>
          <Text variant="row" numberOfLines={2}>
            {name}
          </Text>
        </Nameplate>
      </View>
      <View className="items-start gap-0.5 px-1.5 pb-0.5">
        {!!dischargedAt && <Tag label={words.patients.discharge.when(describeDay(dischargedAt, today, words))} />}
        <Text testID="matching-line">
          {line.map(({ text, matched }, index) => (
            <Text key={index} weight={matched ? 'strong' : undefined} tone={matched ? 'accent-ink' : 'ink'}>
              {text}
            </Text>
          ))}
        </Text>
        <Text variant="caption" tone="soft">
          {describeSource(hit, today, words)}
        </Text>
      </View>
    </Touchable>
  );
}
