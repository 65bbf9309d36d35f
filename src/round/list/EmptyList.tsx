import Bed from 'lucide-react-native/icons/bed';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ScreenBody } from '@/ui/Screen';

export function EmptyList({ onImport, onAdd }: Record<'onImport' | 'onAdd', () => unknown>): ReactNode {
  const { list, form } = useWords().patients;
  return (
    <ScreenBody>
      <EmptyState icon={Bed} {...list.empty}>
        <Button testID="list-import" icon={ClipboardPaste} label={list.import} onPress={onImport} />
        <Button look="secondary" icon={Plus} label={form.add} onPress={onAdd} />
      </EmptyState>
    </ScreenBody>
  );
}
