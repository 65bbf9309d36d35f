import { type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/Button';
import { useIsWide } from '@/ui/layout';
import type { Placeholder } from './fill-template';

export function PlaceholderButtons({ onInsert }: { onInsert(placeholder: Placeholder): void }): ReactNode {
  const { placeholders, editor } = useWords().templates;
  const wide = useIsWide();
  const buttons = (
    <View
      role="group"
      aria-label={editor.insert}
      className={wide ? 'flex-row flex-wrap gap-1.5' : 'flex-row gap-1.5 px-gutter'}
    >
      {(Object.keys(placeholders) as Placeholder[]).map((placeholder) => (
        <Button
          key={placeholder}
          small
          look="tinted"
          label={placeholders[placeholder]}
          aria-label={editor.insertLabel(placeholders[placeholder])}
          onPress={() => onInsert(placeholder)}
        />
      ))}
    </View>
  );
  if (wide) return buttons;
  return (
    <View className="-mx-gutter">
      <ScrollView horizontal keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false}>
        {buttons}
      </ScrollView>
    </View>
  );
}
