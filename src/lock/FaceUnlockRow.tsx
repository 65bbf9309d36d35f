import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { usePorts } from '@/ports/use-ports';
import { SwitchRow } from '@/ui/lists/Rows';
import { showToast } from '@/ui/overlays/toast';
import { askFace } from './lock-store';
import { useFaceAvailable } from './use-face-available';

interface Props {
  value: boolean;
  hasPin: boolean;
  /** Asked before anything changes. */
  authorise?(): Promise<boolean>;
  onChange(value: boolean): unknown;
}

/** Turning it on tries it once, so the system asks for its permission here and not at a bedside. */
export function FaceUnlockRow({ value, hasPin, authorise, onChange }: Props): ReactNode {
  const words = useWords();
  const { face } = words.lock;
  const ports = usePorts();
  const unavailable = useFaceAvailable() === false;
  const obstacle = (unavailable && face.unavailable) || (!hasPin && face.needsPin);

  async function change(on: boolean): Promise<void> {
    if (authorise && !(await authorise())) return;
    if (on && !(await askFace(ports, words))) showToast(face.notRecognised, { failure: true });
    else await onChange(on);
  }

  return (
    <SwitchRow
      icon={ScanFace}
      label={face.label}
      detail={obstacle || face.detail}
      disabled={!!obstacle && !value}
      value={value}
      onChange={change}
    />
  );
}
