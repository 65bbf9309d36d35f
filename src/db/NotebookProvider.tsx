import { notifyManager, QueryClient, QueryClientProvider, type Query } from '@tanstack/react-query';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import type { Notebook } from './notebook';
import { concerns, type Topic } from './topics';
import { NotebookContext } from './use-notebook';

// With the default timer, a tick would miss the frame in which it is tapped.
notifyManager.setScheduler(queueMicrotask);

/** An unused read is collected soon, since its timer can hold its text even after the cache has been cleared. */
const QUERY_DEFAULTS = { networkMode: 'always', staleTime: Infinity, gcTime: 10_000, retry: false } as const;

export function NotebookProvider({
  notebook,
  children,
}: {
  notebook: Notebook | null;
  children: ReactNode;
}): ReactNode {
  const [cache] = useState(() => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }));

  useLayoutEffect(() => {
    if (!notebook) return;
    const unsubscribe = notebook.onChange((changed) => {
      const predicate = (query: Query): boolean => concerns(changed, query.meta?.topics as Topic[] | undefined);
      // An outdated result is dropped, not kept for later: an editor that opened on it would save old text over new.
      cache.removeQueries({ predicate: (query) => query.getObserversCount() === 0 && predicate(query) });
      return cache.invalidateQueries({ predicate });
    });
    return () => {
      unsubscribe();
      cache.clear();
    };
  }, [notebook, cache]);

  return (
    <NotebookContext value={notebook}>
      <QueryClientProvider client={cache}>{children}</QueryClientProvider>
    </NotebookContext>
  );
}
