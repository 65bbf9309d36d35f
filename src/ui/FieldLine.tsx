import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { directionOf, joinFields, type Fields } from '@/text/direction';
import { Text, type TextProps } from './Text';

/**
 * Fields on one line, cut short if they don't fit. A last field that runs against the line is drawn by itself, or
 * the cut could take its start: "…compensated heart failure".
 */
export function FieldLine({ fields, ...look }: { fields: Fields } & Pick<TextProps, 'variant' | 'tone'>): ReactNode {
  const { direction } = useWords();
  const filled = fields.flatMap((field) => field || []);
  const last = filled.at(-1);
  if (!last) return null;

  const part = (text: string, className?: string): ReactNode => (
    <Text {...look} numberOfLines={1} className={className}>
      {text}
    </Text>
  );
  if (filled.length === 1) return part(last);
  if ((directionOf(last) ?? direction) === direction) return part(joinFields(filled, direction));
  return (
    <View className="flex-row gap-1">
      {part(`${joinFields(filled.slice(0, -1), direction)} ·`, 'shrink')}
      {part(last, 'flex-1')}
    </View>
  );
}
