import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { en } from '@/i18n/en';
import { fullDisk } from '../fakes/database';
import { wardOf } from '../support/notebook';
import { renderApp } from '../support/render-app';

const shownName = () => within(screen.getByTestId('patient-page')).getByTestId('page-name');

async function startNote() {
  const { ports, notebook } = await wardOf([
    { name: 'Amina Haddad', bed: 'A1' },
    { name: 'Ben Okafor', bed: 'A2' },
  ]);
  await notebook.close();
  await renderApp(ports);
  fireEvent.press(await screen.findByTestId('area-row'));
  fireEvent.press(await screen.findByRole('button', { name: /Amina Haddad/ }));
  const newNote = await screen.findByTestId('note-new');
  fireEvent.press(newNote);
  fireEvent.press(newNote);
  return { ports, body: await screen.findByTestId('note-body') };
}

afterEach(() => jest.restoreAllMocks());

test('a round: write a note, go back at once, tick and move on', async () => {
  const { body } = await startNote();
  fireEvent.changeText(body, 'K 5.9');
  expect(body.props).not.toHaveProperty('value');
  act(() => router.back());
  expect(await screen.findByText('K 5.9')).toBeOnTheScreen();

  fireEvent.press(screen.getByTestId('seen-next'));
  await waitFor(() => expect(shownName()).toHaveTextContent('Ben Okafor'));
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(screen.queryByText('K 5.9')).toBeNull();

  act(() => router.back());
  expect(await screen.findByText('1 of 2 seen')).toBeOnTheScreen();
});

test('on a full disk the text is kept, the app says so, and the note is filed once there is room', async () => {
  const { ports, body } = await startNote();
  ports.database.fault = fullDisk;
  fireEvent.changeText(body, 'K 5.9');
  fireEvent.press(screen.getByTestId('note-done'));
  expect(await screen.findByText('Not saved yet. Trying again…')).toBeOnTheScreen();
  act(() => router.back());
  expect(screen.getByText(/isn’t saved yet/)).toBeOnTheScreen();

  ports.database.fault = null;
  expect(await screen.findByText('K 5.9')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText(/isn’t saved yet/)).toBeNull());
});

test('a screen that fails to draw loses no draft', async () => {
  const { body } = await startNote();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const undrawable = jest.replaceProperty(en.notes, 'newLabel', { not: 'text' });
  fireEvent.changeText(body, 'K 5.9');
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();

  undrawable.restore();
  fireEvent.press(screen.getByRole('button', { name: 'Reopen' }));
  act(() => router.navigate('/'));
  fireEvent.press(await screen.findByTestId('area-row'));
  fireEvent.press(await screen.findByRole('button', { name: /Amina Haddad/ }));
  expect(await screen.findByText('K 5.9')).toBeOnTheScreen();
});

test('a text too long to save can be discarded from its notice, wherever it was typed', async () => {
  const { body } = await startNote();
  fireEvent.changeText(body, 'x'.repeat(200_001));
  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  await screen.findByText('Discard what you typed?');
  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  await screen.findByTestId('note-body');
  await waitFor(() => expect(screen.queryByText(/too long to save/)).toBeNull());
});

test('a tick draws only its own row again, and a key draws no row or page', async () => {
  const { ports, notebook } = await wardOf(['Amina Haddad', 'Ben Okafor']);
  await notebook.close();
  await renderApp(ports);
  fireEvent.press(await screen.findByTestId('area-row'));
  const tick = await screen.findByLabelText('Seen: Ben Okafor');
  // Each row and each page words an age whenever it is drawn.
  const drawn = jest.spyOn(en.patients, 'ageAndSex');
  await act(async () => fireEvent.press(tick));
  await screen.findByText('1 of 2 seen');
  expect(drawn).toHaveBeenCalledTimes(1);

  fireEvent.press(screen.getByRole('button', { name: /Amina Haddad/ }));
  await screen.findByTestId('neighbour-page', { includeHiddenElements: true });
  fireEvent.press(screen.getByText(/^Past surgical history/));
  drawn.mockClear();
  fireEvent.changeText(screen.getByLabelText('Past surgical history'), 'None');
  expect(drawn).not.toHaveBeenCalled();
});
