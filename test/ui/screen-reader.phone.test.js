import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { closePrompt, openPrompt } from '@/lock/use-prompt';
import { showToast } from '@/ui/overlays/toast';
import { wardOf } from '../support/notebook';
import { renderApp } from '../support/render-app';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a screen reader is led into a sheet and back, hears errors, reaches Undo and hears nothing covered', async () => {
  const { ports, notebook } = await wardOf([]);
  await notebook.close();
  const reader = Object.assign(ports.screenReader, { on: true });
  await renderApp(ports);

  await press('Add area');
  await screen.findByLabelText('Area name');
  expect(reader.focused.props.children[0].props.children).toBe('Add area');
  await press('Save');
  await waitFor(() => expect(reader.spoken).toEqual(['Area name\nThis can’t be empty.']));
  await press('Close');
  await waitFor(() => expect(reader.focused.props.accessibilityLabel).toBe('Add area'));

  reader.spoken = [];
  await act(async () => showToast('Copied'));
  await act(async () => showToast('Copied'));
  expect(reader.spoken).toEqual(['Copied', 'Copied']);

  Object.assign(reader, { spoken: [], focused: null });
  const undo = jest.fn();
  act(() => void openPrompt(() => null));
  await act(async () => showToast('Added Amina Haddad'));
  await act(async () => showToast('Discharged Amina Haddad', { undo }));
  expect([reader.spoken, reader.focused]).toEqual([[], null]);
  act(closePrompt);
  expect(reader.focused.props.accessibilityHint).toBe('Undo is the next control.');
  await press('Undo');
  await waitFor(() => expect(undo).toHaveBeenCalledTimes(1));
});
