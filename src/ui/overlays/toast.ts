import Toast from 'react-native-toast-message';

export interface ToastOptions {
  undo?(): unknown;
  /** A further button, after Undo. */
  action?: { label: string; onPress(): unknown };
  failure?: boolean;
}

let lastId = 0;

export function showToast(message: string, options: ToastOptions = {}): void {
  Toast.show({ type: 'message', text1: message, props: { ...options, id: ++lastId } });
}

export function hideToast(): void {
  Toast.hide();
}
