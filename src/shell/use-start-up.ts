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

type Progress = { starting: true; previous?: Opening } | { starting: false; opening: Opening; landing: Href };

/** The session is null while the app starts. `displayKnown` says when it can first be painted in the right colours. */
export function useStartUp(drafts: Drafts): { session: Session | null; displayKnown: boolean } {
  const ports = usePorts();
  const [displayKnown, setDisplayKnown] = useState(false);
  const [progress, setProgress] = useState<Progress>({ starting: true });

  // An effect, so that the previous notebook's screens have gone before it closes.
  useEffect(() => {
    async function start(previous: Opening | undefined): Promise<void> {
      void loadDisplay(ports.keyStore).then(() => setDisplayKnown(true));
      drafts.discard();
      await shutDown(previous);
      const opening = await startUp(ports);
      // Start-up may have just deleted the preferences along with everything else.
      if (opening.phase === 'first-run') await loadDisplay(ports.keyStore);
      setProgress({ starting: false, opening, landing: '/' });
    }
    if (progress.starting) void start(progress.previous);
  }, [ports, drafts, progress]);

  const session = useMemo((): Session | null => {
    if (progress.starting) return null;
    const { opening } = progress;
    return {
      opening,
      home: opening.phase === 'ready' ? progress.landing : HOMES[opening.phase],
      enter: async (notebook, landing) =>
        setProgress({ starting: false, opening: await startAfterSetup(notebook), landing }),
      restart() {
        closePrompt();
        closeSheet();
        withdrawQuestion();
        setProgress((now) => (now.starting ? now : { starting: true, previous: now.opening }));
      },
    };
  }, [progress]);

  return { session, displayKnown };
}
