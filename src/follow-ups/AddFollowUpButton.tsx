import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import type { Patient } from '@/db/schema';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { BarButton } from '@/ui/BarButton';
import { askNewFollowUp } from './follow-up-actions';

export function AddFollowUpButton({ patient }: { patient: Pick<Patient, 'id' | 'name' | 'bed'> }): ReactNode {
  const { followUps } = useWords();
  const notebook = useNotebook();
  return (
    <BarButton
      testID="follow-up-new"
      icon={ListPlus}
      label={followUps.new}
      aria-label={followUps.newLabel}
      onPress={() => askNewFollowUp(notebook, patient)}
    />
  );
}
