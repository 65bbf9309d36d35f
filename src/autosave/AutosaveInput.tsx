import { useEffect, useState, type ReactNode } from 'react';
import { Input, type InputProps } from '@/ui/Input';
import { useVisit } from '@/ui/navigation';
import type { DraftTarget } from './drafts';
import { useDrafts } from './use-drafts';

interface Props extends Omit<InputProps, 'value' | 'defaultValue'> {
  target: DraftTarget;
  /** Read once, on mount: writing text back into an input would end dictation. A new `key` shows other text. */
  stored: string;
}

/** Keyed by its target, so that a recycled row can never carry one patient's text to another. */
export function AutosaveInput(props: Props): ReactNode {
  return <BoundInput key={`${props.target.key} ${useVisit()}`} {...props} />;
}

function BoundInput({ target, stored, onChangeText, onBlur, ...input }: Props): ReactNode {
  const drafts = useDrafts();
  const [initial] = useState(() => drafts.unsaved(target.key) ?? stored);
  useEffect(() => () => void drafts.release(target.key), [drafts, target.key]);

  return (
    <Input
      {...input}
      defaultValue={initial}
      onChangeText={(text) => {
        drafts.edit(target, text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        void drafts.flush(target.key);
        onBlur?.(event);
      }}
    />
  );
}
