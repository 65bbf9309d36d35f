import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserSearch from 'lucide-react-native/icons/user-search';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { choiceFor, fateOf, isDoubtful, WAYS, withChoice, type PatientChoice } from '@/merge/rules/choices';
import type { IncomingPatient } from '@/merge/rules/preview';
import { isolate, joinFields } from '@/text/direction';
import { IconButton } from '@/ui/Button';
import { Choices } from '@/ui/forms/Choices';
import { TickRow } from '@/ui/lists/Rows';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { describeChanges, describeLoss } from './describe-changes';
import { MatchQuestions } from './MatchQuestions';
import { Person } from './Person';
import type { ImportFlow } from './use-import';
interface Props extends Pick<ImportFlow, 'choices' | 'setChoices' | 'chooseRecord'> {
  incoming: IncomingPatient;
  /** The area that the patient is in here, and the one that the file would put them in. */
  myArea: string;
  theirArea: string;
}

export const IncomingCard = memo(function IncomingCard({
  choices,
  setChoices,
  chooseRecord,
  incoming,
  myArea,
  theirArea,
}: Props): ReactNode {
  const words = useWords();
  const labels = words.fileImport.match;
  const { theirs, match, deleted } = incoming;
  const [choice, fate] = [choiceFor(incoming, choices), fateOf(incoming, choices)];
  const doubtful = fate !== 'skip' && isDoubtful(incoming);
  const change = (changes: PatientChoice): void => setChoices((before) => withChoice(before, [incoming], changes));
  const effects = match && {
    merge: describeChanges(match, myArea === theirArea ? undefined : theirArea, words),
    replace: describeLoss(match, words),
    keepBoth: labels.meanings.keepBoth,
  };
  const effect = effects?.[choice.way ?? 'merge'];

  return (
    <View
      testID="import-patient"
      className={`mb-2 overflow-hidden rounded-card border bg-card ${fate ? 'border-line' : 'border-warn'}`}
    >
      <View className="flex-row items-start">
        <View className="flex-1 gap-2.5 py-3 ps-card">
          {match && doubtful && (
            <>
              <View className="flex-row">
                <Tag
                  tint="warn"
                  icon={TriangleAlert}
                  label={match.doubt ? labels.doubts[match.doubt] : labels.byNameOnly}
                />
              </View>
              <Person person={match.mine} side={labels.sides.mine} />
            </>
          )}
          {match?.by === 'choice' && <Person person={match.mine} side={labels.sides.mine} />}
          <Person person={theirs} side={doubtful || match?.by === 'choice' ? labels.sides.theirs : undefined} />
        </View>
        <IconButton
          look="quiet"
          icon={UserSearch}
          label={joinFields([words.patients.choosing.action, theirs.name], words.direction)}
          onPress={() => chooseRecord(theirs)}
          className="me-1.5 mt-3"
        />
      </View>
      {deleted && (
        <View className="border-t border-line">
          <TickRow
            {...labels.undelete}
            checked={choice.undelete}
            onPress={() => change({ undelete: !choice.undelete })}
          />
        </View>
      )}
      {match && fate !== 'skip' && (
        <>
          <View className="gap-2 px-card pb-3.5">
            {doubtful && (
              <Text variant="caption" tone="soft">
                {labels.samePerson}
              </Text>
            )}
            <Choices
              fill
              label={labels.wayFor(isolate(theirs.name, words.direction))}
              options={WAYS.map((value) => ({ value, label: labels.ways[value] }))}
              value={choice.way ?? null}
              onChange={(way) => way && change({ way })}
            />
            {!!effect && (
              <Text testID="import-effect" variant="label" tone={choice.way === 'replace' ? 'danger' : 'soft'}>
                {effect}
              </Text>
            )}
          </View>
          <MatchQuestions
            match={match}
            choice={choice}
            names={{ sides: labels.sides, areas: { mine: myArea, theirs: theirArea } }}
            onChange={change}
          />
        </>
      )}
    </View>
  );
});
