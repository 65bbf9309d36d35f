import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/Button';
import { confirmDiscard } from '@/ui/overlays/confirm';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/use-announcement';
import { useDrafts } from './use-drafts';

/** Stays above every screen while any text is unsaved, since its editor may have been closed. */
export function UnsavedNotice(): ReactNode {
  const { autosave: words, discard } = useWords().common;
  const { top } = useSafeAreaInsets();
  const drafts = useDrafts();
  const trouble = useStore(drafts.statuses, (statuses) =>
    Object.values(statuses).find((status) => status === 'failed' || status === 'tooLong'),
  );
  useAnnouncement(trouble && words.notice[trouble]);

  // Its patient may have been deleted, leaving no editor in which to shorten it.
  async function discardOverlong(): Promise<void> {
    if (!(await confirmDiscard())) return;
    for (const [key, status] of Object.entries(drafts.statuses.getState()))
      if (status === 'tooLong') drafts.discard(key);
  }

  if (!trouble) return null;
  return (
    <View role="alert" className="flex-row items-center bg-danger px-gutter pb-2" style={{ paddingTop: top + 8 }}>
      <Text variant="label" tone="on-danger" className="flex-1">
        {words.notice[trouble]}
      </Text>
      {trouble === 'tooLong' && <Button small look="danger" label={discard.confirm} onPress={discardOverlong} />}
    </View>
  );
}
