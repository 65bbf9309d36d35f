import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { admissionDay, ageAndSex } from '@/patients/describe';
import type { PatientRecord } from '@/patients/use-patient';
import { joinFields, ownDirection } from '@/text/direction';
import { useToday } from '@/time/use-now';
import { Text } from '@/ui/Text';
import { useStage } from './use-stage';

/** Past these lengths the type steps down, so that the heading leaves room for the rest. */
const LONG_NAME = 36;
const LONG_BED = 4;

export function SlideHeading({ patient }: { patient: PatientRecord }): ReactNode {
  const words = useWords();
  const today = useToday();
  const { type, tablet } = useStage();
  const { name, bed } = patient;
  const facts = joinFields([ageAndSex(patient, today, words), admissionDay(patient, today, words)], words.direction);
  return (
    <View className={`flex-row items-center ${tablet ? 'gap-5' : 'gap-3'}`}>
      {!!bed && (
        <View
          className={`justify-center rounded-card bg-accent px-3 py-1 ${tablet ? 'min-h-20 min-w-20 max-w-48' : 'min-h-16 min-w-16 max-w-32'}`}
        >
          <Text
            testID="slide-bed"
            style={ownDirection(bed)}
            variant={bed.length > LONG_BED ? type.label : type.name}
            tone="on-accent"
            align="center"
          >
            {bed}
          </Text>
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <Text testID="slide-name" level={1} numberOfLines={4} variant={name.length > LONG_NAME ? type.text : type.name}>
          {name}
        </Text>
        {!!facts && (
          <Text variant={type.text} weight="regular" tone="soft">
            {facts}
          </Text>
        )}
      </View>
    </View>
  );
}
