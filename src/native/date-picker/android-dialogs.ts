import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { DateMode } from '@/ports/controls';
import { appState } from '../app-state';

function showDialog(mode: 'date' | 'time', value: Date, startOnYearSelection = false): Promise<Date | null> {
  // A dialog is a window above the app, where the lock can't cover it, so it closes when the user leaves.
  // Android refuses that once the app has stopped, and then it closes on the return.
  const unsubscribe = appState.subscribe(() => DateTimePickerAndroid.dismiss(mode).catch(() => undefined));
  return new Promise<Date | null>((resolve, reject) =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      startOnYearSelection,
      onValueChange: (_event, chosen) => resolve(chosen),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  ).finally(unsubscribe);
}

/** Null if the user cancels. Android has no dialog for a date and a time together, so it asks for one, then the other. */
export async function askInDialogs(mode: DateMode, start: Date, yearFirst: boolean): Promise<Date | null> {
  if (mode !== 'datetime') return showDialog(mode, start, yearFirst);
  const day = await showDialog('date', start);
  if (!day) return null;
  const time = await showDialog('time', day);
  return time && new Date(day.getFullYear(), day.getMonth(), day.getDate(), time.getHours(), time.getMinutes());
}
