import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AreaProgress } from '@/areas/area-queries';
import { useWords } from '@/i18n/use-words';
import { FLAG_LOOKS } from '@/patients/flag-looks';
import { ALL_AREAS } from '@/patients/list-scope';
import { joinFields } from '@/text/direction';
import { IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { ProgressBar } from '@/ui/ProgressBar';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface Props {
  area: AreaProgress;
  /** Absent for the row that stands for every area. */
  onOptions?(): unknown;
}

export function AreaRow({ area, onOptions }: Props): ReactNode {
  const { areas, common, direction } = useWords();
  const { id, name, patients, seen, flagged, unstable } = area;
  const progress = patients > 0 && (seen === patients ? areas.allSeen : areas.unseen(patients - seen));
  return (
    <View className="flex-row items-center pe-1">
      <Touchable
        testID={onOptions ? 'area-row' : 'all-patients'}
        className="flex-1 flex-row items-center"
        onPress={() => router.push(`/area/${id}`)}
      >
        <View className="flex-1 gap-1.5 py-3 ps-card">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <View className="shrink">
              <Text variant="heading">{name}</Text>
              <Text variant="caption" tone="soft">
                {joinFields([areas.patients(patients), progress], direction)}
              </Text>
            </View>
            {flagged > 0 && (
              <Tag {...FLAG_LOOKS[unstable > 0 ? 'unstable' : 'followFlag']} label={areas.flagged(flagged)} />
            )}
          </View>
          {patients > 0 && <ProgressBar fraction={seen / patients} />}
        </View>
        {!onOptions && (
          <View className="w-11 items-center">
            <Icon glyph={ChevronRight} tone="accent-ink" mirrored />
          </View>
        )}
      </Touchable>
      {onOptions && <IconButton look="quiet" icon={Ellipsis} label={common.optionsFor(name)} onPress={onOptions} />}
    </View>
  );
}

export function AllPatientsRow({ areas }: { areas: AreaProgress[] }): ReactNode {
  const total = (figure: 'patients' | 'seen' | 'flagged' | 'unstable'): number =>
    areas.reduce((sum, area) => sum + area[figure], 0);
  const name = useWords().areas.allPatients;
  return (
    <AreaRow
      area={{
        id: ALL_AREAS,
        name,
        patients: total('patients'),
        seen: total('seen'),
        flagged: total('flagged'),
        unstable: total('unstable'),
      }}
    />
  );
}
