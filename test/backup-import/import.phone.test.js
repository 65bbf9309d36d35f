import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fullDisk } from '../fakes/database';
import { renderApp } from '../support/render-app';
import { doctors } from './doctors';

const shown = (text) => screen.findByText(text);

async function press(label) {
  const button = await shown(label);
  await act(async () => fireEvent.press(button));
}

test('each failure is explained and can be retried, and the picked copy is always removed', async () => {
  const [ana, { ports, notebook }] = await doctors(['Amina Haddad'], []);
  const { file, passphrase } = await ana.share();
  const { files, database, clock } = ports;
  await notebook.close();
  await renderApp(ports, '/backup/import');

  const huge = { size: 1_000_000_001, read: jest.fn(), remove: jest.fn(async () => {}) };
  jest.spyOn(files, 'pick').mockRejectedValueOnce(new Error('No picker')).mockResolvedValueOnce(huge);
  await press('Choose a file');
  await shown('The file couldn’t be read. Choose it again.');
  await press('Choose a file');
  await shown('This file is over the limit of 1 GB.');
  expect([huge.read.mock.calls.length, huge.remove.mock.calls.length]).toEqual([0, 1]);

  files.toPick = { name: 'share.bin', bytes: file.bytes };
  await press('Choose a file');
  fireEvent.changeText(await screen.findByTestId('import-secret'), passphrase);
  await press('Open file');
  await shown('Amina Haddad');

  database.fault = fullDisk;
  await press('Import');
  await shown(/^The import failed, and nothing was changed/);
  database.fault = null;

  const [picked] = files.present;
  let resume;
  const stalled = new Promise((resolve) => (resume = resolve));
  jest.spyOn(picked, 'read').mockImplementationOnce((...range) => stalled.then(() => picked.read(...range)));
  await press('Import');
  await press('Cancel');
  clock.advance(100);
  resume();

  await press('Import');
  await shown('1 patient added.');
  expect(files.present.size).toBe(0);

  await press('Go to Areas');
  expect(await screen.findByTestId('area-row')).toHaveTextContent(/1 patient/);
  act(() => router.push('/backup/import'));
  await press('Choose a file');
  await shown('share.bin');
  act(() => router.back());
  expect(files.present.size).toBe(0);
});
