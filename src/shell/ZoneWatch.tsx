import { useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { useDrafts } from '@/autosave/use-drafts';
import { useNotebook } from '@/db/use-notebook';
import { currentWords } from '@/i18n/use-words';
import { usePrompt } from '@/lock/use-prompt';
import { usePorts } from '@/ports/use-ports';
import { useOpenQuestion } from '@/ui/overlays/confirm';
import { useOpenSheet } from '@/ui/overlays/sheet';
import { showToast } from '@/ui/overlays/toast';

/** These hold no work that isn't autosaved. Any other route may hold a form or a file. */
const RESTING_ROUTES = new Set([
  '(tabs)',
  'area/[areaId]/index',
  'area/[areaId]/patient/[patientId]',
  'patient/[patientId]/index',
]);

interface Routes {
  routes: readonly { name: string; state?: Routes }[];
}

function isResting({ routes }: Routes): boolean {
  return routes.every(({ name, state }) => RESTING_ROUTES.has(name) || (!!state && isResting(state)));
}

function hasOverlay(): boolean {
  return !!(useOpenSheet.getState().sheet ?? useOpenQuestion.getState().question ?? usePrompt.getState().prompt);
}

/** Reloads the app once the device is in another time zone, at the first return or move that would lose no work. */
export function ZoneWatch(): null {
  const { appState, device } = usePorts();
  const navigation = useNavigationContainerRef();
  const notebook = useNotebook();
  const drafts = useDrafts();

  useEffect(() => {
    const isIdle = (): boolean => navigation.isReady() && isResting(navigation.getRootState()) && !hasOverlay();

    async function reloadIfIdle(): Promise<boolean> {
      // Reading waits for the writes that are under way.
      const idle = isIdle() && (await drafts.flush()) && (await notebook.read(async () => isIdle()));
      if (idle) await device.reload();
      return idle;
    }

    async function followZone(): Promise<void> {
      if (!device.hasChangedZone() || (await reloadIfIdle().catch(() => false))) return;
      showToast(currentWords().common.zoneChanged, { failure: true });
    }

    const subscriptions = [
      appState.subscribe((presence) => presence === 'active' && followZone()),
      navigation.addListener('state', followZone),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [appState, device, drafts, navigation, notebook]);
  return null;
}
