import { useState, type ReactNode } from 'react';
import { useLiveQuery } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { joinFields } from '@/text/direction';
import { useMinute } from '@/time/use-now';
import { FoldRow } from '@/ui/lists/FoldRow';
import { countOverdue } from './due';
import { isOpen, readDoneFollowUps, type OwnFollowUps } from './follow-up-reading';
import { FollowUpLine } from './FollowUpLine';

/** More rows than this would push the history and the latest note off a phone's first screen. */
const ROWS_AT_FIRST = 3;
const DONE_STEP = 20;
const ROW = 'border-t border-line';

interface Props {
  patientId: string;
  followUps: OwnFollowUps;
  discharged: boolean;
  /** An item that has to show. */
  wantedId?: string;
}

function DoneItems({ patientId, discharged, wantedId, now }: Omit<Props, 'followUps'> & { now: Date }): ReactNode {
  const { showMore } = useWords().common;
  const { data = [] } = useLiveQuery({
    key: ['done-follow-ups', patientId],
    read: (reader) => readDoneFollowUps(reader, patientId),
    topics: [`record:${patientId}`],
  });
  const [asked, setAsked] = useState(DONE_STEP);
  const shown = Math.max(asked, data.findIndex(({ id }) => id === wantedId) + 1);
  return (
    <>
      {data.slice(0, shown).map((item) => (
        <FollowUpLine key={item.id} item={item} now={now} fixed={discharged} className={ROW} />
      ))}
      {data.length > shown && (
        <FoldRow label={showMore} expanded={false} onPress={() => setAsked(shown + DONE_STEP)} className={ROW} />
      )}
    </>
  );
}

/** Rows for a card: the most pressing items, with the rest and those that are done folded away. */
export function PatientFollowUps({ followUps: { current, done, closed }, ...owner }: Props): ReactNode {
  const { followUps: words, direction } = useWords();
  const now = useMinute();
  const [chosen, setExpanded] = useState<boolean>();
  const expanded = chosen ?? !!owner.wantedId;
  const open = current.filter(isOpen);
  const folds = done + closed > 0 || open.length > ROWS_AT_FIRST;
  const hidden = folds && !expanded ? open.slice(ROWS_AT_FIRST - 1) : [];
  const overdue = countOverdue(
    hidden.map(({ dueAt }) => dueAt),
    now,
  );
  const folded = [
    hidden.length > 0 && words.more(hidden.length),
    overdue > 0 && words.overdue(overdue),
    done > 0 && words.doneCount(done),
    closed > 0 && words.closedCount(closed),
  ];
  return (
    <>
      {open.slice(0, open.length - hidden.length).map((item) => (
        <FollowUpLine key={item.id} item={item} now={now} className={ROW} />
      ))}
      {expanded && done + closed > 0 && <DoneItems {...owner} now={now} />}
      {folds && (
        <FoldRow
          testID="follow-ups-fold"
          label={expanded ? words.showFewer : joinFields(folded, direction)}
          expanded={expanded}
          urgent={overdue > 0}
          onPress={() => setExpanded(!expanded)}
          className={ROW}
        />
      )}
    </>
  );
}
