import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { isDoubtful, WAYS, type PatientChoice } from '@/merge/rules/choices';
import { differingVitals, type Vital } from '@/merge/rules/merge-patient';
import type { Arrival, Pairing } from '@/merge/rules/preview';
import { safetyText } from '@/patients/describe';
import { isolate } from '@/text/direction';
import { isBlank } from '@/text/typed-text';
import { Choices } from '@/ui/forms/Choices';
import { TickRow } from '@/ui/lists/Rows';
import { Text } from '@/ui/Text';

interface Props {
  arrival: Arrival & { match: Pairing };
  choice: PatientChoice;
  onChange(changes: PatientChoice): void;
}

/** Merge, Replace or Keep both, what that will do, and whatever else a match leaves to the user. */
export function MatchQuestions({ otherArea, ...props }: Props & { otherArea: string | undefined }): ReactNode {
  const { fileImport, common, direction } = useWords();
  const words = fileImport.match;
  const { arrival, choice, onChange } = props;
  const { theirs, match, deleted } = arrival;
  const { way, takeStatus, undelete } = choice;
  const joining = way !== 'keepBoth';
  const moves = way === 'replace' || (takeStatus && theirs.status === 'active') || (joining && match.movedLater);

  return (
    <>
      <View className="gap-2 px-card pb-3.5">
        {isDoubtful(arrival) && (
          <Text variant="caption" tone="soft">
            {words.samePerson}
          </Text>
        )}
        <Choices
          fill
          label={words.wayFor(isolate(theirs.name, direction))}
          options={WAYS.map((value) => ({ value, label: words.ways[value] }))}
          value={way ?? null}
          onChange={(chosen) => chosen && onChange({ way: chosen })}
        />
        {way === 'replace' && (
          <Text
            variant="caption"
            weight="strong"
            tone={match.onlyHere.note + match.onlyHere.followUp > 0 ? 'danger' : 'soft'}
          >
            {words.replaceLoss(match.onlyHere.note, match.onlyHere.followUp)}
          </Text>
        )}
        {!joining && (
          <Text variant="caption" tone="soft">
            {words.meanings.keepBoth}
          </Text>
        )}
        {moves && !!otherArea && (
          <Text variant="caption" weight="strong" tone="soft">
            {words.movesTo(isolate(otherArea, direction))}
          </Text>
        )}
      </View>
      {joining &&
        differingVitals(match.mine, theirs).map((vital) => <VitalQuestion key={vital} vital={vital} {...props} />)}
      {joining && match.mine.status !== theirs.status && (
        <View className="border-t border-line">
          <TickRow
            {...words.statuses[theirs.status]}
            {...(match.mrnTaken && { disabled: true, detail: common.input.mrnTaken })}
            checked={takeStatus}
            onPress={() => onChange({ takeStatus: !takeStatus })}
          />
        </View>
      )}
      {!deleted && match.deletedEntries > 0 && (
        <View className="border-t border-line">
          <TickRow
            label={words.undeleteEntries(match.deletedEntries)}
            checked={undelete}
            onPress={() => onChange({ undelete: !undelete })}
          />
        </View>
      )}
    </>
  );
}

function VitalQuestion({ vital, arrival: { theirs, match }, choice, onChange }: Props & { vital: Vital }): ReactNode {
  const words = useWords();
  const { vitals, sides, bothAllergies } = words.fileImport.match;
  const people = { mine: match.mine, theirs };
  const option = (answer: NonNullable<PatientChoice[Vital]>) =>
    ({ role: 'radio', checked: choice[vital] === answer, onPress: () => onChange({ [vital]: answer }) }) as const;

  return (
    <View role="radiogroup" aria-label={vitals[vital]} className="border-t border-line pb-1">
      <Text variant="label" tone="warn" className="px-card pt-3">
        {vitals[vital]}
      </Text>
      {(['mine', 'theirs'] as const).map((side) => (
        <TickRow key={side} label={safetyText(people[side], vital, words)} detail={sides[side]} {...option(side)} />
      ))}
      {vital === 'allergies' && !isBlank(match.mine[vital]) && !isBlank(theirs[vital]) && (
        <TickRow label={bothAllergies} {...option('both')} />
      )}
    </View>
  );
}
