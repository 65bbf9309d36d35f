import { useState, type ReactNode } from 'react';
import { useAreas } from '@/areas/use-areas';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { isolate } from '@/text/direction';
import { useToday } from '@/time/use-now';
import { Button } from '@/ui/Button';
import { Header } from '@/ui/Header';
import { Gone } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { Screen, ScreenBody, ScreenFooter } from '@/ui/Screen';
import { showToast } from '@/ui/toast';
import { addPatient } from '../details';
import { BLANK_PATIENT } from '../patient-row';
import { AllDetails } from './DetailFields';
import { formValues, useDetailsForm, type FormValues } from './use-details-form';

export function NewPatientScreen({ areaId }: { areaId: string }): ReactNode {
  const words = useWords();
  const notebook = useNotebook();
  const blank = { ...BLANK_PATIENT, areaId, name: '', admittedOn: useToday() };
  const form = useDetailsForm(blank);
  const [added, setAdded] = useState(0);
  const areaGone = useAreas().data?.every(({ id }) => id !== areaId);

  async function add(values: FormValues): Promise<void> {
    await addPatient(notebook, values);
    showToast(words.patients.form.added(isolate(values.name.trim(), words.direction)));
  }

  async function addAndStartAnother(values: FormValues): Promise<void> {
    await add(values);
    form.reset(formValues({ ...blank, areaId: values.areaId }));
    setAdded(added + 1);
  }

  if (areaGone)
    return (
      <Screen>
        <Gone />
      </Screen>
    );
  return (
    <Screen aboveKeyboard>
      <Header title={words.patients.form.newTitle} onBack={() => goBack(`/area/${areaId}`)} />
      <ScreenBody key={added}>
        <AllDetails control={form.control} autoFocus />
      </ScreenBody>
      <ScreenFooter>
        <Button
          look="secondary"
          label={words.patients.form.saveAndAdd}
          onPress={() => form.submit(addAndStartAnother, { staysOpen: true })}
          className="grow"
        />
        <Button label={words.common.save} onPress={() => form.submit(add)} className="grow-[2]" />
      </ScreenFooter>
    </Screen>
  );
}
