import Languages from 'lucide-react-native/icons/languages';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactNode } from 'react';
import type { Settings } from '@/db/schema';
import { useNotebook } from '@/db/use-notebook';
import { useLanguageChoice, type LanguageChoice } from '@/i18n/LanguageRoot';
import { languageOptions } from '@/i18n/languages';
import { useWords } from '@/i18n/use-words';
import { setSeenResetTime } from '@/patients/seen';
import { usePorts } from '@/ports/use-ports';
import { changeDisplay } from '@/preferences/display-actions';
import { Button } from '@/ui/Button';
import { DateField } from '@/ui/forms/Field';
import { Row, RowGroup } from '@/ui/lists/Rows';
import { choose, type Option } from '@/ui/overlays/menu';
import { openSheet } from '@/ui/overlays/sheet';
import { useAppearance, type Appearance } from '@/ui/theme';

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
      <LanguageRow />
    </RowGroup>
  );
}

function LanguageRow(): ReactNode {
  const { label, system } = useWords().settings.language;
  const { keyStore } = usePorts();
  const { choice } = useLanguageChoice();
  const options: Option<LanguageChoice>[] = [{ value: 'system', label: system }, ...languageOptions()];

  async function chooseLanguage(): Promise<void> {
    const language = await choose({ title: label, options, selected: choice });
    if (language) await changeDisplay(keyStore, { language });
  }

  const detail = options.find(({ value }) => value === choice)?.label;
  return <Row icon={Languages} label={label} detail={detail} onPress={chooseLanguage} />;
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
