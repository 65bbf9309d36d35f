import Clock from 'lucide-react-native/icons/clock';
import { memo, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { AutosaveInput } from '@/autosave/AutosaveInput';
import { SaveStatusLabel } from '@/autosave/SaveStatusLabel';
import { useLatestText } from '@/autosave/use-drafts';
import { useNotebook } from '@/db/use-notebook';
import { EarlierVersionsButton } from '@/earlier-versions/EarlierVersionsButton';
import { useWords } from '@/i18n/use-words';
import { confirmField, saveField } from '@/patients/record';
import type { PatientRecord } from '@/patients/use-patient';
import { isSafetyField, type TextField } from '@/tables/patient-fields';
import { joinFields } from '@/text/direction';
import { isBlank } from '@/text/typed-text';
import { briefDay, isOtherDay } from '@/time/describe-time';
import { useToday } from '@/time/use-now';
import { Button } from '@/ui/Button';
import { classes } from '@/ui/classes';
import { Icon } from '@/ui/Icon';
import { Paragraphs } from '@/ui/Paragraphs';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface StoredField {
  patientId: string;
  field: TextField;
  stored: string;
  carried: boolean;
  editedAt: string | undefined;
}

export function fieldOf(patient: PatientRecord, field: TextField): StoredField {
  const { id, carriedOver, editTimes } = patient;
  return {
    patientId: id,
    field,
    stored: patient[field],
    carried: carriedOver.includes(field),
    editedAt: editTimes[field],
  };
}

interface Props extends StoredField {
  /** Shown in place of the field's name. */
  title?: string;
  /** Leaves room for a button at the heading's end. */
  besideButton?: boolean;
  className?: string;
  ref?: Ref<View>;
}

/** Plain text until it is tapped, so that a swipe across it turns the page and doesn't move a caret. */
export const RecordField = memo(function RecordField({
  patientId,
  field,
  stored,
  carried,
  editedAt,
  title,
  besideButton,
  ...view
}: Props): ReactNode {
  const allWords = useWords();
  const words = allWords.patients;
  const today = useToday();
  const notebook = useNotebook();
  const [editing, setEditing] = useState(false);
  const target = {
    key: `patient:${patientId}:${field}`,
    save: (typed: string) => saveField(notebook, patientId, field, typed),
  };
  const text = useLatestText(target.key, stored);
  const label = words.fields[field];
  const safety = isSafetyField(field);

  const blank = isBlank(text);
  const age = text === stored && isOtherDay(editedAt, today) && words.page.edited(briefDay(editedAt, today, allWords));
  const room = besideButton ? 'pe-24' : undefined;

  return (
    <View testID={`field-${field}`} {...view}>
      {editing ? (
        <View className="px-3.5 py-2">
          <View className={classes('flex-row flex-wrap gap-x-2', room, besideButton && 'pb-3')}>
            <Text variant="label" tone="accent-ink">
              {title ?? label}
            </Text>
            <SaveStatusLabel draftKey={target.key} />
          </View>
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
        <Touchable
          repeatable
          onPress={() => setEditing(true)}
          className={classes('min-h-11 grow px-3.5 py-2', blank && !safety && 'justify-center')}
        >
          <Text variant="label" tone="faint" className={classes(room, besideButton && !blank && 'pb-3 pt-1')}>
            {joinFields(
              [title ?? label, blank ? !safety && !besideButton && words.page.tapToAdd : !safety && age],
              allWords.direction,
            )}
          </Text>
          {text !== stored && <SaveStatusLabel draftKey={target.key} />}
          {blank ? (
            safety && <Text tone="faint">{words.notRecorded}</Text>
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
          <View className="shrink flex-row items-center gap-1.5 py-2 ps-3.5">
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
