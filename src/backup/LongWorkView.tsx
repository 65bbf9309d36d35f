import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useHardwareBack } from '@/ui/navigation';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/use-announcement';
import type { LongWork } from './use-long-work';

/** A card with the work's progress and Cancel, or nothing while no work is running. */
export function LongWorkView({ work: { running, cancel } }: { work: LongWork }): ReactNode {
  const words = useWords();
  useHardwareBack(!!running, cancel);
  useAnnouncement(running?.label);
  if (!running) return null;
  return (
    <Card className="w-full gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="status" variant="row">
            {running.label}
          </Text>
          <Text variant="caption" tone="soft">
            {words.backup.progress(Math.round(running.fraction * 100))}
          </Text>
        </View>
        <Button small look="secondary" label={words.common.cancel} onPress={cancel} />
      </View>
      <ProgressBar fraction={running.fraction} label={running.label} />
    </Card>
  );
}
