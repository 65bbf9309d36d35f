import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactNode } from 'react';
import type { Settings } from '@/db/schema';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { setSeenResetTime } from '@/patients/seen';
import { usePorts } from '@/ports/use-ports';
import { Button } from '@/ui/Button';
import { DateField } from '@/ui/Field';
import { choose } from '@/ui/menu';
import { Row, RowGroup } from '@/ui/Rows';
import { openSheet } from '@/ui/sheet';
import { useAppearance, type Appearance } from '@/ui/theme';
import { changeDisplay } from './display-actions';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function PreferenceRows({ settings: { seenResetTime } }: { settings: Settings }): ReactNode {
  const words = useWords().settings;
  const { keyStore } = usePorts();
  const { appearance } = useAppearance();

  async function chooseAppearance(): Promise<void> {
    const options = APPEARANCES.map((value) => ({ value, label: words.appearance[value] }));
    const chosen = await choose({ title: words.appearance.label, options, selected: appearance });
    if (chosen) await changeDisplay(keyStore, { appearance: chosen });
  }

  const askResetTime = (): Promise<void> =>
    openSheet({
      title: words.seenReset.label,
      subtitle: words.seenReset.hint,
      render: (close) => <ResetTimeForm initial={seenResetTime} onSaved={close} />,
    });

  return (
    <RowGroup title={words.groups.preferences}>
      <Row
        icon={RotateCcw}
        label={words.seenReset.label}
        detail={words.seenReset.at(seenResetTime)}
        onPress={askResetTime}
      />
      <Row
        icon={SunMoon}
        label={words.appearance.label}
        detail={words.appearance[appearance]}
        onPress={chooseAppearance}
      />
    </RowGroup>
  );
}

function ResetTimeForm({ initial, onSaved }: { initial: string; onSaved(): void }): ReactNode {
  const { settings, common } = useWords();
  const notebook = useNotebook();
  const [time, setTime] = useState<string | null>(initial);
  return (
    <>
      <DateField
        mode="time"
        label={settings.seenReset.field}
        value={time}
        error={time ? undefined : common.input.required}
        onChange={setTime}
      />
      <Button
        label={common.save}
        disabled={!time}
        onPress={() => time && setSeenResetTime(notebook, time).then(onSaved)}
      />
    </>
  );
}
