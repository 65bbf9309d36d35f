import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { View } from 'react-native';
import { identityFacts } from '@/documents/record-text';
import { useWords } from '@/i18n/use-words';
import { BedBadge } from '@/patients/BedBadge';
import { LookalikeTags } from '@/patients/LookalikeTags';
import { Nameplate } from '@/patients/Nameplate';
import type { RosterEntry } from '@/patients/roster';
import { SafetyLine } from '@/patients/SafetyLine';
import type { PlainPatient } from '@/tables/patient-table';
import { useToday } from '@/time/use-now';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface Props {
  patient: PlainPatient;
  listed: RosterEntry;
  /** The diagnosis then stands in for the summary. */
  folded: boolean;
}

/** Who a block is about. It opens their page, where the record can be put right. */
export function BlockHeading({ patient, listed, folded }: Props): ReactNode {
  const words = useWords();
  const facts = identityFacts(patient, useToday(), words);

  return (
    <Touchable
      onPress={() => router.push(`/patient/${patient.id}`)}
      className="flex-1 justify-center gap-1 px-card py-2.5"
    >
      <View className="flex-row items-center gap-3 pe-7">
        <BedBadge bed={patient.bed} />
        <Nameplate facts={facts}>
          <Text testID="handover-name" variant="heading">
            {patient.name}
          </Text>
        </Nameplate>
      </View>
      {folded && !!patient.diagnosis && <Text numberOfLines={1}>{patient.diagnosis}</Text>}
      <SafetyLine patient={patient} />
      {listed.lookalikes.length > 0 && (
        <View className="flex-row flex-wrap gap-1">
          <LookalikeTags kinds={listed.lookalikes} />
        </View>
      )}
    </Touchable>
  );
}
