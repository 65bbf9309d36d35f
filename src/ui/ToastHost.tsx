import type { ReactNode } from 'react';
import { View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useWords } from '@/i18n/use-words';
import { useBottomClearance } from './layout';
import { Text } from './Text';
import { hideToast, type ToastOptions } from './toast';
import { Touchable } from './Touchable';
import { useAnnouncement } from './use-announcement';

function Message({ text1, props: { undo, failure } }: ToastConfigParams<ToastOptions>): ReactNode {
  const words = useWords();
  useAnnouncement(text1);
  return (
    <View
      role={failure ? 'alert' : 'status'}
      className={`mx-gutter min-h-12 max-w-dialog flex-row items-center rounded-card ${failure ? 'bg-danger' : 'bg-toast'}`}
    >
      <Text variant="label" tone={failure ? 'on-danger' : 'on-toast'} className="shrink px-card py-3">
        {text1}
      </Text>
      {undo && (
        <Touchable
          className="min-h-12 justify-center pe-card ps-2"
          onPress={() => {
            hideToast();
            return undo();
          }}
        >
          <Text weight="strong" tone="toast-action">
            {words.common.undo}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

// The library parks its last toast off screen, where a name could still be read and Undo still reached.
const CONFIG: ToastConfig = { message: (params) => params.isVisible && <Message {...params} /> };

export function ToastHost(): ReactNode {
  return <Toast config={CONFIG} position="bottom" bottomOffset={useBottomClearance(true) - 8} />;
}
