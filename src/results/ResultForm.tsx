import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { inputMessage } from '@/i18n/input-message';
import { useWords } from '@/i18n/use-words';
import { usePorts } from '@/ports/use-ports';
import { ALWAYS_LTR } from '@/text/direction';
import type { InputError } from '@/text/input-error';
import { LIMITS } from '@/text/limits';
import { fromPicked, toPicked } from '@/time/picked-time';
import { attempt } from '@/ui/attempt';
import { Button } from '@/ui/Button';
import { DateField, TextField } from '@/ui/forms/Field';
import { useSubmit } from '@/ui/forms/use-submit';
import type { TypedResult } from './parse-results';

export type TypedResultAt = TypedResult & { takenAt: string | null };

interface Props {
  /** Without `takenAt` it asks for no time, and without `label` for nothing else. */
  initial: Partial<TypedResultAt>;
  /** Throws an `InputError` to refuse it. */
  onSubmit(typed: TypedResultAt, now: Date): unknown;
  /** Further buttons, before Save. */
  children?: ReactNode;
}

export function ResultForm({ initial, onSubmit, children }: Props): ReactNode {
  const words = useWords();
  const { clock } = usePorts();
  const typed = useRef({ label: initial.label ?? '', value: initial.value ?? '' });
  const [formerAt] = useState(() => initial.takenAt ?? clock.now().toISOString());
  const [picked, setPicked] = useState(() => toPicked(formerAt));
  const [problems, setProblems] = useState<InputError['problems']>({});
  const submitOnce = useSubmit(setProblems);
  const submit = (): Promise<void> =>
    submitOnce(async () => onSubmit({ ...typed.current, takenAt: fromPicked(picked, formerAt) }, clock.now()));

  const field = (name: keyof TypedResult, limit: number): ReactNode => (
    <TextField
      label={words.results[name]}
      autoCorrect={false}
      defaultValue={initial[name]}
      error={inputMessage(problems[name], limit, words)}
      onChangeText={(text) => void (typed.current[name] = text)}
      onSubmitEditing={() => attempt(submit)}
      style={name === 'value' && ALWAYS_LTR}
      className="flex-1"
    />
  );
  return (
    <>
      {'label' in initial && (
        <View className="flex-row gap-2.5">
          {field('label', LIMITS.resultLabel)}
          {field('value', LIMITS.resultValue)}
        </View>
      )}
      {'takenAt' in initial && (
        <DateField
          mode="datetime"
          label={words.results.taken}
          value={picked}
          error={inputMessage(problems.takenAt, 0, words)}
          onChange={setPicked}
        />
      )}
      <View className="flex-row flex-wrap gap-2.5">
        {children}
        <Button label={words.common.save} onPress={submit} className="grow" />
      </View>
    </>
  );
}
