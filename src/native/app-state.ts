import { AppState, type AppStateStatus } from 'react-native';
import type { AppPresence, AppStatePort } from '@/ports/app-state';

/** Early in a launch the state is unknown, and the app stays covered. */
const presenceOf = (status: AppStateStatus): AppPresence =>
  status === 'active' || status === 'background' ? status : 'inactive';

export const appState: AppStatePort = {
  current: () => presenceOf(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => listener(presenceOf(status)));
    return () => subscription.remove();
  },
};
