import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { withPin } from '@/lock/pin';
import { changeSettings } from '@/preferences/settings-queries';
import { fullDisk } from '../fakes/database';
import { quickPorts } from '../fakes/quick-ports';
import { addFollowUp } from '../support/follow-ups';
import { wardOf } from '../support/notebook';
import { renderApp } from '../support/render-app';

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

const shownName = () => within(screen.getByTestId('patient-page')).getByTestId('page-name');
const unlock = async () => fireEvent.changeText(await screen.findByLabelText('PIN'), '1234');
const anywhere = { includeHiddenElements: true };

test('a tapped reminder waits for the lock and for a sheet, and a failed save keeps its text', async () => {
  const { ports, notebook, areaId, ids } = await wardOf(
    [
      { name: 'Amina Haddad', bed: 'A1' },
      { name: 'Between Them', bed: 'A2' },
      { name: 'Ben Okafor', bed: 'A3' },
    ],
    quickPorts(),
  );
  const { reminders, appState, keepAwake } = ports;
  const [hers, , his] = await Promise.all(ids.map((id) => addFollowUp(notebook, id, { text: 'ECG', dueAt: null })));
  await changeSettings(notebook, await withPin(ports.crypto, '1234'));
  await notebook.close();

  reminders.tap(hers);
  await renderApp(ports);
  expect(screen.queryByText('Amina Haddad', anywhere)).toBeNull();
  await unlock();
  await waitFor(() => expect(shownName()).toHaveTextContent('Amina Haddad'));

  fireEvent.press(screen.getByTestId('follow-up-new'));
  fireEvent.changeText(await screen.findByTestId('follow-up-text'), 'Repeat K');
  await act(async () => reminders.tap(his));
  ports.database.fault = fullDisk;
  fireEvent.press(screen.getByTestId('due-inOneHour'));
  expect(await screen.findByText(/nothing was lost/)).toBeOnTheScreen();
  expect(screen.queryByText('Ben Okafor', anywhere)).toBeNull();
  expect(reminders.prompts).toBe(0);

  ports.database.fault = null;
  fireEvent.press(screen.getByTestId('due-inOneHour'));
  await waitFor(() => expect([...reminders.pending.values()]).toMatchObject([{ body: 'Bed A1' }]));
  await waitFor(() => expect(shownName()).toHaveTextContent('Ben Okafor'));
  expect(screen.queryByText('Repeat K')).toBeNull();

  act(() => router.push(`/area/${areaId}/present`));
  expect(await within(await screen.findByTestId('slide')).findByText('Repeat K')).toBeOnTheScreen();
  expect(keepAwake.holds).toBe(1);
  act(() => appState.set('background'));
  await act(async () => appState.set('active'));
  expect(keepAwake.holds).toBe(0);
  await unlock();
  await waitFor(() => expect(keepAwake.holds).toBe(1));
});

test('when the system sets no reminders, the list says so, keeps its items and tries again', async () => {
  const { ports, notebook, ids } = await wardOf(['Amina Haddad'], quickPorts());
  await addFollowUp(notebook, ids[0], { text: 'Repeat potassium', dueAt: '2027-01-08T12:00:00.000Z' });
  await notebook.close();
  Object.assign(ports.reminders, { state: 'granted', refuses: () => true });
  await renderApp(ports, '/follow-ups');
  await screen.findByText('Reminders couldn’t be set');
  await screen.findByText('Repeat potassium');

  ports.reminders.refuses = () => false;
  fireEvent.press(screen.getByText('Try again'));
  await waitFor(() => expect(screen.queryAllByText('Reminders couldn’t be set').length).toBe(0));
  expect(ports.reminders.pending.size).toBe(1);
});
