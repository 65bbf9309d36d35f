import { useStore } from 'zustand';
import type { LockState } from './lock-rules';
import { lockStore } from './lock-store';

export function useLock<Value>(select: (state: LockState) => Value): Value {
  return useStore(lockStore, select);
}
