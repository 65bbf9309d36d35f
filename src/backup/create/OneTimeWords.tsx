import EyeOff from 'lucide-react-native/icons/eye-off';
import FileInput from 'lucide-react-native/icons/file-input';
import Split from 'lucide-react-native/icons/split';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { ALWAYS_LTR } from '@/text/direction';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { PointList } from '@/ui/PointList';
import { ScreenBody } from '@/ui/Screen';
import { Text } from '@/ui/Text';

export function OneTimeWords({ passphrase, patients }: { passphrase: string; patients: number }): ReactNode {
  const { share } = useWords().backup;
  return (
    <ScreenBody>
      <Card className="gap-3">
        <View>
          <Text level={2} variant="heading">
            {share.words}
          </Text>
          <Text variant="caption" tone="soft">
            {share.opens(patients)}
          </Text>
        </View>
        <View role="list" style={ALWAYS_LTR} className="flex-row flex-wrap gap-2">
          {passphrase.split(' ').map((word, index) => (
            <View
              key={index}
              role="listitem"
              className="min-w-[48%] grow flex-row items-center gap-2.5 rounded-chip bg-accent-tint p-3"
            >
              <Text variant="caption" tone="accent-ink">
                {index + 1}
              </Text>
              <Text testID="share-word" variant="heading">
                {word}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      <Banner tint="warn" icon={Split} {...share.anotherRoute} />
      <PointList
        points={[
          { icon: EyeOff, message: share.shownOnce },
          { icon: FileInput, message: share.howToOpen },
        ]}
      />
    </ScreenBody>
  );
}
