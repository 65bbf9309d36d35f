import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
/** Takes a form's errors down as soon as it is changed. A change to one field often mends another's error. */
export function useClearOnChange<Values extends FieldValues>({ watch, clearErrors }: UseFormReturn<Values>): void {
  useEffect(() => watch((_values, { type }) => type === 'change' && clearErrors()).unsubscribe, [watch, clearErrors]);
}
