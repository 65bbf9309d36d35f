import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { writeXlsx } from 'hucre/xlsx';
import { fullDisk } from '../fakes/database';
import { quickPorts } from '../fakes/quick-ports';
import { wardOf } from '../support/notebook';
import { renderApp } from '../support/render-app';

test('a long paste that is refused, a failed picker or a full disk keeps the pasted list for another try', async () => {
  const { ports, notebook } = await wardOf();
  await notebook.close();
  ports.clipboard.text = 'C3 Ana Ruiz 45F';
  ports.files.pick = () => Promise.reject(new Error('No picker'));
  await renderApp(ports);
  fireEvent.press(await screen.findByTestId('area-row'));
  fireEvent.press(await screen.findByTestId('list-import'));
  fireEvent.press(await screen.findByRole('button', { name: 'Paste' }));
  await screen.findByText('Ana Ruiz');

  ports.clipboard.text = `Bed,Name\n${','.repeat(100_000)}`;
  fireEvent.press(screen.getByRole('button', { name: 'Paste' }));
  await screen.findByText(/more than 200 columns/);

  fireEvent.press(screen.getByTestId('list-import-file'));
  await screen.findByText(/didn’t work/);

  ports.database.fault = jest.fn(fullDisk);
  fireEvent.press(screen.getByTestId('list-import-confirm'));
  await waitFor(() => expect(ports.database.fault).toHaveBeenCalledWith('ROLLBACK'));
  await waitFor(() => expect(screen.getByTestId('list-import-confirm')).toBeEnabled());

  ports.database.fault = () => false;
  await act(async () => fireEvent.press(screen.getByTestId('list-import-confirm')));
  expect(await screen.findByTestId('patient-name')).toHaveTextContent('Ana Ruiz');
});

test('a hidden sheet that holds rows is named above the preview', async () => {
  const { ports, notebook } = await wardOf([], quickPorts());
  await notebook.close();
  const sheets = [
    { name: 'Cover', rows: [['Monday']] },
    { name: 'Nights', hidden: true, rows: [['Name'], ['Ana Ruiz']] },
  ];
  ports.files.toPick = { name: 'ward.xlsx', bytes: await writeXlsx({ sheets }) };
  await renderApp(ports);
  fireEvent.press(await screen.findByTestId('area-row'));
  fireEvent.press(await screen.findByTestId('list-import'));
  fireEvent.press(await screen.findByTestId('list-import-file'));
  expect(await screen.findByText('Hidden sheets aren’t read: Nights')).toBeOnTheScreen();
});
