import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { FaceUnlockRow } from '@/lock/FaceUnlockRow';
import { NewPin } from '@/lock/NewPin';
import { StepScreen } from '@/lock/StepScreen';
import { Button } from '@/ui/Button';
import { RowGroup, SwitchRow } from '@/ui/lists/Rows';
import type { LockChoice } from './set-up-notebook';

interface Props {
  eyebrow: string;
  choice: LockChoice | undefined;
  onChange(choice: LockChoice | undefined): void;
  onContinue(): unknown;
  onBack(): void;
}

export function LockStep({ choice, onChange, onContinue, ...step }: Props): ReactNode {
  const { setup, settings, common } = useWords();
  const [choosing, setChoosing] = useState(false);

  function keepPin(pin: string): void {
    onChange({ pin, faceUnlock: false });
    setChoosing(false);
  }

  if (choosing) return <NewPin onChosen={keepPin} onBack={() => setChoosing(false)} />;

  const actions = choice ? (
    <Button label={common.continue} onPress={onContinue} />
  ) : (
    <>
      <Button label={setup.setPin} onPress={() => setChoosing(true)} />
      <Button small look="plain" label={setup.skipPin} onPress={onContinue} />
    </>
  );
  return (
    <StepScreen {...step} {...setup.lock} icon={ShieldCheck} actions={actions}>
      <RowGroup>
        <SwitchRow
          icon={LockKeyhole}
          label={settings.lock.label}
          detail={choice ? settings.lock.on : settings.lock.off}
          value={!!choice}
          onChange={(on) => (on ? setChoosing(true) : onChange(undefined))}
        />
        <FaceUnlockRow
          hasPin={!!choice}
          value={!!choice?.faceUnlock}
          onChange={(faceUnlock) => onChange(choice && { ...choice, faceUnlock })}
        />
      </RowGroup>
    </StepScreen>
  );
}
