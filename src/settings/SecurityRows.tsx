import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import type { Settings } from '@/db/schema';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { FaceUnlockRow } from '@/lock/FaceUnlockRow';
import { AUTO_LOCK_SECONDS } from '@/lock/lock-rules';
import { NewPin } from '@/lock/NewPin';
import { WITHOUT_PIN, withPin } from '@/lock/pin';
import { RecoveryKeyStep } from '@/lock/RecoveryKeyStep';
import { openPrompt } from '@/lock/use-prompt';
import { useRequirePin } from '@/lock/use-require-pin';
import { usePorts } from '@/ports/use-ports';
import { changeSettings, readSettings } from '@/preferences/settings-queries';
import { newRecoveryKey, storeRecoveryVerifier } from '@/secrets/recovery-key';
import { Banner } from '@/ui/Banner';
import { Row, RowGroup, SwitchRow } from '@/ui/lists/Rows';
import { choose } from '@/ui/overlays/menu';
import { showToast } from '@/ui/overlays/toast';

export function SecurityRows({ settings }: { settings: Settings }): ReactNode {
  const { lockEnabled, biometricEnabled, autoLockSeconds } = settings;
  const words = useWords().settings;
  const ports = usePorts();
  const notebook = useNotebook();
  const requirePin = useRequirePin();
  const afterPin = (action: () => Promise<unknown>) => async (): Promise<unknown> => (await requirePin()) && action();

  async function storePin(pin: string): Promise<void> {
    await changeSettings(notebook, await withPin(ports.crypto, pin));
    showToast(lockEnabled ? words.pinChanged : words.lock.turnedOn);
  }

  const choosePin = (): Promise<boolean> =>
    openPrompt((complete, cancel) => <NewPin onChosen={(pin) => storePin(pin).then(complete)} onBack={cancel} />);

  /** Whoever passes the prompt through Forgot PIN has just chosen a new one. */
  async function changePin(): Promise<unknown> {
    const { pinSalt } = await notebook.read(readSettings);
    return pinSalt === settings.pinSalt ? choosePin() : showToast(words.pinChanged);
  }

  async function turnLockOff(): Promise<void> {
    await changeSettings(notebook, WITHOUT_PIN);
    showToast(words.lock.turnedOff);
  }

  async function chooseDelay(): Promise<void> {
    const seconds = await choose<number>({
      title: words.autoLock.label,
      subtitle: words.autoLock.hint,
      options: AUTO_LOCK_SECONDS.map((value) => ({ value, label: words.autoLock.delay(value / 60) })),
      selected: autoLockSeconds,
    });
    if (seconds !== undefined) await changeSettings(notebook, { autoLockSeconds: seconds });
  }

  async function replaceRecoveryKey(): Promise<void> {
    const key = await newRecoveryKey(ports);
    const replaced = await openPrompt((complete, cancel) => (
      <RecoveryKeyStep
        recoveryKey={key}
        confirmLabel={words.newKey.confirm}
        onConfirm={() => storeRecoveryVerifier(ports, key).then(complete)}
        onBack={cancel}
      >
        <Banner {...words.newKey.olderBackups} />
      </RecoveryKeyStep>
    ));
    showToast(replaced ? words.newKey.replaced : words.newKey.unchanged);
  }

  return (
    <RowGroup title={words.groups.security}>
      <SwitchRow
        icon={LockKeyhole}
        label={words.lock.label}
        detail={lockEnabled ? words.lock.on : words.lock.off}
        value={lockEnabled}
        onChange={afterPin(lockEnabled ? turnLockOff : choosePin)}
      />
      <FaceUnlockRow
        value={biometricEnabled}
        hasPin={lockEnabled}
        authorise={requirePin}
        onChange={(on) => changeSettings(notebook, { biometricEnabled: on })}
      />
      {lockEnabled && (
        <Row
          icon={Timer}
          label={words.autoLock.label}
          detail={words.autoLock.delay(autoLockSeconds / 60)}
          onPress={afterPin(chooseDelay)}
        />
      )}
      {lockEnabled && <Row icon={RectangleEllipsis} label={words.changePin} onPress={afterPin(changePin)} />}
      <Row
        icon={KeyRound}
        label={words.newKey.label}
        detail={words.newKey.detail}
        onPress={afterPin(replaceRecoveryKey)}
      />
    </RowGroup>
  );
}
