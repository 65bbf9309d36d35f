import { useForm, type UseFormReturn } from 'react-hook-form';
import { goBack } from '@/ui/navigation';
import { useDiscardQuestion } from '@/ui/use-discard-question';
import { useSubmit } from '@/ui/use-submit';
import type { Details, TypedDetails } from '../details';

export type FormValues = Required<TypedDetails>;

export interface DetailsForm extends Pick<UseFormReturn<FormValues>, 'control' | 'reset'> {
  /** Runs `save` on the values, and then leaves unless it `staysOpen`. Refused input is shown beside its fields. */
  submit(save: (values: FormValues) => Promise<unknown>, options?: { staysOpen: boolean }): Promise<void>;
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
  const submitOnce = useSubmit((problems) => {
    for (const [index, [field, type]] of Object.entries(problems).entries()) {
      setError(field as keyof FormValues, { type }, { shouldFocus: index === 0 });
    }
  });

  const submit: DetailsForm['submit'] = (save, options) =>
    submitOnce(async () => {
      clearErrors();
      await save(getValues());
      if (options?.staysOpen) return;
      liftGuard();
      goBack(`/area/${initial.areaId}`);
    }, options);

  return { control, reset, submit };
}
