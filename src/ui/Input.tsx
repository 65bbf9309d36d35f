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
import { classes } from './classes';
import { useIsConcealed } from './Concealable';
import { SheetTypingContext } from './overlays/sheet';
import { usePalette } from './theme';

export type InputHandle = Pick<TextInput, 'focus' | 'blur' | 'clear' | 'isFocused'>;

export interface InputProps extends TextInputProps {
  /** No box of its own, for text that is edited in place. */
  bare?: boolean;
  invalid?: boolean;
  ref?: Ref<InputHandle>;
}

export const INPUT_BOX = 'rounded-card border bg-card px-4 py-3.5';

export function Input({ bare, invalid, autoFocus, className, onChangeText, ref, ...input }: InputProps): ReactNode {
  const palette = usePalette();
  const { direction } = useWords();
  const { SheetTextInput } = usePorts().controls;
  const noteTyping = useContext(SheetTypingContext);
  const Control = noteTyping ? SheetTextInput : TextInput;
  const control = useRef<TextInput>(null);
  useImperativeHandle(ref, () => control.current!, []);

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

  // A phone puts `defaultValue` back whenever the text's colour, font or size changes, so it must catch up then.
  const { fontScale } = useWindowDimensions();
  const typed = useRef<string>(undefined);
  const [kept, keep] = useState<string>();
  useLayoutEffect(() => keep(typed.current), [palette, direction, fontScale]);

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
      {...input}
      ref={control}
      // An input's left and right are the true ones, unlike a text's. Paragraphs take their own direction.
      style={[!input.multiline && { textAlign: direction === 'rtl' ? 'right' : 'left' }, input.style]}
      defaultValue={input.defaultValue && (kept ?? input.defaultValue)}
      onChangeText={(text) => {
        typed.current = text;
        noteTyping?.();
        onChangeText?.(text);
      }}
      className={classes(
        'text-body text-ink',
        direction === 'rtl' || hasArabic(input.defaultValue ?? '') ? 'font-arabic-regular' : 'font-regular',
        bare ? 'p-0' : INPUT_BOX,
        !bare && (invalid ? 'border-danger focus:border-danger' : 'border-outline focus:border-accent'),
        className,
      )}
    />
  );
}
