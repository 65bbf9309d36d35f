import type { Href } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import type { Drafts } from '@/autosave/drafts';
import type { Opening } from '@/db/open-notebook';
import type { Session } from '@/db/use-session';
import { closePrompt } from '@/lock/use-prompt';
import { usePorts } from '@/ports/use-ports';
import { loadDisplay } from '@/preferences/display-actions';
import { withdrawQuestion } from '@/ui/overlays/confirm';
import { closeSheet } from '@/ui/overlays/sheet';
import { shutDown, startAfterSetup, startUp } from './start-up';

const HOMES = { 'first-run': '/welcome', recovery: '/recovery' } as const;

type Progress = { retries: number } & ({ starting: true } | { starting: false; opening: Opening; landing: Href });

const AT_LAUNCH: Progress = { starting: true, retries: 0 };

/**
 * What is open, or will be once the steps under way have ended. It outlasts the tree, which Android builds again in the
 * same JavaScript when the text size or the language changes.
 */
let lastOpening: Promise<Opening | undefined> = Promise.resolve(undefined);

function closeOverlays(): void {
  closePrompt();
  closeSheet();
  withdrawQuestion();
}

/** The session is null while the app starts. `displayKnown` says when it can first be painted in the right colours. */
export function useStartUp(drafts: Drafts): { session: Session | null; displayKnown: boolean } {
  const ports = usePorts();
  const [displayKnown, setDisplayKnown] = useState(false);
  const [progress, setProgress] = useState(AT_LAUNCH);

  // An effect, so that the previous notebook's screens have gone before it closes.
  useEffect(() => {
    async function start(previous: Opening | undefined): Promise<Opening> {
      drafts.discard();
      await shutDown(previous);
      const opening = await startUp(ports);
      // Start-up may have just deleted the preferences along with everything else.
      if (opening.phase === 'first-run') await loadDisplay(ports.keyStore);
      setProgress({ starting: false, opening, landing: '/', retries: progress.retries });
      return opening;
    }
    if (!progress.starting) return;
    void loadDisplay(ports.keyStore).then(() => setDisplayKnown(true));
    lastOpening = lastOpening.then(start);
  }, [ports, drafts, progress]);

  useEffect(() => {
    async function stop(opening: Opening | undefined): Promise<undefined> {
      await drafts.flush();
      drafts.discard();
      await shutDown(opening);
    }
    return () => {
      closeOverlays();
      lastOpening = lastOpening.then(stop);
      // Fast Refresh runs this and keeps the tree.
      setProgress({ ...AT_LAUNCH });
    };
  }, [drafts]);

  const session = useMemo((): Session | null => {
    if (progress.starting) return null;
    const { opening, retries } = progress;
    return {
      opening,
      retries,
      home: opening.phase === 'ready' ? progress.landing : HOMES[opening.phase],
      async enter(notebook, landing) {
        const entered = startAfterSetup(notebook);
        lastOpening = entered;
        setProgress({ starting: false, opening: await entered, landing, retries: 0 });
      },
      restart() {
        closeOverlays();
        const next = { starting: true, retries: opening.phase === 'recovery' ? retries + 1 : 0 } as const;
        setProgress((now) => (now.starting ? now : next));
      },
    };
  }, [progress]);

  return { session, displayKnown };
}
