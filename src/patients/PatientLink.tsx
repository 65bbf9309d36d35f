import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { joinFields } from '@/text/direction';
import { FieldLine } from '@/ui/FieldLine';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { Touchable, type TouchableProps } from '@/ui/Touchable';
import { BedBadge } from './BedBadge';
import { ageAndSex, flagLines } from './describe';
import { FLAG_LOOKS } from './flag-looks';
import { LookalikeTags } from './LookalikeTags';
import type { PatientSummary, RosterEntry } from './roster';

interface Props extends TouchableProps {
  patient: PatientSummary & Partial<RosterEntry>;
  today: string;
  /** Follows age and sex on the second line. */
  details: (string | null)[];
  /** Details that tell patients apart wrap, where a diagnosis is cut short. */
  wholeDetails?: boolean;
  /** A further tag, such as the day of discharge. */
  status?: string | null;
  muted?: boolean;
}

/** A patient as every list shows them: bed, name, a line of details and their tags. It reads as one sentence. */
export function PatientLink({ patient, today, details, wholeDetails, status, muted, ...touchable }: Props): ReactNode {
  const words = useWords();
  const { bed, name, openFollowUps = 0, lookalikes = [] } = patient;
  const line = [ageAndSex(patient, today, words), ...details];
  const flags = patient.dischargedAt ? [] : flagLines(patient, today, words);

  const title = (
    <Text testID="patient-name" variant="row" numberOfLines={2} className={openFollowUps > 0 ? 'flex-1' : undefined}>
      {name}
    </Text>
  );
  return (
    <Touchable {...touchable} className="flex-1 flex-row items-center gap-2.5 py-2 ps-2.5">
      <BedBadge testID="patient-bed" bed={bed} muted={muted} />
      <View className="flex-1">
        {openFollowUps === 0 ? (
          title
        ) : (
          <View className="flex-row items-start justify-between gap-1.5">
            {title}
            <Tag icon={ListChecks} label={String(openFollowUps)} spoken={words.patients.openFollowUps(openFollowUps)} />
          </View>
        )}
        {wholeDetails ? (
          <Text variant="caption" tone="soft">
            {joinFields(line, words.direction)}
          </Text>
        ) : (
          <FieldLine variant="caption" tone="soft" fields={line} />
        )}
        {(flags.length > 0 || lookalikes.length > 0 || !!status) && (
          <View className="mt-0.5 flex-row flex-wrap gap-1">
            {flags.map(({ flag, text }) => (
              <Tag key={flag} {...FLAG_LOOKS[flag]} label={text} />
            ))}
            <LookalikeTags kinds={lookalikes} />
            {!!status && <Tag label={status} />}
          </View>
        )}
      </View>
    </Touchable>
  );
}
