import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OLDEST } from '@/db/edit-time';
import { useWords } from '@/i18n/use-words';
import { clashesUnder, type PatientChoice } from '@/merge/rules/choices';
import type { Comparison } from '@/merge/rules/preview';
import { describeTime } from '@/time/describe-time';
import { useToday } from '@/time/use-now';
import { TickRow } from '@/ui/lists/Rows';
import { ClashQuestion, type SideNames } from './ClashQuestion';

interface Props {
  match: Comparison;
  choice: PatientChoice;
  names: SideNames;
  onChange(changes: PatientChoice): void;
}

/** Whatever a match leaves to the user: its clashes, then all that needs a tick. */
export function MatchQuestions({ match, choice, names, onChange }: Props): ReactNode {
  const words = useWords();
  const { fileImport, common } = words;
  const today = useToday();
  const dated = (text: string, time: string | null | undefined, worded: (when: string) => string = String): string =>
    time && time !== OLDEST ? `${text}\n${worded(describeTime(time, today, words))}` : text;
  const { way, takeStatus, answers, ticks } = choice;
  if (way === 'keepBoth') return null;
  const changesStatus = !!takeStatus && !!match.status && match.status.kind !== 'newStay';
  const endsActive = (match.mine.status === 'active') !== changesStatus;
  const offers = match.offers.filter(({ kind }) =>
    kind === 'reopen' ? endsActive : kind !== 'delete' || way !== 'replace',
  );

  return (
    <>
      {clashesUnder(way, match).map((clash) => (
        <ClashQuestion
          key={clash.key}
          clash={clash}
          names={names}
          answer={answers?.[clash.key] ?? clash.preselected}
          onAnswer={(answer) => onChange({ answers: { [clash.key]: answer } })}
        />
      ))}
      {match.status && (
        <View className="border-t border-line">
          <TickRow
            label={fileImport.match.statuses[match.status.kind].label}
            detail={dated(fileImport.match.statuses[match.status.kind].detail, match.status.at)}
            {...(match.mrnTaken && { disabled: true, detail: common.input.mrnTaken })}
            checked={takeStatus}
            onPress={() => onChange({ takeStatus: !takeStatus })}
          />
        </View>
      )}
      {offers.map(({ key, kind, gist, at }) => (
        <View key={key} className="border-t border-line">
          <TickRow
            label={fileImport.match.offers[kind]}
            detail={dated(gist.trim(), at, fileImport.clash.edited)}
            checked={ticks?.[key]}
            onPress={() => onChange({ ticks: { [key]: !ticks?.[key] } })}
          />
        </View>
      ))}
    </>
  );
}
