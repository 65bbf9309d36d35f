import type { ReactNode } from 'react';
import type { DatePickerProps } from '@/ports/controls';
import { INPUT_BOX } from '@/ui/Input';
import { PALETTES } from '@/ui/palette';
import { usePalette } from '@/ui/theme';

const INPUT_TYPES = { date: 'date', time: 'time', datetime: 'datetime-local' };

export function DatePicker({ mode, label, value, onChange, testID }: DatePickerProps): ReactNode {
  return (
    <input
      type={INPUT_TYPES[mode]}
      autoComplete="off"
      aria-label={label}
      data-testid={testID}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
      className={`${INPUT_BOX} date-picker border-outline font-regular text-body focus:border-accent ${value ? 'text-ink' : 'text-faint'}`}
      style={{ colorScheme: usePalette() === PALETTES.dark ? 'dark' : 'light' }}
    />
  );
}
