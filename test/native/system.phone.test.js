import { changeAppState } from './libraries';
import { setImmediate } from 'node:timers/promises';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';
import { AndroidImportance, reinstall, scheduleNotificationAsync, system, tap } from 'expo-notifications';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AccessibilityInfo, Linking, Platform, Share } from 'react-native';
import { appState } from '@/native/app-state';
import { biometrics } from '@/native/biometrics';
import { clipboard } from '@/native/clipboard';
import { clock } from '@/native/clock';
import { device } from '@/native/device';
import { keepAwake } from '@/native/keep-awake';
import { privacy } from '@/native/privacy';
import { reminders } from '@/native/reminders';
import { screenReader } from '@/native/screen-reader';
import { share } from '@/native/share';
import { RoundbookDevice } from '../../modules/roundbook-device';

const ANDROID = Platform.OS === 'android';

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
  reinstall();
});

describe('reminders', () => {
  const due = { id: 'a', dueAt: '2099-01-07T09:00:00.000Z', title: 'Follow-up due', body: 'Bed 4' };

  test.each(['granted', 'denied'])('permission is unasked until it is %s', async (answer) => {
    system.answer = answer;
    expect(await reminders.permission()).toBe('unasked');
    expect(await reminders.requestPermission('Follow-ups')).toBe(answer);
    expect(await reminders.permission()).toBe(answer);
  });

  test('one is scheduled for each id, reads back as it was given, and shows while the app is open', async () => {
    await reminders.schedule(due, 'Follow-ups');
    await reminders.schedule({ ...due, body: '' }, 'Follow-ups');
    expect(await reminders.scheduled()).toEqual([{ ...due, body: '' }]);
    const { trigger } = system.pending.get('a');
    expect(trigger).toMatchObject({ type: 'date', date: Date.parse(due.dueAt) });
    if (ANDROID) expect(system.channel).toMatchObject({ id: trigger.channelId, name: 'Follow-ups' });
    const [request] = system.pending.values();
    expect(await system.handler.handleNotification({ request })).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  test('a time that has passed is not scheduled, and replaces the one before', async () => {
    await reminders.schedule(due, 'Follow-ups');
    await reminders.schedule({ ...due, dueAt: '2020-01-07T09:00:00.000Z' }, 'Follow-ups');
    expect(await reminders.scheduled()).toEqual([]);
  });

  test('a reminder on show is reworded in place, with no banner or sound', async () => {
    const reminder = { id: 'a', dueAt: '2027-01-07T14:00:00.000Z', title: 'Follow-up due', body: 'Bed B7' };
    system.shown.set('a', { identifier: 'a', content: { ...reminder, body: 'Bed A1' } });
    await reminders.reword(reminder);
    expect(await reminders.onShow()).toEqual([reminder]);
    expect(await system.handler.handleNotification({ request: system.shown.get('a') })).toMatchObject({
      shouldShowList: true,
      shouldShowBanner: false,
      shouldPlaySound: false,
    });
  });

  test('cancelling and clearing also take away what is already shown', async () => {
    for (const id of ['a', 'b']) await reminders.schedule({ ...due, id }, 'Follow-ups');
    system.shown.set('a', {}).set('c', {});
    await reminders.cancel('a');
    expect([...system.pending.keys(), ...system.shown.keys()]).toEqual(['b', 'c']);
    await reminders.clear();
    expect([...system.pending.keys(), ...system.shown.keys()]).toEqual([]);
  });

  test('each tap is reported once, the one that launched the app included', () => {
    const opened = jest.fn();
    tap('launch');
    const stop = reminders.onOpen(opened);
    tap('later');
    stop();
    reminders.onOpen(opened)();
    expect(opened.mock.calls).toEqual([['launch'], ['later']]);
  });

  test('the user can be led to the setting that holds reminders back', async () => {
    await reminders.openSettings('notifications');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(await reminders.isExact()).toBe(!ANDROID);
    await reminders.openSettings('exact-alarms');
    if (ANDROID) expect(RoundbookDevice.openExactAlarmSettings).toHaveBeenCalledTimes(1);
  });

  if (ANDROID) {
    test('a silenced channel counts as denied', async () => {
      await reminders.requestPermission('Follow-ups');
      system.channel.importance = AndroidImportance.NONE;
      expect(await reminders.permission()).toBe('denied');
    });

    test('alarms are set again, once, when exact ones are allowed', async () => {
      await reminders.scheduled();
      await reminders.schedule(due, 'Follow-ups');
      RoundbookDevice.canScheduleExactAlarms.mockReturnValueOnce(true).mockReturnValueOnce(true);
      await reminders.scheduled();
      await reminders.scheduled();
      expect(scheduleNotificationAsync).toHaveBeenCalledTimes(2);
    });
  }
});

describe('face unlock', () => {
  const prompt = { message: 'Unlock', cancelLabel: 'Use PIN' };

  test("one prompt shows at a time, and never offers the phone's passcode", async () => {
    expect(await Promise.all([biometrics.authenticate(prompt), biometrics.authenticate(prompt)])).toEqual([true, true]);
    expect(authenticateAsync.mock.calls).toMatchObject([
      [{ promptMessage: 'Unlock', cancelLabel: 'Use PIN', disableDeviceFallback: true }],
    ]);
  });

  test('a cancel, an error and a phone with no face enrolled all fall back to the PIN', async () => {
    authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
    expect(await biometrics.authenticate(prompt)).toBe(false);
    authenticateAsync.mockRejectedValueOnce(new Error('No activity'));
    expect(await biometrics.authenticate(prompt)).toBe(false);
    expect(await biometrics.isAvailable()).toBe(true);
    isEnrolledAsync.mockResolvedValueOnce(false);
    expect(await biometrics.isAvailable()).toBe(false);
  });
});

test('capture is blocked under one key with the switcher blurred on iOS, and afresh for each Android window', async () => {
  await privacy.blockCapture();
  await privacy.blockCapture();
  expect(new Set(preventScreenCaptureAsync.mock.calls.map(([key]) => key)).size).toBe(ANDROID ? 2 : 1);
  expect(enableAppSwitcherProtectionAsync.mock.lastCall).toEqual(ANDROID ? undefined : [1]);
});

test('a screen reader is never sent to a view that has gone meanwhile', () => {
  jest.useFakeTimers();
  for (const stays of [false, true]) {
    const view = { isConnected: true };
    screenReader.focus(view);
    view.isConnected = stays;
    jest.runAllTimers();
  }
  expect(AccessibilityInfo.sendAccessibilityEvent.mock.calls).toEqual([[{ isConnected: true }, 'focus']]);
});

test('an app state that is not known counts as inactive', () => {
  const heard = [];
  const stop = appState.subscribe((presence) => heard.push(presence));
  ['unknown', 'active', 'inactive', 'background'].forEach(changeAppState);
  stop();
  changeAppState('active');
  expect(heard).toEqual(['inactive', 'active', 'inactive', 'background']);
  expect(appState.current()).toBe('active');
});

test('winding the wall clock back leaves elapsed time running', () => {
  jest.useFakeTimers();
  const before = clock.elapsed();
  jest.setSystemTime(0);
  jest.advanceTimersByTime(5000);
  expect([clock.now().getTime(), clock.elapsed() - before]).toEqual([5000, 5000]);
});

test('each hold on the screen is released alone, and a refused one does no harm', async () => {
  const release = keepAwake.hold();
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('No activity'));
  keepAwake.hold();
  release();
  await setImmediate();
  const [first, second] = activateKeepAwakeAsync.mock.calls;
  expect(first).not.toEqual(second);
  expect(deactivateKeepAwake.mock.calls).toEqual([first]);
});

test('text goes to the share sheet and the clipboard, and a refused copy is an error', async () => {
  const shareText = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await share.text('K 5.9');
  expect(shareText).toHaveBeenCalledWith({ message: 'K 5.9' });

  getStringAsync.mockResolvedValueOnce('Bed 4');
  expect(await clipboard.read()).toBe('Bed 4');
  await clipboard.readHtml();
  expect(getStringAsync).toHaveBeenLastCalledWith({ preferredFormat: 'html' });
  await clipboard.write('K 5.9');
  expect(setStringAsync).toHaveBeenCalledWith('K 5.9');
  setStringAsync.mockResolvedValueOnce(false);
  await expect(clipboard.write('K 5.9')).rejects.toThrow('refused');
});

test('the version, languages and region come from the build and the phone', () => {
  expect([device.appVersion, device.languages(), device.region()]).toEqual(['2.1.0', ['en'], 'US']);
});
