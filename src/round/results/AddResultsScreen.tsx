import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { PatientBar } from '@/patients/PatientBar';
import { isEmptyEntry } from '@/results/entry/entry';
import { EntryFields, type EntryMode } from '@/results/entry/EntryFields';
import { useEntry } from '@/results/entry/use-entry';
import { LatestResults } from '@/results/LatestResults';
import { LIMITS } from '@/text/limits';
import { Button } from '@/ui/Button';
import { useSubmit } from '@/ui/forms/use-submit';
import { SectionLabel } from '@/ui/lists/Rows';
import { Loaded } from '@/ui/Loaded';
import { goBack, useVisit } from '@/ui/navigation';
import { showToast } from '@/ui/overlays/toast';
import { Screen, ScreenBody, ScreenFooter } from '@/ui/Screen';
import { useRecord, type OpenRecord } from '../page/use-page-content';

export function AddResultsScreen({ patientId }: { patientId: string }): ReactNode {
  const visit = useVisit();
  return (
    <Screen aboveKeyboard>
      <Loaded alone query={useRecord(patientId)}>
        {(record) => <AddResults key={visit} {...record} />}
      </Loaded>
    </Screen>
  );
}

function AddResults({ patient, results }: OpenRecord): ReactNode {
  const words = useWords();
  const entering = useEntry(patient, results);
  const [mode, setMode] = useState<EntryMode>(entering.entry.filled.length > 0 ? 'labels' : 'text');
  const submit = useSubmit(() => showToast(words.common.input.tooLong(LIMITS.resultsEntry), { failure: true }));
  const close = (): void => goBack(`/patient/${patient.id}`);

  async function save(): Promise<void> {
    const added = await entering.save();
    close();
    if (!isEmptyEntry(entering.entry)) showToast(added > 0 ? words.results.saved(added) : words.results.keptAsText);
  }

  return (
    <>
      <PatientBar patient={patient} caption={words.results.add} onBack={close} />
      <ScreenBody>
        <EntryFields entering={entering} mode={mode} onMode={setMode} />
        {mode === 'text' && results.length > 0 && (
          <View className="gap-1">
            <SectionLabel>{words.results.latest}</SectionLabel>
            <LatestResults patient={patient} results={results} variant="caption" />
          </View>
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button testID="results-save" label={words.results.save} onPress={() => submit(save)} className="grow" />
      </ScreenFooter>
    </>
  );
}
