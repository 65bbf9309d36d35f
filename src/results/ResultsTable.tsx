import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import type { Patient } from '@/db/schema';
import { useLiveQuery } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import type { Words } from '@/i18n/words';
import { ALWAYS_LTR } from '@/text/direction';
import { briefDay, describeTime, isOtherDay } from '@/time/describe-time';
import { useMinute, useToday } from '@/time/use-now';
import { Button } from '@/ui/Button';
import { classes } from '@/ui/classes';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import {
  isolateValue,
  latestSets,
  resultSets,
  resultText,
  setHeading,
  tableRows,
  type ResultSet,
  type ShownResult,
} from './latest';
import { resultKey } from './parse-results';
import { COLUMNS_AT_FIRST, readTableResults } from './result-queries';

const ROW_HEIGHT = 44;
const OLDER_STEP = 12;
const LEAST_COLUMN_WIDTH = 64;
/** The room for columns on a phone, which holds until it has been measured. */
const USUAL_ROOM = 232;
/** The scroller is mirrored and each column mirrored back, so it rests at the newest and older ones load without a jump. */
const MIRRORED = { transform: [{ scaleX: -1 }] };
const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

interface Props {
  patient: Pick<Patient, 'id' | 'stays'>;
  /** As `readTableResults` first gives them. */
  results: ShownResult[];
}

interface ColumnProps {
  set: ResultSet;
  keys: string[];
  width: number;
  height: number;
  headHeight: number;
}

const dayOf = ({ takenAt }: ResultSet, today: string, words: Words): string =>
  isOtherDay(takenAt, today) ? briefDay(takenAt, today, words) : words.dates.today;

/** Only the cells that hold something are drawn. */
function Column({ set, keys, width, height, headHeight }: ColumnProps): ReactNode {
  const words = useWords();
  const today = useToday();
  const { takenAt, earlierStay } = set;
  const day = dayOf(set, today, words);
  const heading = setHeading(set, (time) => describeTime(time, today, words), words);
  const cells = keys.map((key) => set.results.filter(({ label }) => resultKey(label) === key));
  const filled = cells.flatMap((cell, row) => (cell.length > 0 ? { cell, row } : []));
  return (
    <View testID="results-column" style={[MIRRORED, { width }]} className="px-0.5">
      <View style={{ height: headHeight }} className="justify-center">
        <Text
          variant="caption"
          weight={day === words.dates.today ? 'strong' : 'regular'}
          tone={earlierStay ? 'warn' : 'soft'}
          align="center"
        >
          {[earlierStay && words.results.earlierStay, day, words.dates.time(new Date(takenAt))]
            .filter(Boolean)
            .join('\n')}
        </Text>
      </View>
      {filled.map(({ cell, row }, index) => (
        <View
          key={row}
          style={{ height, marginTop: (row - (filled[index - 1]?.row ?? -1) - 1) * height }}
          className="justify-center"
        >
          <Text
            aria-label={`${cell.map(resultText).join(', ')}, ${heading}`}
            variant="label"
            tone={earlierStay ? 'soft' : 'ink'}
            align="center"
            numberOfLines={2}
            style={ALWAYS_LTR}
          >
            {cell.map(({ value }) => value).join('; ')}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A row for each label and a column for each time. Time runs from left to right in every language. */
export function ResultsTable({ patient, results: first }: Props): ReactNode {
  const words = useWords();
  const today = useToday();
  const growth = Math.max(useWindowDimensions().fontScale, 1);
  const height = Math.ceil(ROW_HEIGHT * growth);
  // Only whole columns ever rest in view: 14.8 that is cut at the edge would read as 4.8.
  const [room, setRoom] = useState(USUAL_ROOM);
  const inView = Math.min(Math.max(Math.floor(room / (LEAST_COLUMN_WIDTH * growth)), 1), COLUMNS_AT_FIRST);
  const width = room / inView;
  const [wanted, setWanted] = useState(COLUMNS_AT_FIRST);
  // The table is keyed by its patient, so the read that it keeps while more load is the same patient's.
  const more = useLiveQuery({
    key: ['results', patient.id, wanted],
    read: (reader) => readTableResults(reader, patient.id, wanted),
    topics: [`record:${patient.id}`],
    enabled: wanted > COLUMNS_AT_FIRST,
    keepPrevious: true,
  });
  const results = more.data ?? first;
  const loaded = more.data && !more.isPlaceholderData ? wanted : Math.max(wanted - OLDER_STEP, COLUMNS_AT_FIRST);
  const rows = tableRows(latestSets(results, patient, useMinute()));
  const keys = rows.map(({ label }) => resultKey(label));
  const sets = resultSets(results, patient);
  const columns = sets.slice(0, loaded);
  const hasOlder = sets.length > loaded;
  const headHeight = columns.some(({ earlierStay }) => earlierStay) ? height * 1.5 : height;
  const isInView = (set: ResultSet): boolean => columns.slice(0, inView).some(({ takenAt }) => takenAt === set.takenAt);
  const loadOlder = (): void => setWanted(loaded + OLDER_STEP);

  return (
    <View testID="results-table" style={LEFT_TO_RIGHT}>
      <View style={{ height: headHeight }} className="w-28 justify-center px-3.5">
        <Text aria-label={words.results.timeRuns} variant="caption" tone="faint" className="self-start">
          {sets.length > inView ? words.results.olderLeft : words.results.latestRight}
        </Text>
      </View>
      {rows.map(({ id, label, value, set }) => (
        <View key={id} className="border-t border-line" style={{ height }}>
          <Touchable
            accessibilityHint={words.results.openChart}
            onPress={() => router.push(`/patient/${patient.id}/results/${id}`)}
            style={{ height }}
            className="w-28 items-start justify-center ps-3.5"
          >
            <Text variant="label" tone="accent-ink" numberOfLines={isInView(set) ? 2 : 1} className="max-w-full">
              {label}
            </Text>
            {/* A label that hasn't been taken lately says what it last was. */}
            {!isInView(set) && (
              <Text variant="caption" tone={set.earlierStay ? 'warn' : 'soft'} numberOfLines={1} className="max-w-full">
                {set.earlierStay
                  ? words.results.earlierStay
                  : words.documents.labelled(dayOf(set, today, words), isolateValue(value))}
              </Text>
            )}
          </Touchable>
        </View>
      ))}
      <View
        className={classes('absolute inset-y-0 end-0 start-28', sets.length > inView && 'touch-pan-x')}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
      >
        <ScrollView
          horizontal
          tabIndex={0}
          testID="results-scroll"
          style={MIRRORED}
          scrollEnabled={sets.length > inView}
          pagingEnabled
          snapToInterval={width}
          scrollEventThrottle={100}
          onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
            if (hasOlder && contentOffset.x + 2 * layoutMeasurement.width > contentSize.width) loadOlder();
          }}
        >
          {columns.map((set) => (
            <Column
              key={set.results[0]!.id}
              set={set}
              keys={keys}
              width={width}
              height={height}
              headHeight={headHeight}
            />
          ))}
          {hasOlder && (
            <Button
              small
              look="plain"
              label={words.results.older}
              onPress={loadOlder}
              style={[MIRRORED, { width, height, paddingLeft: 0, paddingRight: 0 }]}
            />
          )}
        </ScrollView>
      </View>
    </View>
  );
}
