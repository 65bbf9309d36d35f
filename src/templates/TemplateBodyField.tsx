import { useCallback, useRef, useState, type ReactNode } from 'react';
import { AutosaveInput } from '@/autosave/AutosaveInput';
import type { DraftTarget } from '@/autosave/drafts';
import { useDrafts } from '@/autosave/use-drafts';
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

interface Selection {
  start: number;
  end: number;
}

export function TemplateBodyField({ target, body, onChange }: Props): ReactNode {
  const { editor } = useWords().templates;
  const drafts = useDrafts();
  const wide = useIsWide();
  const typing = useRef({ body, selection: { start: body.length, end: body.length } });
  // The input is uncontrolled, so an insertion mounts a new one, which holds this caret until it has focus.
  const [insertions, setInsertions] = useState(0);
  const [caret, setCaret] = useState<Selection>();

  const insert = useCallback(
    (placeholder: Placeholder) => {
      const { body: before, selection } = typing.current;
      const head = `${before.slice(0, selection.start)}{${placeholder}}`;
      typing.current = {
        body: head + before.slice(selection.end),
        selection: { start: head.length, end: head.length },
      };
      drafts.edit(target, typing.current.body);
      onChange(typing.current.body);
      setCaret(typing.current.selection);
      setInsertions((count) => count + 1);
    },
    [drafts, target, onChange],
  );

  return (
    <Field label={editor.body}>
      <AutosaveInput
        key={insertions}
        multiline
        autoFocus={insertions > 0}
        autoCorrect={false}
        aria-label={editor.body}
        placeholder={editor.bodyHint}
        target={target}
        stored={body}
        selection={caret}
        onFocus={() => setCaret(undefined)}
        onSelectionChange={({ nativeEvent }) => void (typing.current.selection = nativeEvent.selection)}
        onChangeText={(typed) => {
          typing.current.body = typed;
          onChange(typed);
        }}
        className={wide ? 'h-[340px]' : 'h-[220px]'}
      />
      <PlaceholderButtons onInsert={insert} />
    </Field>
  );
}
