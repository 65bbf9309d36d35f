import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { ResultsTable } from '@/results/ResultsTable';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { fieldOf, RecordField } from './RecordField';
import type { OpenRecord } from './use-page-content';

/** The table of results, with the free text beneath it. */
export function Investigations({
  patient,
  results,
  ref,
}: Omit<OpenRecord, 'followUps'> & { ref: Ref<View> }): ReactNode {
  const words = useWords();
  const tabled = results.length > 0;
  const add = (): void => router.push(`/patient/${patient.id}/results`);
  return (
    <View ref={ref} className="border-t border-line">
      {tabled && (
        <Text variant="label" tone="faint" className="py-3 pe-32 ps-3.5">
          {words.patients.fields.investigations}
        </Text>
      )}
      {tabled && <ResultsTable patient={{ id: patient.id, stays: patient.stays }} results={results} />}
      <RecordField
        {...fieldOf(patient, 'investigations')}
        title={tabled ? words.results.freeText : undefined}
        besideButton={!tabled}
        className={tabled ? 'border-t border-line' : undefined}
      />
      <Button
        small
        testID="results-add"
        look="plain"
        icon={Plus}
        label={words.results.title}
        aria-label={words.results.add}
        onPress={add}
        className="absolute end-0 top-0"
      />
      {!!patient.resultsDraft && (
        <Touchable testID="results-unsaved" onPress={add} className="min-h-11 justify-center bg-warn-tint px-3.5">
          <Text variant="label" tone="warn">
            {words.results.unsaved}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
