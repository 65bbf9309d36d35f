import type { AppStatePort } from './app-state';
import type { BiometricsPort } from './biometrics';
import type { ClipboardPort } from './clipboard';
import type { ClockPort } from './clock';
import type { ControlsPort } from './controls';
import type { CryptoPort } from './crypto';
import type { DatabasePort } from './database';
import type { DevicePort } from './device';
import type { FilesPort } from './files';
import type { KeepAwakePort } from './keep-awake';
import type { KeyStorePort } from './key-store';
import type { LayoutPort } from './layout';
import type { PrintPort } from './print';
import type { PrivacyPort } from './privacy';
import type { RemindersPort } from './reminders';
import type { ScreenReaderPort } from './screen-reader';
import type { SharePort } from './share';

/** Everything that the app needs from the device. An entry point hands it in. */
export interface Ports {
  appState: AppStatePort;
  biometrics: BiometricsPort;
  clipboard: ClipboardPort;
  clock: ClockPort;
  controls: ControlsPort;
  crypto: CryptoPort;
  database: DatabasePort;
  device: DevicePort;
  files: FilesPort;
  keepAwake: KeepAwakePort;
  keyStore: KeyStorePort;
  layout: LayoutPort;
  print: PrintPort;
  privacy: PrivacyPort;
  reminders: RemindersPort;
  screenReader: ScreenReaderPort;
  share: SharePort;
}

export type StoragePorts = Pick<Ports, 'database' | 'keyStore' | 'crypto' | 'clock'>;
