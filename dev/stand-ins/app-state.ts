import type { AppStatePort } from '@/ports/app-state';
import { usePresence } from './simulated-device';

document.addEventListener('visibilitychange', () => {
  usePresence.setState({ presence: document.visibilityState === 'hidden' ? 'background' : 'active' });
});

export const appState: AppStatePort = {
  current: () => usePresence.getState().presence,
  subscribe: (listener) => usePresence.subscribe(({ presence }) => listener(presence)),
};
