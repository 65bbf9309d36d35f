import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import type { Patient } from '@/db/schema';
import { useLiveQuery } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { useMinute, useToday } from '@/time/use-now';
import { Button } from '@/ui/Button';
import { classes } from '@/ui/classes';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { isolateValue, latestSets, resultKey, resultSets, tableRows, type ResultSet, type ShownResult } from './latest';
import { COLUMNS_AT_FIRST, readTableResults } from './result-queries';
import { dayOf, MIRRORED, ResultColumn } from './ResultColumn';

const ROW_HEIGHT = 44;
const OLDER_STEP = 12;
const LEAST_COLUMN_WIDTH = 64;
/** The room for columns on a phone, which holds until it has been measured. */
const USUAL_ROOM = 232;
const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

interface Props {
  patient: Pick<Patient, 'id' | 'stays'>;
  /** As `readTableResults` first gives them. */
  results: ShownResult[];
}

/** A row for each label and a column for each time. Time runs from left to right in every language. */
export function ResultsTable({ patient, results: first }: Props): ReactNode {
  const words = useWords();
  const today = useToday();
  const growth = Math.max(useWindowDimensions().fontScale, 1);
  const height = Math.ceil(ROW_HEIGHT * growth);
  const [room, setRoom] = useState(USUAL_ROOM);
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
  // Only whole columns ever rest in view: 14.8 that is cut at the edge would read as 4.8.
  const inView = Math.max(Math.min(Math.floor(room / (LEAST_COLUMN_WIDTH * growth)), COLUMNS_AT_FIRST, sets.length), 1);
  const width = room / inView;
  const scrolls = sets.length > inView;
  const hasOlder = sets.length > loaded;
  const headHeight = columns.some(({ caveat }) => caveat) ? height * 1.5 : height;
  const isInView = (set: ResultSet): boolean => columns.slice(0, inView).some(({ takenAt }) => takenAt === set.takenAt);
  const loadOlder = (): void => setWanted(loaded + OLDER_STEP);

  const drawn = columns.map((set) => (
    <ResultColumn key={set.results[0]!.id} {...{ set, keys, today, width, height, headHeight }} />
  ));

  return (
    <View testID="results-table" style={LEFT_TO_RIGHT}>
      <View style={{ height: headHeight }} className="w-28 justify-center px-3.5">
        <Text aria-label={words.results.timeRuns} variant="caption" tone="faint" className="self-start">
          {scrolls ? words.results.olderLeft : words.results.latestRight}
        </Text>
      </View>
      {rows.map(({ id, label, value, set }) => (
        <View key={id} className="border-t border-line" style={{ height }}>
          <Touchable
            accessibilityHint={words.results.openChart}
            onPress={() => router.push(`/patient/${patient.id}/results/${id}`)}
            style={{ height }}
            className={classes('items-start justify-center ps-3.5', scrolls && 'w-28')}
          >
            <Text variant="label" tone="accent-ink" numberOfLines={isInView(set) ? 2 : 1} className="max-w-24">
              {label}
            </Text>
            {/* A label that hasn't been taken lately says what it last was. */}
            {!isInView(set) && (
              <Text variant="caption" tone={set.caveat ? 'warn' : 'soft'} numberOfLines={1} className="max-w-24">
                {set.caveat
                  ? words.results[set.caveat]
                  : words.documents.labelled(dayOf(set, today, words), isolateValue(value))}
              </Text>
            )}
          </Touchable>
        </View>
      ))}
      <View
        className={classes('absolute inset-y-0 end-0 start-28', scrolls ? 'touch-pan-x' : 'pointer-events-none')}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
      >
        {scrolls ? (
          <ScrollView
            horizontal
            tabIndex={0}
            testID="results-scroll"
            style={MIRRORED}
            pagingEnabled
            snapToInterval={width}
            scrollEventThrottle={100}
            onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
              if (hasOlder && contentOffset.x + 2 * layoutMeasurement.width > contentSize.width) loadOlder();
            }}
          >
            {drawn}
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
        ) : (
          <View style={MIRRORED} className="flex-1 flex-row">
            {drawn}
          </View>
        )}
      </View>
    </View>
  );
}
