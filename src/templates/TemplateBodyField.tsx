import type { ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { AutosaveInput } from '@/autosave/AutosaveInput';
import type { DraftTarget } from '@/autosave/drafts';
import { useInsertion } from '@/autosave/use-insertion';
import { useWords } from '@/i18n/use-words';
import { Field } from '@/ui/forms/Field';
import { useIsWide } from '@/ui/layout';
import type { Placeholder } from './fill-template';
import { PlaceholderButtons } from './PlaceholderButtons';

interface Props {
  target: DraftTarget;
  body: string;
  onChange(body: string): void;
}

export function TemplateBodyField({ target, body, onChange }: Props): ReactNode {
  const { editor } = useWords().templates;

  const wide = useIsWide();
  const { edition, input, insert } = useInsertion(target, body, onChange);
  const insertPlaceholder = useLatestCallback((placeholder: Placeholder) => insert(`{${placeholder}}`));

  return (
    <Field label={editor.body}>
      <AutosaveInput
        key={edition}
        {...input}
        multiline
        autoFocus={edition > 0}
        autoCorrect={false}
        aria-label={editor.body}
        placeholder={editor.bodyHint}
        className={wide ? 'h-[340px]' : 'h-[220px]'}
      />
      <PlaceholderButtons onInsert={insertPlaceholder} />
    </Field>
  );
}
