import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { PrivacyPort } from '@/ports/privacy';

const FULL_BLUR = 1;
let windows = 0;

export const privacy: PrivacyPort = {
  async blockCapture() {
    // Android can start the app again in a new window with the same JavaScript, and the library skips a key it has seen.
    if (Platform.OS === 'android') return preventScreenCaptureAsync(`window-${++windows}`);
    await enableAppSwitcherProtectionAsync(FULL_BLUR);
    // Always the default key: a second one can black out the screen on iOS.
    await preventScreenCaptureAsync();
  },
};
