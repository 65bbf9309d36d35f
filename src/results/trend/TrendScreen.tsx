import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLiveQuery, useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { PatientBar } from '@/patients/PatientBar';
import { usePatient, type PatientRecord } from '@/patients/use-patient';
import { joinFields } from '@/text/direction';
import { describeTime } from '@/time/describe-time';
import { useMinute, useToday } from '@/time/use-now';
import { Button } from '@/ui/Button';
import { cardRow, inCard } from '@/ui/Card';
import { classes } from '@/ui/classes';
import { Icon } from '@/ui/Icon';
import { List } from '@/ui/lists/List';
import { Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { isolateValue, resultSets, setHeading } from '../latest';
import { askToEditResult, askToRenameRow } from '../result-actions';
import { readResult, readResultRow } from '../result-queries';
import { plotPoints } from './plot';
import { TrendChart } from './TrendChart';

/** One row of the table. The route names one of its results, since a label is the user's text. */
export function TrendScreen({ patientId, resultId }: { patientId: string; resultId: string }): ReactNode {
  const named = useLiveQuery({
    key: ['result', patientId, resultId],
    read: (reader) => readResult(reader, patientId, resultId),
    topics: [`record:${patientId}`],
  });
  // The row outlives the result that led to it.
  const [label, setLabel] = useState<string>();
  if (named.data && label === undefined) setLabel(named.data.label);
  return (
    <Screen>
      <Loaded alone query={usePatient(patientId)}>
        {(patient) =>
          label === undefined ? (
            <Loaded alone query={named}>
              {() => null}
            </Loaded>
          ) : (
            <Trend patient={patient} label={label} onLabel={setLabel} />
          )
        }
      </Loaded>
    </Screen>
  );
}

function Trend({
  patient,
  label,
  onLabel,
}: {
  patient: PatientRecord;
  label: string;
  onLabel(label: string): void;
}): ReactNode {
  const words = useWords();
  const today = useToday();
  const notebook = useNotebook();
  const query = useLiveQuery({
    key: ['result-row', patient.id, label],
    read: (reader) => readResultRow(reader, patient.id, label),
    topics: [`record:${patient.id}`],
  });
  const row = query.data ?? [];
  const sets = resultSets(row, patient);
  const points = plotPoints(sets, useMinute());
  const plotted = new Set(points.map(({ id }) => id));
  const lines = inCard(sets.flatMap((set) => set.results.map((result) => ({ result, set })))).map((line) => ({
    ...line,
    id: line.item.result.id,
  }));

  return (
    <>
      <PatientBar patient={patient} caption={words.results.title} onBack={() => goBack(`/patient/${patient.id}`)} />
      <View className="flex-row items-center justify-between gap-2 px-gutter pb-2">
        <Text level={2} variant="large" className="shrink">
          {label}
        </Text>
        {row.length > 0 && (
          <Button
            small
            look="secondary"
            label={words.results.rename}
            onPress={() => askToRenameRow(notebook, label, row, onLabel)}
          />
        )}
      </View>
      <Loaded query={query}>
        {() => (
          <List
            data={lines}
            ListHeaderComponent={points.length > 0 ? <TrendChart label={label} points={points} /> : null}
            ListEmptyComponent={<Text tone="soft">{words.results.none}</Text>}
            renderItem={({
              item: {
                item: { result, set },
                ...place
              },
            }) => (
              <Touchable
                testID="result-value"
                accessibilityHint={words.results.edit}
                onPress={() => askToEditResult(notebook, patient, result)}
                className={classes(cardRow(place), 'min-h-11 flex-row items-center gap-3 bg-card px-3.5 py-1')}
              >
                <Text variant="caption" tone={set.caveat ? 'warn' : 'soft'} className="min-w-28 flex-1">
                  {joinFields(
                    [
                      setHeading(set, (time) => describeTime(time, today, words), words),
                      !plotted.has(result.id) && words.results.notPlotted,
                    ],
                    words.direction,
                  )}
                </Text>
                <Text weight="strong" className="shrink">
                  {isolateValue(result.value)}
                </Text>
                <Icon glyph={Pencil} tone="soft" size={16} />
              </Touchable>
            )}
          />
        )}
      </Loaded>
    </>
  );
}
