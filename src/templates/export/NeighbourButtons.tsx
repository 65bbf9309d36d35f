import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { passesFilter, type PatientFilter } from '@/patients/list-scope';
import { sortPatients } from '@/patients/order';
import { useRosters } from '@/patients/use-patient';
import { joinFields } from '@/text/direction';
import { Button, IconButton } from '@/ui/Button';

/** Moves along the patient's list, under the round's filter, and on into the next area's. */
export function NeighbourButtons({ patientId, disabled }: { patientId: string; disabled: boolean }): ReactNode {
  const words = useWords();
  const labels = words.templates.export;
  const { data: rosters } = useRosters();
  const filter = useLocalSearchParams<PatientFilter>();
  const order = (rosters ?? [])
    .flatMap(({ area, entries }) => sortPatients(entries, area.sort).map((entry) => ({ area, entry })))
    .filter(({ entry }) => entry.id === patientId || passesFilter(entry, filter));
  const place = order.findIndex(({ entry }) => entry.id === patientId);
  if (place < 0 || order.length === 1) return null;

  const [previous, next] = [order[place - 1], order[place + 1]];
  const turnTo = (other: typeof next) => ({
    disabled: disabled || !other,
    onPress: () => router.setParams({ patientId: other?.entry.id }),
  });
  const nextFields = next && [next.area !== order[place]!.area && next.area.name, next.entry.bed, next.entry.name];
  return (
    <View className="w-full flex-row items-center gap-2">
      <IconButton mirrored icon={ChevronLeft} label={labels.previous} {...turnTo(previous)} />
      <Button
        small
        mirrored
        testID="export-next"
        look="tinted"
        icon={next && ChevronRight}
        label={nextFields ? labels.next(joinFields(nextFields, words.direction)) : labels.last}
        className="flex-1"
        {...turnTo(next)}
      />
    </View>
  );
}
