import { useRef, useState } from 'react';

interface Task {
  /** Does nothing while earlier work is still running. */
  run(work: () => unknown): Promise<void>;
  busy: boolean;
  failed: boolean;
}

/** For work whose failure is shown in place, because the lock and its prompts cover toasts. */
export function useTask(): Task {
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');
  const running = useRef(false);

  async function run(work: () => unknown): Promise<void> {
    if (running.current) return;
    running.current = true;
    setStatus('busy');
    try {
      await work();
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
    running.current = false;
  }

  return { run, busy: status === 'busy', failed: status === 'failed' };
}
