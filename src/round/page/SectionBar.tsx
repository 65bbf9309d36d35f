import { type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useWords } from '@/i18n/use-words';
import { classes } from '@/ui/classes';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { PAGE_SECTIONS, type SectionInView } from './use-section-scroll';

/** Every section, one tap away and under the thumb. */
export function SectionBar({ inView }: { inView: SectionInView }): ReactNode {
  const { patients, notes } = useWords();
  const current = useStore(inView, ({ section }) => section);
  const names = { ...patients.fields, history: patients.page.history, notes: notes.today };
  return (
    <View className="border-t border-line">
      <ScrollView
        horizontal
        role="tablist"
        aria-label={patients.page.sections}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        {PAGE_SECTIONS.map((section) => (
          <Touchable
            key={section}
            repeatable
            role="tab"
            testID={`section-${section}`}
            aria-label={`${patients.page.briefly[section]}, ${names[section]}`}
            aria-selected={section === current}
            onPress={() => inView.setState({ section, scrolledOn: null })}
            className={classes(
              'min-h-11 min-w-11 grow justify-center border-t-2 px-0.5',
              section === current ? 'border-accent' : 'border-transparent',
            )}
          >
            <Text variant="caption" weight="strong" align="center" tone={section === current ? 'accent-ink' : 'soft'}>
              {patients.page.briefly[section]}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
