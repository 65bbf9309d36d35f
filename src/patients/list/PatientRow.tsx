import { createContext, memo, useContext, type ReactNode } from 'react';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { attempt } from '@/ui/attempt';
import { Checkbox } from '@/ui/Checkbox';
import { SwipeRow, useRowSwipe } from '@/ui/SwipeRows';
import { useReadPagesAhead } from '../page/use-page-content';
import { leavingActions } from '../patient-actions';
import { PatientLink } from '../PatientLink';
import type { RosterEntry } from '../roster';
import { useTick } from '../use-seen';

interface Props {
  patient: RosterEntry;
  today: string;
  selected: boolean;
  onOpen(id: string): void;
  onReorder(id: string): void;
}

/** Ticks reach the rows past their list, which a tick then doesn't redraw. */
export const SeenIdsContext = createContext<ReadonlySet<string>>(new Set());

export function PatientRow(props: Props): ReactNode {
  return <TickedRow {...props} seen={useContext(SeenIdsContext).has(props.patient.id)} />;
}

const TickedRow = memo(function TickedRow({
  seen,
  patient,
  today,
  selected,
  onOpen,
  onReorder,
}: Props & { seen: boolean }): ReactNode {
  const words = useWords();
  const notebook = useNotebook();
  const tick = useTick();
  const readPagesAhead = useReadPagesAhead();
  const swipe = useRowSwipe();
  const actions = leavingActions(notebook, patient);
  return (
    <SwipeRow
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
        onChange={(checked) => tick(patient, checked)}
      />
    </SwipeRow>
  );
});
