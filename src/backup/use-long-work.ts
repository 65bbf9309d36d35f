import { useEffect, useRef, useState } from 'react';
import type { ReportProgress } from '@/backup-file/progress';
import { usePorts } from '@/ports/use-ports';

const REDRAW_MS = 80;

export interface LongWork {
  /** Null while nothing is running. */
  running: { label: string; fraction: number } | null;
  /** Gives undefined if the user cancelled or left, or if other work is running. Any other failure rejects. */
  run<Result>(label: string, work: (report: ReportProgress) => Promise<Result>): Promise<Result | undefined>;
  cancel(): void;
}

/** Runs one piece of long work at a time, with the screen kept on. Show it with `LongWorkView`. */
export function useLongWork(): LongWork {
  const { clock, keepAwake } = usePorts();
  const [running, setRunning] = useState<LongWork['running']>(null);
  const job = useRef<{ cancelled: boolean }>(null);

  function cancel(): void {
    if (job.current) job.current.cancelled = true;
  }

  useEffect(() => cancel, []);

  const run: LongWork['run'] = async (label, work) => {
    if (job.current) return undefined;
    const started = (job.current = { cancelled: false });
    const release = keepAwake.hold();
    let drawnAt = clock.elapsed();
    setRunning({ label, fraction: 0 });
    try {
      return await work(async (fraction) => {
        if (clock.elapsed() - drawnAt >= REDRAW_MS) {
          setRunning({ label, fraction });
          // A native call may resolve without leaving the JavaScript thread, so only a timer lets a tap through.
          await new Promise((resume) => setTimeout(resume));
          drawnAt = clock.elapsed();
        }
        if (started.cancelled) throw new Error('Cancelled');
      });
    } catch (error) {
      if (started.cancelled) return undefined;
      throw error;
    } finally {
      release();
      job.current = null;
      setRunning(null);
    }
  };

  return { running, run, cancel };
}
