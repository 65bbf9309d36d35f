import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useWords } from '@/i18n/use-words';
import { usePorts } from '@/ports/use-ports';
import { usePresence } from '@/ports/use-presence';
import { useIsConcealed } from '../Concealable';
import { Icon } from '../Icon';
import { useBottomClearance } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useAnnouncement } from '../use-announcement';
import { useTallestFooter } from './footer-heights';
import { hideToast, type ToastOptions } from './toast';

const SHOWN_MS = { passing: 2500, lasting: 8000, underScreenReader: 60_000 };
/** A toast that slid in would cross the footer, and a tap meant for Undo could land on "Seen, next". */
const AT_ONCE = { type: 'timing', duration: 0 } as const;

function Message({ message, undo, action, failure }: ToastOptions & { message?: string }): ReactNode {
  const words = useWords();
  const { screenReader } = usePorts();
  const concealed = useIsConcealed();
  const text = useRef<View>(null);
  const [listening, setListening] = useState<boolean>();
  const buttons = [undo && { label: words.common.undo, onPress: undo }, action].filter((button) => !!button);
  const lasting = buttons.length > 0 || !!failure;
  const tone = failure ? 'on-danger' : 'on-toast';
  const shownMs = SHOWN_MS[lasting ? (listening ? 'underScreenReader' : 'lasting') : 'passing'];

  useEffect(() => void screenReader.isOn().then(setListening), [screenReader]);
  const inView = usePresence() === 'active' && !concealed;
  useEffect(() => {
    if (!inView) return;
    const timer = setTimeout(hideToast, shownMs);
    return () => clearTimeout(timer);
  }, [shownMs, inView]);

  // Taking the focus speaks the message too, and leaves the button one swipe away.
  const takesFocus = buttons.length > 0 && listening;
  useAnnouncement(takesFocus === false && message);
  useEffect(() => {
    if (takesFocus && !concealed && text.current) screenReader.focus(text.current);
  }, [screenReader, takesFocus, concealed]);

  return (
    <View pointerEvents={lasting ? 'box-none' : 'none'} className="w-full max-w-column items-center px-gutter">
      <View
        role={failure ? 'alert' : 'status'}
        className={`min-h-12 max-w-full flex-row items-center rounded-card ${failure ? 'bg-danger' : 'bg-toast'}`}
      >
        <View
          ref={text}
          accessible
          accessibilityHint={undo && words.common.undoNext}
          className={`shrink py-3 ps-card ${lasting ? 'pe-1' : 'pe-card'}`}
        >
          <Text variant="label" tone={tone}>
            {message}
          </Text>
        </View>
        {buttons.map((button) => (
          <Touchable
            key={button.label}
            className="min-h-12 justify-center px-2.5"
            onPress={() => {
              hideToast();
              return button.onPress();
            }}
          >
            <Text weight="strong" tone="toast-action">
              {button.label}
            </Text>
          </Touchable>
        ))}
        {lasting && (
          <Touchable
            aria-label={words.common.dismiss}
            onPress={hideToast}
            className="h-12 w-11 items-center justify-center"
          >
            <Icon glyph={X} tone={tone} size={16} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

// The library parks its last toast off screen, where a name could still be read and Undo still reached.
const CONFIG: ToastConfig = {
  message: ({ isVisible, text1, props: { id, ...options } }) =>
    isVisible && <Message key={id} message={text1} {...options} />,
};

export function ToastHost(): ReactNode {
  // The library follows the keyboard only on iOS, and knows nothing of the footer that rides on it.
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <Toast
      config={CONFIG}
      position="bottom"
      autoHide={false}
      animationConfig={AT_ONCE}
      avoidKeyboard={false}
      bottomOffset={Math.max(useBottomClearance(true) - 8, keyboard + useTallestFooter() + 8)}
    />
  );
}
