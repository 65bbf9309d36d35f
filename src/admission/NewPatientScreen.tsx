import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAreas } from '@/areas/use-areas';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { addPatient } from '@/patients/details';
import { BLANK_PATIENT } from '@/patients/patient-row';
import { isolate } from '@/text/direction';
import { useToday } from '@/time/use-now';
import { Button } from '@/ui/Button';
import { Header } from '@/ui/Header';
import { Gone } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { showToast } from '@/ui/overlays/toast';
import { Screen, ScreenBody, ScreenFooter } from '@/ui/Screen';
import { AllDetails } from './DetailFields';
import { ReadmitScreen, type Returning } from './ReadmitScreen';
import { askIfReturning } from './returning-actions';
import { useDetailsForm } from './use-details-form';

export function NewPatientScreen({ areaId }: { areaId: string }): ReactNode {
  const [next, setNext] = useState({ number: 0, areaId });
  const [returning, setReturning] = useState<Returning>();
  const areaGone = useAreas().data?.every(({ id }) => id !== areaId);

  if (returning) return <ReadmitScreen {...returning} />;
  if (areaGone)
    return (
      <Screen>
        <Gone />
      </Screen>
    );
  return (
    <NewPatientForm
      key={next.number}
      areaId={next.areaId}
      onAnother={(chosenId) => setNext({ number: next.number + 1, areaId: chosenId })}
      onReturning={setReturning}
    />
  );
}

interface FormProps {
  areaId: string;
  onAnother(areaId: string): void;
  onReturning(returning: Returning): void;
}

function NewPatientForm({ areaId, onAnother, onReturning }: FormProps): ReactNode {
  const words = useWords();
  const notebook = useNotebook();
  const today = useToday();
  const form = useDetailsForm({ ...BLANK_PATIENT, areaId, name: '', admittedOn: today });

  async function save(then: 'another' | 'open' | 'back'): Promise<void> {
    const staysOpen = then === 'another';
    const values = form.getValues();
    let patientId = await askIfReturning(notebook, values.mrn, today);
    const leave = then === 'open' ? () => router.replace(`/patient/${patientId}`) : undefined;
    if (patientId) onReturning({ patientId, typed: values, leave });
    if (patientId !== null) return;
    await form.submit(
      async (typed, changes) => {
        patientId = await addPatient(notebook, typed, 'admittedOn' in changes ? {} : { admittedOn: typed.admittedOn });
        showToast(words.patients.form.added(isolate(typed.name.trim(), words.direction)));
        if (staysOpen) onAnother(typed.areaId);
      },
      { staysOpen, leave },
    );
  }

  return (
    <Screen aboveKeyboard>
      <Header title={words.patients.form.newTitle} onBack={() => goBack(`/area/${areaId}`)} />
      <ScreenBody>
        <AllDetails control={form.control} isNew />
      </ScreenBody>
      <ScreenFooter>
        <Button
          small
          look="secondary"
          label={words.patients.form.saveAndAdd}
          onPress={() => save('another')}
          className="min-w-28 flex-[5] self-stretch"
        />
        <Button
          small
          look="secondary"
          label={words.patients.form.saveAndOpen}
          onPress={() => save('open')}
          className="min-w-24 flex-[4] self-stretch"
        />
        <Button label={words.common.save} onPress={() => save('back')} className="grow-[2]" />
      </ScreenFooter>
    </Screen>
  );
}
