import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Patient } from '@/db/schema';
import { useWords } from '@/i18n/use-words';
import { SAFETY_FIELDS } from '@/tables/patient-fields';
import { isolate } from '@/text/direction';
import { Text } from '@/ui/Text';
import { safetyText } from './describe';

/** Allergies and resuscitation status, never cut short. */
export function SafetyLine({
  patient,
}: {
  patient: Pick<Patient, 'allergies' | 'resusStatus' | 'carriedOver'>;
}): ReactNode {
  const words = useWords();
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {SAFETY_FIELDS.map((field) => (
        <Text key={field} variant="caption" tone="soft" className="shrink">
          {words.documents.labelled(words.patients.fields[field], '')}
          <Text variant="caption" weight="strong">
            {isolate(safetyText(patient, field, words), words.direction)}
          </Text>
        </Text>
      ))}
    </View>
  );
}
