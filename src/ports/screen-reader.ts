import type { View } from 'react-native';

export interface ScreenReaderPort {
  isOn(): Promise<boolean>;
  /** Speaks once the current speech has ended. */
  announce(message: string): void;
  /** Of several requests in quick succession, the last one wins. */
  focus(view: View): void;
}
