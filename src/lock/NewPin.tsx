import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { PIN_DIGITS } from './pin';
import { PinPad } from './PinPad';
import { StepScreen } from './StepScreen';

/** Takes a new PIN twice. */
export function NewPin({ onChosen, onBack }: { onChosen(pin: string): unknown; onBack(): void }): ReactNode {
  const words = useWords().lock.newPin;
  const [first, setFirst] = useState<string | null>(null);
  const [differed, setDiffered] = useState(false);

  if (first === null) {
    return (
      <StepScreen
        centred
        icon={LockKeyhole}
        title={words.title}
        message={words.message(PIN_DIGITS.min, PIN_DIGITS.max)}
        onBack={onBack}
      >
        <PinPad key="first" error={differed ? words.differed : undefined} onSubmit={setFirst} />
      </StepScreen>
    );
  }

  function startAgain(becauseTheyDiffer: boolean): void {
    setDiffered(becauseTheyDiffer);
    setFirst(null);
  }

  return (
    <StepScreen centred icon={LockKeyhole} {...words.repeat} onBack={() => startAgain(false)}>
      <PinPad
        key="second"
        length={first.length}
        onSubmit={(pin) => (pin === first ? onChosen(pin) : startAgain(true))}
      />
    </StepScreen>
  );
}
