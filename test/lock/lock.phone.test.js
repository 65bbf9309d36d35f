import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform, TextInput } from 'react-native';
import { followPresence, tellLock } from '@/lock/lock-store';
import { withPin } from '@/lock/pin';
import { PIN_ATTEMPTS_ITEM } from '@/lock/pin-guard';
import { PrivacyCover } from '@/lock/PrivacyCover';
import { StepScreen } from '@/lock/StepScreen';
import { closePrompt, openPrompt } from '@/lock/use-prompt';
import { PortsContext } from '@/ports/use-ports';
import { changeSettings } from '@/preferences/settings-queries';
import { isRecoveryKey } from '@/secrets/recovery-key';
import { TextField } from '@/ui/forms/Field';
import { showToast } from '@/ui/overlays/toast';
import { redirectSystemPath } from '../../app/+native-intent';
import { quickPorts } from '../fakes/quick-ports';
import { wardOf } from '../support/notebook';
import { renderApp } from '../support/render-app';

const MOUNTED = { includeHiddenElements: true };

async function press(...labels) {
  for (const label of labels) fireEvent.press(await screen.findByText(label));
}

/** Android asks its newest listener first, until one takes the press. */
function backButton() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(async () => void [...listeners].reverse().some((listener) => listener()));
}

afterEach(() => act(closePrompt));

test('nothing reaches beneath the lock: not a screen reader, focus, the back button or a link', async () => {
  const { ports, notebook } = await wardOf([], quickPorts());
  await changeSettings(notebook, { ...(await withPin(ports.crypto, '1234')), biometricEnabled: true });
  await notebook.close();
  ports.biometrics.recognises = false;
  const pressBack = backButton();
  await renderApp(ports);

  await screen.findByLabelText('Use face unlock');
  expect(screen.queryAllByText('Ward 5', MOUNTED)).toEqual([]);
  await press(...'1234');
  await screen.findByText('Ward 5');

  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await act(async () => ports.appState.set('background'));
  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  expect(dismissKeyboard).toHaveBeenCalled();
  expect(ports.biometrics.prompts).toBe(1);
  await act(async () => ports.appState.set('active'));
  expect(ports.biometrics.prompts).toBe(2);
  expect(screen.queryAllByText('Ward 5')).toEqual([]);
  expect(screen.queryAllByText('Ward 5', MOUNTED)).not.toEqual([]);

  // Work that ends while the app is locked, such as picking a file, can open a step with a field.
  const focused = () => TextInput.prototype.focus.mock.contexts.map(({ props }) => props['aria-label']);
  const lateStep = (_, cancel) => (
    <StepScreen title="Open" message="The picked file" onBack={cancel}>
      <TextField autoFocus label="Passphrase" />
    </StepScreen>
  );
  await act(async () => void openPrompt(lateStep));
  const followLink = jest.fn();
  void redirectSystemPath({ path: '/discharged', initial: false }).then(followLink);
  if (Platform.OS === 'android') await pressBack();
  await act(() => new Promise(requestAnimationFrame));
  expect(focused()).not.toContain('Passphrase');
  expect(followLink).not.toHaveBeenCalled();

  ports.biometrics.recognises = true;
  fireEvent.press(screen.getByLabelText('Use face unlock'));
  expect(await screen.findByLabelText('Passphrase')).toBeOnTheScreen();
  await waitFor(() => expect(focused()).toContain('Passphrase'));
  expect(followLink).toHaveBeenCalledWith('/discharged');
  expect(ports.privacy.calls).toBe(1);
});

test('a key store that fails is explained at launch, in setup and at the lock, and each can be tried again', async () => {
  const ports = quickPorts();
  const outage = (on) => void (ports.keyStore.unavailable = on);
  outage(true);
  await renderApp(ports);
  expect(screen.getByText('The notebook can’t be opened just now')).toBeOnTheScreen();
  expect(screen.queryByText('Start empty')).toBeNull();
  outage(false);
  await act(async () => ports.appState.set('active'));

  await press('I understand and accept', 'Continue', 'Set a PIN', ...'1234');
  await act(async () => fireEvent.press(screen.getByLabelText('Continue')));
  await press(...'1234', 'Continue', 'I have copied it or written it down');
  const key = screen.getByTestId('recovery-key').props.children;
  outage(true);
  await press('Open my notebook');
  await screen.findByText(/^That didn’t work/);
  outage(false);
  await press('Open my notebook');

  fireEvent.press(await screen.findByLabelText('Lock now'));
  outage(true);
  await press(...'1234');
  await screen.findByText(/^That didn’t work/);
  outage(false);
  await press(...'1234');
  await screen.findByText('Add your first ward or unit');
  expect(await isRecoveryKey(ports, key)).toBe(true);
});

test('capture blocking that fails at launch is tried again until it holds, and then never again', async () => {
  const ports = quickPorts();
  const blockCapture = jest.spyOn(ports.privacy, 'blockCapture').mockRejectedValueOnce(new Error('No key window'));
  const stop = followPresence(ports);
  ports.appState.set('inactive');
  render(
    <PortsContext value={ports}>
      <PrivacyCover />
    </PortsContext>,
  );
  const calls = [];
  for (const presence of ['inactive', 'active', 'inactive', 'active']) {
    await act(async () => ports.appState.set(presence));
    calls.push(blockCapture.mock.calls.length);
  }
  stop();
  expect(calls).toEqual([1, 2, 2, 2]);
});

test('Undo waits behind the lock, and a face clears the count of wrong PINs', async () => {
  const { ports, notebook } = await wardOf([], quickPorts());
  await changeSettings(notebook, { ...(await withPin(ports.crypto, '1234')), biometricEnabled: true });
  await notebook.close();
  await renderApp(ports);
  await screen.findByText('Ward 5');

  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });
  await act(async () => showToast('Discharged', { undo: () => {} }));
  await act(async () => tellLock({ type: 'lock-now' }));
  await act(async () => jest.advanceTimersByTime(30_000));
  jest.useRealTimers();

  await press(...'0000');
  await screen.findByText(/4 tries left/);
  fireEvent.press(screen.getByLabelText('Use face unlock'));
  expect(await screen.findByText('Undo')).toBeOnTheScreen();
  await waitFor(() => expect(ports.keyStore.items.has(PIN_ATTEMPTS_ITEM)).toBe(false));
});

test('a key that stays out of reach leads to Restore after three more tries, and a warning', async () => {
  const { ports, notebook } = await wardOf([], quickPorts());
  await notebook.close();
  ports.keyStore.unavailable = true;
  await renderApp(ports);
  for (let tries = 0; tries < 3; tries += 1) {
    const retry = await screen.findByText('Try again');
    expect(screen.queryByText('Restore from a backup')).toBeNull();
    await act(async () => fireEvent.press(retry));
  }
  await press('Restore from a backup', 'Set aside');
  await screen.findByText('I understand and accept');
  await act(async () => ports.appState.set('active'));
  expect(screen.getByText('I understand and accept')).toBeOnTheScreen();
});
