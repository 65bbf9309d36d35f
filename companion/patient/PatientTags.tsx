import { Check, Clock, Flag, TriangleAlert, Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { describeDue, isOverdue } from '@/follow-ups/due';
import { useWords } from '@/i18n/use-words';
import { flagLines } from '@/patients/describe';
import type { BackupRow } from '@/tables';
import { calendarDate } from '@/time/calendar';
import type { Chart } from '../contents';
import { Tag } from '../kit/Tag';

const FLAG_LOOKS = {
  unstable: { tint: 'danger', icon: TriangleAlert },
  followFlag: { tint: 'warn', icon: Flag },
} as const;

export function PatientTags({ patient, now }: { patient: Chart; now: Date }): ReactNode {
  const words = useWords();
  const { discharge, lookalikes } = words.patients;
  if (patient.dischargedAt) return <Tag text={discharge.when(words.dates.date(new Date(patient.dischargedAt)))} />;
  return [
    ...flagLines(patient, calendarDate(now), words).map(({ flag, text }) => (
      <Tag key={flag} {...FLAG_LOOKS[flag]} text={text} />
    )),
    ...patient.lookalikes.map((kind) => <Tag key={kind} icon={Users} text={lookalikes[kind]} />),
  ];
}

export function DueTag({
  followUp: { status, closure, dueAt },
  now,
}: {
  followUp: BackupRow<'followUp'>;
  now: Date;
}): ReactNode {
  const words = useWords();
  if (closure) return <Tag text={words.followUps.closedByDischarge} />;
  if (status === 'done') return <Tag tint="accent" icon={Check} text={words.common.done} />;
  const due = describeDue(dueAt, now, words);
  return due && <Tag tint={isOverdue(dueAt, now) ? 'danger' : 'neutral'} icon={Clock} text={due} />;
}
