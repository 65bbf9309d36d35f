import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui/Text';

export function BedBadge({ bed, muted, testID }: { bed: string | null; muted?: boolean; testID?: string }): ReactNode {
  const quiet = muted || !bed;
  return (
    <View
      className={`min-h-11 min-w-11 max-w-24 justify-center rounded-chip px-1.5 ${quiet ? 'bg-well' : 'bg-accent-tint'}`}
    >
      <Text
        testID={testID}
        variant={bed && bed.length > 4 ? 'caption' : 'body'}
        weight="heavy"
        tone={quiet ? 'soft' : 'accent-ink'}
        align="center"
        numberOfLines={2}
      >
        {bed ?? '–'}
      </Text>
    </View>
  );
}
