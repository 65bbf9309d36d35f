import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { leavingActions } from '@/patients/patient-actions';
import { PatientLink } from '@/patients/PatientLink';
import type { RosterEntry } from '@/patients/roster';
import { attempt } from '@/ui/attempt';
import { cardRow, type CardPlace } from '@/ui/Card';
import { classes } from '@/ui/classes';
import { Checkbox } from '@/ui/forms/Checkbox';
import { SwipeRow, useRowSwipe } from '@/ui/lists/SwipeRows';
import { useReadPagesAhead } from '../page/use-page-content';
import { RowDetail } from './RowDetail';

interface Props extends CardPlace {
  patient: RosterEntry;
  today: string;
  overdue: number;
  detailed: boolean;
  seen: boolean;
  selected: boolean;
  onTick(patient: RosterEntry, seen: boolean): unknown;
  onOpen(id: string): void;
  onReorder(patient: RosterEntry): void;
}

export const PatientRow = memo(function PatientRow({
  patient,
  today,
  overdue,
  detailed,
  seen,
  selected,
  onOpen,
  onTick,
  onReorder,
  ...place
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
      className={classes('flex-row flex-wrap bg-card', cardRow(place))}
    >
      {selected && <View className="absolute inset-y-2.5 start-0 w-1 rounded-full bg-accent" />}
      <PatientLink
        patient={patient}
        today={today}
        details={[patient.diagnosis]}
        overdue={overdue}
        muted={seen}
        aria-current={selected}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          attempt(() => actions.find(({ label }) => label === nativeEvent.actionName)?.run())
        }
        onTouchStart={() => readPagesAhead([patient.id])}
        onPress={() => swipe.absorbsPress() || onOpen(patient.id)}
        onLongPress={() => swipe.absorbsPress() || onReorder(patient)}
      />
      <Checkbox
        label={words.patients.seenLabel(patient.name)}
        checked={seen}
        onChange={(checked) => swipe.absorbsPress() || onTick(patient, checked)}
      />
      {detailed && <RowDetail patientId={patient.id} openFollowUps={patient.dueTimes.length} />}
    </SwipeRow>
  );
});
