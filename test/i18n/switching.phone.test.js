import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { LayoutRoot } from '@/native/LayoutRoot';
import { quickPorts } from '../fakes/quick-ports';
import { addFollowUp } from '../support/follow-ups';
import { wardOf } from '../support/notebook';
import { renderApp } from '../support/render-app';

test("a change of the device's language turns the layout and the reminders, and keeps a half-filled form", async () => {
  const { ports, notebook, areaId, ids } = await wardOf([{ name: 'Ben Okafor', bed: '12' }], quickPorts());
  await addFollowUp(notebook, ids[0], { text: 'ECG', dueAt: new Date('2027-01-07T15:00').toISOString() });
  await ports.reminders.requestPermission();
  await notebook.close();
  await renderApp({ ...ports, layout: { Root: LayoutRoot } });
  act(() => router.push(`/area/${areaId}`));
  act(() => router.push(`/area/${areaId}/new-patient`));
  const name = await screen.findByLabelText('Name');
  fireEvent.changeText(name, 'Amina Haddad');
  expect(screen.getByTestId('layout-root')).toHaveStyle({ direction: 'ltr' });

  await act(async () => ports.appState.set('background'));
  ports.device.languages = () => ['ar', 'en'];
  await act(async () => ports.appState.set('active'));

  expect(screen.getByTestId('layout-root')).toHaveStyle({ direction: 'rtl' });
  expect(screen.getByLabelText('الاسم') === name).toBe(true);
  expect(screen.getByRole('heading', { name: 'مريض جديد' })).toHaveStyle({
    fontFamily: 'IBMPlexSansArabic_700Bold',
    fontSize: 22,

    letterSpacing: 0,
  });
  await waitFor(async () =>
    expect(await ports.reminders.scheduled()).toMatchObject([
      { title: 'حان موعد متابعة', body: 'سرير \u206812\u2069' },
    ]),
  );
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'حفظ' })));
  await waitFor(() => expect(screen.getAllByTestId('patient-name')[1]).toHaveTextContent('Amina Haddad'));
});

test('start and end borders reach a phone as start and end', () => {
  render(<View testID="pane" className="border-e border-s" />);
  const style = StyleSheet.flatten(screen.getByTestId('pane').props.style);
  expect(style).toEqual({ borderStartWidth: 1, borderEndWidth: 1 });
});
