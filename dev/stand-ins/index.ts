import { TextInput } from 'react-native';
import type { Ports } from '@/ports';
import { expo } from '../../app.json';
import { appState } from './app-state';
import { biometrics } from './biometrics';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { webCrypto } from './crypto';
import { database } from './database';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { keyStore } from './key-store';
import { LayoutRoot } from './LayoutRoot';
import { print } from './print';
import { reminders } from './reminders';
import { share } from './share';
import { useLastAction } from './simulated-device';

export const browserPorts: Ports = {
  appState,
  biometrics,
  clipboard,
  clock,
  controls: { DatePicker, SheetTextInput: TextInput },
  crypto: webCrypto,
  database,
  device: {
    appVersion: expo.version,
    languages: () => navigator.languages.map((tag) => tag.split('-')[0]!),
    region: () => /-([A-Z]{2})\b/.exec(navigator.language)?.[1] ?? null,
    // A browser's `Date` follows the system.
    hasChangedZone: () => false,
    reload: async () => location.reload(),
  },
  files,
  keepAwake: {
    hold() {
      useLastAction.setState({ action: 'Screen kept awake' });
      return () => useLastAction.setState({ action: '' });
    },
  },
  keyStore,
  layout: { Root: LayoutRoot },
  print,
  // A page has no way to stop screenshots.
  privacy: { blockCapture: async () => undefined },
  reminders,
  // A page can't tell whether a screen reader is on, and its alerts and statuses are spoken unasked.
  screenReader: {
    isOn: async () => false,
    announce: () => undefined,
    focus: (view) => (view as unknown as HTMLElement).focus({ preventScroll: true }),
  },
  share,
};
