// What a browser can't show, from index.ts down to the device libraries.
import { changeAppState } from './libraries';
import { act, cleanup, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { open } from '@op-engineering/op-sqlite';
import { reloadAppAsync } from 'expo';
import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getCalendars } from 'expo-localization';
import { reinstall, system, tap } from 'expo-notifications';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { BackHandler, DeviceEventEmitter, Platform, TextInput } from 'react-native';
import { makeFullBackup } from '@/backup/create/make-files';
import { en } from '@/i18n/en';
import { withPin } from '@/lock/pin';
import { devicePorts } from '@/native';
import { changeSettings } from '@/preferences/settings-queries';
import { finishDeletion } from '@/settings/delete-all';
import { RoundbookDevice } from '../../modules/roundbook-device';
import { refusalOf } from '../backup/file-support';
import { addFollowUp } from '../support/follow-ups';
import { wardOf } from '../support/notebook';
import { button, launch, press } from './phone-app';

const PATIENTS = [
  { name: 'Amina Haddad', bed: 'A1' },
  { name: 'Ben Okafor', bed: 'A2' },
];

const byId = (testId) => screen.findByTestId(testId);
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const go = (route) => act(async () => router.push(route));
const showsPatient = (name) =>
  waitFor(() => expect(within(screen.getByTestId('patient-page')).getByTestId('page-name')).toHaveTextContent(name));
const cached = (folder = Paths.cache) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? cached(entry) : entry.name));

async function leaveAndReturn() {
  for (const state of ['background', 'active']) await act(async () => changeAppState(state));
}

async function quit() {
  cleanup();
  await waitFor(() => expect(open.mock.results.at(-1).value.close).toHaveBeenCalled());
}

async function launchWith(patients, prepare) {
  const ward = await wardOf(patients, devicePorts);
  await prepare?.(ward);
  await ward.notebook.close();
  await launch();
  return ward;
}

const setPin = async ({ notebook }) => changeSettings(notebook, await withPin(devicePorts.crypto, '1234'));

const remindOfBen = ({ notebook, ids }) =>
  addFollowUp(notebook, ids[1], { text: 'ECG', dueAt: '2099-01-07T09:00:00.000Z' });

async function openFirstPatient() {
  await press(byId('area-row'));
  await press(screen.findByText('Amina Haddad'));
  await showsPatient('Amina Haddad');
}

async function typeProblem(text) {
  const field = within(await byId('field-problems'));
  await press(field.findByRole('button'));
  fireEvent.changeText(await field.findByLabelText('Problems'), text);
}

// A shared file's deletion would keep Jest waiting for three minutes.
const startTimer = setTimeout;
globalThis.setTimeout = (...values) => startTimer(...values).unref();

afterEach(async () => {
  await quit();
  await finishDeletion(devicePorts, 1);
  reinstall();
});

test('a reminder that starts a locked app opens its patient, and only after the PIN', async () => {
  await launchWith(PATIENTS, async (ward) => {
    await setPin(ward);
    tap(await remindOfBen(ward));
  });
  expect(screen.queryByText(/Okafor|Ward 5/, { includeHiddenElements: true })).toBeNull();
  await type('PIN', '1234');
  await showsPatient('Ben Okafor');
});

test('a backup counts only once it is said to have arrived, and opens whichever apostrophe was typed', async () => {
  const { full, offerAgain } = en.backup;
  await launchWith(PATIENTS);
  await go('/backup');
  async function offerBackup() {
    await press(byId('backup-full'));
    await type(full.fields.passphrase, 'doctor’s bag');
    await type(full.fields.repeated, "doctor's bag");
    await press(full.make);
    await press(full.offer);
    await button(offerAgain);
  }

  // To the app, a cancelled share looks like any other.
  await offerBackup();
  await act(async () => router.back());
  await screen.findByText(en.settings.backup.never);

  await offerBackup();
  await press(full.arrived);
  await screen.findByText(/^Last backup: Today/);
  const bytes = await new File(shareAsync.mock.lastCall[0]).bytes();
  for (const typed of ["doctor's bag", 'doctor’s bag']) expect(await refusalOf(bytes, typed)).toBe('opened');
});

test("a restore sets each reminder once, and deletes the picker's copy", async () => {
  const old = await wardOf(PATIENTS);
  const id = await remindOfBen(old);
  const { bytes } = await makeFullBackup(old.ports, old.notebook, 'correct horse');
  getDocumentAsync.mockImplementationOnce(async () => {
    const copy = new File(Paths.cache, 'DocumentPicker', 'backup.bin');
    copy.create({ intermediates: true });
    copy.write(new Uint8Array(bytes));
    ['background', 'active'].forEach(changeAppState);
    return { assets: [{ uri: copy.uri, name: copy.name }] };
  });
  system.status = 'granted';

  await launchWith([]);
  await go('/backup/import');
  await press(byId('import-pick'));
  fireEvent.changeText(await byId('import-secret'), 'correct horse');
  expect(cached()).toEqual(['picked']);
  await press(byId('import-open'));
  await press(byId('import-confirm'));
  await waitFor(() => expect(cached()).toEqual([]));
  await waitFor(() => expect([...system.pending.keys()]).toEqual([id]));
  expect(system.pending.get(id).content).toMatchObject({ body: 'Bed A2', interruptionLevel: 'timeSensitive' });
});

test('when the page turns mid-word, its field gives up the keyboard and keeps the half word', async () => {
  const { ids } = await launchWith(PATIENTS);
  await openFirstPatient();
  await typeProblem('Hyperka');
  const { focus, blur } = TextInput.prototype;
  await waitFor(() => expect(focus.mock.contexts.at(-1)?.props['aria-label']).toBe('Problems'));
  const field = focus.mock.contexts.at(-1);
  for (const method of [focus, blur]) method.mockClear();

  await press(byId('seen-next'));
  await showsPatient('Ben Okafor');
  await waitFor(() => expect(blur.mock.contexts.includes(field)).toBe(true));
  expect(focus).not.toHaveBeenCalled();
  expect(screen.queryByDisplayValue('Hyperka')).toBeNull();
  await go(`/patient/${ids[0]}`);
  await screen.findByText('Hyperka');
});

test('a tree that is built again saves its text, and leaves no sheet over the closed notebook', async () => {
  await launchWith(PATIENTS);
  await openFirstPatient();
  await typeProblem('Hyperkalaemia');
  await press(byId('follow-up-new'));
  await byId('follow-up-text');
  await quit();

  await launch();
  expect(screen.queryByTestId('follow-up-text')).toBeNull();
  await act(async () => router.navigate('/'));
  await openFirstPatient();
  await screen.findByText('Hyperkalaemia');
});

test('in a new time zone the app reloads, but not from under a form', async () => {
  const { areaId } = await launchWith(PATIENTS);
  await openFirstPatient();
  await leaveAndReturn();
  await go(`/area/${areaId}/new-patient`);
  await getCalendars.withImplementation(
    () => [{ timeZone: 'Asia/Riyadh' }],
    async () => {
      await leaveAndReturn();
      await screen.findByText(en.common.zoneChanged);
      expect(reloadAppAsync).not.toHaveBeenCalled();
      await act(async () => router.back());
      await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
    },
  );
});

test('only a swipe from the edge goes back', async () => {
  await launchWith(PATIENTS);
  await openFirstPatient();
  expect(screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.fullScreenSwipeEnabled).toBe('false');
});

test('the recovery key is copied as a secret', async () => {
  await launchWith([]);
  await go('/settings');
  await press(screen.findByText(en.settings.newKey.label));
  await press(en.lock.recoveryKey.copy);
  expect(RoundbookDevice.copySecret).toHaveBeenCalledWith(expect.stringMatching(/^(\w{4}-){5}\w{4}$/), 120);
  expect(setStringAsync).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('saving a timed follow-up leads to the setting for exact alarms', async () => {
    await launchWith(PATIENTS);
    await openFirstPatient();
    await press(byId('follow-up-new'));
    fireEvent.changeText(await byId('follow-up-text'), 'Repeat K');
    await press(byId('due-inOneHour'));
    await press(en.followUps.reminders.inexact.action);
    expect(RoundbookDevice.openExactAlarmSettings).toHaveBeenCalledTimes(1);
  });

  test('Back takes one layer at a time, and nothing from beneath the lock', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    const back = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    const question = () => screen.queryByText(en.common.discard.title);
    await launchWith(PATIENTS, setPin);
    await type('PIN', '1234');
    await openFirstPatient();
    await press(byId('follow-up-new'));
    fireEvent.changeText(await byId('follow-up-text'), 'Repeat K');
    await back();
    expect(question()).toBeOnTheScreen();

    await back();
    expect(question()).toBeNull();

    await leaveAndReturn();
    await back();
    await type('PIN', '1234');
    expect(await byId('follow-up-text')).toHaveDisplayValue('Repeat K');
    expect(question()).toBeNull();

    await back();
    await press(en.common.discard.confirm);
    await showsPatient('Amina Haddad');
    await back();
    await screen.findAllByTestId('patient-row');
    await back();
    await byId('area-row');

    await go('/settings');
    await press(screen.findByText(en.settings.newKey.label));
    await screen.findByLabelText('PIN');
    await back();
    await screen.findByText(en.settings.newKey.label);
    await back();
    await byId('area-row');
    expect(exitApp).not.toHaveBeenCalled();
    await back();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}
