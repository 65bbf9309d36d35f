import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import type { Template } from '@/db/schema';
import { useLiveQuery, useNotebook } from '@/db/use-notebook';
import { headingLine } from '@/documents/note-html';
import { useWords } from '@/i18n/use-words';
import { bedAndName } from '@/patients/describe';
import { changeSettings } from '@/preferences/settings-queries';
import { noonOn } from '@/time/calendar';
import { useToday } from '@/time/use-now';
import { IconButton } from '@/ui/Button';
import { Header } from '@/ui/Header';
import { useIsWide } from '@/ui/layout';
import { RowGroup, SwitchRow } from '@/ui/lists/Rows';
import { Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { useAnnouncement } from '@/ui/use-announcement';
import { choiceAmong, noteOptions } from '../note-choice';
import { NoTemplates } from '../NoTemplates';
import { Preview } from '../Preview';
import { PreviewPanes } from '../PreviewPanes';
import { setTemplateHeading } from '../template-queries';
import { filledNote, readExportChoices, type ExportChoices } from './export-queries';
import { ExportButtons } from './ExportButtons';
import { PickerList, PickerRow, type Picker } from './OptionPicker';

export function ExportScreen({ patientId }: { patientId: string }): ReactNode {
  const words = useWords();
  const labels = words.templates.export;
  const query = useLiveQuery({
    key: ['export', patientId, words.language],
    read: (reader) => readExportChoices(reader, patientId, words),
  });
  useAnnouncement(!!query.data && bedAndName(query.data.patient, words));
  return (
    <Screen width="wide">
      <Loaded alone query={query}>
        {(choices) => (
          <>
            <Header
              eyebrow={labels.title}
              title={bedAndName(choices.patient, words)}
              onBack={() => goBack(`/patient/${patientId}`)}
              actions={
                <IconButton icon={SlidersHorizontal} label={labels.manage} onPress={() => router.push('/templates')} />
              }
            />
            {choices.template ? <ExportForm choices={choices} template={choices.template} /> : <NoTemplates />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function ExportForm({ choices, template }: { choices: ExportChoices; template: Template }): ReactNode {
  const words = useWords();
  const labels = words.templates.export;
  const notebook = useNotebook();
  const today = useToday();
  const wide = useIsWide();
  const [chosen, choose] = useState<string>();
  const options = noteOptions(choices.notes, today, words);
  const noteChoice = choiceAmong(options, chosen);
  const filled = filledNote(choices, noteChoice, today, words);
  const preview = (
    <Preview label={labels.preview} text={filled.text}>
      <RowGroup>
        <SwitchRow
          label={labels.heading}
          detail={filled.headed ? headingLine(filled, { words, now: noonOn(today) }) : labels.noHeading}
          value={filled.headed}
          onChange={(headed) => setTemplateHeading(notebook, template.id, headed)}
        />
      </RowGroup>
    </Preview>
  );

  const templatePicker: Picker<string> = {
    title: labels.template,
    icon: FileText,
    options: choices.templates.map(({ id, name }) => ({ value: id, label: name })),
    selected: template.id,
    onChange: (lastTemplateId) => changeSettings(notebook, { lastTemplateId }),
  };
  const notePicker: Picker<string> = {
    title: labels.note,
    icon: NotebookPen,
    options,
    selected: noteChoice,
    onChange: choose,
  };

  return (
    <>
      <PreviewPanes preview={preview}>
        {wide ? (
          <>
            <PickerList {...templatePicker} />
            <PickerList {...notePicker} />
          </>
        ) : (
          <RowGroup>
            <PickerRow {...templatePicker} />
            <PickerRow {...notePicker} />
          </RowGroup>
        )}
      </PreviewPanes>
      <ExportButtons patientId={choices.patient.id} noteChoice={noteChoice} today={today} />
    </>
  );
}
