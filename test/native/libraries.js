// Stands in for the native side of each device library. Import it before the adapters.
// expo-file-system runs on the in-memory disk that it ships for tests.
import { AppState } from 'react-native';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  reloadAppAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(() => [{ timeZone: 'America/New_York' }]),
}));

jest.mock('../../modules/roundbook-device', () => ({
  RoundbookDevice: {
    noBackupFolder: jest.fn(() => 'file:///mock/document/No%20Backup/'),
    copySecret: jest.fn(async () => undefined),
    ...require('react-native').Platform.select({
      ios: { excludeFromBackup: jest.fn() },
      android: { canScheduleExactAlarms: jest.fn(() => false), openExactAlarmSettings: jest.fn() },
    }),
  },
}));

jest.mock('@op-engineering/op-sqlite', () => require('./op-sqlite'));
jest.mock('react-native-nitro-modules', () => require('./nitro-crypto'));
jest.mock('react-native-quick-base64', () => require('base64-js'));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  require('./date-dialogs').dialogModule('date'),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  require('./date-dialogs').dialogModule('time'),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
jest.mock('expo-notifications', () => require('./notifications'));

jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = require('node:crypto');
  return { getRandomBytesAsync: jest.fn(async (count) => new Uint8Array(randomBytes(count))), randomUUID };
});

jest.mock('expo-secure-store', () => {
  const items = new Map();
  // On Android a full disk goes unnoticed by a write, which stays in memory, and fails any deletion.
  const disk = { full: false };
  return {
    disk,
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    getItemAsync: jest.fn(async (name) => items.get(name) ?? null),
    setItemAsync: jest.fn(async (name, value) => {
      if (!/^[\w.-]+$/.test(name)) throw new Error('Invalid key provided to SecureStore');
      items.set(name, value);
    }),
    deleteItemAsync: jest.fn(async (name) => {
      items.delete(name);
      if (disk.full) throw new Error('Could not delete the item from SecureStore');
    }),
  };
});

jest.mock('expo-local-authentication', () => ({
  hasHardwareAsync: jest.fn(async () => true),
  isEnrolledAsync: jest.fn(async () => true),
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => undefined),
  enableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () => undefined,
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'roundbook', version: '2.1.0' } },
}));
jest.mock('expo-clipboard', () => ({
  StringFormat: { HTML: 'html' },
  getStringAsync: jest.fn(),
  setStringAsync: jest.fn(async () => true),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const stateListeners = new Set();
AppState.currentState = 'active';
AppState.addEventListener = (_event, listener) => {
  stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
};

export function changeAppState(state) {
  AppState.currentState = state;
  for (const listener of [...stateListeners]) listener(state);
}
