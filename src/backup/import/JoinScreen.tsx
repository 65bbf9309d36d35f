import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAreas } from '@/areas/use-areas';
import { useDrafts } from '@/autosave/use-drafts';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { joinRecords, joinRefusal, previewJoin, type Joining } from '@/merge/join-records';
import { choiceFor, fateOf, NO_CHOICES, withChoice } from '@/merge/rules/choices';
import type { PatientOutline } from '@/merge/rules/preview';
import { OutdatedPreview } from '@/merge/store/outdated-preview';
import { PatientChooser } from '@/patients/PatientChooser';
import type { PatientSummary } from '@/patients/roster';
import { usePatient } from '@/patients/use-patient';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card, CARD } from '@/ui/Card';
import { Header } from '@/ui/Header';
import { Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { showToast } from '@/ui/overlays/toast';
import { Screen, ScreenBody, ScreenFooter } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { describeChanges } from './describe-changes';
import { MatchQuestions } from './MatchQuestions';
import { Person } from './Person';

/** Joins a patient's record with another of the same person, through the questions that an import asks. */
export function JoinScreen({ patientId }: { patientId: string }): ReactNode {
  const words = useWords();
  const { join } = words.fileImport;
  const notebook = useNotebook();
  const query = usePatient(patientId);
  const [joining, setJoining] = useState<Joining>();
  const [refused, setRefused] = useState<{ other: PatientSummary; reason: string }>();

  async function compare(patient: PatientSummary, other: PatientSummary): Promise<void> {
    const refusal = joinRefusal(patient, other);
    setRefused(refusal ? { other, reason: join.refusals[refusal] } : undefined);
    if (!refusal) setJoining(await previewJoin(notebook, patient, other));
  }

  return (
    <Screen aboveKeyboard>
      <Header title={join.title} onBack={() => goBack(`/patient/${patientId}`)} />
      {joining ? (
        <JoinPreview joining={joining} patientId={patientId} onOutdated={() => setJoining(undefined)} />
      ) : (
        <Loaded query={query}>
          {(patient) => (
            <ScreenBody key={refused?.other.id}>
              <Card className="gap-2.5">
                <Person person={patient} />
                {refused && <Person person={refused.other} />}
              </Card>
              {refused ? (
                <Banner tint="danger" icon={CircleAlert} title={refused.reason} message={join.correctFirst} />
              ) : (
                <Text tone="soft">{join.choose}</Text>
              )}
              <PatientChooser like={patient} exceptId={patientId} onChoose={(other) => compare(patient, other)} />
            </ScreenBody>
          )}
        </Loaded>
      )}
    </Screen>
  );
}

function JoinPreview({
  joining,
  patientId,
  onOutdated,
}: {
  joining: Joining;
  patientId: string;
  onOutdated(): void;
}): ReactNode {
  const words = useWords();
  const { join, outdated, unsavedText } = words.fileImport;
  const [notebook, drafts, areas] = [useNotebook(), useDrafts(), useAreas().data];
  const [choices, setChoices] = useState(NO_CHOICES);
  const incoming = joining.preview.patients[0]!;
  const match = incoming.match!;
  const areaOf = ({ areaId }: PatientOutline): string => areas?.find(({ id }) => id === areaId)?.name ?? '';
  const names = { sides: join.sides, areas: { mine: areaOf(match.mine), theirs: areaOf(incoming.theirs) } };
  const effect = describeChanges(match, names.areas.theirs, words);

  async function commit(): Promise<void> {
    if (!(await drafts.flush())) return showToast(unsavedText, { failure: true });
    try {
      showToast(join.done, { undo: await joinRecords(notebook, joining, choices) });
    } catch (error) {
      if (!(error instanceof OutdatedPreview)) throw error;
      showToast(outdated, { failure: true });
      return onOutdated();
    }
    goBack(`/patient/${joining.keptId}`);
    if (joining.keptId !== patientId) router.replace(`/patient/${joining.keptId}`);
  }

  return (
    <>
      <ScreenBody>
        <View testID="import-patient" className={`${CARD} overflow-hidden`}>
          <View className="gap-2.5 px-card py-3">
            <Person person={match.mine} side={join.sides.mine} />
            <Person person={incoming.theirs} side={join.sides.theirs} />
            {!!effect && (
              <Text testID="import-effect" variant="label" tone="soft">
                {effect}
              </Text>
            )}
          </View>
          <MatchQuestions
            match={match}
            choice={choiceFor(incoming, choices)}
            names={names}
            onChange={(change) => setChoices((before) => withChoice(before, [incoming], change))}
          />
        </View>
      </ScreenBody>
      <ScreenFooter>
        <Button
          testID="join-confirm"
          label={fateOf(incoming, choices) ? join.action : join.answerFirst}
          disabled={!fateOf(incoming, choices)}
          onPress={commit}
          className="grow"
        />
      </ScreenFooter>
    </>
  );
}
