import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AutosaveInput } from '@/autosave/AutosaveInput';
import type { DraftTarget } from '@/autosave/drafts';
import { SaveStatusLabel } from '@/autosave/SaveStatusLabel';
import { useDrafts, useSaveStatus } from '@/autosave/use-drafts';
import type { Template } from '@/db/schema';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { isolate } from '@/text/direction';
import { Banner } from '@/ui/Banner';
import { Field } from '@/ui/forms/Field';
import { useDiscardQuestion } from '@/ui/forms/use-discard-question';
import { Header } from '@/ui/Header';
import { Gone, Loaded } from '@/ui/Loaded';
import { goBack, useVisit } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { fillTemplate, unknownPlaceholders } from './fill-template';
import { Preview } from './Preview';
import { PreviewPanes } from './PreviewPanes';
import { saveTemplate, TEMPLATE_NAME_LIMIT } from './template-queries';
import { TemplateBodyField } from './TemplateBodyField';
import { useTemplates } from './use-templates';

export function TemplateEditorScreen({ templateId }: { templateId: string }): ReactNode {
  const visit = useVisit();
  return (
    <Screen aboveKeyboard width="wide">
      <Loaded alone query={useTemplates()}>
        {(templates) => {
          const template = templates.find(({ id }) => id === templateId);
          return template ? <TemplateEditor key={visit} template={template} /> : <Gone />;
        }}
      </Loaded>
    </Screen>
  );
}

function useTarget(id: string, field: 'name' | 'body', limit?: number): DraftTarget {
  const words = useWords();
  const notebook = useNotebook();
  return {
    key: `template:${id}:${field}`,
    limit,
    save: (text) => saveTemplate(notebook, id, { [field]: text }, words),
  };
}

function TemplateEditor({ template }: { template: Template }): ReactNode {
  const words = useWords();
  const { editor, example } = words.templates;
  const drafts = useDrafts();
  const nameTarget = useTarget(template.id, 'name', TEMPLATE_NAME_LIMIT);
  const bodyTarget = useTarget(template.id, 'body');
  const [body, setBody] = useState(() => drafts.unsaved(bodyTarget.key) ?? template.body);
  const unknown = unknownPlaceholders(body, words).map((typed) => isolate(typed, words.direction));

  const [nameStatus, bodyStatus] = [useSaveStatus(nameTarget.key), useSaveStatus(bodyTarget.key)];
  // One label speaks for both fields, so it follows the name while the name is unsaved.
  const statusTarget = bodyStatus && (!nameStatus || nameStatus === 'saved') ? bodyTarget : nameTarget;
  useDiscardQuestion(nameStatus === 'tooLong' || bodyStatus === 'tooLong', () => {
    if (nameStatus === 'tooLong') drafts.discard(nameTarget.key);
    if (bodyStatus === 'tooLong') drafts.discard(bodyTarget.key);
  });

  return (
    <>
      <Header title={editor.title} onBack={() => goBack('/templates')} />
      <PreviewPanes
        preview={
          <>
            {unknown.length > 0 && <Banner tint="warn" title={editor.unknown(unknown)} />}
            <Preview label={editor.preview} text={fillTemplate(body, example, words)} />
          </>
        }
      >
        <Field label={editor.name}>
          <AutosaveInput
            aria-label={editor.name}
            enterKeyHint="done"
            invalid={nameStatus === 'tooLong'}
            target={nameTarget}
            stored={template.name}
          />
          <View className="-mb-3 min-h-5 flex-row justify-end">
            <SaveStatusLabel draftKey={statusTarget.key} limit={statusTarget.limit} />
          </View>
        </Field>
        <TemplateBodyField target={bodyTarget} body={body} onChange={setBody} />
      </PreviewPanes>
    </>
  );
}
