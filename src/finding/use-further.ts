import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { reachesFurther, type Further, type Progress } from './further-matches';

/** Long enough for the exact matches to be drawn first, and for a quick typist's next key. */
const PAUSE_MS = 120;

export type FurtherState<Patient> = Further<Patient> & { failed?: boolean };

const NOTHING: Further<never> = { similar: [], inRecord: [], done: true };
const NOTHING_YET: Further<never> = { ...NOTHING, done: false };

/** Runs `search` once typing pauses, and again when `revision` changes. The next key stops it. */
export function useFurther<Patient>(
  query: string,
  search: (progress: Progress<Patient>) => Promise<void>,
  revision?: unknown,
): FurtherState<Patient> {
  const [last, setLast] = useState<{ query: string; found: FurtherState<Patient> }>();
  const run = useLatestCallback(search);

  useEffect(() => {
    if (!reachesFurther(query)) return;
    const stopper = new AbortController();
    const { signal } = stopper;
    const report = (found: FurtherState<Patient>): void =>
      // When the same search is run again, its rows stay until all of the new ones are known.
      setLast((before) => (before?.query === query && before.found.done && !found.done ? before : { query, found }));
    const fail = (): unknown => signal.aborted || report({ ...NOTHING, failed: true });
    const timer = setTimeout(() => run({ signal, report }).catch(fail), PAUSE_MS);
    return () => {
      clearTimeout(timer);
      stopper.abort();
    };
  }, [query, revision, run]);

  if (!reachesFurther(query)) return NOTHING;
  if (last?.query === query) return last.found;
  // Rows don't blink at each further letter of a word.
  return last && query.startsWith(last.query) ? { ...last.found, done: false } : NOTHING_YET;
}
