import type { Settings } from '@/db/schema';
import type { AppPresence } from '@/ports/app-state';

export const AUTO_LOCK_SECONDS = [0, 60, 300] as const;

/** Some face prompts pause the app, and answer a moment before it resumes. */
const FACE_RESUME_MS = 2000;

type LockPolicy = Pick<Settings, 'lockEnabled' | 'biometricEnabled' | 'autoLockSeconds'>;

/** Both clocks, in milliseconds. The user can wind the first, and the second may stop while the device sleeps. */
export interface Moment {
  wall: number;
  elapsed: number;
}

export interface LockState {
  policy: LockPolicy;
  locked: boolean;
  /** Until the first unlock there is no work to keep, so no screen is mounted. */
  everUnlocked: boolean;
  covered: boolean;
  away: { since: Moment; graceMs: number } | null;
  face: 'idle' | 'due' | 'asking';
}

export type LockEvent =
  | { type: 'opened' | 'set-up' | 'policy-changed'; policy: LockPolicy }
  | { type: 'presence'; presence: AppPresence; at: Moment }
  | { type: 'face-answered'; recognised: boolean; at: Moment }
  | { type: 'face-asked' | 'pin-accepted' | 'lock-now' };

export const NO_LOCK: LockPolicy = { lockEnabled: false, biometricEnabled: false, autoLockSeconds: 0 };

export const AT_LAUNCH: LockState = {
  policy: NO_LOCK,
  locked: true,
  everUnlocked: false,
  covered: true,
  away: null,
  face: 'idle',
};

export function nextLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case 'opened': {
      const fresh: LockState = { ...state, policy: event.policy, everUnlocked: false, face: 'idle' };
      return event.policy.lockEnabled ? lock(fresh) : unlock(fresh);
    }
    case 'set-up':
      // Any PIN was typed a moment ago.
      return unlock({ ...state, policy: event.policy });
    case 'policy-changed':
      return { ...(event.policy.lockEnabled ? state : unlock(state)), policy: event.policy };
    case 'presence':
      if (event.presence === 'inactive') return { ...state, covered: true };
      return event.presence === 'background' ? leave(state, event.at) : resume(state, event.at);
    case 'lock-now':
      // The user is still looking at the phone, so a face prompt would undo it.
      return state.policy.lockEnabled ? { ...state, locked: true } : state;
    case 'pin-accepted':
      return unlock(state);
    case 'face-asked':
      return { ...state, face: 'asking' };
    case 'face-answered':
      if (state.face !== 'asking') return state;
      if (!event.recognised) return { ...state, face: 'idle' };
      return { ...unlock(state), away: state.away && { since: event.at, graceMs: FACE_RESUME_MS } };
  }
}

function lock(state: LockState): LockState {
  // A prompt that pauses the app must not start another.
  const offerFace = state.policy.biometricEnabled && state.face !== 'asking';
  return { ...state, locked: true, face: offerFace ? 'due' : state.face };
}

function unlock(state: LockState): LockState {
  return { ...state, locked: false, everUnlocked: true, face: 'idle' };
}

function leave(state: LockState, at: Moment): LockState {
  const { lockEnabled, autoLockSeconds } = state.policy;
  const left = { ...state, covered: true, away: state.away ?? { since: at, graceMs: 0 } };
  return lockEnabled && (state.locked || autoLockSeconds === 0) ? lock(left) : left;
}

/** Timers stop in the background, so the delay is judged on return. */
function resume(state: LockState, at: Moment): LockState {
  const { policy, away, locked } = state;
  const back = { ...state, covered: false, away: null };
  if (!away || locked || !policy.lockEnabled) return back;
  const wall = at.wall - away.since.wall;
  const awayMs = Math.max(wall, at.elapsed - away.since.elapsed);
  return wall < 0 || awayMs >= Math.max(policy.autoLockSeconds * 1000, away.graceMs) ? lock(back) : back;
}
