import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export type DateMode = 'date' | 'time' | 'datetime';

export interface DatePickerProps {
  mode: DateMode;
  label: string;
  /** Local wall-clock text, so that no time zone shifts it: `2027-01-07`, `08:00` or `2027-01-07T08:00`. */
  value: string | null;
  onChange(value: string | null): void;
  testID?: string;
}

/** Controls that exist only as native views. */
export interface ControlsPort {
  DatePicker: ComponentType<DatePickerProps>;
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
}
