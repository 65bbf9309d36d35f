import { calendarDate } from '@/time/calendar';
import type { SkipReason, Table } from '../table';
import { meaningOfM } from './age-and-sex';
import { wholeName } from './cell-values';
import { DateColumns, type DateAnswers, type DateQuestions } from './date-columns';
import { entriesOf, joinEntries, type Corrections } from './entries';
import type { ListedPatient, Source } from './listed-patient';
import { readValues } from './read-values';
import { gatherRepeats } from './repeats';
import { sectionsOf } from './sections';

export interface SkippedRow extends Source {
  reason: SkipReason;
}

export interface Reading {
  patients: ListedPatient[];
  skipped: SkippedRow[];
  questions: DateQuestions;
  /** The order of day and month, if the list's own dates show it. */
  orderShown?: DateAnswers['order'];
}

interface Setting {
  now: Date;
  isKnownWard?(ward: string): boolean;
  answers?: DateAnswers;
  corrections?: Corrections;
}

const sourceOf = ({ line, lines, text, written }: Source): Source => ({ line, lines, text, written });

/** Accounts for every row of a table, as a patient or as skipped with a reason. */
export function readList(
  table: Table,
  { now, isKnownWard = () => false, answers = {}, corrections = {} }: Setting,
): Reading {
  const entries = entriesOf(table, corrections);
  const sections = sectionsOf(entries, table, isKnownWard);
  joinEntries(entries, table);

  const people = entries.filter(({ skip }) => !skip);
  const dates = new DateColumns(
    table.columns,
    people.map(({ written }) => written),
    answers,
    calendarDate(now),
  );
  const context = { now, dates, m: meaningOfM(people.flatMap(({ written }) => written.ageYears ?? [])) };
  const birthsHeaded = table.columns.some(({ role, heading }) => role === 'dob' && heading);

  const patients = people.map((entry): ListedPatient => {
    const { ward, room } = sections.get(entry) ?? {};
    const written = { ...(ward && { ward }), ...(room && { room }), ...entry.written };
    const read = readValues(wholeName(written), written, { ...context, sentOn: entry.row.sentOn });
    const recent = (read.values.dob ?? '') >= String(now.getFullYear() - 1);
    if (recent && !birthsHeaded && !entry.correction.edit && !/dob|born|birth/i.test(entry.text)) {
      read.remarks.push({ role: 'dob', written: written.dob!, cause: 'maybeAdmission' });
    }
    return { ...sourceOf(entry), ...read, remarks: [...entry.remarks, ...read.remarks], doubt: entry.doubt };
  });

  const repeats = gatherRepeats(patients, corrections, dates.today);
  const skipped = [
    ...entries.flatMap((entry): SkippedRow[] => (entry.skip ? [{ ...sourceOf(entry), reason: entry.skip }] : [])),
    ...[...repeats].map((listed): SkippedRow => ({ ...sourceOf(listed), reason: 'repeat' })),
  ];
  return {
    patients: patients.filter((listed) => !repeats.has(listed)),
    skipped: skipped.sort((a, b) => a.line - b.line),
    questions: dates.questions,
    orderShown: dates.orderShown,
  };
}
