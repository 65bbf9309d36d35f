import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import type { DevicePort } from '@/ports/device';

const systemZone = (): string | null => getCalendars()[0].timeZone;
/** Hermes reads the zone once, and React Native never has it read again. */
const zoneAtLaunch = systemZone();

export const device: DevicePort = {
  appVersion: Constants.expoConfig?.version ?? '',
  languages: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  region: () => getLocales()[0].regionCode,
  hasChangedZone: () => systemZone() !== zoneAtLaunch,
  reload: () => reloadAppAsync(),
};
