import type { BiometricsPort } from '@/ports/biometrics';
import { useDevice, usePresence } from './simulated-device';

const PROMPT_MS = 150;

export const biometrics: BiometricsPort = {
  isAvailable: async () => useDevice.getState().face !== 'unavailable',
  async authenticate() {
    if (useDevice.getState().face === 'unavailable') return false;
    // Face ID makes an iOS app inactive while its prompt shows.
    usePresence.setState({ presence: 'inactive' });
    await new Promise((resolve) => setTimeout(resolve, PROMPT_MS));
    if (usePresence.getState().presence === 'background') return false;
    usePresence.setState({ presence: 'active' });
    return useDevice.getState().face === 'match';
  },
};
