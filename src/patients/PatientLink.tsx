import PenLine from 'lucide-react-native/icons/pen-line';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { joinFields } from '@/text/direction';
import { FieldLine } from '@/ui/FieldLine';
import { Icon } from '@/ui/Icon';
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
  overdue?: number;
}

/** A patient as every list shows them: bed, name, a line of details and their tags. It reads as one sentence. */
export function PatientLink({
  patient,
  today,
  details,
  wholeDetails,
  status,
  muted,
  overdue,
  ...touchable
}: Props): ReactNode {
  const words = useWords();
  const { bed, name, dueTimes = [], lookalikes = [] } = patient;
  const [open, noted] = [dueTimes.length, patient.lastNoteOn === today];
  const line = [ageAndSex(patient, today, words), ...details];
  const flags = patient.dischargedAt ? [] : flagLines(patient, today, words);

  const title = (
    <Text testID="patient-name" variant="row" numberOfLines={2} className={open > 0 || noted ? 'flex-1' : undefined}>
      {name}
    </Text>
  );
  const facts = wholeDetails ? (
    <Text variant="caption" tone="soft">
      {joinFields(line, words.direction)}
    </Text>
  ) : (
    <FieldLine variant="caption" tone="soft" fields={line} />
  );
  return (
    <Touchable {...touchable} className="flex-1 flex-row items-center gap-2.5 py-1.5 ps-2.5">
      <BedBadge testID="patient-bed" bed={bed} muted={muted} />
      <View className="flex-1">
        {open > 0 || noted ? (
          <View className="flex-row items-center gap-1.5">
            {title}
            {noted && (
              <View role="img" aria-label={words.patients.notedToday}>
                <Icon glyph={PenLine} tone="accent-ink" size={15} />
              </View>
            )}
            {open > 0 && <Tag icon={SquareCheck} label={String(open)} spoken={words.patients.openFollowUps(open)} />}
          </View>
        ) : (
          title
        )}
        {overdue ? (
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <View className="min-w-20 flex-1">{facts}</View>
            <Text variant="caption" weight="strong" tone="danger">
              {words.followUps.overdue(overdue)}
            </Text>
          </View>
        ) : (
          facts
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
