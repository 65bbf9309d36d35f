import type { Notebook } from '@/db/notebook';
import { openNotebook, recoveryFrom, type Opening } from '@/db/open-notebook';
import { NO_LOCK } from '@/lock/lock-rules';
import { guardNotebook, tellLock } from '@/lock/lock-store';
import type { Ports } from '@/ports';
import { finishDeletion, slotsToDelete } from '@/settings/delete-all';

/** Finds the app's phase, and sets the lock to match before any screen is drawn. It never rejects. */
export async function startUp(ports: Ports): Promise<Opening> {
  return underLock(await openOrDelete(ports));
}

export function startAfterSetup(notebook: Notebook): Promise<Opening> {
  return underLock({ phase: 'ready', notebook }, 'set-up');
}

/** A notebook that won't close is left behind all the same. */
export async function shutDown(opening: Opening | undefined): Promise<void> {
  if (opening?.phase === 'ready') await opening.notebook.close().catch(() => undefined);
}

async function openOrDelete(ports: Ports): Promise<Opening> {
  const [opening, slots] = await Promise.all([openNotebook(ports), slotsToDelete(ports).catch(() => null)]);
  if (slots === 0) return opening;
  await shutDown(opening);
  // A deletion that can't be ruled out would later take new work with it.
  if (slots === null) return { phase: 'recovery', problem: 'unavailable' };
  try {
    await finishDeletion(ports, slots);
    return { phase: 'first-run' };
  } catch {
    return { phase: 'recovery', problem: 'half-deleted' };
  }
}

async function underLock(opening: Opening, how: 'opened' | 'set-up' = 'opened'): Promise<Opening> {
  try {
    if (opening.phase === 'ready') await guardNotebook(opening.notebook, how);
    else tellLock({ type: 'opened', policy: NO_LOCK });
    return opening;
  } catch (error) {
    await shutDown(opening);
    return underLock(recoveryFrom(error));
  }
}
