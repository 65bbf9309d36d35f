import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useWords } from '@/i18n/use-words';
import { bedAndName } from '@/patients/describe';
import { Button } from '@/ui/Button';
import { Header } from '@/ui/Header';
import { goBack, useVisit } from '@/ui/navigation';
import { ScreenBody, ScreenFooter } from '@/ui/Screen';
import { useDetailsForm, type FormValues, type InitialDetails, type SaveDetails } from './use-details-form';

interface Props {
  title: string;
  initial: InitialDetails;
  submitLabel: string;
  save: SaveDetails;
  leave?(): void;
  fields(control: Control<FormValues>): ReactNode;
}

/** A form that changes a stored patient and closes once it has saved. */
export function StoredPatientForm({ title, initial, submitLabel, save, leave, fields }: Props): ReactNode {
  const form = useDetailsForm(initial);
  return (
    <>
      <Header eyebrow={bedAndName(initial, useWords())} title={title} onBack={goBack} />
      <ScreenBody key={useVisit()}>{fields(form.control)}</ScreenBody>
      <ScreenFooter>
        <Button label={submitLabel} onPress={() => form.submit(save, { staysOpen: false, leave })} className="grow" />
      </ScreenFooter>
    </>
  );
}
