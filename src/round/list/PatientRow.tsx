import { memo, type ReactNode } from 'react';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { leavingActions } from '@/patients/patient-actions';
import { PatientLink } from '@/patients/PatientLink';
import type { RosterEntry } from '@/patients/roster';
import { attempt } from '@/ui/attempt';
import { Checkbox } from '@/ui/forms/Checkbox';
import { SwipeRow, useRowSwipe } from '@/ui/lists/SwipeRows';
import { useReadPagesAhead } from '../page/use-page-content';

interface Props {
  patient: RosterEntry;
  today: string;
  seen: boolean;
  selected: boolean;
  onTick(patient: RosterEntry, seen: boolean): unknown;
  onOpen(id: string): void;
  onReorder(id: string): void;
}

export const PatientRow = memo(function PatientRow({
  patient,
  today,
  seen,
  selected,
  onOpen,
  onTick,
  onReorder,
}: Props): ReactNode {
  const words = useWords();
  const notebook = useNotebook();

  const readPagesAhead = useReadPagesAhead();
  const swipe = useRowSwipe();
  const actions = leavingActions(notebook, patient);
  return (
    <SwipeRow
      testID="patient-row"
      rowId={patient.id}
      actions={actions}
      className={`flex-row rounded-card border ${selected ? 'border-accent' : 'border-line'} bg-card`}
    >
      <PatientLink
        patient={patient}
        today={today}
        details={[patient.diagnosis]}
        muted={seen}
        aria-current={selected}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          attempt(() => actions.find(({ label }) => label === nativeEvent.actionName)?.run())
        }
        onTouchStart={() => readPagesAhead([patient.id])}
        onPress={() => swipe.absorbsPress() || onOpen(patient.id)}
        onLongPress={() => swipe.absorbsPress() || onReorder(patient.id)}
      />
      <Checkbox
        label={words.patients.seenLabel(patient.name)}
        checked={seen}
        onChange={(checked) => onTick(patient, checked)}
      />
    </SwipeRow>
  );
});
