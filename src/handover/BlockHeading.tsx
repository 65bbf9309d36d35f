import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { identityFacts, safetyFacts } from '@/documents/record-text';
import { useWords } from '@/i18n/use-words';
import { BedBadge } from '@/patients/BedBadge';
import { LookalikeTags } from '@/patients/LookalikeTags';
import { Nameplate } from '@/patients/Nameplate';
import type { RosterEntry } from '@/patients/roster';
import type { PlainPatient } from '@/tables/patient-table';
import { isolate } from '@/text/direction';
import { useToday } from '@/time/use-now';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface Props {
  patient: PlainPatient;
  listed: RosterEntry;
}

/** Who a block is about. It opens their page, where the record can be put right. */
export const BlockHeading = memo(function BlockHeading({ patient, listed }: Props): ReactNode {
  const words = useWords();
  const facts = identityFacts(patient, useToday(), words);

  return (
    <Touchable
      onPress={() => router.push(`/patient/${patient.id}`)}
      className="flex-1 justify-center gap-2 px-card py-3.5"
    >
      <View className="flex-row items-center gap-3 pe-7">
        <BedBadge bed={patient.bed} />
        <Nameplate facts={facts}>
          <Text testID="handover-name" variant="heading">
            {patient.name}
          </Text>
        </Nameplate>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3">
        {safetyFacts(patient, words).map(({ label, text }) => (
          <Text key={label} variant="caption" tone="soft" className="shrink">
            {words.documents.labelled(label, '')}
            <Text variant="caption" weight="strong">
              {isolate(text, words.direction)}
            </Text>
          </Text>
        ))}
        <LookalikeTags kinds={listed.lookalikes} />
      </View>
    </Touchable>
  );
});
