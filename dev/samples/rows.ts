import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import type { Writer } from '@/db/notebook';
import type { FollowUp, Note, Result } from '@/db/schema';
import { newFollowUpRow } from '@/follow-ups/follow-up-queries';
import { newResultRows } from '@/results/add-results';
import { parseResults } from '@/results/parse-results';
import type { PlainPatient } from '@/tables/patient-table';
import { calendarDate } from '@/time/calendar';

export const HOUR_MS = 3_600_000;

export function noteRow(
  { newId }: Writer,
  written: Date,
  content: Pick<Note, 'patientId' | 'body'> & Partial<Note>,
): Note {
  const at = written.toISOString();
  return {
    id: newId(),
    kind: 'round',
    title: null,
    copiedFromId: null,
    noteDate: calendarDate(written),
    orderedAt: at,
    editTimes: {},
    versions: {},
    createdAt: at,
    updatedAt: at,
    ...content,
  };
}

export function followUpRow(writer: Writer, patientId: string, text: string, due: Date | null): FollowUp {
  return newFollowUpRow(writer, { patientId, text, dueAt: due?.toISOString() ?? null });
}

/** One text for each morning, the last of them today's. */
export function dailyResults(writer: Writer, patient: PlainPatient, texts: readonly string[]): Result[] {
  return texts.flatMap((text, index) => {
    const morning = set(subDays(writer.now, texts.length - 1 - index), {
      hours: 6,
      minutes: 0,
      seconds: 0,
      milliseconds: 0,
    });
    const typed = parseResults(text).filter((piece) => piece.kind === 'result');
    return newResultRows(writer, patient, typed, (morning < writer.now ? morning : writer.now).toISOString());
  });
}
