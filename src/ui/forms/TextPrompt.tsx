import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { inputMessage } from '@/i18n/input-message';
import { useWords } from '@/i18n/use-words';
import type { InputProblem } from '@/text/input-error';
import { attempt } from '../attempt';
import { Button } from '../Button';
import { TextField } from './Field';
import { useSubmit } from './use-submit';

interface Props {
  label: string;
  placeholder?: string;
  initial?: string;
  limit: number;
  requiredMessage?: string;
  submitLabel: string;
  /** Throws an `InputError` to refuse the text. */
  onSubmit(text: string): Promise<unknown>;
  /** Further buttons, before the main one. */
  children?: ReactNode;
}

/** A sheet's content when it asks for one line of text. */
export function TextPrompt({
  initial = '',
  limit,
  requiredMessage,
  submitLabel,
  onSubmit,
  children,
  ...field
}: Props): ReactNode {
  const words = useWords();
  const typed = useRef(initial);
  const [problem, setProblem] = useState<InputProblem>();
  const submitOnce = useSubmit((problems) => setProblem(problems.text));
  const submit = (): Promise<void> => submitOnce(() => onSubmit(typed.current));

  return (
    <>
      <TextField
        {...field}
        autoFocus
        defaultValue={initial}
        error={(problem === 'required' && requiredMessage) || inputMessage(problem, limit, words)}
        enterKeyHint="done"
        onSubmitEditing={() => attempt(submit)}
        onChangeText={(text) => {
          typed.current = text;
          setProblem(undefined);
        }}
      />
      <View className="flex-row flex-wrap gap-2.5">
        {children}
        <Button label={submitLabel} onPress={submit} className="grow" />
      </View>
    </>
  );
}
