import type { ClockPort } from '@/ports/clock';
import { useDevice, usePresence } from './simulated-device';

export const clock: ClockPort = {
  now: () => new Date(Date.now() + useDevice.getState().clockOffsetMs),
  elapsed: () => performance.now(),
};

export function setClockOffset(clockOffsetMs: number): void {
  useDevice.setState({ clockOffsetMs });
  // The app reads the clock again whenever it is told that it is in front.
  if (usePresence.getState().presence === 'active') usePresence.setState({ presence: 'active' });
}
