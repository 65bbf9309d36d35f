import { addDays } from 'date-fns/addDays';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { calendarDate, noonOn } from '@/time/calendar';
import { useToday } from '@/time/use-now';
import { Chip } from '@/ui/forms/Choices';
import { labelKey, labelsInUse } from './labels';
import { passesFilter, type PatientFilter } from './list-scope';
import type { RosterEntry } from './roster';

interface Props {
  patients: readonly RosterEntry[];
  filter: PatientFilter;
  onChange(filter: PatientFilter): void;
}

/** A chip for each filter that would find one of these patients. One that is on always shows, so it can be turned off. */
export function FilterChips({ patients, filter: { label, leavingBy }, onChange }: Props): ReactNode {
  const { dates, patients: words } = useWords();
  const today = useToday();
  const labels = new Map(labelsInUse(patients).map((each) => [labelKey(each), each]));
  if (label && !labels.has(label)) labels.set(label, words.details.labels);
  const days = new Map([
    [today, words.list.leaving.today],
    [calendarDate(addDays(noonOn(today), 1)), words.list.leaving.byTomorrow],
  ]);
  for (const day of days.keys())
    if (day !== leavingBy && !patients.some((each) => passesFilter(each, { leavingBy: day }))) days.delete(day);
  if (leavingBy && !days.has(leavingBy)) days.set(leavingBy, words.list.leavingBy(dates.day(noonOn(leavingBy))));

  return [
    ...[...labels].map(([key, text]) => (
      <Chip
        key={key}
        label={text}
        selected={key === label}
        onPress={() => onChange({ leavingBy, label: key === label ? undefined : key })}
      />
    )),
    ...[...days].map(([day, text]) => (
      <Chip
        key={day}
        icon={DoorOpen}
        label={text}
        selected={day === leavingBy}
        onPress={() => onChange({ label, leavingBy: day === leavingBy ? undefined : day })}
      />
    )),
  ];
}
