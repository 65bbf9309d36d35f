import { Check, Clock, Flag, Hourglass, TriangleAlert, Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { describeDue, isOverdue } from '@/follow-ups/due';
import { useWords } from '@/i18n/use-words';
import { flagLines, stayFacts } from '@/patients/describe';
import type { BackupRow } from '@/tables';
import { calendarDate } from '@/time/calendar';
import { describeSince } from '@/time/describe-time';
import type { Chart } from '../contents';
import { useCopied } from '../copied-patients';
import { Tag } from '../kit/Tag';

const FLAG_LOOKS = {
  unstable: { tint: 'danger', icon: TriangleAlert },
  followFlag: { tint: 'warn', icon: Flag },
} as const;

export function PatientTags({ patient, now }: { patient: Chart; now: Date }): ReactNode {
  const words = useWords();
  const { discharge, lookalikes } = words.patients;
  const copied = useCopied((ids) => ids[patient.id]) && (
    <Tag key="copied" tint="accent" icon={Check} text={words.companion.copied} />
  );
  if (patient.dischargedAt)
    return [copied, <Tag key="left" text={discharge.when(words.dates.date(new Date(patient.dischargedAt)))} />];
  return [
    copied,
    ...flagLines(patient, calendarDate(now), words).map(({ flag, text }) => (
      <Tag key={flag} {...FLAG_LOOKS[flag]} text={text} />
    )),
    ...patient.lookalikes.map((kind) => <Tag key={kind} icon={Users} text={lookalikes[kind]} />),
    ...stayFacts(patient, words).map((fact, index) => <Tag key={index} text={fact} />),
  ];
}

export function FollowUpTags({ followUp, now }: { followUp: BackupRow<'followUp'>; now: Date }): ReactNode {
  const { status, closure, waiting, dueAt, createdAt } = followUp;
  const words = useWords();
  if (closure) return <Tag text={words.followUps.closedByDischarge} />;
  if (status === 'done') return <Tag tint="accent" icon={Check} text={words.common.done} />;
  const time = describeDue(dueAt, now, words) || describeSince(createdAt, calendarDate(now), words);
  return (
    <>
      {waiting && <Tag icon={Hourglass} text={words.followUps.waiting} />}
      {time && <Tag tint={isOverdue(dueAt, now) ? 'danger' : 'neutral'} icon={Clock} text={time} />}
    </>
  );
}
