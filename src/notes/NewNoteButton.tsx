import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { usePorts } from '@/ports/use-ports';
import { BarButton } from '@/ui/BarButton';

/** The id is made here and travels in the route, so that an editor that is drawn again continues the same note. */
export function useStartNote(patientId: string): () => void {
  const { crypto } = usePorts();
  return () => router.push(`/patient/${patientId}/note/${crypto.newId()}`);
}

export function NewNoteButton({ patientId }: { patientId: string }): ReactNode {
  const { notes } = useWords();
  return (
    <BarButton
      testID="note-new"
      icon={PenLine}
      label={notes.new}
      aria-label={notes.newLabel}
      onPress={useStartNote(patientId)}
    />
  );
}
