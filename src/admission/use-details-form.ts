import { useForm, type UseFormReturn } from 'react-hook-form';
import { asTyped, type Details, type TypedDetails } from '@/patients/details';
import { differences } from '@/patients/patient-row';
import { useToday } from '@/time/use-now';
import { useClearOnChange } from '@/ui/forms/use-clear-on-change';
import { useDiscardQuestion } from '@/ui/forms/use-discard-question';
import { useSubmit } from '@/ui/forms/use-submit';
import { goBack } from '@/ui/navigation';

export type FormValues = Required<TypedDetails>;

/** Gets every value, and those that the user changed. */
export type SaveDetails = (values: FormValues, changes: Partial<FormValues>) => Promise<unknown>;

export interface DetailsForm extends Pick<UseFormReturn<FormValues>, 'control' | 'getValues'> {
  /** Saves, and then leaves unless it `staysOpen`: back, or by way of `leave`. Refused input is shown beside its fields. */
  submit(save: SaveDetails, options?: { staysOpen: boolean; leave?(): void }): Promise<void>;
}

export type InitialDetails = Details & { newAllergies?: string };

/** Fields that the user hasn't changed follow `initial`. */
export function useDetailsForm(initial: InitialDetails): DetailsForm {
  'use no memo'; // The form changes its state in place, which the compiler can't see.
  const shown = { ...asTyped(initial, useToday()), allergies: initial.newAllergies ?? '' };
  const form = useForm<FormValues>({ values: shown, resetOptions: { keepDirtyValues: true } });
  const { control, getValues, setError, clearErrors } = form;
  const changes = (): Partial<FormValues> => differences(shown, getValues());
  const liftGuard = useDiscardQuestion(Object.values(form.formState.dirtyFields).some(Boolean));
  useClearOnChange(form);
  const submitOnce = useSubmit((problems) => {
    for (const [index, [field, type]] of Object.entries(problems).entries()) {
      setError(field as keyof FormValues, { type }, { shouldFocus: index === 0 });
    }
  });

  const submit: DetailsForm['submit'] = (save, options) =>
    submitOnce(async () => {
      clearErrors();
      await save(getValues(), changes());
      if (options?.staysOpen) return;
      liftGuard();
      if (options?.leave) options.leave();
      else goBack(`/area/${initial.areaId}`);
    }, options);

  return { control, getValues, submit };
}
