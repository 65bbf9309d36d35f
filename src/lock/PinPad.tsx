import Check from 'lucide-react-native/icons/check';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { useAbsences } from '@/ports/use-presence';
import { westernDigits } from '@/text/fold';
import { classes } from '@/ui/classes';
import { Input } from '@/ui/Input';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/use-announcement';
import { Keypad, type CornerKey } from './Keypad';
import { PIN_DIGITS } from './pin';
import { useTask } from './use-task';

interface Props {
  /** With a known length the last digit submits. Without one, the corner key does. */
  length?: number;
  corner?: CornerKey;
  error?: string;
  /** Turns the digits off, and says for how long. */
  wait?: string;
  onSubmit(pin: string): unknown;
}

export function PinPad(props: Props): ReactNode {
  return <Pad key={useAbsences()} {...props} />;
}

function Pad({ length, corner, error, wait, onSubmit }: Props): ReactNode {
  const words = useWords();
  const task = useTask();
  const [shown, setShown] = useState('');
  // Two taps in one frame would both add to the same state.
  const typed = useRef('');

  function show(digits: string): void {
    typed.current = digits;
    setShown(digits);
  }

  const submit = (): Promise<void> =>
    task.run(async () => {
      try {
        await onSubmit(typed.current);
      } finally {
        show('');
      }
    });

  function change(text: string): void {
    if (task.busy || wait) return;
    show(
      westernDigits(text)
        .replace(/\D/g, '')
        .slice(0, length ?? PIN_DIGITS.max),
    );
    if (typed.current.length === length) void submit();
  }

  const problem = task.failed ? words.lock.failed : error;
  // The wait counts down each second, and is spoken only as it begins.
  const [waitAtStart, setWaitAtStart] = useState(wait);
  if (!wait !== !waitAtStart) setWaitAtStart(wait);
  useAnnouncement(waitAtStart ?? (!shown && problem));
  const submitKey = {
    label: words.common.continue,
    icon: Check,
    disabled: shown.length < PIN_DIGITS.min,
    onPress: submit,
  };
  return (
    <View className="w-full max-w-dialog self-center px-2">
      <View
        className={classes(
          'h-11 items-center justify-center gap-3.5',
          words.direction === 'rtl' ? 'flex-row-reverse' : 'flex-row',
        )}
      >
        {Array.from({ length: length ?? Math.max(shown.length, PIN_DIGITS.min) }, (_, index) => (
          <View
            key={index}
            className={classes(
              'h-3.5 w-3.5 rounded-full border-[1.5px]',
              index < shown.length ? 'border-accent bg-accent' : 'border-outline',
            )}
          />
        ))}
        {/* The dots' counterpart for hardware keyboards and screen readers. */}
        <Input
          bare
          autoFocus
          secureTextEntry
          caretHidden
          contextMenuHidden
          showSoftInputOnFocus={false}
          inputMode="none"
          aria-label={words.lock.pad.label}
          value={shown}
          onChangeText={change}
          onSubmitEditing={() => !length && !submitKey.disabled && submit()}
          className="absolute inset-0 opacity-0"
        />
      </View>
      <View className="min-h-10 pb-2">
        {wait ? (
          <>
            <Text role="timer" variant="label" tone="danger" align="center">
              {wait}
            </Text>
            <Text variant="caption" tone="soft" align="center">
              {words.lock.waitsWhileOpen}
            </Text>
          </>
        ) : (
          !!problem &&
          !shown && (
            <Text key="problem" role="alert" variant="label" tone="danger" align="center">
              {problem}
            </Text>
          )
        )}
      </View>
      <Keypad
        disabled={!!wait}
        lastDigit={shown.length + 1 === length}
        corner={length ? corner : submitKey}
        onDigit={(digit) => change(typed.current + digit)}
        onDelete={() => change(typed.current.slice(0, -1))}
      />
    </View>
  );
}
