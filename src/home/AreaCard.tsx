import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AreaProgress } from '@/areas/area-queries';
import { useWords } from '@/i18n/use-words';
import { FLAG_LOOKS } from '@/patients/flag-looks';
import { IconButton } from '@/ui/Button';
import { CARD } from '@/ui/Card';
import { ProgressBar } from '@/ui/ProgressBar';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

export function AreaCard({ area, onOptions }: { area: AreaProgress; onOptions(): unknown }): ReactNode {
  const { areas, common } = useWords();
  const { id, name, patients, seen, flagged, unstable } = area;
  const finished = patients > 0 && seen === patients;

  return (
    <View className="grow">
      <Touchable
        testID="area-row"
        className={`${CARD} grow justify-between gap-3 p-card`}
        onPress={() => router.push(`/area/${id}`)}
      >
        <View className="pe-9">
          <Text variant="heading">{name}</Text>
          <Text tone="soft">{areas.patients(patients)}</Text>
        </View>
        {patients > 0 && (
          <View className="gap-3">
            <ProgressBar fraction={seen / patients} />
            <View className="flex-row flex-wrap gap-1.5">
              {finished ? (
                <Tag tint="accent" icon={Check} label={areas.allSeen} />
              ) : (
                <Tag label={areas.unseen(patients - seen)} />
              )}
              {flagged > 0 && (
                <Tag {...FLAG_LOOKS[unstable > 0 ? 'unstable' : 'followFlag']} label={areas.flagged(flagged)} />
              )}
            </View>
          </View>
        )}
      </Touchable>
      <IconButton
        look="quiet"
        icon={Ellipsis}
        label={common.optionsFor(name)}
        onPress={onOptions}
        className="absolute end-2 top-2"
      />
    </View>
  );
}
