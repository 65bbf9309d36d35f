import { keepPreviousData, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import type { Notebook, Reader } from './notebook';
import type { Topic } from './topics';

export const NotebookContext = createContext<Notebook | null>(null);

export function useNotebook(): Notebook {
  const notebook = useContext(NotebookContext);
  if (!notebook) throw new Error('No notebook is open');
  return notebook;
}

export interface LiveQuery<Data, Selected = Data> {
  key: readonly unknown[];
  read(reader: Reader): PromiseLike<Data>;
  topics?: readonly Topic[];
  enabled?: boolean;
  select?(data: Data): Selected;
  /** Shows the last key's result while the next loads. Never for a key that names a patient. */
  keepPrevious?: boolean;
}

function cacheEntry<Data>(notebook: Notebook, { key, read, topics }: Omit<LiveQuery<Data>, 'select'>) {
  return { queryKey: key, queryFn: () => notebook.read(read), meta: { topics } };
}

/** A cached read that is refreshed by each write that concerns it. */
export function useLiveQuery<Data, Selected = Data>(query: LiveQuery<Data, Selected>): UseQueryResult<Selected> {
  const notebook = useNotebook();
  return useQuery({
    ...cacheEntry(notebook, query),
    enabled: query.enabled,
    select: query.select,
    placeholderData: query.keepPrevious ? keepPreviousData : undefined,
  });
}

/** Fills the cache with a read that is likely to be wanted next. It stays until a write outdates it. */
export function useReadAhead(): <Data>(query: LiveQuery<Data>) => Promise<void> {
  const notebook = useNotebook();
  const cache = useQueryClient();
  return (query) => cache.prefetchQuery({ ...cacheEntry(notebook, query), gcTime: Infinity });
}
