import { useRef, useState, type ReactNode } from 'react';
import type { Area, Patient } from '@/db/schema';
import { inputMessage } from '@/i18n/input-message';
import { useWords } from '@/i18n/use-words';
import { ownDirection } from '@/text/direction';
import type { InputProblem } from '@/text/input-error';
import { LIMITS } from '@/text/limits';
import { attempt } from '@/ui/attempt';
import { Button } from '@/ui/Button';
import { Choices } from '@/ui/forms/Choices';
import { Field, TextField } from '@/ui/forms/Field';
import { useSubmit } from '@/ui/forms/use-submit';

interface Props {
  patient: Pick<Patient, 'bed' | 'areaId'>;
  areas: Area[];
  /** Throws an `InputError` to refuse the bed. */
  onSave(bed: string, area: Area): Promise<void>;
}

export function MoveForm({ patient, areas, onSave }: Props): ReactNode {
  const words = useWords();
  const { details, page } = words.patients;
  const bed = useRef(patient.bed ?? '');
  const [areaId, setAreaId] = useState(patient.areaId);
  const [problem, setProblem] = useState<InputProblem>();
  const submitOnce = useSubmit((problems) => setProblem(Object.values(problems)[0]));
  const submit = (): Promise<void> =>
    submitOnce(() =>
      onSave(
        bed.current,
        areas.find(({ id }) => id === areaId)!,
      ),
    );
  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        autoCapitalize="characters"
        autoCorrect={false}
        label={details.bed}
        defaultValue={patient.bed ?? ''}
        style={ownDirection(patient.bed ?? '')}
        error={inputMessage(problem, LIMITS.bed, words)}
        enterKeyHint="done"
        onChangeText={(typed) => void (bed.current = typed)}
        onSubmitEditing={() => attempt(submit)}
      />
      {areas.length > 1 && (
        <Field label={details.areaId}>
          <Choices<string>
            label={details.areaId}
            options={areas.map(({ id, name }) => ({ value: id, label: name }))}
            value={areaId}
            onChange={setAreaId}
          />
        </Field>
      )}
      <Button label={page.moveAction} onPress={submit} />
    </>
  );
}
