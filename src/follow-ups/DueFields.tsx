import { useContext, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { joinFields } from '@/text/direction';
import { calendarDate } from '@/time/calendar';
import { describeTime } from '@/time/describe-time';
import { fromPicked, toPicked } from '@/time/picked-time';
import { useMinute } from '@/time/use-now';
import { Button } from '@/ui/Button';
import { DateField } from '@/ui/forms/Field';
import { SheetTypingContext } from '@/ui/overlays/sheet';
import { typedTime } from './due-choices';
import { DueChoices } from './DueChoices';
import type { FollowUpContent } from './follow-up-content';

interface Props {
  /** What has been typed: one text for each item. */
  texts: readonly string[];
  /** Absent for new items. */
  formerDueAt?: string | null;
  refused: boolean;
  onSubmit(items: FollowUpContent[]): Promise<void>;
  /** Further buttons, before Save. */
  children?: ReactNode;
}

/** The ways to give follow-ups a time, each of which saves them. */
export function DueFields({ texts, formerDueAt, refused, onSubmit, children }: Props): ReactNode {
  const words = useWords();
  const { form } = words.followUps;
  const now = useMinute();
  const noteChange = useContext(SheetTypingContext);
  const [picking, setPicking] = useState(formerDueAt !== undefined);
  const [picked, setPicked] = useState(() => toPicked(formerDueAt ?? null));

  const submit = (dueAt: string | null): Promise<void> => onSubmit(texts.map((text) => ({ text, dueAt })));
  const timed = texts.map((text) => ({ text, dueAt: typedTime(text, now)?.toISOString() ?? null }));
  const times = joinFields(
    timed.map(({ dueAt }) => dueAt && describeTime(dueAt, calendarDate(now), words)),
    words.direction,
  );

  function showPicker(): void {
    Keyboard.dismiss();
    setPicking(true);
  }

  return (
    <>
      <DueChoices
        onChoose={submit}
        typed={times ? { times, onChoose: () => onSubmit(timed) } : undefined}
        onPick={picking ? undefined : showPicker}
      />
      {picking && (
        <>
          <DateField
            testID="follow-up-due"
            mode="datetime"
            label={form.due}
            value={picked}
            error={refused ? form.notAhead : undefined}
            onChange={(value) => {
              noteChange?.();
              setPicked(value);
            }}
          />
          <View className="flex-row flex-wrap gap-2.5">
            {children}
            <Button
              label={words.common.save}
              onPress={() => submit(fromPicked(picked, formerDueAt ?? null))}
              className="grow"
            />
          </View>
        </>
      )}
    </>
  );
}
