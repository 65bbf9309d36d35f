import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import type { PatientRecord } from '@/patients/use-patient';
import { isSafetyField, TEXT_FIELDS } from '@/tables/patient-fields';
import { isBlank } from '@/text/typed-text';
import { SectionLabel } from '@/ui/lists/Rows';
import { Paragraphs } from '@/ui/Paragraphs';
import { Text } from '@/ui/Text';

/** The patient's record beside the editor on a tablet, to read while writing. */
export const RecordGlance = memo(function RecordGlance({ patient }: { patient: PatientRecord }): ReactNode {
  const words = useWords().patients;
  const shown = TEXT_FIELDS.filter((field) => isSafetyField(field) || !isBlank(patient[field]));
  return (
    <View className="flex-[3] border-s border-line">
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="always" contentContainerClassName="gap-4 p-gutter">
        {!!patient.diagnosis && (
          <View>
            <Paragraphs variant="row">{patient.diagnosis}</Paragraphs>
          </View>
        )}
        {shown.map((field) => (
          <View key={field}>
            <SectionLabel>{words.fields[field]}</SectionLabel>
            {patient.carriedOver.includes(field) && (
              <Text variant="caption" tone="danger">
                {words.fromLastAdmission}
              </Text>
            )}
            <Paragraphs>{isBlank(patient[field]) ? words.notRecorded : patient[field].trimEnd()}</Paragraphs>
          </View>
        ))}
      </ScrollView>
    </View>
  );
});
