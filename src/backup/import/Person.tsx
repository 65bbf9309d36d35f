import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import type { PatientOutline } from '@/merge/rules/preview';
import { BedBadge } from '@/patients/BedBadge';
import { ageAndSex, mrnLabel } from '@/patients/describe';
import { Nameplate } from '@/patients/Nameplate';
import { noonOn } from '@/time/calendar';
import { useToday } from '@/time/use-now';
import { Text } from '@/ui/Text';

/** Who a record is about. `side` says where the record is, when two are shown. */
export function Person({
  person,
  side,
}: {
  person: Omit<PatientOutline, 'roundPosition' | 'status'>;
  side?: string;
}): ReactNode {
  const words = useWords();
  const { name, bed, mrn, dob, dischargedAt } = person;
  const facts = [
    ageAndSex(person, useToday(), words),
    dob && words.dates.date(noonOn(dob)),
    mrnLabel(mrn, words),
    dischargedAt && words.patients.discharge.status,
  ];
  return (
    <View className="flex-row items-center gap-3">
      <BedBadge bed={bed} muted={!!dischargedAt} />
      <Nameplate facts={facts}>
        {!!side && (
          <Text variant="caption" weight="strong" tone="accent-ink">
            {side}
          </Text>
        )}
        <Text variant="row">{name}</Text>
      </Nameplate>
    </View>
  );
}
