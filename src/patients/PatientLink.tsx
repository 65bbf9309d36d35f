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
  const [open, noted] = [dueTimes.length, patient.notedOn === today];
  const line = [ageAndSex(patient, today, words), ...details];
  const flags = patient.dischargedAt ? [] : flagLines(patient, today, words);

  const tagged = flags.length > 0 || lookalikes.length > 0 || !!status;
  // Words, since an icon costs a phone several views in every row.
  const marks = [noted && words.patients.noted, open > 0 && words.followUps.open(open)].filter(Boolean).join('\n');
  const spoken = [
    noted && words.patients.notedToday,
    open > 0 && words.patients.openFollowUps(open),
    !!overdue && words.followUps.overdue(overdue),
  ];

  return (
    <Touchable {...touchable} className="flex-1 flex-row flex-wrap items-center gap-x-2 py-1.5 ps-2.5">
      <BedBadge testID="patient-bed" bed={bed} muted={muted} />
      <View className="min-w-24 flex-1">
        <Text testID="patient-name" variant="row" numberOfLines={2}>
          {name}
        </Text>
        {wholeDetails ? (
          <Text variant="caption" tone="soft">
            {joinFields(line, words.direction)}
          </Text>
        ) : (
          <FieldLine variant="caption" tone="soft" fields={line} />
        )}
      </View>
      {!!marks && (
        <Text aria-label={spoken.filter(Boolean).join(', ')} variant="caption" tone="accent-ink" align="end">
          {marks}
          {!!overdue && (
            <Text variant="caption" weight="strong" tone="danger" align="end">
              {`\n${words.followUps.overdue(overdue)}`}
            </Text>
          )}
        </Text>
      )}
      {tagged && (
        <View className="mt-1 w-full flex-row flex-wrap gap-1">
          {flags.map(({ flag, text }) => (
            <Tag key={flag} {...FLAG_LOOKS[flag]} label={text} />
          ))}
          <LookalikeTags kinds={lookalikes} />
          {!!status && <Tag label={status} />}
        </View>
      )}
    </Touchable>
  );
}
