// The app as index.ts starts it, on the real adapters.
import './libraries';
import path from 'node:path';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import requireContext from 'expo-router/build/testing-library/require-context-ponyfill';
import '../support/render-app';

/** Metro gives each module a `require.context`. Under Jest they inherit one while the entry loads. */
function loadEntry() {
  const inherited = Object.getPrototypeOf(require);
  inherited.context = (folder, ...rest) => requireContext(path.resolve('src/shell', folder), ...rest);
  require('../../index');
  delete inherited.context;
  return registerRootComponent.mock.calls[0][0];
}

const PhoneApp = loadEntry();

export const button = (name) => screen.findByRole('button', { name });

/** `target` is a button's name, or the promise of an element. */
export async function press(target) {
  const element = await (target instanceof Promise ? target : button(target));
  await act(async () => void fireEvent.press(element));
}

export async function launch() {
  render(<PhoneApp />);
  await screen.findAllByRole('heading');
}
