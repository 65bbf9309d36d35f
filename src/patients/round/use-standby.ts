import { startTransition, useEffect, useState } from 'react';
import { whenIdle } from '@/ui/when-idle';
import { useReadPagesAhead } from '../page/use-page-content';
import { nextToSee } from './round-place';

/** Lets the list settle first. */
const DELAY_MS = 50;

export interface Standby {
  id: string;
  /** False for the page that has just closed, which is dropped with its caret and its scroll position. */
  drawn: boolean;
}

/** The patient whose page waits out of sight while no page is open. */
export function useStandby(
  listed: readonly string[],
  seenIds: ReadonlySet<string>,
  openId: string | undefined,
): Standby | undefined {
  const [lastOpenId, setLastOpenId] = useState<string>();
  const [drawnId, setDrawnId] = useState<string>();
  if (openId && openId !== lastOpenId) setLastOpenId(openId);
  if (openId && drawnId) setDrawnId(undefined);

  const likelyId = openId ? undefined : nextToSee(listed, seenIds, lastOpenId);
  const readPagesAhead = useReadPagesAhead();
  useEffect(() => {
    if (!likelyId) return;
    return whenIdle(DELAY_MS, async () => {
      await readPagesAhead([likelyId]);
      startTransition(() => setDrawnId(likelyId));
    });
  }, [likelyId, readPagesAhead]);

  const id = drawnId ?? lastOpenId;
  return id && listed.includes(id) ? { id, drawn: id === drawnId } : undefined;
}
