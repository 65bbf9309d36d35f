import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { NewNoteButton } from '@/notes/NewNoteButton';
import { describeDay } from '@/time/describe-time';
import { useToday } from '@/time/use-now';
import { Button } from '@/ui/Button';
import { goBack } from '@/ui/navigation';
import { ScreenFooter } from '@/ui/Screen';
import { Tag } from '@/ui/Tag';
import { PageBar } from '../page/PageBar';
import { PatientPage } from '../page/PatientPage';
import type { PatientSummary } from '../roster';

export function DischargedPage({ patient }: { patient: PatientSummary }): ReactNode {
  const words = useWords();
  const { discharge } = words.patients;
  const today = useToday();
  const leave = (): void => goBack('/discharged');
  return (
    <>
      <PageBar patient={patient} onBack={leave} onLeft={leave}>
        <Tag
          label={
            patient.dischargedAt ? discharge.when(describeDay(patient.dischargedAt, today, words)) : discharge.status
          }
        />
      </PageBar>
      <PatientPage patientId={patient.id} />
      <ScreenFooter>
        <NewNoteButton patientId={patient.id} />
        <Button
          icon={RotateCcw}
          label={discharge.readmit}
          onPress={() => router.push(`/patient/${patient.id}/readmit`)}
          className="grow-[3]"
        />
      </ScreenFooter>
    </>
  );
}
