import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AutosaveInput } from '@/autosave/AutosaveInput';
import { useDrafts } from '@/autosave/use-drafts';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { NoteDraft } from '@/notes/note-draft';
import { useRecentEvents } from '@/notes/use-recent-events';
import { bedAndName } from '@/patients/describe';
import { PatientBar } from '@/patients/PatientBar';
import type { RosterEntry } from '@/patients/roster';
import { usePorts } from '@/ports/use-ports';
import { EntryFields, type EntryMode } from '@/results/entry/EntryFields';
import { useEntry } from '@/results/entry/use-entry';
import { LatestResults } from '@/results/LatestResults';
import { isolate } from '@/text/direction';
import { describeTime } from '@/time/describe-time';
import { useToday } from '@/time/use-now';
import { Button, IconButton } from '@/ui/Button';
import { Field } from '@/ui/forms/Field';
import type { InputHandle } from '@/ui/Input';
import { ScreenBody, ScreenFooter } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import type { OpenRecord } from '../page/use-page-content';

interface Props {
  record: OpenRecord;
  caption: string;
  mode: EntryMode;
  previous?: RosterEntry;
  next?: RosterEntry;
  onMode(mode: EntryMode): void;
  onTurn(id: string): void;
  onClose(): void;
}

/** One patient's turn. Only a button moves on: the keyboard's Next goes round this patient's own fields. */
export function PreRoundStop({
  record: { patient, results },
  caption,
  mode,
  previous,
  next,
  onMode,
  onTurn,
  onClose,
}: Props): ReactNode {
  const words = useWords();
  const { preRound } = words.results;
  const notebook = useNotebook();
  const drafts = useDrafts();
  const today = useToday();
  const { crypto } = usePorts();
  const entering = useEntry(patient, results);
  const [overnight] = useState(
    () => new NoteDraft(notebook, drafts, { id: crypto.newId(), patientId: patient.id }, [], 'event'),
  );
  const filed = useRecentEvents(patient.id).filter(({ id }) => id !== overnight.opened.id);
  const overnightInput = useRef<InputHandle>(null);
  const resultsInput = useRef<InputHandle>(null);
  const saveAndGo = (to?: RosterEntry): Promise<void> => entering.save(() => (to ? onTurn(to.id) : onClose()));

  function leave(): void {
    entering.remindIfUnsaved();
    onClose();
  }

  return (
    <>
      <PatientBar patient={patient} caption={caption} onBack={leave} />
      <ScreenBody>
        <View className="gap-1.5">
          <LatestResults patient={patient} results={results} variant="caption" />
          {filed.map(({ id, body, createdAt }) => (
            <Text key={id} variant="caption" tone="soft" numberOfLines={2}>
              {words.documents.labelled(describeTime(createdAt, today, words), isolate(body.trim(), words.direction))}
            </Text>
          ))}
          <Field label={preRound.overnight}>
            <AutosaveInput
              ref={overnightInput}
              aria-label={preRound.overnight}
              placeholder={preRound.overnightHint}
              target={overnight.target}
              stored=""
              onReturn={() => resultsInput.current?.focus()}
            />
          </Field>
          <EntryFields
            ref={resultsInput}
            entering={entering}
            mode={mode}
            onMode={onMode}
            onNext={() => overnightInput.current?.focus()}
          />
        </View>
      </ScreenBody>
      <ScreenFooter>
        {previous && (
          <IconButton
            icon={ChevronLeft}
            mirrored
            label={preRound.previous(bedAndName(previous, words))}
            onPress={() => saveAndGo(previous)}
          />
        )}
        <Button
          testID="pre-round-next"
          label={next ? preRound.next(bedAndName(next, words)) : preRound.finish}
          onPress={() => saveAndGo(next)}
          className="flex-1"
        />
      </ScreenFooter>
    </>
  );
}
