import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { isolate } from '@/text/direction';
import { CARD } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import type { ListedFollowUp } from './follow-up-queries';
import { FollowUpLine } from './FollowUpLine';

export const FollowUpCard = memo(function FollowUpCard({ item, now }: { item: ListedFollowUp; now: Date }): ReactNode {
  const words = useWords();
  const { patientId, bed, name, areaName } = item;
  return (
    <View testID="follow-up-card" className={`${CARD} grow justify-between`}>
      <FollowUpLine item={item} now={now} />
      <Touchable
        onPress={() => router.push(`/patient/${patientId}`)}
        className="min-h-11 flex-row items-center gap-2 border-t border-line py-1.5 pe-5 ps-3"
      >
        {!!bed && (
          <View className="max-w-24">
            <Tag tint="accent" label={isolate(bed, words.direction)} spoken={words.patients.bed(bed)} />
          </View>
        )}
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" className="shrink">
            {name}
          </Text>
          <Text variant="caption" tone="soft" className="shrink">
            {areaName}
          </Text>
        </View>
        <Icon glyph={ChevronRight} tone="faint" size={16} mirrored />
      </Touchable>
    </View>
  );
});
