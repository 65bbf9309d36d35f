import Toast from 'react-native-toast-message';

export interface ToastOptions {
  undo?(): unknown;
  failure?: boolean;
}

export function showToast(message: string, options: ToastOptions = {}): void {
  Toast.show({
    type: 'message',
    text1: message,
    props: options,
    visibilityTime: options.undo || options.failure ? 8000 : 2500,
  });
}

export function hideToast(): void {
  Toast.hide();
}
