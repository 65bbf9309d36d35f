import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { LIMITS } from '@/text/limits';
import { Text } from '@/ui/Text';
import { useSaveStatus } from './use-drafts';

export function SaveStatusLabel({
  draftKey,
  limit = LIMITS.longText,
}: {
  draftKey: string;
  limit?: number;
}): ReactNode {
  const { autosave } = useWords().common;
  const status = useSaveStatus(draftKey);
  if (!status) return null;
  const trouble = status === 'failed' || status === 'tooLong';
  return (
    <Text
      testID="save-status"
      variant="caption"
      tone={trouble ? 'danger' : 'faint'}
      role={trouble ? 'alert' : undefined}
      className="shrink"
    >
      {status === 'tooLong' ? autosave.tooLong(limit) : autosave[status]}
    </Text>
  );
}
