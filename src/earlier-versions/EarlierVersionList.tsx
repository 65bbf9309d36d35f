import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { EarlierVersion } from '@/db/schema';
import { useWords } from '@/i18n/use-words';
import { usePorts } from '@/ports/use-ports';
import { describeTime } from '@/time/describe-time';
import { useToday } from '@/time/use-now';
import { Button, IconButton } from '@/ui/Button';
import { CARD } from '@/ui/Card';
import { showToast } from '@/ui/overlays/toast';
import { Paragraphs } from '@/ui/Paragraphs';
import { Text } from '@/ui/Text';
import { fieldLabel } from './field-label';

const STEP = 10;

export function EarlierVersionList({ versions }: { versions: readonly EarlierVersion[] }): ReactNode {
  const words = useWords();
  const { clipboard } = usePorts();
  const today = useToday();
  const { earlier } = words.fileImport;

  const [shown, setShown] = useState(STEP);

  async function copy(text: string): Promise<void> {
    await clipboard.write(text);
    showToast(earlier.copied);
  }

  return (
    <View className="gap-2.5">
      <Text variant="caption" tone="soft">
        {earlier.explanation}
      </Text>
      {versions.slice(0, shown).map(({ id, field, editedAt, text }) => (
        <View key={id} testID="earlier-version" className={`${CARD} pb-3.5 pt-1.5`}>
          <View className="flex-row items-center pe-1.5 ps-card">
            <View className="flex-1">
              <Text variant="label" tone="accent-ink">
                {fieldLabel(field, words)}
              </Text>
              {!!editedAt && (
                <Text variant="caption" tone="faint">
                  {describeTime(editedAt, today, words)}
                </Text>
              )}
            </View>
            <IconButton look="quiet" icon={Copy} label={earlier.copy} onPress={() => copy(text)} />
          </View>
          <View className="px-card">
            <Paragraphs>{text.trimEnd()}</Paragraphs>
          </View>
        </View>
      ))}
      {versions.length > shown && (
        <Button small look="plain" label={words.common.showMore} onPress={() => setShown(shown + STEP)} />
      )}
    </View>
  );
}
