import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { stayFacts } from '@/patients/describe';
import type { Lookalike } from '@/patients/lookalikes';
import { LookalikeTags } from '@/patients/LookalikeTags';
import type { PatientRecord } from '@/patients/use-patient';
import { joinFields } from '@/text/direction';
import { Paragraphs } from '@/ui/Paragraphs';
import { Tag } from '@/ui/Tag';

/** Why the patient is here, whom they could be mistaken for, their labels and when they may leave. */
export function StayFacts({
  patient,
  lookalikes,
}: {
  patient: PatientRecord;
  lookalikes: readonly Lookalike[];
}): ReactNode {
  const words = useWords();
  const facts = joinFields(stayFacts(patient, words), words.direction);
  return (
    <View className="w-full flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
      {!!patient.diagnosis && (
        <Paragraphs weight="strong" align="start" className="me-1 max-w-full">
          {patient.diagnosis}
        </Paragraphs>
      )}
      <LookalikeTags kinds={lookalikes} />
      {!!facts && <Tag tint="accent" label={facts} />}
    </View>
  );
}
