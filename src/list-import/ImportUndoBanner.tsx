import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { Button, IconButton } from '@/ui/Button';
import { showToast } from '@/ui/overlays/toast';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/use-announcement';
import { lastImport } from './last-import';

/** Stays above the list until the next edit, since a wrong import may take more than a toast's few seconds to spot. */
export function ImportUndoBanner({ areaId }: { areaId: string }): ReactNode {
  const { common, listImport } = useWords();
  const notebook = useNotebook();
  const offer = useStore(lastImport);
  const summary = offer?.notebook === notebook && offer.areaId === areaId && listImport.done(offer.tally);
  useAnnouncement(summary);
  if (!summary) return null;

  async function undo(): Promise<void> {
    await offer?.undo();
    showToast(listImport.undone);
  }

  return (
    <View role="status" className="mx-gutter mb-2 flex-row items-center rounded-card bg-accent-tint ps-4">
      <Text variant="label" tone="soft" className="flex-1 py-2">
        {summary}
      </Text>
      <Button small look="plain" label={common.undo} onPress={undo} />
      <IconButton look="quiet" icon={X} label={listImport.keep} onPress={() => lastImport.setState(null, true)} />
    </View>
  );
}
