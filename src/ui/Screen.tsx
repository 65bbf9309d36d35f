import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from './classes';
import { useBottomClearance } from './layout';
import { useFooterMeasure } from './overlays/footer-heights';

const WIDTHS = { column: 'max-w-column', wide: 'max-w-wide', full: '' };
const FILL = { flex: 1 };
const GROW = { flexGrow: 1 };
const FOOTER_CLEARANCE = 96;

interface ScreenProps {
  /** How far the content may spread on a tablet. */
  width?: keyof typeof WIDTHS;
  /** Shrinks the screen to the space above the keyboard, for forms and editors. */
  aboveKeyboard?: boolean;
  children: ReactNode;
}

export function Screen({ width = 'column', aboveKeyboard, children }: ScreenProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const page = (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: top, paddingHorizontal: Math.max(left, right) }}>
      <View className={classes('w-full flex-1 self-center', WIDTHS[width])}>{children}</View>
    </View>
  );
  return aboveKeyboard ? <AboveKeyboard>{page}</AboveKeyboard> : page;
}

/** The library measures from its parent, so it is told the height of any notice above. A screen ends with the window. */
function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  const { height } = useWindowDimensions();
  const [bottom, setBottom] = useState(height);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={height - bottom}
      onLayout={({ nativeEvent: { layout } }) => setBottom(layout.y + layout.height)}
      style={FILL}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

export function ScreenBody({ underTabs, children }: { underTabs?: boolean; children: ReactNode }): ReactNode {
  const paddingBottom = useBottomClearance(underTabs);
  return (
    <KeyboardAwareScrollView
      // A keyboard can then scroll a body that holds only text.
      tabIndex={0}
      bottomOffset={FOOTER_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={GROW}
    >
      <View className="grow gap-4 px-gutter pt-2" style={{ paddingBottom }}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

/** The screen's main actions, under the thumb. `atEnd` keeps them from stretching across a wide screen. */
export function ScreenFooter({ atEnd, children }: { atEnd?: boolean; children: ReactNode }): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 12);
  return (
    <View className="border-t border-line bg-page pt-2.5" style={{ paddingBottom }} onLayout={useFooterMeasure()}>
      <View
        className={classes('w-full flex-row flex-wrap items-center gap-2 px-gutter', atEnd && 'max-w-column self-end')}
      >
        {children}
      </View>
    </View>
  );
}
