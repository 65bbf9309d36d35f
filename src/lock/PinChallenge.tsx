import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { useSettings } from '@/preferences/use-settings';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { ForgotPin } from './ForgotPin';
import type { CornerKey } from './Keypad';
import { pinLength, type StoredPin } from './pin';
import { PinPad } from './PinPad';
import { StepScreen } from './StepScreen';
import { usePinGuard } from './use-pin-guard';

interface Props {
  title: string;
  message: string;
  corner?: CornerKey;
  onPassed(): void;
  onBack?(): void;
}

/** The one way in which the PIN is asked for, at the lock and before a sensitive action. */
export function PinChallenge(props: Props): ReactNode {
  const settings = useSettings();
  const [forgotten, setForgotten] = useState(false);
  if (forgotten) return <ForgotPin onPassed={props.onPassed} onBack={() => setForgotten(false)} />;
  return (
    <Loaded query={settings}>
      {(stored) => <PinEntry {...props} stored={stored} onForgot={() => setForgotten(true)} />}
    </Loaded>
  );
}

function PinEntry({
  stored,
  corner,
  onPassed,
  onForgot,
  ...heading
}: Props & { stored: StoredPin; onForgot(): void }): ReactNode {
  const words = useWords().lock;
  const { check, triesLeft, waitSeconds } = usePinGuard(stored);
  const [wrong, setWrong] = useState(false);
  if (wrong && waitSeconds > 0) setWrong(false);

  async function submit(pin: string): Promise<void> {
    const verdict = await check(pin);
    setWrong(verdict === 'wrong');
    if (verdict === 'right') onPassed();
  }

  const forgot = <Button small look="plain" label={words.forgot.action} onPress={onForgot} />;
  return (
    <StepScreen centred icon={LockKeyhole} {...heading} wayOut={forgot}>
      <PinPad
        length={pinLength(stored)}
        corner={corner}
        error={wrong ? words.wrongPin(triesLeft) : undefined}
        wait={waitSeconds > 0 ? words.wait(waitSeconds) : undefined}
        onSubmit={submit}
      />
    </StepScreen>
  );
}
