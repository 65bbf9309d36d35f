import Clock from 'lucide-react-native/icons/clock';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AutosaveInput } from '@/autosave/AutosaveInput';
import { SaveStatusLabel } from '@/autosave/SaveStatusLabel';
import { useLatestText } from '@/autosave/use-drafts';
import { useNotebook } from '@/db/use-notebook';
import { EarlierVersionsButton } from '@/earlier-versions/EarlierVersionsButton';
import { useWords } from '@/i18n/use-words';
import { confirmField, saveField } from '@/patients/record';
import { isSafetyField, type TextField } from '@/tables/patient-fields';
import { isBlank } from '@/text/typed-text';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Paragraphs } from '@/ui/Paragraphs';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface Props {
  patientId: string;
  field: TextField;
  stored: string;
  carried: boolean;
}

/** Plain text until it is tapped, so that a swipe across it turns the page and doesn't move a caret. */
export const RecordField = memo(function RecordField({ patientId, field, stored, carried }: Props): ReactNode {
  const words = useWords().patients;
  const notebook = useNotebook();
  const [editing, setEditing] = useState(false);
  const target = {
    key: `patient:${patientId}:${field}`,
    save: (typed: string) => saveField(notebook, patientId, field, typed),
  };
  const text = useLatestText(target.key, stored);
  const label = words.fields[field];
  const safety = isSafetyField(field);

  const heading = (
    <View className="mb-0.5 flex-row flex-wrap justify-between gap-x-2">
      <Text variant="label" tone={editing ? 'accent-ink' : 'faint'}>
        {label}
      </Text>
      <SaveStatusLabel draftKey={target.key} />
    </View>
  );

  return (
    <View testID={`field-${field}`} className="grow">
      {editing ? (
        <View className="px-card py-3">
          {heading}
          <AutosaveInput
            bare
            multiline
            autoFocus
            scrollEnabled={false}
            aria-label={label}
            target={target}
            stored={stored}
            onBlur={() => setEditing(false)}
            className="min-h-11"
          />
        </View>
      ) : (
        <Touchable repeatable onPress={() => setEditing(true)} className="grow px-card py-3">
          {heading}
          {isBlank(text) ? (
            <Text tone="faint">{safety ? words.notRecorded : words.page.tapToAdd}</Text>
          ) : (
            <Paragraphs
              align={safety ? 'start' : undefined}
              weight={safety ? 'strong' : 'regular'}
              tone={carried ? 'soft' : 'ink'}
            >
              {text.trimEnd()}
            </Paragraphs>
          )}
        </Touchable>
      )}
      {carried && (
        <View className="flex-row flex-wrap items-center justify-between bg-warn-tint">
          <View className="shrink flex-row items-center gap-1.5 py-2 ps-card">
            <Icon glyph={Clock} tone="warn" size={14} />
            <Text variant="caption" weight="strong" tone="warn" className="shrink">
              {words.fromLastAdmission}
            </Text>
          </View>
          <Button
            small
            look="plain"
            label={words.page.stillCurrent}
            aria-label={words.page.stillCurrentLabel(label)}
            onPress={() => confirmField(notebook, patientId, field)}
          />
        </View>
      )}
      <EarlierVersionsButton patientId={patientId} ownerId={patientId} fields={[field]} />
    </View>
  );
});
