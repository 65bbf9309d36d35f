import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Reminder, ReminderPermission, RemindersPort } from '@/ports/reminders';
import { RoundbookDevice } from '../../modules/roundbook-device';

const CHANNEL = 'follow-ups';
const ANDROID = Platform.OS === 'android';

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const alerts = !request.content.data?.reworded;
    return { shouldShowBanner: alerts, shouldShowList: true, shouldPlaySound: alerts, shouldSetBadge: false };
  },
});

async function createChannel(name: string): Promise<void> {
  if (!ANDROID) return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

async function permission(): Promise<ReminderPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!ANDROID) return status === 'undetermined' ? 'unasked' : status;
  // Android says "denied" before it has asked. The channel is made just before asking, so it tells the two apart.
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL);
  if (status !== 'granted') return canAskAgain && !channel ? 'unasked' : 'denied';
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
}

const isExact = (): boolean => RoundbookDevice.canScheduleExactAlarms?.() ?? true;

async function arm({ id, dueAt, title, body }: Reminder): Promise<void> {
  // iOS drops the milliseconds, and refuses a time that has passed.
  const date = Math.ceil(Date.parse(dueAt) / 1000) * 1000;
  if (date <= Date.now()) return Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS gives a trigger back as an interval, so the time also travels as data.
    content: { title, body, sound: true, interruptionLevel: 'timeSensitive', data: { dueAt } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
  });
}

function reminderOf({ identifier, content }: Notifications.NotificationRequest): Reminder {
  return { id: identifier, dueAt: String(content.data?.dueAt), title: content.title ?? '', body: content.body ?? '' };
}

let armedAsExact: boolean | undefined;

/**
 * Android drops alarms at a force stop while the library still lists them, and leaves them inexact once exact ones
 * are allowed. So they are set again at each launch, and when that setting changes.
 */
async function rearm(listed: Reminder[]): Promise<void> {
  const exact = isExact();
  if (armedAsExact === exact) return;
  for (const reminder of listed) if (Date.parse(reminder.dueAt) > Date.now()) await arm(reminder);
  armedAsExact = exact;
}

export const reminders: RemindersPort = {
  permission,
  async requestPermission(channelName) {
    await createChannel(channelName);
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return permission();
  },
  isExact: async () => isExact(),
  openSettings: async (page) =>
    page === 'exact-alarms' ? RoundbookDevice.openExactAlarmSettings?.() : Linking.openSettings(),
  async scheduled() {
    const listed = (await Notifications.getAllScheduledNotificationsAsync()).map(reminderOf);
    if (ANDROID) await rearm(listed);
    return listed;
  },
  onShow: async () => (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => reminderOf(request)),
  async reword({ id, dueAt, title, body }) {
    // With no time it shows at once, in place of the one with the same identifier.
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: false, data: { dueAt, reworded: true } },
      trigger: ANDROID ? { channelId: CHANNEL } : null,
    });
  },
  async schedule(reminder, channelName) {
    await createChannel(channelName);
    await arm(reminder);
  },
  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  onOpen(listener) {
    function report(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      // Or the next listener would be told of the same tap.
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
