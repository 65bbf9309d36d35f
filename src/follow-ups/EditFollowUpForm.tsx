import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactNode } from 'react';
import { inputMessage } from '@/i18n/input-message';
import { useWords } from '@/i18n/use-words';
import type { InputError } from '@/text/input-error';
import { LIMITS } from '@/text/limits';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/forms/Field';
import { useSubmit } from '@/ui/forms/use-submit';
import { RowGroup, SwitchRow } from '@/ui/lists/Rows';
import { DueFields } from './DueFields';
import type { FollowUpContent } from './follow-up-content';
import type { ShownFollowUp } from './follow-up-reading';

interface Props {
  item: ShownFollowUp;
  /** Throws an `InputError` to refuse the content. */
  onSave(content: FollowUpContent): Promise<unknown>;
  /** Applies at once. */
  onWaiting(waiting: boolean): Promise<void>;
  onDelete(): unknown;
}

export function EditFollowUpForm({ item, onSave, onWaiting, onDelete }: Props): ReactNode {
  const words = useWords();
  const { form } = words.followUps;
  const [text, setText] = useState(item.text);
  const [waiting, showWaiting] = useState(item.waiting);
  const [problems, setProblems] = useState<InputError['problems']>({});
  const submitOnce = useSubmit(setProblems);
  return (
    <>
      {/* It takes no focus: an item is edited mostly to move its time, which the keyboard would cover. */}
      <TextField
        testID="follow-up-text"
        label={form.text}
        multiline
        submitBehavior="blurAndSubmit"
        defaultValue={item.text}
        error={inputMessage(problems.text, LIMITS.followUp, words)}
        enterKeyHint="done"
        onChangeText={(typed) => {
          setText(typed);
          setProblems({});
        }}
      />
      <RowGroup>
        <SwitchRow
          icon={Hourglass}
          label={words.followUps.waiting}
          detail={form.waitingHint}
          value={waiting}
          onChange={(chosen) => onWaiting(chosen).then(() => showWaiting(chosen))}
        />
      </RowGroup>
      <DueFields
        texts={[text]}
        formerDueAt={item.dueAt}
        refused={!!problems.dueAt}
        onSubmit={([content]) => submitOnce(() => onSave(content!))}
      >
        <Button look="caution" label={words.common.delete} onPress={onDelete} className="grow" />
      </DueFields>
    </>
  );
}
