import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import type { DateMode } from '@/ports/controls';
import { Button } from '@/ui/Button';
import { PALETTES } from '@/ui/palette';
import { usePalette } from '@/ui/theme';

interface Props {
  mode: DateMode;
  start: Date;
  /** Called at each turn, so that saving the form without pressing Done still takes what the wheels show. */
  onChoose(moment: Date): void;
  onDone(): void;
}

/** The iOS picker, drawn in the tree: its compact form opens a popover, which the lock couldn't cover. */
export function Wheels({ mode, start, onChoose, onDone }: Props): ReactNode {
  const words = useWords();
  const palette = usePalette();
  const [shown, setShown] = useState(start);
  return (
    <View className="gap-2">
      <View className="items-center">
        <DateTimePicker
          testID="date-wheels"
          mode={mode}
          display="spinner"
          value={shown}
          themeVariant={palette === PALETTES.dark ? 'dark' : 'light'}
          onValueChange={(_event, moment) => {
            setShown(moment);
            onChoose(moment);
          }}
        />
      </View>
      <Button
        label={words.common.done}
        look="tinted"
        onPress={() => {
          onChoose(shown);
          onDone();
        }}
      />
    </View>
  );
}
