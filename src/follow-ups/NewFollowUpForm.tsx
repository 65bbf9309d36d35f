import Check from 'lucide-react-native/icons/check';
import { useContext, useRef, useState, type ReactNode } from 'react';
import { inputMessage } from '@/i18n/input-message';
import { useWords } from '@/i18n/use-words';
import { joinFields } from '@/text/direction';
import { InputError } from '@/text/input-error';
import { asTask, liftLines } from '@/text/lifted-lines';
import { LIMITS } from '@/text/limits';
import { isBlank } from '@/text/typed-text';
import { Banner } from '@/ui/Banner';
import { TextField } from '@/ui/forms/Field';
import { useSubmit } from '@/ui/forms/use-submit';
import type { InputHandle } from '@/ui/Input';
import { SheetTypingContext } from '@/ui/overlays/sheet';
import { useAnnouncement } from '@/ui/use-announcement';
import { DueFields } from './DueFields';
import type { FollowUpContent } from './follow-up-content';

interface Props {
  /** Throws an `InputError` to refuse them. */
  onAdd(items: FollowUpContent[]): Promise<unknown>;
  onDone(): void;
}

const itemsIn = (typed: string): string[] =>
  typed.trim().includes('\n') ? liftLines(typed).map(asTask) : isBlank(typed) ? [] : [typed];

/** Each line becomes an item, with its heading. Return adds it and stays open for the next, and a time adds it and closes. */
export function NewFollowUpForm({ onAdd, onDone }: Props): ReactNode {
  const words = useWords();
  const { form } = words.followUps;
  const noteUnsaved = useContext(SheetTypingContext);
  const input = useRef<InputHandle>(null);
  // The next key can come before a redraw, so Return reads the ref.
  const typed = useRef('');
  const [shown, setShown] = useState('');
  const [refused, setRefused] = useState({ count: 0, text: '' });
  const [added, setAdded] = useState<string[]>([]);
  const [problems, setProblems] = useState<InputError['problems']>({});
  const submitOnce = useSubmit(setProblems);
  useAnnouncement(added.length > 0 && words.followUps.added(added.length));

  function follow(text: string): void {
    typed.current = text;
    setShown(text);
    noteUnsaved?.(!isBlank(text));
  }

  async function addAndStay(): Promise<void> {
    const taken = typed.current;
    const texts = itemsIn(taken);
    if (texts.length === 0) return;
    // Emptied at once, so that the next item can be typed while this one is stored.
    input.current?.clear();
    follow('');
    try {
      await onAdd(texts.map((text) => ({ text, dueAt: null })));
      setAdded((before) => [...before, ...texts]);
    } catch (error) {
      follow(`${taken}\n${typed.current}`.trimEnd());
      setRefused({ count: refused.count + 1, text: typed.current });
      if (!(error instanceof InputError)) throw error;
      setProblems(error.problems);
    }
  }

  const texts = itemsIn(shown);
  return (
    <>
      {added.length > 0 && (
        <Banner
          tint="accent"
          icon={Check}
          title={words.followUps.added(added.length)}
          message={joinFields(added.slice(-3), words.direction)}
          action={isBlank(shown) ? { label: words.common.done, onPress: onDone } : undefined}
        />
      )}
      <TextField
        key={refused.count}
        ref={input}
        testID="follow-up-text"
        label={form.text}
        placeholder={form.textHint}
        autoFocus
        defaultValue={refused.text}
        error={inputMessage(problems.text, LIMITS.followUp, words)}
        onReturn={addAndStay}
        onChangeText={(text) => {
          follow(text);
          setProblems({});
        }}
      />
      <DueFields
        texts={texts.length > 0 ? texts : ['']}
        refused={!!problems.dueAt}
        onSubmit={(items) => submitOnce(() => onAdd(items).then(onDone))}
      />
    </>
  );
}
