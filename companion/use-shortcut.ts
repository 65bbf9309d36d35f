import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Runs `action` for a matching key press anywhere on the page. */
export function useShortcut(matches: (event: KeyboardEvent) => boolean, action: () => unknown): void {
  const handle = useLatestCallback((event: KeyboardEvent) => {
    if (!matches(event)) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    window.addEventListener('keydown', handle);
    return () => window.removeEventListener('keydown', handle);
  }, [handle]);
}
