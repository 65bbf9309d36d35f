import { attempt } from '../attempt';
import type { InputProps } from '../Input';

/** For an input that takes pasted lines, while its own Return key, on screen or on a keyboard, does something else. */
export function onReturnKey(action: () => unknown): InputProps {
  return {
    multiline: true,
    submitBehavior: 'submit',
    onSubmitEditing: () => attempt(action),
    onKeyPress(event) {
      if (event.nativeEvent.key !== 'Enter' || !event.cancelable) return;
      event.preventDefault();
      void attempt(action);
    },
  };
}
