import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Patient } from '@/db/schema';
import { inputMessage } from '@/i18n/input-message';
import { useWords } from '@/i18n/use-words';
import { isSafetyField } from '@/tables/patient-fields';
import { isolate, joinFields } from '@/text/direction';
import { classes } from '@/ui/classes';
import { Choices } from '@/ui/forms/Choices';
import { TextField } from '@/ui/forms/Field';
import { RowGroup } from '@/ui/lists/Rows';
import { Text } from '@/ui/Text';
import type { Difference, Plan } from '../plan/plan';
import { columnChanges, joinProblem, joinsOnlySingly, ticksFor, wayOf, waysFor, type Way } from '../plan/ways';
import { limitOf, type ListedValues } from '../read/listed-patient';
import { roleLabel, valueText } from './describe-list';
import type { ListDraft } from './use-list-draft';

interface WayProps {
  label: string;
  differences: readonly Difference[];
  ways: readonly Way[];
  way: Way | null;
  draft: ListDraft;
}

function WayChoices({ label, differences, ways, way, draft }: WayProps): ReactNode {
  const { listImport } = useWords();
  return (
    <Choices
      fill
      label={label}
      options={ways.map((value) => ({ value, label: listImport.ways[value] }))}
      value={way}
      onChange={(chosen) => draft.decide({ ticks: ticksFor(differences, chosen!) })}
    />
  );
}

function JoinedText({ difference, draft }: { difference: Difference; draft: ListDraft }): ReactNode {
  const words = useWords();
  const { key, text } = difference.below!;
  const [initial] = useState(text);
  return (
    <TextField
      multiline
      label={words.listImport.difference.joined}
      defaultValue={initial}
      error={inputMessage(joinProblem(difference), limitOf(difference.field), words)}
      onChangeText={(typed) => draft.decide({ joined: { [key]: typed } })}
      numberOfLines={Math.min(initial.split('\n').length + 1, 8)}
    />
  );
}

interface Props {
  difference: Difference;
  record: Patient;
  values: ListedValues;
  today: string;
  draft: ListDraft;
}

/** A field on which the list and the record disagree. The record stands unless the user says otherwise. */
export function DifferenceView({ difference, record, values, today, draft }: Props): ReactNode {
  const words = useWords();
  const { listImport, direction } = words;
  const { field, below } = difference;
  const [grave, way] = [isSafetyField(field), wayOf(difference)];
  const shown = (source: Partial<Patient>): string => isolate(valueText(field, source, today, words), direction);
  return (
    <View className={classes('gap-2 rounded-chip p-2.5', grave ? 'bg-danger-tint' : 'bg-well')}>
      <View>
        <Text variant="label" tone={grave ? 'danger' : 'ink'}>
          {roleLabel(field, words)}
        </Text>
        <Text variant="caption" tone="soft" className={classes(way === 'replace' && 'line-through')}>
          {listImport.difference.held(shown(record))}
        </Text>
        <Text variant="caption" weight="strong">
          {listImport.difference.listed(shown(values))}
        </Text>
      </View>
      <WayChoices
        label={joinFields([roleLabel(field, words), values.name], direction)}
        differences={[difference]}
        ways={waysFor(!!below)}
        way={way}
        draft={draft}
      />
      {way === 'below' && joinsOnlySingly(field) && (
        <JoinedText key={below!.key} difference={difference} draft={draft} />
      )}
    </View>
  );
}

/** One answer for every patient whose text differs in a column. */
export function ColumnChanges({ plan, draft }: { plan: Plan; draft: ListDraft }): ReactNode {
  const words = useWords();
  const changes = columnChanges(plan);
  if (changes.length === 0) return null;
  return (
    <RowGroup title={words.listImport.wholeColumns}>
      {changes.map(({ field, ...change }) => {
        const label = words.listImport.differsFor(roleLabel(field, words), change.differences.length);
        return (
          <View key={field} testID="list-import-change" className="gap-2 p-2.5">
            <Text variant="label" tone={isSafetyField(field) ? 'danger' : 'ink'} className="px-1">
              {label}
            </Text>
            <WayChoices {...change} label={label} draft={draft} />
          </View>
        );
      })}
    </RowGroup>
  );
}
