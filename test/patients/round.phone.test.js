import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { wardOf } from '../support/notebook';
import { renderApp } from '../support/render-app';

const shownName = () => within(screen.getByTestId('patient-page')).getByTestId('page-name');

test('a round: open the list, write a note, tick and move on', async () => {
  const { ports, notebook } = await wardOf([
    { name: 'Amina Haddad', bed: 'A1' },
    { name: 'Ben Okafor', bed: 'A2' },
  ]);
  await notebook.close();
  await renderApp(ports);

  fireEvent.press(await screen.findByTestId('area-row'));
  fireEvent.press(await screen.findByRole('button', { name: 'Bed A1, Amina Haddad' }));
  fireEvent.press(await screen.findByTestId('note-new'));
  fireEvent.changeText(await screen.findByTestId('note-body'), 'K 5.9');
  act(() => router.back());
  expect(await screen.findByText('K 5.9')).toBeOnTheScreen();

  fireEvent.press(screen.getByTestId('seen-next'));
  await waitFor(() => expect(shownName()).toHaveTextContent('Ben Okafor'));
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(screen.queryByText('K 5.9')).toBeNull();

  act(() => router.back());
  expect(await screen.findByText('1 of 2 seen')).toBeOnTheScreen();
});
