import { useContext, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { inputMessage } from '@/i18n/input-message';
import { useWords } from '@/i18n/use-words';
import type { InputError } from '@/text/input-error';
import { LIMITS } from '@/text/limits';
import { attempt } from '@/ui/attempt';
import { Button } from '@/ui/Button';
import { DateField, TextField } from '@/ui/forms/Field';
import { useSubmit } from '@/ui/forms/use-submit';
import { SheetTypingContext } from '@/ui/overlays/sheet';
import { fromPicked, toPicked } from './due-choices';
import { DueChoices } from './DueChoices';
import type { FollowUpContent } from './follow-up-content';

interface Props {
  /** Absent for a new item. */
  initial?: FollowUpContent;
  /** Throws an `InputError` to refuse the content. */
  onSubmit(content: FollowUpContent): Promise<unknown>;
  /** Further buttons, before Save. */
  children?: ReactNode;
}

export function FollowUpForm({ initial, onSubmit, children }: Props): ReactNode {
  const words = useWords();
  const { form } = words.followUps;
  const noteChange = useContext(SheetTypingContext);
  const { text: formerText = '', dueAt: formerDueAt = null } = initial ?? {};
  const typed = useRef(formerText);
  const [picking, setPicking] = useState(initial !== undefined);
  const [picked, setPicked] = useState(() => toPicked(formerDueAt));
  const [problems, setProblems] = useState<InputError['problems']>({});

  const submitOnce = useSubmit(setProblems);
  const submit = (dueAt: string | null): Promise<void> => submitOnce(() => onSubmit({ text: typed.current, dueAt }));
  const submitPicked = (): Promise<void> => submit(fromPicked(picked, formerDueAt));

  function showPicker(): void {
    Keyboard.dismiss();
    setPicking(true);
  }

  return (
    <>
      <TextField
        testID="follow-up-text"
        label={form.text}
        placeholder={form.textHint}
        // An item is edited mostly to move its time, which the keyboard would cover.
        autoFocus={!initial}
        multiline={initial !== undefined}
        submitBehavior="blurAndSubmit"
        defaultValue={formerText}
        error={inputMessage(problems.text, LIMITS.followUp, words)}
        enterKeyHint="done"
        onSubmitEditing={() => picking || attempt(submitPicked)}
        onChangeText={(text) => {
          typed.current = text;
          if (problems.text) setProblems({ dueAt: problems.dueAt });
        }}
      />
      <DueChoices onChoose={submit} onPick={picking ? undefined : showPicker} />
      {picking && (
        <>
          <DateField
            testID="follow-up-due"
            mode="datetime"
            label={form.due}
            value={picked}
            error={problems.dueAt && form.notAhead}
            onChange={(value) => {
              noteChange?.();
              setPicked(value);
              setProblems({ text: problems.text });
            }}
          />
          <View className="flex-row flex-wrap gap-2.5">
            {children}
            <Button label={words.common.save} onPress={submitPicked} className="grow" />
          </View>
        </>
      )}
    </>
  );
}
