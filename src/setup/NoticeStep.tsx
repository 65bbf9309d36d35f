import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { Agreement } from '@/lock/Agreement';
import { StepScreen } from '@/lock/StepScreen';
import { LanguageSwitch } from '@/preferences/LanguageSwitch';
import { Button } from '@/ui/Button';
import { useIsWide } from '@/ui/layout';
import { Notice } from './Notice';

interface Props {
  eyebrow: string;
  accepted: boolean;
  onAccept(accepted: boolean): void;
  onContinue(): void;
  onRestore?(): void;
  onBack?(): void;
}

export function NoticeStep({ accepted, onAccept, onContinue, onRestore, ...step }: Props): ReactNode {
  const { setup, common } = useWords();

  const actions = (
    <>
      <Agreement label={setup.accept} hint={onRestore && setup.acceptFirst} checked={accepted} onChange={onAccept} />
      <Button label={common.continue} disabled={!accepted} onPress={onContinue} />
      {onRestore && <Button small look="plain" label={setup.restore} disabled={!accepted} onPress={onRestore} />}
    </>
  );
  return (
    <StepScreen
      {...step}
      {...setup.welcome}
      icon={useIsWide() ? NotebookPen : undefined}
      corner={<LanguageSwitch />}
      actions={actions}
    >
      <Notice />
    </StepScreen>
  );
}
