import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import requireContext from 'expo-router/build/testing-library/require-context-ponyfill';
import { Dimensions, TextInput } from 'react-native';
import type { DatePickerProps } from '@/ports/controls';
import { PortsContext } from '@/ports/use-ports';
import { withdrawQuestion } from '@/ui/overlays/confirm';
import { closeSheet } from '@/ui/overlays/sheet';
import type { FakePorts } from '../fakes/ports';

function DatePicker({ label, value, onChange, testID }: DatePickerProps) {
  return (
    <TextInput aria-label={label} testID={testID} value={value ?? ''} onChangeText={(text) => onChange(text || null)} />
  );
}

export function resizeWindow(width: number, height: number): void {
  act(() => Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } }));
}

beforeEach(() => resizeWindow(390, 844));

afterEach(() =>
  act(() => {
    closeSheet();
    withdrawQuestion();
  }),
);

/** Launches the real routes on fake ports. Close any notebook that the test has open on them first. */
export async function renderApp(ports: FakePorts, location = '/'): Promise<void> {
  render(
    <PortsContext value={{ controls: { DatePicker, SheetTextInput: TextInput }, ...ports }}>
      <ExpoRoot context={requireContext(`${process.cwd()}/app`, true, /\.tsx?$/)} location={location} />
    </PortsContext>,
  );
  await screen.findAllByRole('heading');
}
