import type { Writer } from '@/db/notebook';
import type { FollowUp, Note } from '@/db/schema';
import { newFollowUpRow } from '@/follow-ups/follow-up-queries';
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
