import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useContext, useState, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import type { DatePickerProps } from '@/ports/controls';
import { IconButton } from '@/ui/Button';
import { classes } from '@/ui/classes';
import { Icon } from '@/ui/Icon';
import { INPUT_BOX } from '@/ui/Input';
import { openSheet, SheetTypingContext } from '@/ui/overlays/sheet';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { askInDialogs } from './android-dialogs';
import { describeMoment, fromWallClock, toWallClock } from './wall-clock';
import { Wheels } from './Wheels';

/** A field that opens the platform's picker. */
export function DatePicker({ mode, label, value, onChange, testID }: DatePickerProps): ReactNode {
  const words = useWords();
  const inSheet = useContext(SheetTypingContext) !== null;
  const [expanded, setExpanded] = useState(false);
  const text = value ? describeMoment(fromWallClock(value, mode), mode, words) : words.common.input.notSet;
  const start = (): Date => (value ? fromWallClock(value, mode) : new Date());
  const choose = (moment: Date): void => onChange(toWallClock(moment, mode));
  const wheels = (close: () => void): ReactNode => (
    <Wheels mode={mode} start={start()} onChoose={choose} onDone={close} />
  );

  async function open(): Promise<void> {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      // An empty date is most often a date of birth, decades back.
      const chosen = await askInDialogs(mode, start(), !value);
      if (chosen) choose(chosen);
    } else if (inSheet) {
      // A second sheet would replace this one.
      setExpanded(!expanded);
    } else {
      // The wheels are wider than a field that shares its row.
      await openSheet({ title: label, render: wheels });
    }
  }

  function clear(): void {
    setExpanded(false);
    onChange(null);
  }

  return (
    <View className="gap-2">
      <View className="justify-center">
        <Touchable
          testID={testID}
          aria-label={label}
          aria-valuetext={text}
          onPress={open}
          className={classes(INPUT_BOX, 'flex-row items-center gap-1', expanded ? 'border-accent' : 'border-outline')}
        >
          <Text tone={value ? 'ink' : 'faint'} className="flex-1">
            {text}
          </Text>
          <View className="w-5">{!value && <Icon glyph={mode === 'time' ? Clock : Calendar} tone="faint" />}</View>
        </Touchable>
        {!!value && (
          <IconButton
            icon={X}
            look="quiet"
            label={words.common.clear}
            accessibilityHint={label}
            onPress={clear}
            className="absolute end-1"
          />
        )}
      </View>
      {expanded && wheels(() => setExpanded(false))}
    </View>
  );
}
