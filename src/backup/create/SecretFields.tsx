import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useWords } from '@/i18n/use-words';
import { ALWAYS_LTR } from '@/text/direction';
import { Chip, Choices } from '@/ui/forms/Choices';
import { Field, TextField } from '@/ui/forms/Field';
import type { InputProps } from '@/ui/Input';
import { MIN_PASSPHRASE_LENGTH } from './passphrase';
import type { SecretValues } from './use-secret-form';

const METHODS = ['passphrase', 'recoveryKey'] as const;

interface Props {
  control: Control<SecretValues>;
  /** False while the file is being made, so that the fields go on showing what it is sealed with. */
  editable: boolean;
}

export function SecretFields({
  onNext,
  onSubmit,
  ...form
}: Props & Record<'onNext' | 'onSubmit', () => void>): ReactNode {
  const { full } = useWords().backup;
  const { value: method, onChange } = useController({ control: form.control, name: 'method' }).field;
  const [shown, setShown] = useState(false);
  return (
    <>
      <Field label={full.method}>
        <Choices
          fill
          label={full.method}
          options={METHODS.map((value) => ({ value, label: full.methods[value] }))}
          value={method}
          onChange={(next) => form.editable && onChange(next)}
        />
      </Field>
      {method === 'passphrase' ? (
        <>
          <SecretField
            {...form}
            name="passphrase"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={onNext}
            secureTextEntry={!shown}
            placeholder={full.passphraseHint(MIN_PASSPHRASE_LENGTH)}
          />
          <SecretField {...form} name="repeated" onSubmitEditing={onSubmit} secureTextEntry={!shown} />
          <Chip icon={Eye} label={full.show} selected={shown} onPress={() => setShown(!shown)} className="self-start" />
        </>
      ) : (
        <SecretField
          {...form}
          name="recoveryKey"
          style={ALWAYS_LTR}
          onSubmitEditing={onSubmit}
          autoCapitalize="characters"
          placeholder={full.recoveryKeyHint}
        />
      )}
    </>
  );
}

function SecretField({
  control,
  name,
  ...input
}: Props & InputProps & { name: Exclude<keyof SecretValues, 'method'> }): ReactNode {
  const { fields } = useWords().backup.full;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [initial] = useState(value);
  return (
    <TextField
      ref={ref}
      label={fields[name]}
      error={error?.message}
      defaultValue={initial}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      {...input}
    />
  );
}
