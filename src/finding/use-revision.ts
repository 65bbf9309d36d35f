import { useIsFocused } from 'expo-router';
import { useEffect, useReducer, useRef } from 'react';
import { concerns } from '@/db/topics';
import { useNotebook } from '@/db/use-notebook';

/** Longer than the gap between two autosaves, so that no search runs while text is being typed. */
const QUIET_MS = 1500;

/**
 * A number that changes after the notebook has, while this screen is in view, and a way to change it. A live query
 * won't do for long work, since every save waits for the live queries that it concerns.
 */
export function useRevision(): [revision: number, renew: () => void] {
  const notebook = useNotebook();
  const focused = useIsFocused();
  const [revision, renew] = useReducer((count: number) => count + 1, 0);
  const outdated = useRef(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function catchUp(): void {
      if (!focused || !outdated.current) return;
      outdated.current = false;
      renew();
    }
    catchUp();
    const unsubscribe = notebook.onChange((topics) => {
      outdated.current = true;
      clearTimeout(timer);
      timer = setTimeout(catchUp, concerns(topics, ['roster']) ? 0 : QUIET_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [notebook, focused]);

  return [revision, renew];
}
