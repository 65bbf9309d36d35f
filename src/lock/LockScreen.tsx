import ScanFace from 'lucide-react-native/icons/scan-face';
import { useContext, useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useDrafts } from '@/autosave/use-drafts';
import { useWords } from '@/i18n/use-words';
import { usePorts } from '@/ports/use-ports';
import { useHardwareBack } from '@/ui/navigation';
import { withdrawDestructive } from '@/ui/overlays/Overlays';
import { askFace, tellLock } from './lock-store';
import { PinChallenge } from './PinChallenge';
import { useFaceAvailable } from './use-face-available';
import { useLock } from './use-lock';
import { PinGuardContext } from './use-pin-guard';

export function LockScreen(): ReactNode {
  const words = useWords();
  const ports = usePorts();
  const drafts = useDrafts();
  const guard = useContext(PinGuardContext);
  const faceAvailable = useFaceAvailable();
  const faceEnabled = useLock(({ policy }) => policy.biometricEnabled);
  const faceDue = useLock(({ face, covered }) => face === 'due' && !covered);

  // Android's back button would otherwise close the sheet or screen beneath.
  useHardwareBack(true, () => undefined);

  useEffect(() => {
    Keyboard.dismiss();
    void drafts.flush();
    withdrawDestructive();
  }, [drafts]);

  const tryFace = useLatestCallback(async () => (await askFace(ports, words)) && guard?.forgive());
  useEffect(() => {
    if (faceDue) void tryFace();
  }, [faceDue, tryFace]);

  const faceKey = { label: words.lock.face.action, icon: ScanFace, onPress: tryFace };
  return (
    <PinChallenge
      {...words.lock.locked}
      corner={faceEnabled && faceAvailable ? faceKey : undefined}
      onPassed={() => tellLock({ type: 'pin-accepted' })}
    />
  );
}
