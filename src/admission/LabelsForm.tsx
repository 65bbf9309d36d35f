import { addDays } from 'date-fns/addDays';
import { useContext, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Patient } from '@/db/schema';
import { inputMessage } from '@/i18n/input-message';
import { useWords } from '@/i18n/use-words';
import { labelsIn, labelsInUse } from '@/patients/labels';
import { useRosters } from '@/patients/use-patient';
import type { InputProblem } from '@/text/input-error';
import { LIMITS } from '@/text/limits';
import { calendarDate, noonOn } from '@/time/calendar';
import { useToday } from '@/time/use-now';
import { attempt } from '@/ui/attempt';
import { Button } from '@/ui/Button';
import { Chip, Choices } from '@/ui/forms/Choices';
import { DateField, TextField } from '@/ui/forms/Field';
import { useSubmit } from '@/ui/forms/use-submit';
import { SheetTypingContext } from '@/ui/overlays/sheet';

interface Props {
  patient: Pick<Patient, 'labels' | 'expectedDischargeOn'>;
  /** Throws an `InputError` to refuse them. */
  onSave(labels: string[], expectedOn: string | null): Promise<void>;
}

export function LabelsForm({ patient, onSave }: Props): ReactNode {
  const words = useWords();
  const { details, labelling } = words.patients;
  const today = useToday();
  const noteChange = useContext(SheetTypingContext);
  const everyone = useRosters().data?.flatMap(({ entries }) => entries) ?? [];
  const [labels, setChosen] = useState(() => labelsIn(patient.labels));
  const [expectedOn, setExpectedOn] = useState(patient.expectedDischargeOn);
  const typed = useRef('');
  const [problem, setProblem] = useState<InputProblem>();
  const submitOnce = useSubmit((problems) => setProblem(problems.text));
  const submit = (): Promise<void> => submitOnce(() => onSave([...labels, ...labelsIn(typed.current)], expectedOn));
  const error = inputMessage(problem, LIMITS.labels, words);

  function toggle(label: string): void {
    noteChange?.();
    setChosen(labels.includes(label) ? labels.filter((each) => each !== label) : [...labels, label]);
  }
  function expect(date: string | null): void {
    noteChange?.();
    setExpectedOn(date);
  }

  const days = [
    { value: null, label: words.common.input.notSet },
    { value: today, label: words.dates.today },
    { value: calendarDate(addDays(noonOn(today), 1)), label: words.dates.tomorrow },
  ];
  const offered = labelsInUse([patient, ...everyone]);
  return (
    <>
      {offered.length > 0 && (
        <View role="group" aria-label={details.labels} className="flex-row flex-wrap gap-1.5">
          {offered.map((label) => (
            <Chip key={label} label={label} selected={labels.includes(label)} onPress={() => toggle(label)} />
          ))}
        </View>
      )}
      <TextField
        label={labelling.new}
        placeholder={labelling.newHint}
        error={problem === 'tooLong' ? error : undefined}
        enterKeyHint="done"
        onChangeText={(text) => void (typed.current = text)}
        onSubmitEditing={() => attempt(submit)}
      />
      <View className="gap-1.5">
        <DateField
          mode="date"
          label={details.expectedDischargeOn}
          value={expectedOn}
          error={problem === 'tooLong' ? undefined : error}
          onChange={expect}
        />
        <Choices fill label={labelling.quickDates} options={days} value={expectedOn} onChange={expect} />
      </View>
      <Button label={words.common.save} onPress={submit} />
    </>
  );
}
