import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { PatientBar } from '@/patients/PatientBar';
import type { SavedEntry } from '@/results/entry/entry';
import { EntryFields, type EntryMode } from '@/results/entry/EntryFields';
import { useEntry } from '@/results/entry/use-entry';
import { LatestResults } from '@/results/LatestResults';
import { Button } from '@/ui/Button';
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

  const close = (): void => goBack(`/patient/${patient.id}`);

  function report(saved?: SavedEntry): void {
    close();
    if (saved)
      showToast(saved.added > 0 ? words.results.saved(saved.added) : words.results.keptAsText, { undo: saved.undo });
  }

  function leave(): void {
    entering.remindIfUnsaved();
    close();
  }

  return (
    <>
      <PatientBar patient={patient} caption={words.results.add} onBack={leave} />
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
        <Button
          testID="results-save"
          label={words.results.save}
          onPress={() => entering.save(report)}
          className="grow"
        />
      </ScreenFooter>
    </>
  );
}
