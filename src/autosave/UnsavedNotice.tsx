import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useWords } from '@/i18n/use-words';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/use-announcement';
import { useDrafts } from './use-drafts';

/** Stays above every screen while any text is unsaved, since its editor may have been closed. */
export function UnsavedNotice(): ReactNode {
  const words = useWords().common.autosave;
  const { top } = useSafeAreaInsets();
  const trouble = useStore(useDrafts().statuses, (statuses) =>
    Object.values(statuses).find((status) => status === 'failed' || status === 'tooLong'),
  );
  useAnnouncement(trouble && words.notice[trouble]);
  if (!trouble) return null;
  return (
    <View role="alert" className="bg-danger px-gutter pb-2" style={{ paddingTop: top + 8 }}>
      <Text variant="label" tone="on-danger">
        {words.notice[trouble]}
      </Text>
    </View>
  );
}
