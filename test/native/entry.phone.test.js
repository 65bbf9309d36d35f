import { changeAppState } from './libraries';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { useState } from 'react';
import { Platform } from 'react-native';
import { devicePorts } from '@/native';
import { DateField, TextField } from '@/ui/forms/Field';
import { openSheet } from '@/ui/overlays/sheet';
import { PALETTES } from '@/ui/palette';
import { useAppearance } from '@/ui/theme';
import { wardOf } from '../support/notebook';
import { openDialogs } from './date-dialogs';
import { button, launch, press } from './phone-app';

const ANDROID = Platform.OS === 'android';

async function pick(label, text, dialogs) {
  const moment = new Date(text);
  await press(label);
  if (!ANDROID) {
    fireEvent(await screen.findByTestId('date-wheels'), 'change', { nativeEvent: { timestamp: moment.getTime() } });
    return press('Done');
  }
  for (const mode of dialogs) {
    expect([...openDialogs.keys()]).toEqual([mode]);
    await act(async () => openDialogs.get(mode)({ action: `${mode}SetAction`, timestamp: moment.getTime() }));
  }
}

function Picker({ mode, onChange }) {
  const [value, setValue] = useState(null);
  function change(next) {
    setValue(next);
    onChange(next);
  }
  return <DateField mode={mode} label={mode} value={value} onChange={change} />;
}

test('the first launch opens on setup, sweeps the cache and makes no database', async () => {
  const leftover = new File(Paths.cache, 'Print', 'old.pdf');
  leftover.create({ intermediates: true });
  await launch();
  expect(screen.queryByTestId('area-row')).toBeNull();
  expect(leftover.exists).toBe(false);
  expect(await devicePorts.database.exists('notebook-1.db')).toBe(false);
});

describe('with a notebook', () => {
  let ward;
  beforeAll(async () => {
    ward = await wardOf([], devicePorts);
    await ward.notebook.close();
  });

  test('a patient is added with a picked date of birth', async () => {
    await launch();
    await screen.findByTestId('area-row');
    act(() => router.push(`/area/${ward.areaId}`));
    act(() => router.push(`/area/${ward.areaId}/new-patient`));
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Amina Haddad');
    await pick('Date of birth', '1960-03-04T23:30', ['date']);
    expect(await button('Date of birth')).toHaveTextContent('4 Mar 1960');
    await press('Save');
    expect(await screen.findByTestId('patient-name')).toHaveTextContent('Amina Haddad');
  });

  test('in a sheet, times are picked and cleared, and no dialog outlasts leaving the app', async () => {
    await launch();
    const onChange = jest.fn();
    const pickers = ['datetime', 'time'].map((mode) => <Picker key={mode} mode={mode} onChange={onChange} />);
    act(() => void openSheet({ title: 'When', render: () => pickers }));
    await pick('datetime', '2027-01-08T14:05', ['date', 'time']);
    expect(await button('datetime')).toHaveTextContent('8 Jan 2027, 14:05');
    expect(onChange).toHaveBeenLastCalledWith('2027-01-08T14:05');
    await press('Clear');
    expect(onChange).toHaveBeenLastCalledWith(null);
    await pick('time', '2027-01-08T08:00', ['time']);

    await press('datetime');
    expect(openDialogs.size).toBe(ANDROID ? 1 : 0);
    await act(async () => changeAppState('background'));
    await act(async () => changeAppState('active'));
    expect(openDialogs.size).toBe(0);
    expect(onChange).toHaveBeenLastCalledWith('08:00');
  });

  test.each(['K', ''])(
    'an input that opened with "%s" keeps its text, recoloured, when dark mode starts',
    async (opened) => {
      await launch();
      act(() => void openSheet({ title: 'Flag', render: () => <TextField label="Reason" defaultValue={opened} /> }));
      const input = await screen.findByLabelText('Reason');
      const { light, dark } = PALETTES;
      expect(input).toHaveStyle({
        fontFamily: 'Manrope_500Medium',
        fontSize: 15,
        color: light.ink,
        borderColor: light.outline,
      });
      fireEvent(input, 'focus', { nativeEvent: { target: 1 } });
      expect(input).toHaveStyle({ borderColor: light.accent });
      fireEvent.changeText(input, 'K 5.9');
      // Echoing each change would end dictation.
      expect(input).toHaveProp('defaultValue', opened);

      act(() => useAppearance.setState({ appearance: 'dark' }));
      await waitFor(() => expect(input).toHaveStyle({ color: dark.ink, backgroundColor: dark.card }));
      // A phone shows this again whenever the text's colour changes.
      expect(input).toHaveProp('defaultValue', 'K 5.9');
    },
  );
});
