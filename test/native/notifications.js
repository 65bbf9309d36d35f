// expo-notifications, with the ways in which its two platforms differ.
import { Platform } from 'react-native';

const ANDROID = Platform.OS === 'android';

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const system = {};

export function reinstall() {
  const status = ANDROID ? 'denied' : 'undetermined';
  Object.assign(system, { status, answer: 'granted', channel: null, pending: new Map(), shown: new Map(), tap: null });
}
reinstall();

export function tap(identifier) {
  system.tap = { notification: { request: { identifier } } };
  system.onTap?.(system.tap);
}

export const setNotificationHandler = (handler) => (system.handler = handler);
export const setNotificationChannelAsync = async (id, channel) => (system.channel = { id, ...channel });
export const getNotificationChannelAsync = async () => system.channel;
export const getPermissionsAsync = async () => ({ status: system.status, canAskAgain: true });

export async function requestPermissionsAsync() {
  if (!ANDROID || system.channel) system.status = system.answer;
}

export const scheduleNotificationAsync = jest.fn(async (request) => {
  if (!request.trigger?.date) return void system.shown.set(request.identifier, request);
  if (request.trigger.date <= Date.now()) throw new Error('The time interval must be greater than 0');
  system.pending.set(request.identifier, request);
});
export const getAllScheduledNotificationsAsync = async () =>
  [...system.pending.values()].map((request) => ({ ...request, trigger: { type: 'timeInterval' } }));
export const cancelScheduledNotificationAsync = async (id) => void system.pending.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => system.pending.clear();
export const getPresentedNotificationsAsync = async () => [...system.shown.values()].map((request) => ({ request }));
export const dismissNotificationAsync = async (id) => void system.shown.delete(id);
export const dismissAllNotificationsAsync = async () => system.shown.clear();

export const getLastNotificationResponse = () => system.tap;
export const clearLastNotificationResponse = () => (system.tap = null);
export function addNotificationResponseReceivedListener(listener) {
  system.onTap = listener;
  return { remove: () => (system.onTap = null) };
}
