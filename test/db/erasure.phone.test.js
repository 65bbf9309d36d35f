import { act, waitFor } from '@testing-library/react-native';
import { deletePatient } from '@/patients/delete-patients';
import { quickPorts } from '../fakes/quick-ports';
import { wardOf } from '../support/notebook';
import { renderApp } from '../support/render-app';

const SQLITE_FULL = 13;

test('going to the background makes the rebuild that a deletion still owes', async () => {
  const { ports, notebook, ids } = await wardOf(['Amina Haddad'], quickPorts());
  // A full disk leaves the rebuild owed just as a large notebook does, and is quicker to arrange.
  ports.database.fault = (sql) => sql === 'VACUUM' && SQLITE_FULL;
  await deletePatient(notebook, ids[0]);
  await notebook.close();

  const executed = (ports.database.fault = jest.fn());
  await renderApp(ports);
  await act(async () => ports.appState.set('inactive'));
  expect(executed).not.toHaveBeenCalledWith('VACUUM');

  await act(async () => ports.appState.set('background'));
  await waitFor(() => expect(executed).toHaveBeenCalledWith('PRAGMA application_id = 0'));
  expect(executed).toHaveBeenCalledWith('VACUUM');
});
