import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '@/i18n/use-words';
import { IconButton } from '../Button';
import { useHardwareBack } from '../navigation';
import { Text } from '../Text';
import { confirmDiscard } from './confirm';
import { OverlayHeading } from './OverlayHeading';
import { SheetTypingContext, type OpenSheet } from './sheet';

const RISE = { duration: 200 };

function Handle(): ReactNode {
  return (
    <View className="h-7 items-center rounded-t-sheet border-x border-t border-line bg-raised pt-2.5">
      <View className="h-1 w-10 rounded-full bg-line" />
    </View>
  );
}

export function SheetView({ sheet }: { sheet: OpenSheet }): ReactNode {
  const words = useWords();
  const { top, bottom } = useSafeAreaInsets();
  const [typed, setTyped] = useState(false);
  const noteTyping = (unsaved = true) => setTyped(unsaved);

  async function dismiss(): Promise<void> {
    if (!typed || (await confirmDiscard())) sheet.close();
  }
  useHardwareBack(true, dismiss);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={sheet.title}
      onAccessibilityEscape={dismiss}
      className="absolute inset-0"
    >
      <Pressable
        testID="sheet-backdrop"
        aria-hidden
        tabIndex={-1}
        onPress={dismiss}
        className="absolute inset-0 bg-scrim"
      />
      <View pointerEvents="box-none" className="w-full max-w-column flex-1 self-center">
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={top + 12}
          animationConfigs={RISE}
          backgroundComponent={null}
          handleComponent={Handle}
          enableOverDrag={false}
          enablePanDownToClose={!typed}
          keyboardBlurBehavior="restore"
          onClose={sheet.close}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" bounces={false}>
            <View className="gap-4 border-x border-line bg-raised px-gutter" style={{ paddingBottom: bottom + 20 }}>
              <View className="flex-row items-center gap-2">
                <OverlayHeading title={sheet.title} className="flex-1">
                  {!!sheet.subtitle && <Text tone="soft">{sheet.subtitle}</Text>}
                </OverlayHeading>
                <IconButton
                  testID="dismiss"
                  icon={X}
                  label={words.common.close}
                  onPress={dismiss}
                  className="self-start"
                />
              </View>
              <SheetTypingContext value={noteTyping}>{sheet.render()}</SheetTypingContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </View>
  );
}
