import { useEffect } from 'react';
import { useDrafts } from '@/autosave/use-drafts';
import { finishErasure } from '@/db/deletion';
import { useNotebook } from '@/db/use-notebook';
import { usePorts } from '@/ports/use-ports';

/** Rebuilds a large notebook after a deletion while nobody waits for it, and only once every draft is saved. */
export function BackgroundErasure(): null {
  const notebook = useNotebook();
  const drafts = useDrafts();
  const { appState } = usePorts();
  useEffect(
    () =>
      appState.subscribe(async (presence) => {
        if (presence === 'background' && (await drafts.flush())) await finishErasure(notebook);
      }),
    [appState, drafts, notebook],
  );
  return null;
}
