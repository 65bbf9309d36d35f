import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { usePorts } from '@/ports/use-ports';
import { ALWAYS_LTR } from '@/text/direction';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { Agreement } from './Agreement';
import { StepScreen } from './StepScreen';
import { useTask } from './use-task';

interface Props {
  recoveryKey: string;
  eyebrow?: string;
  confirmLabel: string;
  /** Stores the key. Until then it opens nothing. */
  onConfirm(): Promise<void>;
  onBack(): void;
  children?: ReactNode;
}

export function RecoveryKeyStep({ recoveryKey, eyebrow, confirmLabel, onConfirm, onBack, children }: Props): ReactNode {
  const { recoveryKey: words, failed } = useWords().lock;
  const { clipboard } = usePorts();
  const saving = useTask();
  const copying = useTask();
  const [copied, setCopied] = useState(false);
  const [kept, setKept] = useState(false);
  const groups = recoveryKey.split('-');

  const actions = (
    <>
      {saving.failed && <Banner tint="danger" title={failed} />}
      <Agreement label={words.kept} checked={kept} onChange={setKept} />
      <Button label={confirmLabel} disabled={!kept} busy={saving.busy} onPress={() => saving.run(onConfirm)} />
    </>
  );
  return (
    <StepScreen
      icon={KeyRound}
      eyebrow={eyebrow}
      title={words.title}
      message={words.message}
      onBack={() => !saving.busy && onBack()}
      actions={actions}
    >
      {children}
      <Card className="items-center gap-3">
        <Text testID="recovery-key" variant="large" align="center" style={{ ...ALWAYS_LTR, letterSpacing: 1.5 }}>
          {`${groups.slice(0, 3).join('  ')}\n${groups.slice(3).join('  ')}`}
        </Text>
        <Button
          small
          look="tinted"
          icon={copied ? Check : Copy}
          label={copied ? words.copied : words.copy}
          onPress={() => copying.run(() => clipboard.writeSecret(recoveryKey).then(() => setCopied(true)))}
        />
        {copied && (
          <Text variant="caption" tone="soft" align="center">
            {words.copyExpires}
          </Text>
        )}
      </Card>
      {copying.failed && <Banner tint="danger" title={words.copyFailed} />}
      <Banner tint="warn" {...words.shownOnce} />
    </StepScreen>
  );
}
