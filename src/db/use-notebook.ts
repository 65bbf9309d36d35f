import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import type { Notebook, Reader } from './notebook';
import type { Topic } from './topics';

export const NotebookContext = createContext<Notebook | null>(null);

export function useNotebook(): Notebook {
  const notebook = useContext(NotebookContext);
  if (!notebook) throw new Error('No notebook is open');
  return notebook;
}

interface LiveQuery<Data, Selected> {
  key: readonly unknown[];
  read(reader: Reader): PromiseLike<Data>;
  topics?: readonly Topic[];
  enabled?: boolean;
  select?(data: Data): Selected;
  /** Shows the last key's result while the next loads. Never for a key that names a patient. */
  keepPrevious?: boolean;
}

/** A cached read that is refreshed by each write that concerns it. */
export function useLiveQuery<Data, Selected = Data>(query: LiveQuery<Data, Selected>): UseQueryResult<Selected> {
  const notebook = useNotebook();
  return useQuery({
    queryKey: query.key,
    queryFn: () => notebook.read(query.read),
    meta: { topics: query.topics },
    enabled: query.enabled,
    select: query.select,
    placeholderData: query.keepPrevious ? keepPreviousData : undefined,
  });
}
