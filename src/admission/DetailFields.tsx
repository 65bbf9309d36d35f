import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { useAreas } from '@/areas/use-areas';
import { INFANT_UNITS, SEXES } from '@/db/schema';
import { inputMessage } from '@/i18n/input-message';
import { useWords } from '@/i18n/use-words';
import { ALWAYS_LTR, ownDirection } from '@/text/direction';
import type { InputProblem } from '@/text/input-error';
import { LIMITS } from '@/text/limits';
import { Button } from '@/ui/Button';
import { Choices } from '@/ui/forms/Choices';
import { DateField, Field, TextField } from '@/ui/forms/Field';
import type { InputProps } from '@/ui/Input';
import { choose } from '@/ui/overlays/menu';
import type { FormValues } from './use-details-form';

const CODE: InputProps = { autoCapitalize: 'characters', autoCorrect: false, style: ALWAYS_LTR };

const TEXTS = {
  name: { limit: LIMITS.patientName, input: { autoCapitalize: 'words', autoCorrect: false } },
  mrn: { limit: LIMITS.mrn, input: CODE },
  bed: { limit: LIMITS.bed, input: CODE },
  ageYears: { limit: LIMITS.longText, input: { inputMode: 'numeric' } },
  diagnosis: { limit: LIMITS.diagnosis, input: { multiline: true, scrollEnabled: false } },
  allergies: { limit: LIMITS.longText, input: { multiline: true, scrollEnabled: false } },
} satisfies Record<string, { limit: number; input: InputProps }>;

interface Props<Name> {
  control: Control<FormValues>;
  name: Name;
  className?: string;
}

export function DetailText({ control, name, ...rest }: Props<keyof typeof TEXTS> & InputProps): ReactNode {
  const words = useWords();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [initial] = useState(value ?? '');
  const { limit, input } = TEXTS[name];
  const error = inputMessage(fieldState.error?.type as InputProblem | undefined, limit, words);
  return (
    <TextField
      {...input}
      {...rest}
      {...(name === 'bed' && { style: ownDirection(initial) })}
      ref={ref}
      label={name === 'allergies' ? words.patients.fields[name] : words.patients.details[name]}
      defaultValue={initial}
      onChangeText={onChange}
      error={error}
    />
  );
}

export function DetailDate({ control, name, className }: Props<'dob' | 'admittedOn'>): ReactNode {
  const words = useWords();
  const { field, fieldState } = useController({ control, name });
  const error = inputMessage(fieldState.error?.type as InputProblem | undefined, 0, words);
  return (
    <DateField
      mode="date"
      label={words.patients.details[name]}
      value={field.value}
      onChange={field.onChange}
      error={error}
      className={className}
    />
  );
}

export function DetailChoice({ control, name }: Props<'sex' | 'areaId'>): ReactNode {
  const { details, sexes } = useWords().patients;
  const { field } = useController({ control, name });
  const areas = useAreas().data ?? [];
  const options =
    name === 'sex'
      ? SEXES.map((value) => ({ value, label: sexes[value] }))
      : areas.map((area) => ({ value: area.id, label: area.name }));
  return (
    <Field label={details[name]}>
      <Choices<string>
        label={details[name]}
        options={options}
        value={field.value}
        onChange={field.onChange}
        fill={name === 'sex'}
      />
    </Field>
  );
}

function AgeUnit({ control }: { control: Control<FormValues> }): ReactNode {
  const { ageUnit, ageUnits } = useWords().patients.form;
  const { field } = useController({ control, name: 'ageUnit' });
  const options = (['years', ...INFANT_UNITS] as const).map((value) => ({ value, label: ageUnits[value] }));
  const change = async (): Promise<void> =>
    field.onChange((await choose({ title: ageUnit, options, selected: field.value })) ?? field.value);
  return (
    <Field label={ageUnit} className="flex-[3]">
      <Button
        testID="age-unit"
        look="secondary"
        icon={ChevronDown}
        label={ageUnits[field.value]}
        accessibilityHint={ageUnit}
        onPress={change}
      />
    </Field>
  );
}

export function BedAndMrn({ control }: { control: Control<FormValues> }): ReactNode {
  return (
    <View className="flex-row gap-2.5">
      <DetailText control={control} name="bed" className="flex-[2]" />
      <DetailText control={control} name="mrn" className="flex-[3]" />
    </View>
  );
}

export function AllDetails({ control, isNew }: { control: Control<FormValues>; isNew?: boolean }): ReactNode {
  return (
    <>
      <DetailText control={control} name="name" autoFocus={isNew} />
      <BedAndMrn control={control} />
      <View className="flex-row gap-2.5">
        <DetailText control={control} name="ageYears" className="flex-[2]" />
        <AgeUnit control={control} />
      </View>
      <DetailDate control={control} name="dob" />
      <DetailChoice control={control} name="sex" />
      <DetailText control={control} name="diagnosis" />
      {isNew && <DetailText control={control} name="allergies" />}
      <DetailDate control={control} name="admittedOn" />
      <DetailChoice control={control} name="areaId" />
    </>
  );
}
