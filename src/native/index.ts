import { createElement } from 'react';
import type { Ports } from '@/ports';
import { appState } from './app-state';
import { biometrics } from './biometrics';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { deviceCrypto } from './crypto';
import { database } from './database';
import { DatePicker } from './date-picker/DatePicker';
import { device } from './device';
import { files } from './files';
import { keepAwake } from './keep-awake';
import { keyStore } from './key-store';
import { LayoutRoot } from './LayoutRoot';
import { print } from './print';
import { privacy } from './privacy';
import { reminders } from './reminders';
import { screenReader } from './screen-reader';
import { share } from './share';
import { SheetTextInput } from './SheetTextInput';

export const devicePorts: Ports = {
  appState,
  biometrics,
  clipboard,
  clock,
  // Wrapped, so that the sheet library loads with the first sheet and not at start-up.
  controls: { DatePicker, SheetTextInput: (props) => createElement(SheetTextInput, props) },
  crypto: deviceCrypto,
  database,
  device,
  files,
  keepAwake,
  keyStore,
  layout: { Root: LayoutRoot },
  print,
  privacy,
  reminders,
  screenReader,
  share,
};
