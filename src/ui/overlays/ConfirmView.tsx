import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { Button } from '../Button';
import { useHardwareBack } from '../navigation';
import { Paragraphs } from '../Paragraphs';
import { Rise } from '../Rise';
import type { OpenQuestion } from './confirm';
import { OverlayHeading } from './OverlayHeading';

export function ConfirmView({ question }: { question: OpenQuestion }): ReactNode {
  const { title, message, confirm, cancel, danger, answer } = question;
  const words = useWords();
  useHardwareBack(true, () => answer(false));
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={() => answer(false)}
      className="absolute inset-0 bg-scrim"
    >
      <ScrollView contentContainerClassName="grow justify-center px-gutter py-16">
        <Rise>
          <View className="w-full max-w-dialog gap-2 self-center rounded-sheet border border-line bg-raised p-gutter">
            <OverlayHeading key={title} title={title} className="gap-2">
              {!!message && (
                <View>
                  <Paragraphs tone="soft">{message}</Paragraphs>
                </View>
              )}
            </OverlayHeading>
            <View className="mt-3 flex-row flex-wrap gap-2.5">
              <Button
                testID="dismiss"
                look="secondary"
                label={cancel ?? words.common.cancel}
                onPress={() => answer(false)}
                className="grow"
              />
              <Button
                look={danger ? 'danger' : 'primary'}
                label={confirm}
                onPress={() => answer(true)}
                className="grow"
              />
            </View>
          </View>
        </Rise>
      </ScrollView>
    </View>
  );
}
