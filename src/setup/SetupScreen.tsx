import { useState, type ReactNode } from 'react';
import { useSession } from '@/db/use-session';
import { useWords } from '@/i18n/use-words';
import { RecoveryKeyStep } from '@/lock/RecoveryKeyStep';
import { usePorts } from '@/ports/use-ports';
import { newRecoveryKey } from '@/secrets/recovery-key';
import { Banner } from '@/ui/Banner';
import { LockStep } from './LockStep';
import { NoticeStep } from './NoticeStep';
import { setUpNotebook, type LockChoice } from './set-up-notebook';

const STEPS = ['notice', 'lock', 'key'] as const;

export type SetupPurpose = 'start-empty' | 'restore';

/** The recovery screen gives both: there the user has already chosen, and can go back. */
interface Props {
  purpose?: SetupPurpose;
  onBack?(): void;
}

export function SetupScreen({ purpose: given, onBack }: Props): ReactNode {
  const words = useWords().setup;
  const ports = usePorts();
  const session = useSession();
  const [step, setStep] = useState<(typeof STEPS)[number]>('notice');
  const [accepted, setAccepted] = useState(false);
  const [restoring, setRestoring] = useState(false);
  const [lock, setLock] = useState<LockChoice>();
  const [recoveryKey, setRecoveryKey] = useState('');
  const eyebrow = words.step(STEPS.indexOf(step) + 1, STEPS.length);

  function acceptNotice(purpose: SetupPurpose): void {
    setRestoring(purpose === 'restore');
    setStep('lock');
  }

  async function showKey(): Promise<void> {
    // Going back a step keeps the key, which may already be on paper.
    if (!recoveryKey) setRecoveryKey(await newRecoveryKey(ports));
    setStep('key');
  }

  async function finish(): Promise<void> {
    await session.enter(await setUpNotebook(ports, { recoveryKey, lock }), restoring ? '/backup/import' : '/');
  }

  switch (step) {
    case 'notice':
      return (
        <NoticeStep
          eyebrow={eyebrow}
          accepted={accepted}
          onAccept={setAccepted}
          onContinue={() => acceptNotice(given ?? 'start-empty')}
          onRestore={given ? undefined : () => acceptNotice('restore')}
          onBack={onBack}
        />
      );
    case 'lock':
      return (
        <LockStep
          eyebrow={eyebrow}
          choice={lock}
          onChange={setLock}
          onContinue={showKey}
          onBack={() => setStep('notice')}
        />
      );
    case 'key':
      return (
        <RecoveryKeyStep
          eyebrow={eyebrow}
          recoveryKey={recoveryKey}
          confirmLabel={restoring ? words.finishAndRestore : words.finish}
          onConfirm={finish}
          onBack={() => setStep('lock')}
        >
          {restoring && <Banner {...words.backupKeepsItsKey} />}
        </RecoveryKeyStep>
      );
  }
}
