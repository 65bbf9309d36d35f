import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DatePickerProps } from '@/ports/controls';
import { usePorts } from '@/ports/use-ports';
import { classes } from '../classes';
import { Input, type InputProps } from '../Input';
import { Text } from '../Text';
import { useAnnouncement } from '../use-announcement';

interface FieldProps {
  label: string;
  error?: string;
  className?: string;
}

/** A control with its label above and its error below. */
export function Field({ label, error, className, children }: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error && `${label}\n${error}`);
  return (
    <View className={classes('gap-1.5', className)}>
      <Text aria-hidden variant="label" tone="soft">
        {label}
      </Text>
      {children}
      {!!error && (
        <Text role="alert" variant="caption" weight="strong" tone="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

export function TextField({ label, error, className, ...input }: FieldProps & InputProps): ReactNode {
  return (
    <Field label={label} error={error} className={className}>
      <Input aria-label={label} accessibilityHint={error} invalid={!!error} {...input} />
    </Field>
  );
}

export function DateField({ error, className, ...picker }: FieldProps & DatePickerProps): ReactNode {
  const { DatePicker } = usePorts().controls;
  return (
    <Field label={picker.label} error={error} className={className}>
      <DatePicker {...picker} />
    </Field>
  );
}
