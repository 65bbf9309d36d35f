import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import type { ControlsPort } from '@/ports/controls';

/** Tells its sheet when it has focus, so that the sheet rises above the keyboard. */
export const SheetTextInput = cssInterop(BottomSheetTextInput, {
  className: 'style',
}) as ControlsPort['SheetTextInput'];
