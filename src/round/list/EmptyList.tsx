import { router } from 'expo-router';
import Bed from 'lucide-react-native/icons/bed';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ScreenBody } from '@/ui/Screen';

export function EmptyList({ areaId }: { areaId: string }): ReactNode {
  const { list, form } = useWords().patients;
  return (
    <ScreenBody>
      <EmptyState icon={Bed} {...list.empty}>
        <Button
          testID="list-import"
          icon={ClipboardPaste}
          label={list.import}
          onPress={() => router.push(`/area/${areaId}/import`)}
        />
        <Button
          look="secondary"
          icon={Plus}
          label={form.add}
          onPress={() => router.push(`/area/${areaId}/new-patient`)}
        />
      </EmptyState>
    </ScreenBody>
  );
}
