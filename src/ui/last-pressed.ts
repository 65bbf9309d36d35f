import type { View } from 'react-native';

let control: View | null = null;

/** A phone doesn't say where a screen reader's focus is, so the last control that was pressed stands for it. */
export function lastPressed(): View | null {
  return control;
}

export function notePressed(pressed: View | null): void {
  control = pressed;
}
