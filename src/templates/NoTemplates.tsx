import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ScreenBody } from '@/ui/Screen';
import { askForNewTemplate, askToRestoreDefaults } from './template-actions';

export function NoTemplates(): ReactNode {
  const words = useWords().templates;
  const notebook = useNotebook();
  return (
    <ScreenBody>
      <EmptyState icon={FileText} {...words.empty}>
        <Button label={words.restore.action} onPress={() => askToRestoreDefaults(notebook, [])} />
        <Button look="secondary" label={words.new} onPress={() => askForNewTemplate(notebook)} />
      </EmptyState>
    </ScreenBody>
  );
}
