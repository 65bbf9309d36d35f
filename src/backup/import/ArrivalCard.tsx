import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { choiceFor, fateOf, isDoubtful, withChoice, type PatientChoice } from '@/merge/rules/choices';
import type { Arrival, Brief } from '@/merge/rules/preview';
import { BedBadge } from '@/patients/BedBadge';
import { ageAndSex, mrnLabel } from '@/patients/describe';
import { Nameplate } from '@/patients/Nameplate';
import { noonOn } from '@/time/calendar';
import { TickRow } from '@/ui/lists/Rows';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { MatchQuestions } from './MatchQuestions';
import type { ImportFlow } from './use-import';

interface Props extends Pick<ImportFlow, 'choices' | 'setChoices'> {
  arrival: Arrival;
  otherArea: string | undefined;
  today: string;
}

export const ArrivalCard = memo(function ArrivalCard({
  choices,
  setChoices,
  arrival,
  otherArea,
  today,
}: Props): ReactNode {
  const words = useWords().fileImport.match;
  const { theirs, match, deleted } = arrival;
  const [choice, fate] = [choiceFor(arrival, choices), fateOf(arrival, choices)];
  const doubtful = fate !== 'skip' && isDoubtful(arrival);
  const change = (changes: PatientChoice): void => setChoices((before) => withChoice(before, [arrival], changes));

  return (
    <View
      testID="import-patient"
      className={`mb-2 overflow-hidden rounded-card border bg-card ${fate ? 'border-line' : 'border-warn'}`}
    >
      <View className="gap-2.5 px-card py-3">
        {match && doubtful && (
          <>
            <View className="flex-row">
              <Tag tint="warn" icon={TriangleAlert} label={match.differs ? words.differs : words.byNameOnly} />
            </View>
            <Person person={match.mine} side={words.sides.mine} today={today} />
          </>
        )}
        <Person person={theirs} side={doubtful ? words.sides.theirs : undefined} today={today} />
      </View>
      {deleted && (
        <View className="border-t border-line">
          <TickRow
            {...words.undelete}
            checked={choice.undelete}
            onPress={() => change({ undelete: !choice.undelete })}
          />
        </View>
      )}
      {match && fate !== 'skip' && (
        <MatchQuestions arrival={{ ...arrival, match }} choice={choice} otherArea={otherArea} onChange={change} />
      )}
    </View>
  );
});

function Person({ person, side, today }: { person: Brief; side: string | undefined; today: string }): ReactNode {
  const words = useWords();
  const { name, bed, mrn, dob, status } = person;
  const facts = [
    ageAndSex(person, today, words),
    dob && words.dates.date(noonOn(dob)),
    mrnLabel(mrn, words),
    status === 'discharged' && words.patients.discharge.status,
  ];
  return (
    <View className="flex-row items-center gap-3">
      <BedBadge bed={bed} muted={status === 'discharged'} />
      <Nameplate facts={facts}>
        {!!side && (
          <Text variant="caption" weight="strong" tone="accent-ink">
            {side}
          </Text>
        )}
        <Text variant="row">{name}</Text>
      </Nameplate>
    </View>
  );
}
