import { useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { InputError } from '@/text/input-error';
import { goBack } from '@/ui/navigation';
import { useDiscardQuestion } from '@/ui/use-discard-question';
import type { Details, TypedDetails } from '../details';

export type FormValues = Required<TypedDetails>;

export interface DetailsForm extends Pick<UseFormReturn<FormValues>, 'control' | 'reset'> {
  /** Runs `save` on the values. Refused input is shown beside its fields, and gives false. */
  submit(save: (values: FormValues) => Promise<unknown>): Promise<boolean>;
  /** Leaves without asking about unsaved text. */
  leave(): void;
}

export function formValues({ areaId, name, mrn, bed, dob, ageYears, sex, admittedOn, diagnosis }: Details): FormValues {
  return {
    areaId,
    name,
    mrn: mrn ?? '',
    bed: bed ?? '',
    dob,
    ageYears: dob ? '' : String(ageYears ?? ''),
    sex,
    admittedOn,
    diagnosis: diagnosis ?? '',
  };
}

export function useDetailsForm(initial: Details): DetailsForm {
  const { control, reset, getValues, setError, clearErrors, formState } = useForm<FormValues>({
    defaultValues: formValues(initial),
  });
  const liftGuard = useDiscardQuestion(formState.isDirty);
  // Two different buttons can submit, so each one's own guard is not enough.
  const saving = useRef(false);

  async function submit(save: (values: FormValues) => Promise<unknown>): Promise<boolean> {
    if (saving.current) return false;
    saving.current = true;
    clearErrors();
    try {
      await save(getValues());
      return true;
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      for (const [index, [field, type]] of Object.entries(error.problems).entries()) {
        setError(field as keyof FormValues, { type }, { shouldFocus: index === 0 });
      }
      return false;
    } finally {
      saving.current = false;
    }
  }

  function leave(): void {
    saving.current = true;
    liftGuard();
    goBack(`/area/${initial.areaId}`);
  }

  return { control, reset, submit, leave };
}
