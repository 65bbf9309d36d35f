import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { joinFields, type Fields } from '@/text/direction';
import { Text } from '@/ui/Text';

/** What stands beside a bed badge: the name, given as children, above a line of facts. */
export function Nameplate({ facts, children }: { facts: Fields; children: ReactNode }): ReactNode {
  const line = joinFields(facts, useWords().direction);
  return (
    <View className="flex-1">
      {children}
      {!!line && (
        <Text variant="caption" tone="soft">
          {line}
        </Text>
      )}
    </View>
  );
}
