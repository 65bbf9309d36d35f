import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';
import type { BiometricsPort } from '@/ports/biometrics';

let openPrompt: Promise<boolean> | null = null;

export const biometrics: BiometricsPort = {
  isAvailable: async () => (await hasHardwareAsync()) && isEnrolledAsync(),
  authenticate({ message, cancelLabel }) {
    // A prompt changes the app's state, which must not start a second one.
    openPrompt ??= authenticateAsync({
      promptMessage: message,
      cancelLabel,
      // The phone's passcode would bypass our PIN.
      disableDeviceFallback: true,
      fallbackLabel: '',
      requireConfirmation: false,
    })
      .then(({ success }) => success)
      .catch(() => false)
      .finally(() => (openPrompt = null));
    return openPrompt;
  },
};
