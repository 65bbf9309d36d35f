import type { ReactNode } from 'react';
import { View } from 'react-native';
import { stillCurrent } from '@/follow-ups/follow-up-reading';
import { FollowUpLine } from '@/follow-ups/FollowUpLine';
import { useWords } from '@/i18n/use-words';
import { stayFacts } from '@/patients/describe';
import { SafetyLine } from '@/patients/SafetyLine';
import { LatestResults } from '@/results/LatestResults';
import { calendarDate } from '@/time/calendar';
import { useMinute } from '@/time/use-now';
import { FieldLine } from '@/ui/FieldLine';
import { Loaded } from '@/ui/Loaded';
import { Text } from '@/ui/Text';
import { useRecord } from '../page/use-page-content';

const USUAL_HEIGHT = { facts: 44, followUp: 44 };

/** What the folded sheet holds of a patient. Each row reads its own, so a long list costs no more than a short one. */
export function RowDetail({ patientId, openFollowUps }: { patientId: string; openFollowUps: number }): ReactNode {
  const words = useWords();
  const now = useMinute();
  const query = useRecord(patientId);
  // It holds about its own height while it loads, so that the rows below hardly move.
  const height = query.isPending ? USUAL_HEIGHT.facts + openFollowUps * USUAL_HEIGHT.followUp : undefined;
  return (
    <View testID="row-detail" className="w-full" style={{ height }}>
      <Loaded query={query}>
        {({ patient, followUps, results }) => (
          <>
            <View className="gap-0.5 px-3.5 pb-1.5">
              <SafetyLine patient={patient} />
              <FieldLine variant="caption" tone="accent-ink" fields={stayFacts(patient, words)} />
              <LatestResults patient={patient} results={results} variant="caption" />
              {!!patient.resultsDraft && (
                <Text variant="label" tone="warn">
                  {words.results.unsaved}
                </Text>
              )}
            </View>
            {stillCurrent(followUps.current, calendarDate(now)).map((item) => (
              <FollowUpLine key={item.id} item={item} now={now} />
            ))}
          </>
        )}
      </Loaded>
    </View>
  );
}
