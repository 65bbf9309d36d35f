import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import type { DevicePort } from '@/ports/device';

export const device: DevicePort = {
  appVersion: Constants.expoConfig?.version ?? '',
  languages: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  region: () => getLocales()[0].regionCode,
};
