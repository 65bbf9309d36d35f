import KeyRound from 'lucide-react-native/icons/key-round';
import { useRef, useState, type ReactNode } from 'react';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { usePorts } from '@/ports/use-ports';
import { useAbsences } from '@/ports/use-presence';
import { changeSettings } from '@/preferences/settings-queries';
import { isRecoveryKey } from '@/secrets/recovery-key';
import { ALWAYS_LTR } from '@/text/direction';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/forms/Field';
import { useIsWide } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { NewPin } from './NewPin';
import { withPin } from './pin';
import { StepScreen } from './StepScreen';
import { useTask } from './use-task';

interface Props {
  onPassed(): void;
  onBack(): void;
}

/** The recovery key lets nobody through until a new PIN is stored. */
export function ForgotPin(props: Props): ReactNode {
  // Otherwise whoever picks the phone up next could read the key, or choose the PIN.
  return <KeyThenPin key={useAbsences()} {...props} />;
}

function KeyThenPin({ onPassed, onBack }: Props): ReactNode {
  const { crypto } = usePorts();
  const notebook = useNotebook();
  const [proven, setProven] = useState(false);

  async function replacePin(pin: string): Promise<void> {
    await changeSettings(notebook, await withPin(crypto, pin));
    onPassed();
  }

  if (proven) return <NewPin onChosen={replacePin} onBack={onBack} />;
  return <RecoveryKeyEntry onPassed={() => setProven(true)} onBack={onBack} />;
}

function RecoveryKeyEntry({ onPassed, onBack }: Props): ReactNode {
  const { lock, common } = useWords();
  const ports = usePorts();
  const wide = useIsWide();
  const task = useTask();
  const typed = useRef('');
  const [refused, setRefused] = useState(false);

  const submit = (): Promise<void> =>
    task.run(async () => ((await isRecoveryKey(ports, typed.current)) ? onPassed() : setRefused(true)));

  const refusal = refused ? lock.forgot.wrongKey : undefined;
  return (
    <StepScreen
      // On a phone the keyboard needs the room.
      icon={wide ? KeyRound : undefined}
      title={lock.forgot.title}
      message={lock.forgot.message}
      onBack={onBack}
      actions={<Button label={common.continue} busy={task.busy} onPress={submit} />}
    >
      <TextField
        autoFocus
        label={lock.recoveryKey.label}
        error={task.failed ? lock.failed : refusal}
        style={ALWAYS_LTR}
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="done"
        onSubmitEditing={submit}
        onChangeText={(text) => {
          typed.current = text;
          setRefused(false);
        }}
      />
      <Text variant="caption" tone="faint">
        {lock.forgot.withoutKey}
      </Text>
    </StepScreen>
  );
}
