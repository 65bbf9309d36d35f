import {
  useContext,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, useWindowDimensions, type TextInputProps } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { usePorts } from '@/ports/use-ports';
import { hasArabic } from '@/text/direction';
import { attempt } from './attempt';
import { classes } from './classes';
import { useIsConcealed } from './Concealable';
import { SheetTypingContext } from './overlays/sheet';
import { usePalette, useScaledLines } from './theme';

export type InputHandle = Pick<TextInput, 'focus' | 'blur' | 'clear' | 'isFocused'>;

export interface InputProps extends TextInputProps {
  /** No box of its own, for text that is edited in place. */
  bare?: boolean;
  invalid?: boolean;
  /** Makes an input that takes pasted lines, while its own Return key does this. */
  onReturn?(): unknown;
  ref?: Ref<InputHandle>;
}

export const INPUT_BOX = 'rounded-card border bg-card px-4 py-3.5';

function returnKeyProps(action: () => unknown): TextInputProps {
  return {
    multiline: true,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => attempt(action),
    // Where a key press can be cancelled, `submitBehavior` alone doesn't stop the new line.
    onKeyPress(event) {
      if (event.nativeEvent.key !== 'Enter' || !event.cancelable) return;
      event.preventDefault();
      void attempt(action);
    },
  };
}

export function Input({
  onReturn,
  bare,
  invalid,
  autoFocus,
  className,
  onChangeText,
  ref,
  ...input
}: InputProps): ReactNode {
  const palette = usePalette();
  const { direction } = useWords();
  const { SheetTextInput } = usePorts().controls;
  const noteTyping = useContext(SheetTypingContext);
  const Control = noteTyping ? SheetTextInput : TextInput;
  const control = useRef<TextInput>(null);
  const typed = useRef<string>(undefined);
  useImperativeHandle(
    ref,
    () => ({
      focus: () => control.current?.focus(),
      blur: () => control.current?.blur(),
      isFocused: () => !!control.current?.isFocused(),
      clear() {
        typed.current = '';
        control.current?.clear();
      },
    }),
    [],
  );

  const concealed = useIsConcealed();
  const focusedOnce = useRef(false);
  useEffect(() => {
    if (!autoFocus || concealed || focusedOnce.current) return;
    // Android drops a focus request that is made while mounting.
    const frame = requestAnimationFrame(() => {
      focusedOnce.current = true;
      control.current?.focus();
    });
    return () => cancelAnimationFrame(frame);
  }, [autoFocus, concealed]);

  useEffect(() => {
    // Or the rest of a word would go to a patient whose page has been turned.
    if (concealed) control.current?.blur();
  }, [concealed]);

  // A phone puts `defaultValue` back whenever the text's colour, font or size changes, so it must catch up then.
  // An empty one too, or what has been typed since would keep its old colour.
  const { fontScale } = useWindowDimensions();
  const [kept, keep] = useState<string>();
  useLayoutEffect(() => keep(typed.current), [palette, direction, fontScale]);

  const arabic = direction === 'rtl' || hasArabic(input.defaultValue ?? '');
  const lines = useScaledLines('body', arabic);

  return (
    <Control
      // Autofill and form restore would copy patient text out of the encrypted database. A password manager ignores
      // "off", and saves a secret with the nearest text, such as a searched MRN, as its user name.
      autoComplete={input.secureTextEntry === undefined ? 'off' : 'one-time-code'}
      importantForAutofill="no"
      placeholderTextColor={palette.faint}
      cursorColor={palette.accent}
      textAlignVertical={input.multiline ? 'top' : 'center'}
      aria-invalid={invalid}
      {...(onReturn && returnKeyProps(onReturn))}
      {...input}
      ref={control}
      // An input's left and right are the true ones, unlike a text's. Paragraphs take their own direction.
      style={[lines, !input.multiline && { textAlign: direction === 'rtl' ? 'right' : 'left' }, input.style]}
      defaultValue={kept ?? input.defaultValue}
      onChangeText={(text) => {
        typed.current = text;
        noteTyping?.();
        onChangeText?.(text);
      }}
      className={classes(
        'text-ink',
        arabic ? 'font-arabic-regular text-body-arabic' : 'font-regular text-body',
        bare ? 'p-0' : INPUT_BOX,
        !bare && (invalid ? 'border-danger focus:border-danger' : 'border-outline focus:border-accent'),
        className,
      )}
    />
  );
}
