import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwakePort } from '@/ports/keep-awake';

let holds = 0;

// Android refuses both calls while it has no activity, and then there is no screen to keep on.
const ignore = (): void => undefined;

export const keepAwake: KeepAwakePort = {
  hold() {
    const tag = `hold-${++holds}`;
    const activated = activateKeepAwakeAsync(tag).catch(ignore);
    return () => void activated.then(() => deactivateKeepAwake(tag)).catch(ignore);
  },
};
