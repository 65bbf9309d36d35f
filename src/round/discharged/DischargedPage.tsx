import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { NewNoteButton } from '@/notes/NewNoteButton';
import { canUndoDischarge, undoDischarge } from '@/patients/discharge';
import type { PatientSummary } from '@/patients/roster';
import { describeDay } from '@/time/describe-time';
import { useClockValue, useToday } from '@/time/use-now';
import { Button } from '@/ui/Button';
import { goBack } from '@/ui/navigation';
import { ScreenFooter } from '@/ui/Screen';
import { Tag } from '@/ui/Tag';
import { PageBar } from '../page/PageBar';
import { PatientPage } from '../page/PatientPage';
import { SectionBar } from '../page/SectionBar';
import { useSectionInView } from '../page/use-section-scroll';
import type { PageSpot } from '../round-start';

export function DischargedPage({ patient, spot }: { patient: PatientSummary; spot: PageSpot }): ReactNode {
  const words = useWords();
  const { discharge } = words.patients;
  const today = useToday();
  const notebook = useNotebook();
  const { dischargedAt } = patient;
  const recent = useClockValue((now) => !!dischargedAt && canUndoDischarge(dischargedAt, now));
  const inView = useSectionInView();
  const leave = (): void => goBack('/discharged');
  return (
    <>
      <PageBar patient={patient} onBack={leave} onDeleted={leave}>
        <Tag label={dischargedAt ? discharge.when(describeDay(dischargedAt, today, words)) : discharge.status} />
      </PageBar>
      <PatientPage patientId={patient.id} inView={inView} spot={spot} />
      <SectionBar inView={inView} />
      <ScreenFooter>
        {recent && (
          <Button
            small
            look="tinted"
            label={discharge.undo}
            onPress={() => undoDischarge(notebook, patient.id)}
            className="w-full"
          />
        )}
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
